import { useTranslation } from 'react-i18next';

import { MAX_ACTIVITY_COUNT } from '@/entities/activity';
import { useActivities } from '@/entities/user-data';
import { useSnackbar } from '@/shared/feedback';
import { useStackNavigation } from '@/shared/navigation';

/** Returns a function that opens the editor, or explains the limit before the user types anything. */
export function useAddActivity(): () => void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showSnackbar } = useSnackbar();
  const activities = useActivities();

  return () => {
    if (activities.length >= MAX_ACTIVITY_COUNT) {
      showSnackbar({ text: t('editor.limitReached', { limit: MAX_ACTIVITY_COUNT }) });
    } else {
      navigation.navigate('ActivityEditor', {});
    }
  };
}
