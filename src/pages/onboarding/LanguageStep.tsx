import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHealthFixes } from '@/features/fix-reminder-health';
import { ImportFlow } from '@/features/import-data';
import { APP_NAME } from '@/shared/config';
import { useStackNavigation } from '@/shared/navigation';
import { SPACE } from '@/shared/theme';
import {
  Artwork,
  Page,
  PixelText,
  RaisedButton,
  ScrollContent,
  Section,
  TextButton,
  ThemedText,
} from '@/shared/ui';
import { LanguageSelector } from '@/widgets/language-selector';

import { StepHeader } from './StepHeader';

const ILLUSTRATION_HEIGHT = 135;
const NAME_FONT_SIZE = 32;

export function LanguageStep(): ReactElement {
  const { t } = useTranslation();
  const { requestNotificationPermission } = useHealthFixes();
  const navigation = useStackNavigation();

  return (
    <Page
      header={<StepHeader step={1} />}
      footer={
        <RaisedButton
          label={t('common.continue')}
          onPress={() => navigation.navigate('OnboardingTheme')}
        />
      }
    >
      <ScrollContent>
        <View style={styles.centered}>
          <Artwork kind="illustration" height={ILLUSTRATION_HEIGHT} />
        </View>
        <View style={styles.centered}>
          <PixelText role="heading" fontSize={NAME_FONT_SIZE}>
            {APP_NAME}
          </PixelText>
          <ThemedText color="textSecondary" isCentered>
            {t('onboarding.tagline')}
          </ThemedText>
        </View>
        <Section title={t('settings.language')}>
          <LanguageSelector />
        </Section>
        <ImportFlow
          renderTrigger={startImport => (
            <TextButton icon="download" label={t('onboarding.restore')} onPress={startImport} />
          )}
          // A restore skips the permission step.
          onImported={requestNotificationPermission}
        />
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.sm },
});
