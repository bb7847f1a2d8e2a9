import { MINUTE_MS, toIsoString } from '@/shared/lib';

import { hasResponseTimedOut, isOccurrenceOpen, type Occurrence } from './occurrence';

// Every function returns `occurrence` itself when nothing changes, so that callers can detect a
// change by reference.

const SNOOZE_DURATION_MS = 5 * MINUTE_MS;

function hasOutstandingSnooze({ state, snoozeUntil }: Occurrence, nowMs: number): boolean {
  return state !== 'done' && snoozeUntil !== null && !hasResponseTimedOut(snoozeUntil, nowMs);
}

export function completeOccurrence(occurrence: Occurrence): Occurrence {
  return occurrence.state === 'done'
    ? occurrence
    : { ...occurrence, state: 'done', snoozeUntil: null };
}

/** Sets the state to scheduled. Reconciliation turns it to missed again if it has expired. */
export function reopenOccurrence(occurrence: Occurrence): Occurrence {
  return occurrence.state === 'scheduled' && occurrence.snoozeUntil === null
    ? occurrence
    : { ...occurrence, state: 'scheduled', snoozeUntil: null };
}

/** Ignores a done occurrence, and a repeated request while the snooze has not fired. */
export function snoozeOccurrence(occurrence: Occurrence, nowMs: number): Occurrence {
  const { state, snoozeUntil } = occurrence;
  if (state === 'done' || (snoozeUntil !== null && Date.parse(snoozeUntil) > nowMs)) {
    return occurrence;
  }
  return { ...occurrence, state: 'snoozed', snoozeUntil: toIsoString(nowMs + SNOOZE_DURATION_MS) };
}

/** Marks an open occurrence as missed after `RESPONSE_TIMEOUT_MS`. Its snooze stays outstanding. */
export function expireOccurrence(occurrence: Occurrence, nowMs: number): Occurrence {
  return isOccurrenceOpen(occurrence) && hasResponseTimedOut(occurrence.startAt, nowMs)
    ? { ...occurrence, state: 'missed' }
    : occurrence;
}

export function cancelSnooze(occurrence: Occurrence, nowMs: number): Occurrence {
  return hasOutstandingSnooze(occurrence, nowMs)
    ? { ...occurrence, snoozeUntil: null }
    : occurrence;
}

function getNotificationId(occurrence: Occurrence, nowMs: number): string | null {
  if (hasOutstandingSnooze(occurrence, nowMs)) {
    // notifee deletes the row of a delivered trigger asynchronously, so each snooze needs a new id.
    return `${occurrence.id}:snooze:${occurrence.snoozeUntil}`;
  }
  return occurrence.state === 'scheduled' ? occurrence.id : null;
}

export function assignNotificationId(occurrence: Occurrence, nowMs: number): Occurrence {
  const notificationId = getNotificationId(occurrence, nowMs);
  return notificationId === occurrence.notificationId
    ? occurrence
    : { ...occurrence, notificationId };
}
