import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Activity } from '@/entities/activity';
import { useSettings } from '@/entities/user-data';
import { useLocalization } from '@/shared/i18n';
import type { LocalDate } from '@/shared/lib';
import { MenuRow, Sheet, useOverlay } from '@/shared/ui';

import { PauseForm } from './PauseForm';
import { ResumeChip } from './ResumeChip';
import { usePause } from './usePause';

/** Opens the pause sheet for `activity`, or without it for all reminders. */
export function PauseMenuRow({ activity }: { activity?: Activity }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const settings = useSettings();
  const { resumeDate, setResumeDate } = usePause(activity);
  const sheet = useOverlay();
  const stateProps =
    resumeDate === null
      ? { value: t('pause.off') }
      : {
          detail: t('pause.until', { date: formatDate(resumeDate, 'dayMonth') }),
          accessory: <ResumeChip activity={activity} />,
        };

  function handleConfirm(date: LocalDate): void {
    sheet.close();
    setResumeDate(date);
  }

  return (
    <>
      <MenuRow
        icon="pause"
        label={t('pause.title')}
        hasChevron
        onPress={sheet.open}
        {...stateProps}
      />
      <Sheet overlay={sheet} title={t('pause.title')}>
        <PauseForm
          otherResumeDate={activity ? settings.pausedUntil : null}
          onConfirm={handleConfirm}
          onCancel={sheet.close}
        />
      </Sheet>
    </>
  );
}
