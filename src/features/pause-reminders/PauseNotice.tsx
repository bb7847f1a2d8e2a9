import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getActivityName, type Activity } from '@/entities/activity';
import { useLocalization } from '@/shared/i18n';
import { SPACE } from '@/shared/theme';
import { AccessoryRow, Card, Glyph, ThemedText, UserText } from '@/shared/ui';

import { ResumeChip } from './ResumeChip';
import { usePause } from './usePause';

const MIN_TEXT_WIDTH = 156;

interface Props {
  activity?: Activity;
  /** Omits the name of `activity`, for a notice directly under its row. */
  isCompact?: boolean;
}

/** Shows the pause of `activity`, or of all reminders, with Resume. Renders nothing without one. */
export function PauseNotice({ activity, isCompact }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const { resumeDate } = usePause(activity);
  if (resumeDate === null || activity?.enabled === false) {
    return null;
  }

  const date = formatDate(resumeDate, 'dayMonth');
  const title = activity ? getActivityName(activity, t) : t('settings.reminders');

  return (
    <Card style={styles.card}>
      <AccessoryRow accessory={<ResumeChip activity={activity} />} minContentWidth={MIN_TEXT_WIDTH}>
        <View style={styles.row}>
          <Glyph name="pause" />
          <View style={styles.texts}>
            {!isCompact && <UserText variant="detailBold">{title}</UserText>}
            <ThemedText variant="detail" color="textSecondary">
              {t('pause.until', { date })}
            </ThemedText>
          </View>
        </View>
      </AccessoryRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  texts: { flex: 1 },
});
