import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  HEALTH_PROBLEM_ICONS,
  listHealthProblems,
  useReminderHealth,
} from '@/entities/reminder-health';
import { useStackNavigation } from '@/shared/navigation';

import { Banner } from './Banner';

export function HealthBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [problem] = useReminderHealth(listHealthProblems);
  // Battery optimisation is on by default on every Android phone, so only Settings names it.
  if (problem === undefined || problem === 'battery') {
    return null;
  }

  const areRemindersOff = problem === 'notifications' || problem === 'channel';

  return (
    <Banner
      icon={HEALTH_PROBLEM_ICONS[problem]}
      color="error"
      title={areRemindersOff ? t('today.remindersOff') : t('today.remindersLate')}
      body={t(`health.problem.${problem}`)}
      onPress={() => navigation.navigate('ReminderHealth')}
    />
  );
}
