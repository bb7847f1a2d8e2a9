import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActivities } from '@/entities/user-data';
import {
  ADD_BUTTON_CLEARANCE,
  AddActivityButton,
  NoActivitiesState,
} from '@/features/add-activity';
import { useStackNavigation } from '@/shared/navigation';
import { GlyphButton, Page, ScrollContent, TitleBar } from '@/shared/ui';

import { DateLine } from './DateLine';
import { DayOverview } from './DayOverview';
import { HealthBanner } from './HealthBanner';
import { UpdateBanner } from './UpdateBanner';
import { VerseCard } from './VerseCard';

export function TodayPage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasActivities = useActivities().length > 0;
  const historyButton = (
    <GlyphButton
      icon="calendar-text"
      label={t('today.history')}
      onPress={() => navigation.navigate('History')}
    />
  );

  return (
    <Page
      header={<TitleBar title={t('today.title')} action={historyButton} />}
      floatingButton={hasActivities && <AddActivityButton />}
    >
      <ScrollContent contentContainerStyle={hasActivities && styles.aboveAddButton}>
        <DateLine />
        <HealthBanner />
        <UpdateBanner />
        <VerseCard />
        {hasActivities ? <DayOverview /> : <NoActivitiesState />}
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  aboveAddButton: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
