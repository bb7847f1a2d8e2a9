import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  HOURS_PER_HALF_DAY,
  isolateText,
  padTwoDigits,
  parseTime,
  toTwelveHour,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from '@/shared/lib';

import { toHijriDate, type MonthNumber } from './hijriDate';
import { LOCALE_INFO, type Locale } from './locales';
import { getTranslator } from './translator';

interface TimeParts {
  digits: string;
  /** Null on a 24-hour clock. */
  dayPeriod: string | null;
}

export interface Formatter {
  formatTimeParts(time: LocalTime): TimeParts;
  formatTime(time: LocalTime): string;
  formatWeekday(weekday: Weekday): string;
  formatDate(date: LocalDate, pattern: 'dayMonth' | 'weekdayDayMonth' | 'fullDate'): string;
  formatHijriDate(date: LocalDate, offsetDays: number, pattern: 'dayMonth' | 'hijriDate'): string;
  /** Returns "Today", "Tomorrow", the weekday within a week, and otherwise the day and month. */
  formatRelativeDay(date: LocalDate, today: LocalDate): string;
  /** Upper-cases the first letter, for weekday names that start a line in French and Russian. */
  capitalizeText(text: string): string;
}

/**
 * Names and patterns come from the dictionaries, because Hermes delegates `Intl` to the operating
 * system, whose digits and calendars differ between Android and iOS.
 */
export function createFormatter(locale: Locale, uses24HourClock: boolean): Formatter {
  const t = getTranslator(locale);

  const formatter: Formatter = {
    formatTimeParts(time) {
      if (uses24HourClock) {
        return { digits: time, dayPeriod: null };
      }
      const { hour, minute } = parseTime(time);
      return {
        digits: `${toTwelveHour(hour)}:${padTwoDigits(minute)}`,
        dayPeriod: hour < HOURS_PER_HALF_DAY ? t('calendar.am') : t('calendar.pm'),
      };
    },

    formatTime(time) {
      const { digits, dayPeriod } = formatter.formatTimeParts(time);
      return dayPeriod === null
        ? digits
        : isolateText(`${digits}\u00A0${dayPeriod}`, LOCALE_INFO[locale].direction);
    },

    formatWeekday: weekday => t(`calendar.weekday.${weekday}`),

    formatDate(date, pattern) {
      const utcDate = new Date(date);
      const month = (utcDate.getUTCMonth() + 1) as MonthNumber;
      return t(`calendar.${pattern}`, {
        weekday: formatter.formatWeekday(getWeekday(date)),
        day: utcDate.getUTCDate(),
        month: t(`calendar.month.${month}`),
        year: utcDate.getUTCFullYear(),
      });
    },

    formatHijriDate(date, offsetDays, pattern) {
      const { day, month, year } = toHijriDate(date, offsetDays);
      return t(`calendar.${pattern}`, { day, month: t(`calendar.hijriMonth.${month}`), year });
    },

    formatRelativeDay(date, today) {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === 0) {
        return t('calendar.today');
      }
      if (dayCount === 1) {
        return t('calendar.tomorrow');
      }
      return dayCount < DAYS_PER_WEEK
        ? formatter.formatWeekday(getWeekday(date))
        : formatter.formatDate(date, 'dayMonth');
    },

    capitalizeText: text => text.charAt(0).toLocaleUpperCase(locale) + text.slice(1),
  };
  return formatter;
}
