import { z } from 'zod/v3';

import { instantSchema, localDateSchema, MINUTE_MS, type LocalDate } from '@/shared/lib';

/** How long an unanswered reminder stays valid after its `startAt` or `snoozeUntil`. */
const RESPONSE_TIMEOUT_MS = 60 * MINUTE_MS;

export const occurrenceSchema = z.object({
  id: z.string().min(1),
  activityId: z.string(),
  date: localDateSchema,
  startAt: instantSchema,
  remindAt: instantSchema,
  state: z.enum(['scheduled', 'snoozed', 'done', 'missed']),
  snoozeUntil: instantSchema.nullable(),
  /** The notification that may be pending or displayed. `reconcileOccurrences` assigns it. */
  notificationId: z.string().nullable().catch(null),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;

export function createOccurrenceId(activityId: string, date: LocalDate): string {
  return `${activityId}:${date}`;
}

/** Returns true when `occurrence` is scheduled or snoozed. */
export function isOccurrenceOpen(occurrence: Occurrence): boolean {
  return occurrence.state === 'scheduled' || occurrence.state === 'snoozed';
}

/** Returns the instant of the latest notification of `occurrence`: its snooze, or its reminder. */
export function getFireAtMs(occurrence: Occurrence): number {
  return Date.parse(occurrence.snoozeUntil ?? occurrence.remindAt);
}

/** Returns true when `nowMs` is at least `RESPONSE_TIMEOUT_MS` after `instant`. */
export function hasResponseTimedOut(instant: string, nowMs: number): boolean {
  return nowMs >= Date.parse(instant) + RESPONSE_TIMEOUT_MS;
}
