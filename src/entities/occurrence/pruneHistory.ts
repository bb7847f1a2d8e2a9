import type { LocalDate } from '@/shared/lib';

import type { Occurrence } from './occurrence';

export const HISTORY_DAY_COUNT = 30;

/**
 * Keeps the latest `HISTORY_DAY_COUNT` past dates that have occurrences. Pruning by age would let
 * a wrong clock erase the history.
 */
export function pruneHistory(occurrences: Occurrence[], today: LocalDate): Occurrence[] {
  const dates = new Set(occurrences.map(occurrence => occurrence.date));
  const pastDates = [...dates].filter(date => date < today).sort();
  const latestPrunedDate = pastDates.at(-HISTORY_DAY_COUNT - 1);
  return latestPrunedDate === undefined
    ? occurrences
    : occurrences.filter(occurrence => occurrence.date > latestPrunedDate);
}
