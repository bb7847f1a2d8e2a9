import type { Activity } from '@/entities/activity';
import { groupBy, toIsoString, type LocalDate } from '@/shared/lib';

import { createOccurrenceId, type Occurrence } from './occurrence';
import { pruneHistory } from './pruneHistory';
import { refreshOccurrence } from './refreshOccurrence';
import { createSchedule, type Schedule, type ScheduleData } from './schedule';
import { assignNotificationId } from './transitions';

/** Returns null when `activity` has no reminder on `date`. */
function createOccurrence(
  activity: Activity,
  date: LocalDate,
  schedule: Schedule,
): Occurrence | null {
  const times = schedule.isActive(activity, date) ? schedule.getPlannedTimes(activity, date) : null;
  if (times === null) {
    return null;
  }
  const occurrence: Occurrence = {
    id: createOccurrenceId(activity.id, date),
    activityId: activity.id,
    date,
    startAt: toIsoString(times.startAtMs),
    remindAt: toIsoString(times.remindAtMs),
    state: times.remindAtMs > schedule.nowMs ? 'scheduled' : 'missed',
    snoozeUntil: null,
    notificationId: null,
  };
  return assignNotificationId(occurrence, schedule.nowMs);
}

function isUpcomingInWindow(occurrence: Occurrence, schedule: Schedule): boolean {
  return (
    occurrence.state === 'scheduled' &&
    occurrence.date < schedule.firstDateAfterWindow &&
    Date.parse(occurrence.remindAt) > schedule.nowMs
  );
}

function addMissingOccurrences(
  occurrences: Occurrence[],
  dates: LocalDate[],
  activity: Activity,
  schedule: Schedule,
): Occurrence[] {
  const existingDates = occurrences.map(occurrence => occurrence.date);
  const created = dates
    .filter(date => !existingDates.includes(date))
    .map(date => createOccurrence(activity, date, schedule))
    .filter(occurrence => occurrence !== null);
  return occurrences.concat(created);
}

function reconcileActivity(
  activity: Activity,
  stored: Occurrence[],
  schedule: Schedule,
): Occurrence[] {
  const { windowDates, firstDateAfterWindow } = schedule;
  const refreshed = stored
    .map(occurrence => refreshOccurrence(occurrence, activity, schedule))
    .filter(occurrence => occurrence !== null);
  const occurrences = addMissingOccurrences(refreshed, windowDates, activity, schedule);

  // Deliveries renew the window, so each activity keeps one future reminder even after a long pause.
  const extraDate = occurrences.some(occurrence => isUpcomingInWindow(occurrence, schedule))
    ? null
    : schedule.findNextDate(activity, firstDateAfterWindow);
  const retained = occurrences.filter(
    ({ state, date }) => state !== 'scheduled' || date < firstDateAfterWindow || date === extraDate,
  );
  return extraDate === null
    ? retained
    : addMissingOccurrences(retained, [extraDate], activity, schedule);
}

/**
 * Brings `data.occurrences` in line with the activities, pauses, clock and zone. Returns the same
 * array when nothing changed.
 */
export function reconcileOccurrences(
  data: ScheduleData,
  nowMs: number,
  timeZone: string,
): Occurrence[] {
  const schedule = createSchedule(data, nowMs, timeZone);
  const stored = data.occurrences;
  const storedByActivityId = groupBy(stored, occurrence => occurrence.activityId);

  const reconciled = pruneHistory(
    data.activities.flatMap(activity =>
      reconcileActivity(activity, storedByActivityId.get(activity.id) ?? [], schedule),
    ),
    schedule.today,
  );

  const isUnchanged =
    reconciled.length === stored.length &&
    reconciled.every((occurrence, index) => occurrence === stored[index]);
  return isUnchanged ? stored : reconciled;
}
