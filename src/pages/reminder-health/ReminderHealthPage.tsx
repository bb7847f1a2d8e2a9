import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listHealthProblems, useReminderHealth } from '@/entities/reminder-health';
import { Page, ScrollContent, TitleBar } from '@/shared/ui';

import { CheckList } from './CheckList';
import { Guide } from './Guide';
import { SummaryCard } from './SummaryCard';
import { TestReminderControl } from './TestReminderControl';

export function ReminderHealthPage(): ReactElement {
  const { t } = useTranslation();
  const [mainProblem, ...otherProblems] = useReminderHealth(listHealthProblems);

  return (
    <Page
      header={<TitleBar title={t('health.title')} hasBackButton />}
      footer={<TestReminderControl />}
    >
      <ScrollContent>
        <SummaryCard problem={mainProblem} />
        <CheckList problems={otherProblems} />
        <Guide />
      </ScrollContent>
    </Page>
  );
}
