import type { Activity, ActivityDraft } from '@/entities/activity';
import { addActivity, changeActivity, type UserDataUpdater } from '@/entities/user-data';
import { toIsoString } from '@/shared/lib';

/** Creates or updates `activityId`, so that saving twice stores one activity. */
export function saveActivity(activityId: string, draft: ActivityDraft): UserDataUpdater {
  return (userData, nowMs) => {
    if (userData.activities.some(({ id }) => id === activityId)) {
      return changeActivity(activityId, draft)(userData, nowMs);
    }
    const createdAt = toIsoString(nowMs);
    const activity: Activity = {
      id: activityId,
      ...draft,
      enabled: true,
      pausedUntil: null,
      createdAt,
      updatedAt: createdAt,
    };
    return addActivity(activity)(userData, nowMs);
  };
}
