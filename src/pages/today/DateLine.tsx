import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings, useToday } from '@/entities/user-data';
import { useLocalization } from '@/shared/i18n';
import { SPACE } from '@/shared/theme';
import { ThemedText } from '@/shared/ui';

export function DateLine(): ReactElement {
  const { capitalizeText, formatDate, formatHijriDate } = useLocalization();
  const { hijriOffsetDays } = useSettings();
  const today = useToday();
  const gregorianDate = capitalizeText(formatDate(today, 'fullDate'));
  const hijriDate = formatHijriDate(today, hijriOffsetDays, 'hijriDate');

  return (
    <View accessible style={styles.line}>
      <ThemedText variant="detail" color="textSecondary">{`${gregorianDate} ·`}</ThemedText>
      <ThemedText variant="detail" color="textSecondary">
        {hijriDate}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginBottom: -SPACE.xs },
});
