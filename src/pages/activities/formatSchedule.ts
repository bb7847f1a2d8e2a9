import type { TFunction } from 'i18next';

import { getStartTime, type Activity } from '@/entities/activity';
import type { Localization } from '@/shared/i18n';
import { groupBy, type LocalTime, type Weekday } from '@/shared/lib';

const MIN_RANGE_LENGTH = 3;

/** `days` must be in the order of `weekdays`. */
function formatDays(days: Weekday[], weekdays: Weekday[], t: TFunction): string {
  if (days.length === weekdays.length) {
    return t('activities.everyDay');
  }
  const names = days.map(day => t(`calendar.weekdayShort.${day}`));
  const isConsecutive = weekdays.join('').includes(days.join(''));
  return isConsecutive && days.length >= MIN_RANGE_LENGTH
    ? `${names.at(0)}–${names.at(-1)}`
    : names.join(t('common.listSeparator'));
}

/** Returns "Mon–Fri · 09:00" for one start time, or "Wed 18:00 · Fri 16:30" for several. */
export function formatSchedule(
  activity: Activity,
  { weekdays, formatTime }: Pick<Localization, 'weekdays' | 'formatTime'>,
  t: TFunction,
): string {
  const groups = [...groupBy(weekdays, weekday => getStartTime(activity, weekday))].filter(
    (group): group is [LocalTime, Weekday[]] => group[0] !== null,
  );
  const separator = groups.length === 1 ? ' · ' : ' ';
  return groups
    .map(([time, days]) => formatDays(days, weekdays, t) + separator + formatTime(time))
    .join(' · ');
}
