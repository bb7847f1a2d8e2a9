import type { TFunction } from 'i18next';

import { getIntentionTemplate, type Category, type ScheduleMode } from '@/entities/activity';
import type { LocalTime, Weekday } from '@/shared/lib';

import type { FormValues } from './formValues';

export type FormChanges = Partial<FormValues>;

export function selectCategory(values: FormValues, category: Category, t: TFunction): FormChanges {
  return values.usesTemplate
    ? { category, intentionText: getIntentionTemplate(category, t) }
    : { category };
}

export function editIntention(
  values: FormValues,
  intentionText: string,
  t: TFunction,
): FormChanges {
  return {
    intentionText,
    usesTemplate: intentionText.trim() === getIntentionTemplate(values.category, t),
  };
}

export function selectScheduleMode(values: FormValues, scheduleMode: ScheduleMode): FormChanges {
  const { days, sameTime, perDayTimes } = values;
  if (scheduleMode === values.scheduleMode) {
    return {};
  }
  if (scheduleMode === 'perDay') {
    const entries = days.map(weekday => [weekday, perDayTimes[weekday] ?? sameTime]);
    return { scheduleMode, perDayTimes: Object.fromEntries(entries) };
  }
  // Plain copies of `sameTime` are dropped, so switching there and back leaves the form clean.
  const hasOwnTimes = Object.values(perDayTimes).some(time => time !== sameTime);
  return { scheduleMode, perDayTimes: hasOwnTimes ? perDayTimes : {} };
}

export function toggleWeekday({ days, perDayTimes }: FormValues, weekday: Weekday): FormChanges {
  const otherEntries = Object.entries(perDayTimes).filter(([key]) => Number(key) !== weekday);
  return {
    days: days.includes(weekday) ? days.filter(day => day !== weekday) : [...days, weekday].sort(),
    perDayTimes: Object.fromEntries(otherEntries),
  };
}

/** A null `weekday` sets the time of all days. */
export function setStartTime(
  values: FormValues,
  weekday: Weekday | null,
  time: LocalTime,
): FormChanges {
  return weekday === null
    ? { sameTime: time, perDayTimes: {} }
    : { perDayTimes: { ...values.perDayTimes, [weekday]: time } };
}
