import { addDays, type LocalDate } from '@/shared/lib';

import { getFireAtMs, type Occurrence } from './occurrence';
import { createSchedule, type ScheduleData } from './schedule';

/** Returns the occurrences whose notification is still to come or unanswered, earliest first. */
export function listNotifiableOccurrences(occurrences: Occurrence[]): Occurrence[] {
  return occurrences
    .filter(occurrence => occurrence.notificationId !== null)
    .map(occurrence => ({ occurrence, fireAtMs: getFireAtMs(occurrence) }))
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .map(entry => entry.occurrence);
}

/** Returns the occurrences whose notification time has passed and that are unanswered. */
export function listDueOccurrences(occurrences: Occurrence[], nowMs: number): Occurrence[] {
  return listNotifiableOccurrences(occurrences).filter(
    occurrence => getFireAtMs(occurrence) <= nowMs,
  );
}

/** Returns the occurrence with the earliest reminder or snooze after `nowMs`. */
export function findNextOccurrence(occurrences: Occurrence[], nowMs: number): Occurrence | null {
  return (
    listNotifiableOccurrences(occurrences).find(occurrence => getFireAtMs(occurrence) > nowMs) ??
    null
  );
}

/** Returns the occurrences of `date` in order of `startAt`. */
export function listOccurrencesOn(occurrences: Occurrence[], date: LocalDate): Occurrence[] {
  return occurrences
    .filter(occurrence => occurrence.date === date)
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

export function countDoneOccurrences(occurrences: Occurrence[]): number {
  return occurrences.filter(occurrence => occurrence.state === 'done').length;
}

/**
 * Returns the instant of the first reminder after the window that has no occurrence in `data`, or
 * `Infinity` when no activity is enabled.
 */
export function findReminderAfterWindowMs(
  data: ScheduleData,
  nowMs: number,
  timeZone: string,
): number {
  const schedule = createSchedule(data, nowMs, timeZone);
  const extraOccurrences = data.occurrences.filter(
    ({ state, date }) => state === 'scheduled' && date >= schedule.firstDateAfterWindow,
  );
  const instants = data.activities.map(activity => {
    const extra = extraOccurrences.find(occurrence => occurrence.activityId === activity.id);
    const startDate = extra ? addDays(extra.date, 1) : schedule.firstDateAfterWindow;
    const date = schedule.findNextDate(activity, startDate);
    const times = date === null ? null : schedule.getPlannedTimes(activity, date);
    return times?.remindAtMs ?? Infinity;
  });
  return Math.min(...instants);
}
