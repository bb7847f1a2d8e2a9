import { useTranslation } from 'react-i18next';

import type { HealthProblem } from '@/entities/reminder-health';
import { useUserDataStore } from '@/entities/user-data';
import { useTaskRunner } from '@/shared/feedback';
import { usePlatform } from '@/shared/platform';

export type FixTarget = HealthProblem | 'vendorPower';

interface HealthFixes {
  /** Opens the matching system screen, or retries scheduling. */
  fixProblem(target: FixTarget): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

export function useHealthFixes(): HealthFixes {
  const { t } = useTranslation();
  const { systemSettings } = usePlatform();
  const store = useUserDataStore();
  const runTask = useTaskRunner();

  return {
    async fixProblem(target) {
      if (target === 'scheduling') {
        await store.rebuildWindow({ rescheduleAll: true });
      } else {
        await runTask(() => systemSettings.openScreen(target), t('common.openFailed'));
      }
    },
    async requestNotificationPermission() {
      await runTask(() => systemSettings.requestNotificationPermission(), t('common.openFailed'));
      await store.rebuildWindow();
    },
  };
}
