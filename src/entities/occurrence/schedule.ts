import { getStartTime, type Activity } from '@/entities/activity';
import type { Settings } from '@/entities/settings';
import {
  addDays,
  createInstantResolver,
  DAYS_PER_WEEK,
  getLaterDate,
  getWeekday,
  listDates,
  memoizeByKey,
  MINUTE_MS,
  toWallClock,
  type LocalDate,
} from '@/shared/lib';

import type { Occurrence } from './occurrence';

/** The window holds today and this many later dates. */
const WINDOW_DAY_COUNT = 7;

export interface ScheduleData {
  activities: Activity[];
  occurrences: Occurrence[];
  settings: Pick<Settings, 'pausedUntil'>;
}

export interface PlannedTimes {
  startAtMs: number;
  remindAtMs: number;
}

/** Answers when activities run, for one instant, time zone and global pause. */
export interface Schedule {
  nowMs: number;
  today: LocalDate;
  windowDates: LocalDate[];
  firstDateAfterWindow: LocalDate;
  /** Returns true when `activity` is enabled and no pause covers `date`. */
  isActive(activity: Activity, date: LocalDate): boolean;
  /** Returns null when `activity` has no start time on the weekday of `date`. */
  getPlannedTimes(activity: Activity, date: LocalDate): PlannedTimes | null;
  /** Returns the first date from `startDate` on that has a reminder; null if `activity` is disabled. */
  findNextDate(activity: Activity, startDate: LocalDate): LocalDate | null;
}

export function createSchedule(
  { settings }: ScheduleData,
  nowMs: number,
  timeZone: string,
): Schedule {
  const today = toWallClock(nowMs, timeZone).date;
  const getZonedDay = memoizeByKey((date: LocalDate) => ({
    weekday: getWeekday(date),
    resolveInstant: createInstantResolver(date, timeZone),
  }));

  function skipPausedDates(activity: Activity, date: LocalDate): LocalDate {
    return getLaterDate(getLaterDate(date, activity.pausedUntil), settings.pausedUntil);
  }

  return {
    nowMs,
    today,
    windowDates: listDates(today, WINDOW_DAY_COUNT + 1),
    firstDateAfterWindow: addDays(today, WINDOW_DAY_COUNT + 1),

    isActive: (activity, date) => activity.enabled && skipPausedDates(activity, date) === date,

    getPlannedTimes(activity, date) {
      const day = getZonedDay(date);
      const startTime = getStartTime(activity, day.weekday);
      if (startTime === null) {
        return null;
      }
      const startAtMs = day.resolveInstant(startTime);
      return { startAtMs, remindAtMs: startAtMs - activity.leadMinutes * MINUTE_MS };
    },

    findNextDate(activity, startDate) {
      if (!activity.enabled) {
        return null;
      }
      const dates = listDates(skipPausedDates(activity, startDate), DAYS_PER_WEEK);
      return dates.find(date => getStartTime(activity, getWeekday(date)) !== null) ?? null;
    },
  };
}
