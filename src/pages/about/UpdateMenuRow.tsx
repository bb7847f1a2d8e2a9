import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateCheck } from '@/features/check-update';
import { useAnnouncement } from '@/shared/feedback';
import { useExclusiveTask } from '@/shared/lib';
import { MenuRow } from '@/shared/ui';

export function UpdateMenuRow(): ReactElement {
  const { t } = useTranslation();
  const { availableVersion, status, checkForUpdate, openStore } = useUpdateCheck();
  const { runExclusiveTask } = useExclusiveTask();
  const availableText =
    availableVersion === null ? null : t('update.available', { version: availableVersion });
  const statusText = status === null ? undefined : t(`update.status.${status}`);
  useAnnouncement(availableText ?? statusText ?? null);

  if (availableText !== null) {
    return (
      <MenuRow
        icon="download"
        label={availableText}
        detail={t('update.openStore')}
        hasChevron
        onPress={openStore}
      />
    );
  }

  return (
    <MenuRow
      icon="reload"
      label={t('update.check')}
      value={status === 'failed' ? undefined : statusText}
      detail={status === 'failed' ? statusText : undefined}
      detailColor="error"
      onPress={() => runExclusiveTask(checkForUpdate)}
    />
  );
}
