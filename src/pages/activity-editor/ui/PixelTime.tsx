import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { detectScript, type LocalTime } from '@/shared/lib';
import { SPACE } from '@/shared/theme';
import { PixelText, ThemedText } from '@/shared/ui';

export function PixelTime({ time, fontSize }: { time: LocalTime; fontSize: number }): ReactElement {
  const { direction, formatTimeParts } = useLocalization();
  const { digits, dayPeriod } = formatTimeParts(time);
  // Urdu writes AM and PM in Latin letters, which follow the digits on their right.
  const isReversed = direction === 'rtl' && detectScript(dayPeriod ?? '') === 'latin';

  return (
    <View style={[styles.row, isReversed && styles.reversed]}>
      <PixelText fontSize={fontSize}>{digits}</PixelText>
      {dayPeriod !== null && <ThemedText variant="detailBold">{dayPeriod}</ThemedText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  reversed: { flexDirection: 'row-reverse' },
});
