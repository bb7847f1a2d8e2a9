import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, ScrollContent, TitleBar } from '@/shared/ui';
import { ThemeSelector } from '@/widgets/theme-selector';

export function ThemePage(): ReactElement {
  const { t } = useTranslation();

  return (
    <Page header={<TitleBar title={t('theme.title')} hasBackButton />}>
      <ScrollContent>
        <ThemeSelector />
      </ScrollContent>
    </Page>
  );
}
