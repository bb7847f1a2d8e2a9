import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

import { addDays, type LocalDate } from '@/shared/lib';

export type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

interface HijriDate {
  year: number;
  month: MonthNumber;
  day: number;
}

/** Converts `date` to the Umm al-Qura calendar and moves the result by `offsetDays`. */
export function toHijriDate(date: LocalDate, offsetDays: number): HijriDate {
  const gregorianDate = parseDate(addDays(date, offsetDays));
  const { year, month, day } = toCalendar(gregorianDate, new IslamicUmalquraCalendar());
  return { year, month: month as MonthNumber, day };
}
