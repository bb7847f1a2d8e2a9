import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityName, type Activity } from '@/entities/activity';
import { Chip } from '@/shared/ui';

import { usePause } from './usePause';

export function ResumeChip({ activity }: { activity?: Activity }): ReactElement {
  const { t } = useTranslation();
  const { setResumeDate } = usePause(activity);

  return (
    <Chip
      isSelected
      text={t('pause.resume')}
      label={activity && t('pause.resumeLabel', { name: getActivityName(activity, t) })}
      onPress={() => setResumeDate(null)}
    />
  );
}
