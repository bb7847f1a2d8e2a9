import { z } from 'zod/v3';

import {
  createNumberEnumSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  WEEKDAYS,
  type LocalTime,
  type Weekday,
} from '@/shared/lib';

export const CATEGORIES = [
  'work',
  'study',
  'training',
  'family',
  'sleep',
  'prayerTime',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const SCHEDULE_MODES = ['same', 'perDay'] as const;
export type ScheduleMode = (typeof SCHEDULE_MODES)[number];

export const LEAD_MINUTES = [0, 5, 10, 15, 20, 30, 45, 60] as const;

/** Keeps the reminders of a single minute within the limit of pending notifications. */
export const MAX_ACTIVITY_COUNT = 50;

/** The field types. `findActivityProblem` holds the rules that the editor shares with imports. */
export const activitySchema = z.object({
  id: z.string().min(1),
  category: z.enum(CATEGORIES),
  customName: z.string().nullable(),
  scheduleMode: z.enum(SCHEDULE_MODES),
  sameTime: localTimeSchema.nullable(),
  days: z.array(createNumberEnumSchema(WEEKDAYS)),
  perDayTimes: z.record(z.string().regex(/^[0-6]$/), localTimeSchema),
  leadMinutes: createNumberEnumSchema(LEAD_MINUTES),
  intentionText: z.string(),
  usesTemplate: z.boolean(),
  enabled: z.boolean(),
  pausedUntil: localDateSchema.nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Activity = z.infer<typeof activitySchema>;

/** The fields that the editor changes. */
export type ActivityDraft = Omit<
  Activity,
  'id' | 'enabled' | 'pausedUntil' | 'createdAt' | 'updatedAt'
>;

/** Returns the start time of `activity` on `weekday`, or null when it has none. */
export function getStartTime(activity: ActivityDraft, weekday: Weekday): LocalTime | null {
  if (!activity.days.includes(weekday)) {
    return null;
  }
  return activity.scheduleMode === 'same'
    ? activity.sameTime
    : (activity.perDayTimes[weekday] ?? null);
}
