export type Direction = 'ltr' | 'rtl';

/** A group of writing systems that share fonts. `latin` includes Cyrillic. */
export type Script = 'latin' | 'arabic' | 'bengali';

const ARABIC_PATTERN = /[\u0600-\u06FF]/;
const BENGALI_PATTERN = /[\u0980-\u09FF]/;
const RTL_OR_BIDI_CONTROL_PATTERN = /[\u0590-\u08FF\u200F\u202A-\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function detectScript(text: string): Script {
  if (ARABIC_PATTERN.test(text)) {
    return 'arabic';
  }
  return BENGALI_PATTERN.test(text) ? 'bengali' : 'latin';
}

/**
 * Wraps each line of `text` in bidi isolates, so that it keeps its own direction and does not
 * reorder its neighbours. Left-to-right text in a left-to-right context is returned unchanged.
 */
export function isolateText(text: string, contextDirection: Direction): string {
  if (contextDirection === 'ltr' && !RTL_OR_BIDI_CONTROL_PATTERN.test(text)) {
    return text;
  }
  return text.replace(/.+/g, line => FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE);
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
