import { applyOpacity, type HexColor } from '@/shared/lib';

export const THEME_NAMES = ['fajr', 'zaytun', 'sahara', 'layl'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export type ColorScheme = 'light' | 'dark';

interface ColorPair {
  background: HexColor;
  foreground: HexColor;
}

export interface Palette extends ColorPair {
  textSecondary: HexColor;
  /** Below 4.5:1 contrast; never for information. */
  disabled: HexColor;
  fillStrong: HexColor;
  fillMedium: HexColor;
  fillLight: HexColor;
  error: HexColor;
  backdrop: HexColor;
}

export type ColorToken = keyof Palette;

const COLOR_PAIRS: Record<ThemeName, Record<ColorScheme, ColorPair>> = {
  fajr: {
    light: { background: '#FCEFE8', foreground: '#45193F' },
    dark: { background: '#1E1226', foreground: '#FFCDB5' },
  },
  zaytun: {
    light: { background: '#F1F3E3', foreground: '#1F3313' },
    dark: { background: '#121A0F', foreground: '#C5DE9B' },
  },
  sahara: {
    light: { background: '#F8EDD5', foreground: '#42220A' },
    dark: { background: '#1D140A', foreground: '#F5C572' },
  },
  layl: {
    light: { background: '#EAEFF9', foreground: '#16224D' },
    dark: { background: '#080C1C', foreground: '#BCCBFF' },
  },
};

const ERROR_COLORS: Record<ColorScheme, HexColor> = { light: '#A8201A', dark: '#FF8F87' };

export function createPalette(themeName: ThemeName, colorScheme: ColorScheme): Palette {
  const { background, foreground } = COLOR_PAIRS[themeName][colorScheme];
  return {
    background,
    foreground,
    textSecondary: applyOpacity(foreground, 0.76),
    disabled: applyOpacity(foreground, 0.38),
    fillStrong: applyOpacity(foreground, 0.28),
    fillMedium: applyOpacity(foreground, 0.12),
    fillLight: applyOpacity(foreground, 0.06),
    error: ERROR_COLORS[colorScheme],
    backdrop: applyOpacity('#000000', 0.53),
  };
}

export function resolveColorScheme(appearance: Appearance, systemScheme: ColorScheme): ColorScheme {
  return appearance === 'system' ? systemScheme : appearance;
}
