import { completeOccurrence, HISTORY_DAY_COUNT, reconcileOccurrences } from '@/entities/occurrence';
import type { UserData } from '@/entities/user-data';
import { DAY_MS } from '@/shared/lib';

/** Two coprime periods give an irregular but reproducible pattern. */
function isMissed(index: number): boolean {
  return index % 5 === 3 || index % 7 === 2;
}

/** Returns `userData` as it would be at `nowMs` after 30 days of use, with most reminders done. */
export function addHistory(userData: UserData, nowMs: number, timeZone: string): UserData {
  let occurrences = userData.occurrences;
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    occurrences = reconcileOccurrences(
      { ...userData, occurrences },
      nowMs - daysAgo * DAY_MS,
      timeZone,
    );
  }
  occurrences = occurrences.map((occurrence, index) =>
    occurrence.state === 'missed' && !isMissed(index) ? completeOccurrence(occurrence) : occurrence,
  );
  return { ...userData, occurrences };
}
