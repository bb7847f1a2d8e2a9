import { memoizeByKey } from './collections';
import { DAY_MS, HOUR_MS, HOURS_PER_DAY, MINUTE_MS } from './duration';
import { toUtcDate, type LocalDate } from './localDate';
import { createTime, HOURS_PER_HALF_DAY, parseTime, type LocalTime } from './localTime';

const WALL_CLOCK_PATTERN = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\s*([AP]M)?/;

// Constructing a formatter crosses JNI and scans the zone list on Android.
const getFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      calendar: 'gregory',
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** On iOS the phone's clock format can override `hour12`, and ICU may write midnight as hour 24. */
function toHourOfDay(hour: number, dayPeriod: string | undefined): number {
  if (dayPeriod === undefined) {
    return hour % HOURS_PER_DAY;
  }
  return (hour % HOURS_PER_HALF_DAY) + (dayPeriod === 'PM' ? HOURS_PER_HALF_DAY : 0);
}

/**
 * Returns the wall-clock minute of `instantMs` in `timeZone`, encoded as UTC milliseconds.
 * It parses `format()` because Hermes on iOS has defects in `formatToParts` and offset names.
 */
function getWallClockMs(instantMs: number, timeZone: string): number {
  const text = getFormatter(timeZone).format(instantMs);
  const match = WALL_CLOCK_PATTERN.exec(text);
  if (!match) {
    throw new Error(`Cannot parse Intl output "${text}" for timeZone ${timeZone}`);
  }
  const [, month, day, year, hour, minute, dayPeriod] = match;
  const hourOfDay = toHourOfDay(Number(hour), dayPeriod);
  return Date.UTC(Number(year), Number(month) - 1, Number(day), hourOfDay, Number(minute));
}

/** `instantMs` must be a whole minute. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  return getWallClockMs(instantMs, timeZone) - instantMs;
}

export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

export function toWallClock(instantMs: number, timeZone: string): WallClock {
  const wallClock = new Date(getWallClockMs(instantMs, timeZone));
  return {
    date: toUtcDate(wallClock.getTime()),
    time: createTime(wallClock.getUTCHours(), wallClock.getUTCMinutes()),
  };
}

/**
 * Returns a function that converts a wall-clock time on `date` to epoch milliseconds. A time that
 * daylight saving skips moves forward by the gap; a repeated time resolves to its first instant.
 * Except near a transition, the returned function makes no `Intl` call.
 */
export function createInstantResolver(
  date: LocalDate,
  timeZone: string,
): (time: LocalTime) => number {
  const utcMidnightMs = Date.parse(date);
  // These two instants enclose the local date in every zone.
  const offsetBeforeMs = getOffsetMs(utcMidnightMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(utcMidnightMs + 2 * DAY_MS, timeZone);

  return time => {
    const { hour, minute } = parseTime(time);
    const wallClockMs = utcMidnightMs + hour * HOUR_MS + minute * MINUTE_MS;
    if (offsetBeforeMs === offsetAfterMs) {
      return wallClockMs - offsetBeforeMs;
    }
    const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
      offsetMs => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
    );
    return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
  };
}
