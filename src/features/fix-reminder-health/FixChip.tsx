import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/ui';

import { useHealthFixes, type FixTarget } from './useHealthFixes';

export function FixChip({
  target,
  problemName,
}: {
  target: FixTarget;
  problemName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { fixProblem } = useHealthFixes();

  return (
    <Chip
      isSelected
      text={t('common.fix')}
      label={t('health.fixLabel', { problem: problemName })}
      onPress={() => fixProblem(target)}
    />
  );
}
