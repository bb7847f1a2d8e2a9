import { StyleSheet } from 'react-native';

import { useActiveTheme, type Palette } from '@/shared/theme';

/** Returns a hook that gives the style sheet for the active palette, built once per palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();

  return function useStyles() {
    const { colors } = useActiveTheme();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
