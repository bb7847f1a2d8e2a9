import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeSettings, useSaveChange } from '@/entities/user-data';
import { PaletteProvider, SPACE, THEME_NAMES, useActiveTheme } from '@/shared/theme';

import { AppearanceSelector } from './AppearanceSelector';
import { ThemeOption } from './ThemeOption';

export function ThemeSelector(): ReactElement {
  const { themeName, colorScheme } = useActiveTheme();
  const saveChange = useSaveChange();

  return (
    <View style={styles.container}>
      <AppearanceSelector />
      <View role="radiogroup" style={styles.options}>
        {THEME_NAMES.map(theme => (
          <PaletteProvider key={theme} themeName={theme} colorScheme={colorScheme}>
            <ThemeOption
              isSelected={theme === themeName}
              onPress={() => saveChange(changeSettings({ theme }))}
            />
          </PaletteProvider>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xl, paddingTop: SPACE.sm },
  options: { gap: SPACE.lg },
});
