import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityName } from '@/entities/activity';
import { useLocalization } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import { Dialog, ThemedText, type Overlay } from '@/shared/ui';

import type { ImportFailure } from './pickImportFile';

export function ImportFailureDialog({
  overlay,
}: {
  overlay: Overlay<ImportFailure>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { direction } = useLocalization();
  if (!overlay.value) {
    return null;
  }

  const { reason, activity, field, limit } = overlay.value;
  const body = t(`import.failure.${reason}`, {
    name: activity && isolateText(getActivityName(activity, t), direction),
    field: field && isolateText(field, direction),
    limit,
  });

  return (
    <Dialog overlay={overlay} title={t('import.failedTitle')} body={body}>
      <ThemedText variant="detailBold" isCentered>
        {t('import.unchanged')}
      </ThemedText>
    </Dialog>
  );
}
