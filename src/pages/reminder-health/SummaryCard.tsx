import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HEALTH_PROBLEM_ICONS, type HealthProblem } from '@/entities/reminder-health';
import { useHealthFixes } from '@/features/fix-reminder-health';
import { SPACE } from '@/shared/theme';
import { Card, Glyph, RaisedButton, ThemedText } from '@/shared/ui';

/** Names the most severe `problem` with its Fix, or says that there is none. */
export function SummaryCard({ problem }: { problem: HealthProblem | undefined }): ReactElement {
  const { t } = useTranslation();
  const { fixProblem } = useHealthFixes();
  const color = problem ? 'error' : 'foreground';

  return (
    <View style={styles.container}>
      <Card isRaised>
        <View style={styles.title}>
          <Glyph name={problem ? HEALTH_PROBLEM_ICONS[problem] : 'check'} color={color} />
          <ThemedText role="heading" variant="paragraphBold" color={color}>
            {problem ? t(`health.problem.${problem}`) : t('health.allGood')}
          </ThemedText>
        </View>
        <ThemedText variant="detail">
          {problem ? t(`health.advice.${problem}`) : t('health.allGoodBody')}
        </ThemedText>
        {problem && (
          <View style={styles.action}>
            <RaisedButton label={t('common.fix')} onPress={() => fixProblem(problem)} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACE.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  action: { paddingVertical: SPACE.xs },
});
