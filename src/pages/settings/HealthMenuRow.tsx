import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listHealthProblems, useReminderHealth } from '@/entities/reminder-health';
import { FixChip } from '@/features/fix-reminder-health';
import { useStackNavigation } from '@/shared/navigation';
import { MenuRow } from '@/shared/ui';

export function HealthMenuRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [problem] = useReminderHealth(listHealthProblems);
  const stateProps = problem
    ? {
        detail: t(`health.problem.${problem}`),
        accessory: <FixChip target={problem} problemName={t(`health.problem.${problem}`)} />,
      }
    : { value: t('health.allGood') };

  return (
    <MenuRow
      icon="bell"
      label={t('health.title')}
      detailColor="error"
      hasChevron
      onPress={() => navigation.navigate('ReminderHealth')}
      {...stateProps}
    />
  );
}
