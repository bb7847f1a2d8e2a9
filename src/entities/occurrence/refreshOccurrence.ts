import type { Activity } from '@/entities/activity';
import { toIsoString } from '@/shared/lib';

import type { Occurrence } from './occurrence';
import type { PlannedTimes, Schedule } from './schedule';
import {
  assignNotificationId,
  cancelSnooze,
  expireOccurrence,
  reopenOccurrence,
} from './transitions';

function applyTimes(occurrence: Occurrence, { startAtMs, remindAtMs }: PlannedTimes): Occurrence {
  if (
    Date.parse(occurrence.startAt) === startAtMs &&
    Date.parse(occurrence.remindAt) === remindAtMs
  ) {
    return occurrence;
  }
  return { ...occurrence, startAt: toIsoString(startAtMs), remindAt: toIsoString(remindAtMs) };
}

function applySchedule(
  occurrence: Occurrence,
  activity: Activity,
  schedule: Schedule,
): Occurrence | null {
  const { nowMs, today, firstDateAfterWindow } = schedule;
  const { date, state } = occurrence;

  // A missed occurrence after the window is history under a clock that was set back.
  if (state === 'done' || (state === 'missed' && date >= firstDateAfterWindow)) {
    return occurrence;
  }
  if (!schedule.isActive(activity, date)) {
    const expired = expireOccurrence(occurrence, nowMs);
    return expired.state === 'missed' ? cancelSnooze(expired, nowMs) : null;
  }
  const isHistory = date < today && Date.parse(occurrence.remindAt) <= nowMs;
  if (isHistory) {
    return expireOccurrence(occurrence, nowMs);
  }
  const times = schedule.getPlannedTimes(activity, date);
  if (times === null) {
    return null;
  }
  const updated = applyTimes(occurrence, times);
  return times.remindAtMs > nowMs ? reopenOccurrence(updated) : expireOccurrence(updated, nowMs);
}

/**
 * Updates the times, state and `notificationId` of a stored occurrence. Returns `occurrence` itself
 * when it is current, and null when `activity` no longer has it.
 */
export function refreshOccurrence(
  occurrence: Occurrence,
  activity: Activity,
  schedule: Schedule,
): Occurrence | null {
  const updated = applySchedule(occurrence, activity, schedule);
  return updated && assignNotificationId(updated, schedule.nowMs);
}
