import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getActivityName, getIntentionText } from '@/entities/activity';
import { getFireAtMs, type Occurrence } from '@/entities/occurrence';
import { useActivity, useInstantFormatter, useToday, useUserDataState } from '@/entities/user-data';
import { useLocalization } from '@/shared/i18n';
import { toWallClock } from '@/shared/lib';
import { SPACE } from '@/shared/theme';
import { Card, GroupHeading, SplitRow, ThemedText, Timestamp, UserText } from '@/shared/ui';

import { ActivityHeading } from './ActivityHeading';
import { Countdown } from './Countdown';

interface Props {
  occurrence: Occurrence;
  /** A flat card, for when the due card is the raised one. */
  isCompact: boolean;
}

export function NextReminderCard({ occurrence, isCompact }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { capitalizeText, formatRelativeDay, formatTime } = useLocalization();
  const formatInstant = useInstantFormatter();
  const today = useToday();
  const timeZone = useUserDataState(state => state.timeZone);
  const activity = useActivity(occurrence.activityId);
  if (!activity) {
    return null;
  }

  const fireAtMs = getFireAtMs(occurrence);
  const { date: fireDate, time: fireTime } = toWallClock(fireAtMs, timeZone);
  const day = capitalizeText(formatRelativeDay(fireDate, today));
  const time = formatTime(fireTime);
  const intention = getIntentionText(activity, t);
  const countdown = (
    <Countdown
      targetMs={fireAtMs}
      label={t('today.countdownLabel', { day, time })}
      isCompact={isCompact}
    />
  );
  const dayText = fireDate !== today && <ThemedText variant="detailBold">{day}</ThemedText>;

  if (isCompact) {
    return (
      <Card style={styles.compactCard}>
        <GroupHeading title={t('today.nextReminder')} note={dayText} />
        <SplitRow>
          <UserText variant="paragraphBold">{getActivityName(activity, t)}</UserText>
          {countdown}
        </SplitRow>
        <UserText variant="detail" color="textSecondary" numberOfLines={1}>
          {intention}
        </UserText>
      </Card>
    );
  }

  return (
    <Card isRaised>
      <GroupHeading
        title={t('today.nextReminder')}
        note={
          <View style={styles.fireTime}>
            {dayText}
            <Timestamp time={time} />
          </View>
        }
      />
      {countdown}
      <SplitRow>
        <ActivityHeading activity={activity} />
        <ThemedText variant="detail" color="textSecondary">
          {t('today.starts', { time: formatInstant(Date.parse(occurrence.startAt)) })}
        </ThemedText>
      </SplitRow>
      <UserText variant="detail">{intention}</UserText>
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: SPACE.xs, paddingVertical: SPACE.md },
  fireTime: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
});
