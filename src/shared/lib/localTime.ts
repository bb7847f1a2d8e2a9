import { HOURS_PER_DAY, MINUTES_PER_HOUR, padTwoDigits } from './duration';

/** A wall-clock time without a zone, `HH:mm`. */
export type LocalTime = string;

export const HOURS_PER_HALF_DAY = 12;

const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

export function parseTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(-2)) };
}

export function createTime(hour: number, minute: number): LocalTime {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** Adds `minuteCount`, which may be negative down to one day, and wraps at midnight. */
export function addMinutes(time: LocalTime, minuteCount: number): LocalTime {
  const { hour, minute } = parseTime(time);
  const total =
    (hour * MINUTES_PER_HOUR + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return createTime(Math.floor(total / MINUTES_PER_HOUR), total % MINUTES_PER_HOUR);
}

/** Converts `hour` (0 to 23) to the hour on a 12-hour clock (1 to 12). */
export function toTwelveHour(hour: number): number {
  return hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY;
}
