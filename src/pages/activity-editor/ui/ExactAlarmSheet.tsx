import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthFixes } from '@/features/fix-reminder-health';
import { RaisedButton, Sheet, type OverlayState } from '@/shared/ui';

export function ExactAlarmSheet({ overlay }: { overlay: OverlayState }): ReactElement {
  const { t } = useTranslation();
  const { fixProblem } = useHealthFixes();

  async function openSetting(): Promise<void> {
    overlay.close();
    await fixProblem('exactAlarms');
  }

  return (
    <Sheet overlay={overlay} title={t('editor.exactAlarmTitle')} body={t('editor.exactAlarmBody')}>
      <RaisedButton icon="alarm-clock" label={t('editor.exactAlarmAllow')} onPress={openSetting} />
      <RaisedButton variant="secondary" label={t('common.notNow')} onPress={overlay.close} />
    </Sheet>
  );
}
