import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/shared/theme';

import { Artwork } from '../graphics/Artwork';
import { ThemedText } from '../text/ThemedText';

const ILLUSTRATION_HEIGHT = 108;
const MIN_BUTTON_WIDTH = 184;

interface Props {
  title: string;
  body: string;
  hasIllustration?: boolean;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, body, hasIllustration = true, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      {hasIllustration && <Artwork kind="illustration" height={ILLUSTRATION_HEIGHT} />}
      <View style={styles.texts}>
        <ThemedText role="heading" variant="heading" isCentered>
          {title}
        </ThemedText>
        <ThemedText variant="detail" color="textSecondary" isCentered style={styles.body}>
          {body}
        </ThemedText>
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
    paddingVertical: SPACE.lg,
  },
  texts: { alignSelf: 'stretch', gap: SPACE.sm },
  body: { paddingHorizontal: SPACE.xl },
  action: { minWidth: MIN_BUTTON_WIDTH, maxWidth: '100%' },
});
