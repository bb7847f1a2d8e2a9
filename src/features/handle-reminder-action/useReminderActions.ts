import { reopenOccurrence } from '@/entities/occurrence';
import { changeOccurrence, useSaveChange } from '@/entities/user-data';
import { usePlatform } from '@/shared/platform';

import { applyReminderAction } from './applyReminderAction';

interface ReminderActions {
  markDone(): void;
  undoDone(): void;
  requestSnooze(): void;
}

export function useReminderActions(occurrenceId: string): ReminderActions {
  const { haptics } = usePlatform();
  const saveChange = useSaveChange();

  return {
    async markDone() {
      if (await saveChange(applyReminderAction({ action: 'done', occurrenceId }))) {
        haptics.playLightImpact();
      }
    },
    undoDone: () => saveChange(changeOccurrence(occurrenceId, reopenOccurrence)),
    requestSnooze: () => saveChange(applyReminderAction({ action: 'snooze', occurrenceId })),
  };
}
