import { Dimensions } from 'react-native';

const LARGE_FONT_SCALE = 2;

let fontScale = 1;

// Registered before the app's listeners, so that they receive the changed value.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

/**
 * Imitates a system text size of 200%, which react-native-web lacks, on the text that is rendered
 * now. Like the phone, it skips the two fonts that the app sets with `allowFontScaling={false}`.
 */
export function doubleTextSize(): void {
  for (const element of document.querySelectorAll<HTMLElement>('main *')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const hasText =
      element.firstChild?.nodeType === Node.TEXT_NODE || element.matches('input, textarea');
    if (hasText && !/PressStart2P|pixelart/.test(fontFamily)) {
      element.style.fontSize = `${LARGE_FONT_SCALE * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${LARGE_FONT_SCALE * parseFloat(lineHeight)}px`;
    }
  }
  fontScale = LARGE_FONT_SCALE;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
