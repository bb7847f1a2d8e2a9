import type { TFunction } from 'i18next';

import { getActivityName, getIntentionText, type Activity } from '@/entities/activity';
import {
  findReminderAfterWindowMs,
  getFireAtMs,
  hasResponseTimedOut,
  listNotifiableOccurrences,
  type Occurrence,
} from '@/entities/occurrence';
import { getOccurrenceActivity, type UserData } from '@/entities/user-data';
import { getTranslator } from '@/shared/i18n';
import { memoizeByKey, MINUTE_MS, toIsoString } from '@/shared/lib';
import type { ReminderRequest } from '@/shared/platform';

/** Stays below the iOS limit of 64 pending requests. */
const MAX_PENDING_COUNT = 60;

export const TEST_REMINDER_ID = 'test';
const RENEWAL_NOTICE_ID = 'renewal';

interface Input {
  userData: UserData;
  nowMs: number;
  timeZone: string;
  pending: ReminderRequest[];
  sendTestReminder: boolean;
  needsRenewalNotice: boolean;
}

function createReminderRequests(
  occurrences: Occurrence[],
  userData: UserData,
  t: TFunction,
): ReminderRequest[] {
  // Translation is the slowest step here, and the dates of an activity share its text.
  const getText = memoizeByKey((activity: Activity) => ({
    title: getActivityName(activity, t),
    body: getIntentionText(activity, t),
  }));
  return occurrences.map(occurrence => ({
    id: occurrence.notificationId ?? occurrence.id,
    occurrenceId: occurrence.id,
    ...getText(getOccurrenceActivity(userData, occurrence)),
    fireAt: toIsoString(getFireAtMs(occurrence)),
  }));
}

function createNoticeRequest(
  id: typeof TEST_REMINDER_ID | typeof RENEWAL_NOTICE_ID,
  fireAtMs: number,
  t: TFunction,
): ReminderRequest {
  return {
    id,
    occurrenceId: null,
    title: t(`notification.${id}Title`),
    body: t(`notification.${id}Body`),
    fireAt: toIsoString(fireAtMs),
  };
}

/** Returns the test reminder as a list of zero or one requests. */
function listTestRequests(
  { pending, nowMs, sendTestReminder }: Input,
  t: TFunction,
): ReminderRequest[] {
  if (sendTestReminder) {
    return [createNoticeRequest(TEST_REMINDER_ID, nowMs + MINUTE_MS, t)];
  }
  return pending
    .filter(({ id, fireAt }) => id === TEST_REMINDER_ID && !hasResponseTimedOut(fireAt, nowMs))
    .map(({ fireAt }) => createNoticeRequest(TEST_REMINDER_ID, Date.parse(fireAt), t));
}

/** Returns snoozes, then reminders, each earliest first. A past one without a trigger was delivered. */
function listUndeliveredOccurrences({ userData, pending, nowMs }: Input): Occurrence[] {
  const pendingIds = new Set<string | null>(pending.map(request => request.id));
  const undelivered = listNotifiableOccurrences(userData.occurrences).filter(
    occurrence => pendingIds.has(occurrence.notificationId) || getFireAtMs(occurrence) > nowMs,
  );
  return [
    ...undelivered.filter(occurrence => occurrence.snoozeUntil !== null),
    ...undelivered.filter(occurrence => occurrence.snoozeUntil === null),
  ];
}

/** Returns the at most `MAX_PENDING_COUNT` requests that should be pending. Some may be overdue. */
export function listExpectedRequests(input: Input): ReminderRequest[] {
  const { userData, nowMs, timeZone, needsRenewalNotice } = input;
  const t = getTranslator(userData.settings.locale);
  const undelivered = listUndeliveredOccurrences(input);
  const hasRenewalNotice = needsRenewalNotice && undelivered.length > 0;

  const requests = listTestRequests(input, t);
  const capacity = MAX_PENDING_COUNT - requests.length - (hasRenewalNotice ? 1 : 0);
  requests.push(...createReminderRequests(undelivered.slice(0, capacity), userData, t));
  if (hasRenewalNotice) {
    const firstOmittedMs = Math.min(
      findReminderAfterWindowMs(userData, nowMs, timeZone),
      ...undelivered.slice(capacity).map(getFireAtMs),
    );
    requests.push(createNoticeRequest(RENEWAL_NOTICE_ID, firstOmittedMs, t));
  }
  return requests;
}
