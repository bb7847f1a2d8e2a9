import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
    <ThemedText variant="detail" color="textSecondary" style={styles.line}>
      {`${gregorianDate} · ${hijriDate.replaceAll(' ', '\u00A0')}`}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 0, marginBottom: -SPACE.xs },
});
