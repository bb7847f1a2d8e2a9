import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getIntentionTemplate, MAX_INTENTION_LENGTH } from '@/entities/activity';
import { Section, TextButton, TextField } from '@/shared/ui';

import { editIntention } from '../model/formChanges';
import { useFormValues, type ActivityForm } from '../model/useActivityForm';
import { formatLength } from './formatLength';

interface Props {
  form: ActivityForm;
  onFocusChange(isFocused: boolean): void;
}

export function IntentionSection({ form, onFocusChange }: Props): ReactElement {
  const { t } = useTranslation();
  const values = useFormValues(form, ['category', 'intentionText', 'usesTemplate']);

  function setIntentionText(text: string): void {
    form.applyChanges(editIntention(values, text, t));
  }

  return (
    <Section
      title={t('editor.intention')}
      note={formatLength(values.intentionText, MAX_INTENTION_LENGTH)}
    >
      <TextField
        label={t('editor.intention')}
        value={values.intentionText}
        multiline
        hasPrompt
        isInvalid={form.problem?.field === 'intentionText'}
        onChangeText={setIntentionText}
        onFocusChange={onFocusChange}
      />
      {!values.usesTemplate && (
        <View style={styles.reset}>
          <TextButton
            icon="undo"
            label={t('editor.reset')}
            onPress={() => setIntentionText(getIntentionTemplate(values.category, t))}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  reset: { alignItems: 'flex-start' },
});
