import { completeOccurrence, snoozeOccurrence } from '@/entities/occurrence';
import { changeOccurrence, type UserDataUpdater } from '@/entities/user-data';
import type { ReminderActionEvent } from '@/shared/platform';

export function applyReminderAction({
  action,
  occurrenceId,
}: ReminderActionEvent): UserDataUpdater {
  return changeOccurrence(occurrenceId, action === 'done' ? completeOccurrence : snoozeOccurrence);
}
