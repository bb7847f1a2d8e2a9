import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { getWeekday, type LocalDate } from '@/shared/lib';
import { BORDER_WIDTH, RADIUS, SPACE, useActiveTheme } from '@/shared/theme';
import { createStyles, PressableArea, ThemedText } from '@/shared/ui';

import { getDayShade } from './dayShades';
import type { DaySummary } from './summarizeHistory';

interface Props {
  days: DaySummary[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function HistoryCalendar({ days, selectedDate, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { weekdays, formatDate } = useLocalization();
  const { colors } = useActiveTheme();
  const styles = useStyles();
  const firstColumnIndex = weekdays.indexOf(getWeekday(days[0]?.date ?? selectedDate));

  function renderDay(day: DaySummary): ReactElement {
    const { fill, text } = getDayShade(day);
    const isSelected = day.date === selectedDate;
    const label = t(day.totalCount === 0 ? 'history.emptyDayLabel' : 'history.dayLabel', {
      date: formatDate(day.date, 'weekdayDayMonth'),
      done: day.doneCount,
      total: day.totalCount,
    });
    return (
      <PressableArea
        key={day.date}
        role="radio"
        aria-checked={isSelected}
        label={label}
        onPress={() => onSelect(day.date)}
        style={[styles.column, styles.day, isSelected && styles.selectedDay]}
      >
        <View style={[styles.dayFace, { backgroundColor: colors[fill] }]}>
          <ThemedText variant="detailBold" script="latin" color={text}>
            {new Date(day.date).getUTCDate()}
          </ThemedText>
        </View>
      </PressableArea>
    );
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {weekdays.map(weekday => (
        <ThemedText
          key={weekday}
          aria-hidden
          variant="tag"
          color="textSecondary"
          isCentered
          style={[styles.column, styles.weekday]}
        >
          {t(`calendar.weekdayInitial.${weekday}`)}
        </ThemedText>
      ))}
      {weekdays.slice(0, firstColumnIndex).map(weekday => (
        <View key={weekday} style={styles.column} />
      ))}
      {days.map(renderDay)}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -BORDER_WIDTH },
  // One seventh, rounded down so that the seventh column never wraps.
  column: { width: '14.28%', minWidth: 0 },
  weekday: { paddingBottom: SPACE.xs },
  day: { padding: BORDER_WIDTH },
  selectedDay: { borderWidth: BORDER_WIDTH, borderColor: colors.foreground },
  dayFace: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control / 2,
  },
}));
