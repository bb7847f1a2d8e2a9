import { getDayOfWeek, parseDate } from '@internationalized/date';

import { DAYS_PER_WEEK, WEEKDAYS, type Weekday } from '@/shared/lib';

const REFERENCE_SUNDAY = '2000-01-02';

/** Returns the seven weekdays, starting at the first day of the week in `regionCode`. */
export function listWeekdays(regionCode: string): Weekday[] {
  const sundayIndex = getDayOfWeek(parseDate(REFERENCE_SUNDAY), `und-${regionCode}`);
  const firstWeekday = (DAYS_PER_WEEK - sundayIndex) % DAYS_PER_WEEK;
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}
