import { useMemo, type ReactElement, type ReactNode } from 'react';

import { createRequiredContext } from '@/shared/lib';

import { createPalette, type ColorScheme, type Palette, type ThemeName } from './palettes';

interface ThemeSelection {
  themeName: ThemeName;
  colorScheme: ColorScheme;
}

interface ActiveTheme extends ThemeSelection {
  colors: Palette;
}

const [ActiveThemeContext, useActiveTheme] = createRequiredContext<ActiveTheme>('ActiveTheme');

export { useActiveTheme };

/** May be nested, to paint a subtree in another theme. */
export function PaletteProvider({
  themeName,
  colorScheme,
  children,
}: ThemeSelection & { children: ReactNode }): ReactElement {
  const theme = useMemo(
    () => ({ themeName, colorScheme, colors: createPalette(themeName, colorScheme) }),
    [themeName, colorScheme],
  );
  return <ActiveThemeContext value={theme}>{children}</ActiveThemeContext>;
}
