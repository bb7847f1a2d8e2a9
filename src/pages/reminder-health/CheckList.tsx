import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  HEALTH_PROBLEM_ICONS,
  listPassedChecks,
  useReminderHealth,
  type HealthCheck,
  type HealthProblem,
} from '@/entities/reminder-health';
import { FixChip } from '@/features/fix-reminder-health';
import { SPACE, type ColorToken, type IconName } from '@/shared/theme';
import { AccessoryRow, Glyph, GlyphBadge, ThemedText } from '@/shared/ui';

const CHECK_ICONS: Record<HealthCheck, IconName> = {
  notifications: 'bell',
  exactAlarms: 'alarm-clock',
  battery: 'battery-full',
};

interface CheckRowProps {
  icon: IconName;
  color?: ColorToken;
  title: string;
  detail: string;
  /** A row without it shows a check mark. */
  fixButton?: ReactNode;
}

function CheckRow({ icon, color, title, detail, fixButton }: CheckRowProps): ReactElement {
  return (
    <AccessoryRow accessory={fixButton}>
      <View accessible style={styles.row}>
        <GlyphBadge name={icon} color={color} />
        <View style={styles.texts}>
          <ThemedText variant="paragraphBold" color={color}>
            {title}
          </ThemedText>
          <ThemedText variant="detail" color="textSecondary">
            {detail}
          </ThemedText>
        </View>
        {!fixButton && <Glyph name="check" />}
      </View>
    </AccessoryRow>
  );
}

/** Lists `problems`, the passed checks, and the vendor's power setting, whose state no API reports. */
export function CheckList({ problems }: { problems: HealthProblem[] }): ReactElement {
  const { t } = useTranslation();
  const passedChecks = useReminderHealth(listPassedChecks);
  const vendor = useReminderHealth(health => health.power?.powerManagerVendor);

  return (
    <View>
      {problems.map(problem => (
        <CheckRow
          key={problem}
          icon={HEALTH_PROBLEM_ICONS[problem]}
          color="error"
          title={t(`health.problem.${problem}`)}
          detail={t(`health.advice.${problem}`)}
          fixButton={<FixChip target={problem} problemName={t(`health.problem.${problem}`)} />}
        />
      ))}
      {passedChecks.map(check => (
        <CheckRow
          key={check}
          icon={CHECK_ICONS[check]}
          title={t(`health.check.${check}`)}
          detail={t(`health.passed.${check}`)}
        />
      ))}
      {vendor && (
        <CheckRow
          icon="smartphone"
          title={t('health.vendorTitle', { vendor })}
          detail={t('health.vendorBody')}
          fixButton={
            <FixChip target="vendorPower" problemName={t('health.vendorTitle', { vendor })} />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  texts: { flex: 1 },
});
