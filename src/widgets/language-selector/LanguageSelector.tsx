import type { ReactElement } from 'react';

import { changeSettings, useSaveChange, useSettings } from '@/entities/user-data';
import { LOCALE_INFO, LOCALES } from '@/shared/i18n';
import { ChipGrid } from '@/shared/ui';

export function LanguageSelector(): ReactElement {
  const settings = useSettings();
  const saveChange = useSaveChange();

  return (
    <ChipGrid
      columnCount={2}
      variant="paragraph"
      chips={LOCALES.map(locale => ({
        text: LOCALE_INFO[locale].nativeName,
        script: LOCALE_INFO[locale].script,
        isSelected: locale === settings.locale,
        onPress: () => saveChange(changeSettings({ locale })),
      }))}
    />
  );
}
