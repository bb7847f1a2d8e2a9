import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivities, useUserDataStore } from '@/entities/user-data';
import { useSnackbar, useTaskRunner } from '@/shared/feedback';
import { usePlatform } from '@/shared/platform';
import { Dialog, type OverlayState } from '@/shared/ui';

export function DeleteAllDialog({ overlay }: { overlay: OverlayState }): ReactElement {
  const { t } = useTranslation();
  const { scheduler, fileTransfer } = usePlatform();
  const { clearSnackbars } = useSnackbar();
  const store = useUserDataStore();
  const runTask = useTaskRunner();
  const activityCount = useActivities().length;

  async function deleteAllData(): Promise<void> {
    // Storage goes first: if that fails, the data keeps its reminders.
    await store.clearUserData();
    // A pending Undo holds a deleted activity.
    clearSnackbars();
    await store.waitUntilIdle();
    await Promise.all([scheduler.cancelAll(), fileTransfer.deleteCachedFiles()]);
  }

  return (
    <Dialog
      overlay={overlay}
      title={t('deleteAll.confirmTitle')}
      body={
        activityCount > 0
          ? t('deleteAll.confirmBody', { count: activityCount })
          : t('deleteAll.confirmBodyGeneral')
      }
      confirmButton={{
        label: t('common.delete'),
        onPress: () => runTask(deleteAllData, t('deleteAll.failed')),
      }}
    />
  );
}
