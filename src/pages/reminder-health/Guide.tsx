import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReminderHealth } from '@/entities/reminder-health';
import { SPACE } from '@/shared/theme';
import { Section, ThemedText } from '@/shared/ui';

const ANDROID_STEPS = ['findApp', 'unrestrict', 'sendTest', 'reopen'] as const;
const IOS_STEPS = ['allowInFocus', 'deliverImmediately', 'sendTest', 'openWeekly'] as const;

export function Guide(): ReactElement {
  const { t } = useTranslation();
  const hasBatterySetting = useReminderHealth(health => health.power?.batteryOptimized !== null);
  const steps = hasBatterySetting ? ANDROID_STEPS : IOS_STEPS;

  return (
    <Section title={t('health.guideTitle')}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <ThemedText
            variant="detailBold"
            color="textSecondary"
            script="latin"
            style={styles.number}
          >
            {`[${index + 1}]`}
          </ThemedText>
          <ThemedText variant="detail">{t(`health.guide.${step}`)}</ThemedText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md, paddingTop: SPACE.sm },
  number: { flexShrink: 0 },
});
