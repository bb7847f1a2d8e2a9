import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  BORDER_WIDTH,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACE,
} from '@/shared/theme';

import { createStyles } from '../createStyles';
import { ThemedText } from '../text/ThemedText';
import { ModalLayer } from './ModalLayer';
import type { OverlayState } from './useOverlay';

interface Props {
  overlay: OverlayState;
  title: string;
  /** Leaves `title` to screen readers, for content that has its own heading. */
  isTitleHidden?: boolean;
  body?: string;
  children: ReactNode;
}

export function Sheet({ overlay, title, isTitleHidden, body, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer overlay={overlay} title={title} placement="bottom" maxWidth={MAX_CONTENT_WIDTH}>
      <Animated.View entering={SlideInDown.duration(ANIMATION_DURATION_MS)} style={styles.sheet}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          {!isTitleHidden && (
            <View style={styles.texts}>
              <ThemedText role="heading" variant="heading">
                {title}
              </ThemedText>
              {body !== undefined && (
                <ThemedText variant="detail" color="textSecondary">
                  {body}
                </ThemedText>
              )}
            </View>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyles(colors => ({
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.foreground,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  // Yoga would otherwise stretch the scroll view to the maximum height of its parent.
  scrollView: { flexGrow: 0 },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xxl },
  texts: { gap: SPACE.sm },
}));
