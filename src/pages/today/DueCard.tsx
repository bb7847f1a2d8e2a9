import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { getIntentionText } from '@/entities/activity';
import type { Occurrence } from '@/entities/occurrence';
import { useActivity, useInstantFormatter } from '@/entities/user-data';
import { useReminderActions } from '@/features/handle-reminder-action';
import { SPACE } from '@/shared/theme';
import { ButtonRow, Card, GroupHeading, RaisedButton, UserText } from '@/shared/ui';

import { ActivityHeading } from './ActivityHeading';

function DueReminder({ occurrence }: { occurrence: Occurrence }): ReactElement | null {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const { markDone, requestSnooze } = useReminderActions(occurrence.id);
  const activity = useActivity(occurrence.activityId);
  if (!activity) {
    return null;
  }

  return (
    <View style={styles.reminder}>
      <GroupHeading
        title={t('today.due')}
        note={t('today.starts', { time: formatInstant(Date.parse(occurrence.startAt)) })}
      />
      <ActivityHeading activity={activity} />
      <UserText style={styles.intention}>{getIntentionText(activity, t)}</UserText>
      <ButtonRow>
        <RaisedButton
          variant="secondary"
          label={t('notification.snooze')}
          onPress={requestSnooze}
        />
        <RaisedButton label={t('notification.done')} onPress={markDone} />
      </ButtonRow>
    </View>
  );
}

interface Props {
  occurrences: Occurrence[];
  /** Receives null when the card is removed. */
  onLayoutChange(layout: LayoutRectangle | null): void;
}

export function DueCard({ occurrences, onLayoutChange }: Props): ReactElement {
  useEffect(() => () => onLayoutChange(null), [onLayoutChange]);

  return (
    <View onLayout={event => onLayoutChange(event.nativeEvent.layout)}>
      <Card isRaised style={styles.card}>
        {occurrences.map(occurrence => (
          <DueReminder key={occurrence.id} occurrence={occurrence} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xxl },
  reminder: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  intention: { marginBottom: SPACE.xs },
});
