import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { useLocalization } from '@/shared/i18n';
import { useActiveTheme } from '@/shared/theme';
import { ModalBackground } from '@/shared/ui';

import { createPaperTheme } from './libraryThemes';

/** Sets the layout direction outside Paper's provider, so that portals inherit it too. */
export function RootView({ children }: { children: ReactNode }): ReactElement {
  const { colors, colorScheme } = useActiveTheme();
  const { direction } = useLocalization();
  const paperTheme = useMemo(() => createPaperTheme(colors, colorScheme), [colors, colorScheme]);

  return (
    <GestureHandlerRootView
      testID="app-root"
      style={[styles.root, { direction, backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>
        <ModalBackground>{children}</ModalBackground>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
