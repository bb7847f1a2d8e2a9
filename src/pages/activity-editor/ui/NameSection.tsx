import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/entities/activity';
import { Section, TextField } from '@/shared/ui';

import { useFormValues, type ActivityForm } from '../model/useActivityForm';
import { formatLength } from './formatLength';

export function NameSection({ form }: { form: ActivityForm }): ReactElement {
  const { t } = useTranslation();
  const { category, customName } = useFormValues(form, ['category', 'customName']);

  return (
    <Section
      title={t('editor.name')}
      note={customName === '' ? t('editor.optional') : formatLength(customName, MAX_NAME_LENGTH)}
    >
      <TextField
        label={t('editor.name')}
        placeholder={t(`category.${category}`)}
        value={customName}
        isInvalid={form.problem?.field === 'customName'}
        onChangeText={text => form.applyChanges({ customName: text })}
      />
    </Section>
  );
}
