import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, RaisedButton } from '@/shared/ui';

import { useAddActivity } from './useAddActivity';

export function AddFirstActivityButton(): ReactElement {
  const { t } = useTranslation();
  const addActivity = useAddActivity();
  return <RaisedButton icon="plus" label={t('activities.add')} onPress={addActivity} />;
}

/** With `isTextOnly`, the screen must show `AddFirstActivityButton` itself. */
export function NoActivitiesState({ isTextOnly = false }: { isTextOnly?: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={t('activities.emptyTitle')}
      body={t('activities.emptyBody')}
      hasIllustration={!isTextOnly}
    >
      {!isTextOnly && <AddFirstActivityButton />}
    </EmptyState>
  );
}
