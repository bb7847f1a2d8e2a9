import { countDoneOccurrences, HISTORY_DAY_COUNT, type Occurrence } from '@/entities/occurrence';
import { addDays, groupBy, listDates, type LocalDate } from '@/shared/lib';

export interface DaySummary {
  date: LocalDate;
  doneCount: number;
  totalCount: number;
}

/** Returns one summary for each of the `HISTORY_DAY_COUNT` dates that end with `today`. */
export function summarizeHistory(occurrences: Occurrence[], today: LocalDate): DaySummary[] {
  const occurrencesByDate = groupBy(occurrences, occurrence => occurrence.date);
  return listDates(addDays(today, 1 - HISTORY_DAY_COUNT), HISTORY_DAY_COUNT).map(date => {
    const dayOccurrences = occurrencesByDate.get(date) ?? [];
    return {
      date,
      doneCount: countDoneOccurrences(dayOccurrences),
      totalCount: dayOccurrences.length,
    };
  });
}
