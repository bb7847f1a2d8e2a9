import type { TFunction } from 'i18next';

import {
  getIntentionTemplate,
  getIntentionText,
  type Activity,
  type ActivityDraft,
} from '@/entities/activity';
import type { LocalTime, Weekday } from '@/shared/lib';

const DEFAULT_TIME = '09:00';
const DEFAULT_LEAD_MINUTES = 10;
const MONDAY_TO_FRIDAY: Weekday[] = [1, 2, 3, 4, 5];

export const SCHEDULE_FIELDS: (keyof FormValues)[] = [
  'scheduleMode',
  'sameTime',
  'days',
  'perDayTimes',
];

/** The form keeps the times of both schedule modes, so that switching modes loses nothing. */
export interface FormValues extends ActivityDraft {
  customName: string;
  sameTime: LocalTime;
}

export function createFormValues(activity: Activity | undefined, t: TFunction): FormValues {
  if (!activity) {
    return {
      category: 'work',
      customName: '',
      scheduleMode: 'same',
      sameTime: DEFAULT_TIME,
      days: MONDAY_TO_FRIDAY,
      perDayTimes: {},
      leadMinutes: DEFAULT_LEAD_MINUTES,
      intentionText: getIntentionTemplate('work', t),
      usesTemplate: true,
    };
  }
  return {
    category: activity.category,
    customName: activity.customName ?? '',
    scheduleMode: activity.scheduleMode,
    sameTime: activity.sameTime ?? Object.values(activity.perDayTimes)[0] ?? DEFAULT_TIME,
    days: activity.days,
    perDayTimes: activity.perDayTimes,
    leadMinutes: activity.leadMinutes,
    intentionText: getIntentionText(activity, t),
    usesTemplate: activity.usesTemplate,
  };
}

/** Trims the text fields and drops the times of the mode that is not selected. */
export function toActivityDraft(values: FormValues): ActivityDraft {
  const isSameTime = values.scheduleMode === 'same';
  return {
    ...values,
    customName: values.customName.trim() || null,
    sameTime: isSameTime ? values.sameTime : null,
    perDayTimes: isSameTime ? {} : values.perDayTimes,
    intentionText: values.intentionText.trim(),
  };
}
