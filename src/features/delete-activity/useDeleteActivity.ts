import { useTranslation } from 'react-i18next';

import { getActivityName, MAX_ACTIVITY_COUNT, type Activity } from '@/entities/activity';
import type { Occurrence } from '@/entities/occurrence';
import { addActivity, removeActivity, useSaveChange, useUserDataStore } from '@/entities/user-data';
import { useSnackbar } from '@/shared/feedback';
import { useLocalization } from '@/shared/i18n';
import { isolateText, useExclusiveTask } from '@/shared/lib';
import { usePlatform } from '@/shared/platform';

/** Returns a function that deletes an activity at once, calls `onDeleted` and offers Undo. */
export function useDeleteActivity(onDeleted?: () => void): (activity: Activity) => void {
  const { t } = useTranslation();
  const { direction } = useLocalization();
  const { haptics } = usePlatform();
  const { showSnackbar } = useSnackbar();
  const { state } = useUserDataStore();
  const saveChange = useSaveChange();
  const { runExclusiveTask } = useExclusiveTask();

  async function restoreActivity(activity: Activity, occurrences: Occurrence[]): Promise<void> {
    if (state.getState().userData.activities.length >= MAX_ACTIVITY_COUNT) {
      showSnackbar({ text: t('editor.limitReached', { limit: MAX_ACTIVITY_COUNT }) });
    } else if (!(await saveChange(addActivity(activity, occurrences)))) {
      offerUndo(t('common.saveFailed'), activity, occurrences);
    }
  }

  function offerUndo(text: string, activity: Activity, occurrences: Occurrence[]): void {
    showSnackbar({
      text,
      action: {
        label: t('activities.undo'),
        onPress: () => restoreActivity(activity, occurrences),
      },
    });
  }

  async function deleteActivity(activity: Activity): Promise<void> {
    const { userData } = state.getState();
    const occurrences = userData.occurrences.filter(({ activityId }) => activityId === activity.id);
    if (await saveChange(removeActivity(activity.id))) {
      const name = isolateText(getActivityName(activity, t), direction);
      haptics.playLightImpact();
      offerUndo(t('activities.deleted', { name }), activity, occurrences);
      onDeleted?.();
    }
  }

  return activity => runExclusiveTask(() => deleteActivity(activity));
}
