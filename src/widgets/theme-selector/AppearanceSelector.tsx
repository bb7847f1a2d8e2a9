import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSaveChange, useSettings } from '@/entities/user-data';
import { APPEARANCES } from '@/shared/theme';
import { ChipGrid } from '@/shared/ui';

export function AppearanceSelector(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveChange = useSaveChange();

  return (
    <ChipGrid
      columnCount={APPEARANCES.length}
      chips={APPEARANCES.map(appearance => ({
        text: t(`theme.appearance.${appearance}`),
        isSelected: appearance === settings.appearance,
        onPress: () => saveChange(changeSettings({ appearance })),
      }))}
    />
  );
}
