import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import {
  CATEGORIES,
  CATEGORY_ICONS,
  formatLead,
  LEAD_MINUTES,
  MAX_NAME_LENGTH,
  type Activity,
} from '@/entities/activity';
import { PauseMenuRow } from '@/features/pause-reminders';
import { ChipGrid, ScrollContent, Section, TextField } from '@/shared/ui';

import { selectCategory } from '../model/formChanges';
import type { ActivityForm } from '../model/useActivityForm';
import { formatLength } from './formatLength';
import { IntentionSection } from './IntentionSection';
import { ScheduleSection } from './ScheduleSection';

interface Props {
  form: ActivityForm;
  /** The stored activity; undefined for a new one. */
  activity: Activity | undefined;
}

export function EditorFields({ form, activity }: Props): ReactElement {
  const { t } = useTranslation();
  const { values, problem, applyChanges } = form;
  const scrollRef = useRef<ScrollView>(null);
  const [isIntentionFocused, setIsIntentionFocused] = useState(false);

  /** The intention is the last field; it must stay visible as the keyboard opens and it grows. */
  function revealFocusedIntention(): void {
    if (isIntentionFocused) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <ScrollContent
      ref={scrollRef}
      onLayout={revealFocusedIntention}
      onContentSizeChange={revealFocusedIntention}
    >
      {activity && <PauseMenuRow activity={activity} />}

      <Section title={t('editor.category')}>
        <ChipGrid
          columnCount={4}
          variant="tag"
          chips={CATEGORIES.map(category => ({
            icon: CATEGORY_ICONS[category],
            text: t(`category.${category}`),
            isSelected: category === values.category,
            onPress: () => applyChanges(selectCategory(values, category, t)),
          }))}
        />
      </Section>

      <Section
        title={t('editor.name')}
        note={
          values.customName === ''
            ? t('editor.optional')
            : formatLength(values.customName, MAX_NAME_LENGTH)
        }
      >
        <TextField
          label={t('editor.name')}
          placeholder={t(`category.${values.category}`)}
          value={values.customName}
          isInvalid={problem?.field === 'customName'}
          onChangeText={customName => applyChanges({ customName })}
        />
      </Section>

      <ScheduleSection form={form} />

      <Section title={t('editor.lead')} note={t('editor.leadUnit')}>
        <ChipGrid
          columnCount={4}
          chips={LEAD_MINUTES.map(leadMinutes => ({
            text: String(leadMinutes),
            label: formatLead(leadMinutes, t),
            script: 'latin',
            isSelected: leadMinutes === values.leadMinutes,
            onPress: () => applyChanges({ leadMinutes }),
          }))}
        />
      </Section>

      <IntentionSection form={form} onFocusChange={setIsIntentionFocused} />
    </ScrollContent>
  );
}
