import type { ActivityDraft } from '@/entities/activity';
import { findNextOccurrence, getFireAtMs, reconcileOccurrences } from '@/entities/occurrence';
import type { UserDataSnapshot } from '@/entities/user-data';
import { toWallClock, type WallClock } from '@/shared/lib';

import { saveActivity } from './saveActivity';

/** Returns when `activityId` would first notify if `draft` were saved; null if it is disabled. */
export function findFirstReminder(
  { userData, nowMs, timeZone }: UserDataSnapshot,
  activityId: string,
  draft: ActivityDraft,
): WallClock | null {
  const ownData = {
    ...userData,
    activities: userData.activities.filter(activity => activity.id === activityId),
    occurrences: userData.occurrences.filter(occurrence => occurrence.activityId === activityId),
  };
  const savedData = saveActivity(activityId, draft)(ownData, nowMs);
  const next = findNextOccurrence(reconcileOccurrences(savedData, nowMs, timeZone), nowMs);
  return next && toWallClock(getFireAtMs(next), timeZone);
}
