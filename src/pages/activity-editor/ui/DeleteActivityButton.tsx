import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityName, type Activity } from '@/entities/activity';
import { useDeleteActivity } from '@/features/delete-activity';
import { useLocalization } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import { Dialog, GlyphButton, useOverlay } from '@/shared/ui';

interface Props {
  activity: Activity;
  onDeleted(): void;
}

export function DeleteActivityButton({ activity, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLocalization();
  const deleteActivity = useDeleteActivity(onDeleted);
  const dialog = useOverlay();

  return (
    <>
      <GlyphButton icon="trash" color="error" label={t('editor.delete')} onPress={dialog.open} />
      <Dialog
        overlay={dialog}
        title={t('editor.deleteTitle')}
        body={t('editor.deleteBody', {
          name: isolateText(getActivityName(activity, t), direction),
        })}
        confirmButton={{ label: t('common.delete'), onPress: () => deleteActivity(activity) }}
      />
    </>
  );
}
