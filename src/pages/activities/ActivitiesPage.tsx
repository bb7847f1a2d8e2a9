import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useActivities } from '@/entities/user-data';
import {
  ADD_BUTTON_CLEARANCE,
  AddActivityButton,
  NoActivitiesState,
} from '@/features/add-activity';
import { PauseNotice } from '@/features/pause-reminders';
import { useLocalization } from '@/shared/i18n';
import { ANIMATION_DURATION_MS, PAGE_MARGIN } from '@/shared/theme';
import { Page, ScrollContent, TitleBar } from '@/shared/ui';

import { ActivityRow } from './ActivityRow';
import { sortActivities } from './sortActivities';

export function ActivitiesPage(): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLocalization();
  const activities = useActivities();
  const hasActivities = activities.length > 0;

  return (
    <Page
      header={<TitleBar title={t('activities.title')} />}
      floatingButton={hasActivities && <AddActivityButton />}
    >
      {hasActivities ? (
        <Animated.FlatList
          // A row that is swiped open keeps its offset, so a change of direction remounts the rows.
          key={direction}
          data={sortActivities(activities)}
          renderItem={({ item }) => <ActivityRow activity={item} />}
          itemLayoutAnimation={LinearTransition.duration(ANIMATION_DURATION_MS)}
          skipEnteringExitingAnimations
          ListHeaderComponent={<PauseNotice />}
          ListHeaderComponentStyle={styles.listHeader}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollContent>
          <NoActivitiesState />
        </ScrollContent>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
  listHeader: { paddingHorizontal: PAGE_MARGIN },
});
