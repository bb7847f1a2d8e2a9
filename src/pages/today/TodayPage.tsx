import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivities } from '@/entities/user-data';
import { useStackNavigation } from '@/shared/navigation';
import { GlyphButton, TitleBar } from '@/shared/ui';

import { DateLine } from './DateLine';
import { EmptyDayLayout } from './EmptyDayLayout';
import { HealthBanner } from './HealthBanner';
import { PlannedDayLayout } from './PlannedDayLayout';
import { UpdateBanner } from './UpdateBanner';
import { VerseCard } from './VerseCard';

export function TodayPage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const DayLayout = useActivities().length > 0 ? PlannedDayLayout : EmptyDayLayout;
  const historyButton = (
    <GlyphButton
      icon="calendar-text"
      label={t('today.history')}
      onPress={() => navigation.navigate('History')}
    />
  );

  return (
    <DayLayout header={<TitleBar title={t('today.title')} action={historyButton} />}>
      <DateLine />
      <HealthBanner />
      <UpdateBanner />
      <VerseCard />
    </DayLayout>
  );
}
