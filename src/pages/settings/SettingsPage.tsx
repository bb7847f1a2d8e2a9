import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteAllDialog } from '@/features/delete-all-data';
import { ExportMenuRow } from '@/features/export-data';
import { ImportFlow } from '@/features/import-data';
import { PauseMenuRow } from '@/features/pause-reminders';
import { APP_NAME } from '@/shared/config';
import { useLocalization } from '@/shared/i18n';
import { useStackNavigation } from '@/shared/navigation';
import { useActiveTheme } from '@/shared/theme';
import { MenuRow, Page, ScrollContent, Section, TitleBar, useOverlay } from '@/shared/ui';
import { AppearanceSelector } from '@/widgets/theme-selector';

import { HealthMenuRow } from './HealthMenuRow';
import { HijriMenuRow } from './HijriMenuRow';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  const { nativeName } = useLocalization();
  const { themeName } = useActiveTheme();
  const navigation = useStackNavigation();
  const deleteDialog = useOverlay();

  return (
    <Page header={<TitleBar title={t('settings.title')} />}>
      <ScrollContent>
        <Section title={t('settings.look')}>
          <View>
            <MenuRow
              icon="languages"
              label={t('settings.language')}
              value={nativeName}
              hasChevron
              onPress={() => navigation.navigate('Language')}
            />
            <HijriMenuRow />
            <MenuRow
              icon="colors-swatch"
              label={t('theme.title')}
              value={t(`theme.name.${themeName}`)}
              hasChevron
              onPress={() => navigation.navigate('Theme')}
            />
          </View>
          <AppearanceSelector />
        </Section>

        <Section title={t('settings.reminders')}>
          <View>
            <HealthMenuRow />
            <PauseMenuRow />
          </View>
        </Section>

        <Section title={t('settings.data')}>
          <View>
            <ExportMenuRow />
            <ImportFlow
              renderTrigger={startImport => (
                <MenuRow icon="download" label={t('import.title')} onPress={startImport} />
              )}
            />
            <MenuRow
              icon="trash"
              color="error"
              label={t('deleteAll.title')}
              onPress={deleteDialog.open}
            />
          </View>
        </Section>

        <Section title={APP_NAME}>
          <MenuRow
            icon="info-box"
            label={t('about.title')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
      <DeleteAllDialog overlay={deleteDialog} />
    </Page>
  );
}
