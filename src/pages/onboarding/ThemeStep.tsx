import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/shared/navigation';
import { Page, RaisedButton, ScrollContent } from '@/shared/ui';
import { ThemeSelector } from '@/widgets/theme-selector';

import { StepHeader } from './StepHeader';

export function ThemeStep(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Page
      header={<StepHeader step={2} title={t('onboarding.themeTitle')} />}
      footer={
        <RaisedButton
          label={t('common.continue')}
          onPress={() => navigation.navigate('OnboardingPermission')}
        />
      }
    >
      <ScrollContent>
        <ThemeSelector />
      </ScrollContent>
    </Page>
  );
}
