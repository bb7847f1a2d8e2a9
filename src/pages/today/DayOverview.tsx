import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle } from 'react-native';

import {
  findNextOccurrence,
  isOccurrenceOpen,
  listDueOccurrences,
  listOccurrencesOn,
  type Occurrence,
} from '@/entities/occurrence';
import { useActivities, useUserDataState } from '@/entities/user-data';
import { PauseNotice, usePause } from '@/features/pause-reminders';
import { useStackNavigation } from '@/shared/navigation';
import { EmptyState, RaisedButton } from '@/shared/ui';
import { OccurrenceList } from '@/widgets/occurrence-list';

import { DueCard } from './DueCard';
import { NextReminderCard } from './NextReminderCard';

function getDayCaption(occurrences: Occurrence[], t: TFunction): string | undefined {
  if (occurrences.length === 0) {
    return t('today.nothingPlanned');
  }
  return occurrences.some(isOccurrenceOpen) ? undefined : t('today.finished');
}

interface Props {
  onDueCardLayout(layout: LayoutRectangle | null): void;
}

export function DayOverview({ onDueCardLayout }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const activities = useActivities();
  const due = useUserDataState(({ userData, nowMs }) =>
    listDueOccurrences(userData.occurrences, nowMs),
  );
  const next = useUserDataState(({ userData, nowMs }) =>
    findNextOccurrence(userData.occurrences, nowMs),
  );
  const occurrences = useUserDataState(({ userData, today }) =>
    listOccurrencesOn(userData.occurrences, today),
  );
  const hasEnabledActivity = activities.some(activity => activity.enabled);
  const isPaused = usePause().resumeDate !== null;
  const showsDayList = occurrences.length > 0 || (hasEnabledActivity && !isPaused);

  return (
    <>
      <PauseNotice />
      {due.length > 0 && <DueCard occurrences={due} onLayoutChange={onDueCardLayout} />}
      {next && <NextReminderCard occurrence={next} isCompact={due.length > 0} />}
      {!hasEnabledActivity && (
        <EmptyState title={t('today.allOffTitle')} body={t('today.allOffBody')}>
          <RaisedButton
            variant="secondary"
            label={t('today.openActivities')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Activities' })}
          />
        </EmptyState>
      )}
      {showsDayList && (
        <OccurrenceList
          title={t('today.yourDay')}
          occurrences={occurrences}
          caption={getDayCaption(occurrences, t)}
          hasMarkers
        />
      )}
      {activities.map(
        activity =>
          activity.pausedUntil !== null && <PauseNotice key={activity.id} activity={activity} />,
      )}
    </>
  );
}
