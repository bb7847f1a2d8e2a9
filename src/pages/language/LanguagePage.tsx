import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, ScrollContent, ThemedText, TitleBar } from '@/shared/ui';
import { LanguageSelector } from '@/widgets/language-selector';

export function LanguagePage(): ReactElement {
  const { t } = useTranslation();

  return (
    <Page header={<TitleBar title={t('settings.language')} hasBackButton />}>
      <ScrollContent>
        <ThemedText variant="detail" color="textSecondary">
          {t('settings.languageNote')}
        </ThemedText>
        <LanguageSelector />
      </ScrollContent>
    </Page>
  );
}
