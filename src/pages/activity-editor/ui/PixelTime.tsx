import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import type { LocalTime } from '@/shared/lib';
import { SPACE } from '@/shared/theme';
import { PixelText, ThemedText } from '@/shared/ui';

export function PixelTime({ time, fontSize }: { time: LocalTime; fontSize: number }): ReactElement {
  const { digits, dayPeriod } = useLocalization().formatTimeParts(time);

  return (
    <View style={styles.row}>
      <PixelText fontSize={fontSize}>{digits}</PixelText>
      {dayPeriod !== null && <ThemedText variant="detailBold">{dayPeriod}</ThemedText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
