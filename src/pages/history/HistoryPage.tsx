import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listOccurrencesOn } from '@/entities/occurrence';
import { useToday, useUserDataState } from '@/entities/user-data';
import { useLocalization } from '@/shared/i18n';
import { SPACE } from '@/shared/theme';
import { EmptyState, Page, PixelText, ScrollContent, ThemedText, TitleBar } from '@/shared/ui';
import { OccurrenceList } from '@/widgets/occurrence-list';

import { HistoryCalendar } from './HistoryCalendar';
import { summarizeHistory } from './summarizeHistory';

const TOTAL_FONT_SIZE = 32;

export function HistoryPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const today = useToday();
  const occurrences = useUserDataState(state => state.userData.occurrences);
  const [selectedDate, setSelectedDate] = useState(today);

  const days = summarizeHistory(occurrences, today);
  const doneCount = days.reduce((sum, day) => sum + day.doneCount, 0);
  const selectedOccurrences = listOccurrencesOn(occurrences, selectedDate);

  return (
    <Page header={<TitleBar title={t('history.title')} hasBackButton />}>
      <ScrollContent>
        {days.every(day => day.totalCount === 0) ? (
          <EmptyState title={t('history.emptyTitle')} body={t('history.emptyBody')} />
        ) : (
          <>
            <View accessible role="summary" style={styles.total}>
              <PixelText fontSize={TOTAL_FONT_SIZE}>{String(doneCount)}</PixelText>
              <ThemedText variant="detail" color="textSecondary">
                {t('history.total', { count: doneCount })}
              </ThemedText>
            </View>
            <HistoryCalendar days={days} selectedDate={selectedDate} onSelect={setSelectedDate} />
            <OccurrenceList
              title={formatDate(selectedDate, 'weekdayDayMonth')}
              occurrences={selectedOccurrences}
              caption={selectedOccurrences.length === 0 ? t('history.nothingPlanned') : undefined}
            />
          </>
        )}
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingTop: SPACE.sm,
  },
});
