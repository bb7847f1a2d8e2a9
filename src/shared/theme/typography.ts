import type { TextStyle } from 'react-native';

import type { Script } from '@/shared/lib';

import { SCRIPT_FONTS } from './fonts';

const VARIANTS = {
  heading: { face: 'bold', fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  paragraph: { face: 'regular', fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  paragraphBold: { face: 'bold', fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  detail: { face: 'regular', fontSize: 13, lineHeight: 19, letterSpacing: 0 },
  detailBold: { face: 'bold', fontSize: 13, lineHeight: 19, letterSpacing: 0 },
  groupHeading: { face: 'bold', fontSize: 12, lineHeight: 16, letterSpacing: 0.7 },
  tag: { face: 'bold', fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  tabLabel: { face: 'bold', fontSize: 11, lineHeight: 16, letterSpacing: 0 },
} as const;

export type TypographyVariant = keyof typeof VARIANTS;

/** Arabic and Bengali stack marks above and below their letters. */
const TALL_LINE_HEIGHT_RATIO = 1.6;

export function getTextStyle(variant: TypographyVariant, script: Script): TextStyle {
  const { face, ...metrics } = VARIANTS[variant];
  const fontFamily = SCRIPT_FONTS[script][face];
  if (script === 'latin') {
    return { fontFamily, ...metrics };
  }
  // Letter spacing would break the joins of these scripts.
  const fontSize = metrics.fontSize + 1;
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * TALL_LINE_HEIGHT_RATIO) };
}
