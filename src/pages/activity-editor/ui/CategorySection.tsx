import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES, CATEGORY_ICONS } from '@/entities/activity';
import { ChipGrid, Section } from '@/shared/ui';

import { selectCategory } from '../model/formChanges';
import { useFormValues, type ActivityForm } from '../model/useActivityForm';

export function CategorySection({ form }: { form: ActivityForm }): ReactElement {
  const { t } = useTranslation();
  const values = useFormValues(form, ['category']);

  return (
    <Section title={t('editor.category')}>
      <ChipGrid
        columnCount={4}
        variant="tag"
        chips={CATEGORIES.map(category => ({
          icon: CATEGORY_ICONS[category],
          text: t(`category.${category}`),
          isSelected: category === values.category,
          onPress: () => form.applyChanges(selectCategory(form.getValues(), category, t)),
        }))}
      />
    </Section>
  );
}
