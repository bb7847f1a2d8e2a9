/**
 * Runs in the page, so it references nothing outside its body. Inspects the open dialog, or else
 * the visible screen, including content that is scrolled out of view.
 */
export function findLayoutProblems(): string[] {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 48;
  // Seven calendar columns cannot be 48 dp wide on the narrowest phones.
  const MIN_CALENDAR_CELL_WIDTH = 40;
  const CALENDAR_DAY_COUNT = 30;

  const root = document.querySelector('[role=dialog]') ?? document.body;
  const elements = [...root.querySelectorAll<HTMLElement>(':not(textarea)')].filter(element =>
    element.checkVisibility(),
  );
  const problems: string[] = [];

  function isOnActiveScreen(element: HTMLElement): boolean {
    return !element.parentElement?.closest('[aria-hidden=true]');
  }

  function findScrollParent(element: HTMLElement | null): HTMLElement | null {
    return !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : findScrollParent(element.parentElement);
  }

  function getContentBox(element: HTMLElement): DOMRect {
    const { x, y, width, height } = element.getBoundingClientRect();
    const { paddingTop, paddingBottom } = getComputedStyle(element);
    const top = parseFloat(paddingTop);
    return new DOMRect(x, y + top, width, height - top - parseFloat(paddingBottom));
  }

  function checkWords(element: HTMLElement, node: Node): void {
    const box = element.getBoundingClientRect();
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{M}\p{N}:’]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const tops = Array.from(range.getClientRects(), rect => rect.top);
      if (Math.max(...tops) - Math.min(...tops) > parseFloat(getComputedStyle(element).fontSize)) {
        problems.push(`Broken word: ${word}`);
      }
      const { left, right } = range.getBoundingClientRect();
      if (
        left < Math.max(box.left, 0) - TOLERANCE ||
        right > Math.min(box.right, innerWidth) + TOLERANCE
      ) {
        problems.push(`Horizontal overflow: ${word}`);
      }
    }
  }

  function checkContainment(element: HTMLElement): void {
    const box = getContentBox(element);
    const scrollParent = findScrollParent(element);
    for (
      let parent = element.parentElement;
      parent && parent !== scrollParent;
      parent = parent.parentElement
    ) {
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      const overflow = Math.max(
        left - box.left,
        box.right - right,
        top - box.top,
        box.bottom - bottom,
      );
      if (overflow > TOLERANCE && getComputedStyle(parent).display !== 'contents') {
        problems.push(`Outside its container: ${element.textContent}`);
      }
    }
    // The ascent of a tall font may exceed the line box by a few pixels; a lost line exceeds more.
    if (
      element.scrollHeight - element.clientHeight >
      parseFloat(getComputedStyle(element).lineHeight) / 2
    ) {
      problems.push(`Clipped: ${element.textContent}`);
    }
  }

  const texts = elements.filter(
    element => element.firstChild?.nodeType === Node.TEXT_NODE && isOnActiveScreen(element),
  );
  for (const element of texts) {
    if (getComputedStyle(element).textOverflow !== 'ellipsis') {
      element.childNodes.forEach(node => checkWords(element, node));
    }
    checkContainment(element);
  }

  const boxes = texts.map(element => ({
    text: element.textContent,
    box: getContentBox(element),
    layer: findScrollParent(element),
  }));
  boxes.forEach((first, index) => {
    for (const second of boxes.slice(index + 1)) {
      const width =
        Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left);
      const height =
        Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top);
      if (first.layer === second.layer && Math.min(width, height) > TOLERANCE) {
        problems.push(`Overlap: ${first.text} / ${second.text}`);
      }
    }
  });

  const controls = elements.filter(
    element => element.matches('[tabindex="0"][role]') && isOnActiveScreen(element),
  );
  for (const control of controls) {
    const isCalendarCell =
      control.parentElement?.querySelectorAll(':scope > [role=radio]').length ===
      CALENDAR_DAY_COUNT;
    const minWidth = isCalendarCell ? MIN_CALENDAR_CELL_WIDTH : MIN_TARGET_SIZE;
    if (control.offsetWidth < minWidth - 1 || control.offsetHeight < MIN_TARGET_SIZE) {
      problems.push(`Small touch target: ${control.ariaLabel}`);
    }
  }
  return [...new Set(problems)];
}
