import type { Script } from '@/shared/lib';

// Each family is a PostScript name, which iOS resolves, and a file name in `assets/fonts`, which
// Android resolves. Weight is chosen by family, never by `fontWeight`.
export const PIXEL_FONT = 'PressStart2P-Regular';
export const VERSE_FONT = 'ScheherazadeNew-Regular';
export const ICON_FONT = 'pixelart-icons-font';

export const SCRIPT_FONTS: Record<Script, { title: string; regular: string; bold: string }> = {
  latin: {
    title: PIXEL_FONT,
    regular: 'JetBrainsMono-Regular',
    bold: 'JetBrainsMono-SemiBold',
  },
  arabic: {
    title: 'NotoKufiArabic-Bold',
    regular: 'IBMPlexSansArabic-Regular',
    bold: 'IBMPlexSansArabic-SemiBold',
  },
  bengali: {
    title: 'NotoSansBengali-SemiBold',
    regular: 'NotoSansBengali-Regular',
    bold: 'NotoSansBengali-SemiBold',
  },
};
