import { MAX_ACTIVITY_COUNT, type Activity } from '@/entities/activity';
import type { Occurrence } from '@/entities/occurrence';
import type { Settings } from '@/entities/settings';
import { toIsoString } from '@/shared/lib';

import type { UserDataUpdater } from './createUserDataStore';

export function changeSettings(changes: Partial<Settings>): UserDataUpdater {
  return userData => ({ ...userData, settings: { ...userData.settings, ...changes } });
}

/** Inserts `activity` with its `occurrences`. Throws at `MAX_ACTIVITY_COUNT`. */
export function addActivity(activity: Activity, occurrences: Occurrence[] = []): UserDataUpdater {
  return userData => {
    if (userData.activities.some(({ id }) => id === activity.id)) {
      return userData;
    }
    if (userData.activities.length >= MAX_ACTIVITY_COUNT) {
      throw new Error(`Cannot add activity ${activity.id}; the limit is ${MAX_ACTIVITY_COUNT}`);
    }
    return {
      ...userData,
      activities: [...userData.activities, activity],
      occurrences: [...userData.occurrences, ...occurrences],
    };
  };
}

export function changeActivity(activityId: string, changes: Partial<Activity>): UserDataUpdater {
  return (userData, nowMs) => ({
    ...userData,
    activities: userData.activities.map(activity =>
      activity.id === activityId
        ? { ...activity, ...changes, updatedAt: toIsoString(nowMs) }
        : activity,
    ),
  });
}

/** Reconciliation then removes the occurrences of `activityId`. */
export function removeActivity(activityId: string): UserDataUpdater {
  return userData => ({
    ...userData,
    activities: userData.activities.filter(activity => activity.id !== activityId),
  });
}

/** An unknown `occurrenceId` is ignored. */
export function changeOccurrence(
  occurrenceId: string,
  transition: (occurrence: Occurrence, nowMs: number) => Occurrence,
): UserDataUpdater {
  return (userData, nowMs) => {
    const current = userData.occurrences.find(occurrence => occurrence.id === occurrenceId);
    const updated = current && transition(current, nowMs);
    if (!updated || updated === current) {
      return userData;
    }
    return {
      ...userData,
      occurrences: userData.occurrences.map(occurrence =>
        occurrence === current ? updated : occurrence,
      ),
    };
  };
}
