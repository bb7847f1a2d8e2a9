import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { ProviderProps } from 'react-native-paper';

import type { ColorScheme, Palette } from '@/shared/theme';

/** Lists the colours that the Paper components in use read. Importing Paper's own theme adds 150 kB. */
export function createPaperTheme(
  colors: Palette,
  colorScheme: ColorScheme,
): ProviderProps['theme'] {
  return {
    dark: colorScheme === 'dark',
    colors: {
      primaryContainer: colors.foreground,
      onPrimaryContainer: colors.background,
      onSurface: colors.foreground,
      inverseSurface: colors.foreground,
      inverseOnSurface: colors.background,
      backdrop: colors.backdrop,
      elevation: { level0: 'transparent', level1: 'transparent' },
    },
  };
}

export function createNavigationTheme(colors: Palette, colorScheme: ColorScheme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    // No navigation component draws text; headers and tabs are the app's own.
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.foreground,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.fillMedium,
      notification: colors.error,
    },
  };
}
