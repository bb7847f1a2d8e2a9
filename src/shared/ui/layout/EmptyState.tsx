import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/shared/theme';

import { RaisedButton, type RaisedButtonProps } from '../controls/RaisedButton';
import { Artwork } from '../graphics/Artwork';
import { ThemedText } from '../text/ThemedText';

const ILLUSTRATION_HEIGHT = 108;
const MIN_BUTTON_WIDTH = 184;

interface Props {
  title: string;
  body: string;
  action?: RaisedButtonProps;
}

export function EmptyState({ title, body, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Artwork kind="illustration" height={ILLUSTRATION_HEIGHT} />
      <View style={styles.texts}>
        <ThemedText role="heading" variant="heading" isCentered>
          {title}
        </ThemedText>
        <ThemedText variant="detail" color="textSecondary" isCentered style={styles.body}>
          {body}
        </ThemedText>
      </View>
      {action && (
        <View style={styles.action}>
          <RaisedButton {...action} />
        </View>
      )}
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
