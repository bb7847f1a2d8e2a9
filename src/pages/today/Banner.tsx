import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE, useActiveTheme, type IconName } from '@/shared/theme';
import { Glyph, PressableArea, ThemedText } from '@/shared/ui';

interface Props {
  icon: IconName;
  color: 'error' | 'foreground';
  title: string;
  body: string;
  /** Replaces the chevron. */
  dismissButton?: ReactNode;
  onPress(): void;
}

export function Banner({ icon, color, title, body, dismissButton, onPress }: Props): ReactElement {
  const { colors } = useActiveTheme();

  return (
    <View style={[styles.banner, { borderColor: colors[color] }]}>
      <PressableArea label={`${title}. ${body}`} onPress={onPress} style={styles.row}>
        <Glyph name={icon} color={color} />
        <View style={styles.texts}>
          <ThemedText variant="detailBold" color={color}>
            {title}
          </ThemedText>
          <ThemedText variant="detail">{body}</ThemedText>
        </View>
        {!dismissButton && <Glyph name="chevron-right" color={color} />}
      </PressableArea>
      {dismissButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md - BORDER_WIDTH,
  },
  texts: { flex: 1 },
});
