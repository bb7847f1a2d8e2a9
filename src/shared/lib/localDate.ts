import { DAY_MS } from './duration';

/** A calendar date without a zone, `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const DAYS_PER_WEEK = WEEKDAYS.length;

export function toIsoString(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function toUtcDate(instantMs: number): LocalDate {
  return toIsoString(instantMs).slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

export function getLaterDate(date: LocalDate, otherDate: LocalDate | null): LocalDate {
  return otherDate !== null && otherDate > date ? otherDate : date;
}
