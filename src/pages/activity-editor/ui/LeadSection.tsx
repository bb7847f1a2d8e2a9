import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLead, LEAD_MINUTES } from '@/entities/activity';
import { ChipGrid, Section } from '@/shared/ui';

import { useFormValues, type ActivityForm } from '../model/useActivityForm';

export function LeadSection({ form }: { form: ActivityForm }): ReactElement {
  const { t } = useTranslation();
  const values = useFormValues(form, ['leadMinutes']);

  return (
    <Section title={t('editor.lead')} note={t('editor.leadUnit')}>
      <ChipGrid
        columnCount={4}
        chips={LEAD_MINUTES.map(leadMinutes => ({
          text: String(leadMinutes),
          label: formatLead(leadMinutes, t),
          script: 'latin',
          isSelected: leadMinutes === values.leadMinutes,
          onPress: () => form.applyChanges({ leadMinutes }),
        }))}
      />
    </Section>
  );
}
