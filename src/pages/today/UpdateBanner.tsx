import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSaveChange, useSettings } from '@/entities/user-data';
import { useUpdateCheck } from '@/features/check-update';
import { GlyphButton } from '@/shared/ui';

import { Banner } from './Banner';

export function UpdateBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { availableVersion, openStore } = useUpdateCheck();
  const { dismissedVersion } = useSettings();
  const saveChange = useSaveChange();
  if (availableVersion === null || availableVersion === dismissedVersion) {
    return null;
  }

  return (
    <Banner
      icon="download"
      color="foreground"
      title={t('update.available', { version: availableVersion })}
      body={t('update.openStore')}
      onPress={openStore}
      dismissButton={
        <GlyphButton
          icon="close"
          label={t('update.dismiss')}
          onPress={() => saveChange(changeSettings({ dismissedVersion: availableVersion }))}
        />
      }
    />
  );
}
