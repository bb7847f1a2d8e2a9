import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HIJRI_OFFSETS } from '@/entities/settings';
import { changeSettings, useSaveChange, useSettings, useToday } from '@/entities/user-data';
import { useLocalization } from '@/shared/i18n';
import { Card, ChipGrid, MenuRow, RaisedButton, Sheet, ThemedText, useOverlay } from '@/shared/ui';

function formatOffset(offsetDays: number): string {
  return offsetDays > 0 ? `+${offsetDays}` : String(offsetDays);
}

export function HijriMenuRow(): ReactElement {
  const { t } = useTranslation();
  const { formatHijriDate } = useLocalization();
  const { hijriOffsetDays } = useSettings();
  const today = useToday();
  const saveChange = useSaveChange();
  const sheet = useOverlay();

  async function selectOffset(offsetDays: typeof hijriOffsetDays): Promise<void> {
    if (!(await saveChange(changeSettings({ hijriOffsetDays: offsetDays })))) {
      // The sheet would cover the error message.
      sheet.close();
    }
  }

  return (
    <>
      <MenuRow
        icon="moon"
        label={t('hijri.title')}
        value={formatHijriDate(today, hijriOffsetDays, 'dayMonth')}
        hasChevron
        onPress={sheet.open}
      />
      <Sheet overlay={sheet} title={t('hijri.title')} body={t('hijri.body')}>
        <Card>
          <ThemedText variant="heading" isCentered>
            {formatHijriDate(today, hijriOffsetDays, 'hijriDate')}
          </ThemedText>
        </Card>
        <ChipGrid
          columnCount={HIJRI_OFFSETS.length}
          variant="paragraphBold"
          chips={HIJRI_OFFSETS.map(offsetDays => ({
            text: formatOffset(offsetDays),
            label: `${formatOffset(offsetDays)}, ${formatHijriDate(today, offsetDays, 'dayMonth')}`,
            script: 'latin',
            direction: 'ltr',
            isSelected: offsetDays === hijriOffsetDays,
            onPress: () => selectOffset(offsetDays),
          }))}
        />
        <RaisedButton variant="secondary" label={t('common.close')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
