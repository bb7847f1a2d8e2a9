import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui';

import { useAddActivity } from './useAddActivity';

export function NoActivitiesState(): ReactElement {
  const { t } = useTranslation();
  const addActivity = useAddActivity();

  return (
    <EmptyState
      title={t('activities.emptyTitle')}
      body={t('activities.emptyBody')}
      action={{ icon: 'plus', label: t('activities.add'), onPress: addActivity }}
    />
  );
}
