import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ADD_BUTTON_SIZE, SPACE } from '@/shared/theme';
import { AddButton } from '@/shared/ui';

import { useAddActivity } from './useAddActivity';

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = ADD_BUTTON_SIZE + SPACE.xxl;

export function AddActivityButton(): ReactElement {
  const { t } = useTranslation();
  const addActivity = useAddActivity();
  return <AddButton label={t('activities.add')} onPress={addActivity} />;
}
