import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN, SPACE } from '@/shared/theme';

import { createStyles } from '../createStyles';
import { SnackbarOutlet } from '../overlays/SnackbarOutlet';

interface Props {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content and moves up for a snackbar. */
  floatingButton?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: safe areas, the centred column, keyboard avoidance and the snackbar. */
export function Page({ header, footer, floatingButton, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <View style={[styles.page, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <View style={styles.body}>
          {children}
          <View style={styles.overlay}>
            {floatingButton}
            <SnackbarOutlet />
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  overlay: {
    position: 'absolute',
    start: PAGE_MARGIN,
    end: PAGE_MARGIN,
    bottom: SPACE.md,
    gap: SPACE.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
}));
