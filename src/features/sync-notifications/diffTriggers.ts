import { SECOND_MS, toIsoString } from '@/shared/lib';
import type { ReminderRequest } from '@/shared/platform';

/** The scheduler rejects a past `fireAt`, so an overdue request is armed this far ahead. */
const REARM_DELAY_MS = 3 * SECOND_MS;

interface Input {
  expected: ReminderRequest[];
  pending: ReminderRequest[];
  nowMs: number;
  rescheduleAll: boolean;
  notificationsAllowed: boolean;
}

interface TriggerChanges {
  idsToCancel: string[];
  requestsToSchedule: ReminderRequest[];
}

function isOverdue(request: ReminderRequest, nowMs: number): boolean {
  return Date.parse(request.fireAt) <= nowMs;
}

function isTriggerCurrent(
  trigger: ReminderRequest,
  expected: ReminderRequest,
  nowMs: number,
): boolean {
  const firesOnTime =
    trigger.fireAt === expected.fireAt ||
    (isOverdue(expected, nowMs) && isOverdue(trigger, nowMs + REARM_DELAY_MS));
  return firesOnTime && trigger.title === expected.title && trigger.body === expected.body;
}

/**
 * Returns the calls that turn `pending` into `expected`. A changed trigger is overwritten, never
 * cancelled first, because notifee does not order its database writes.
 */
export function diffTriggers({
  expected,
  pending,
  nowMs,
  rescheduleAll,
  notificationsAllowed,
}: Input): TriggerChanges {
  const triggersById = new Map(pending.map(trigger => [trigger.id, trigger]));

  function hasCurrentTrigger(request: ReminderRequest): boolean {
    const trigger = triggersById.get(request.id);
    return trigger !== undefined && isTriggerCurrent(trigger, request, nowMs);
  }

  function listOtherTriggerIds(requests: ReminderRequest[]): string[] {
    const ids = new Set(requests.map(request => request.id));
    return pending.map(trigger => trigger.id).filter(id => !ids.has(id));
  }

  if (!notificationsAllowed) {
    // Current triggers stay, because iOS runs no code when the permission is granted again.
    return {
      idsToCancel: listOtherTriggerIds(expected.filter(hasCurrentTrigger)),
      requestsToSchedule: [],
    };
  }
  return {
    idsToCancel: listOtherTriggerIds(expected),
    requestsToSchedule: expected
      .filter(request => rescheduleAll || !hasCurrentTrigger(request))
      .map(request =>
        isOverdue(request, nowMs)
          ? { ...request, fireAt: toIsoString(nowMs + REARM_DELAY_MS) }
          : request,
      ),
  };
}
