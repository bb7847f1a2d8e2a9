import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/entities/user-data';
import { useAnnouncement } from '@/shared/feedback';
import { useLocalization } from '@/shared/i18n';
import { addDays, DAYS_PER_WEEK, getLaterDate, type LocalDate } from '@/shared/lib';
import { ButtonRow, Card, ChipGrid, RaisedButton, ThemedText } from '@/shared/ui';

const MIN_DAY_COUNT = 1;
const SHORT_PAUSE_DAY_COUNT = 3;
const MAX_DAY_COUNT = 60;

interface Props {
  /** Another pause that also covers these reminders, which resume on the later date. */
  otherResumeDate: LocalDate | null;
  onConfirm(resumeDate: LocalDate): void;
  onCancel(): void;
}

export function PauseForm({ otherResumeDate, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const [dayCount, setDayCount] = useState(MIN_DAY_COUNT);
  // Today is the first paused day.
  const resumeDate = addDays(useToday(), dayCount);
  const resumeText = t('pause.resumesOn', {
    date: formatDate(getLaterDate(resumeDate, otherResumeDate), 'dayMonth'),
  });
  useAnnouncement(resumeText);

  const presets = [
    { text: t('pause.restOfToday'), count: MIN_DAY_COUNT },
    { text: t('pause.days', { count: SHORT_PAUSE_DAY_COUNT }), count: SHORT_PAUSE_DAY_COUNT },
    { text: t('pause.week'), count: DAYS_PER_WEEK },
  ];
  const steps = [
    {
      text: '-7',
      label: t('pause.weekLess'),
      count: Math.max(MIN_DAY_COUNT, dayCount - DAYS_PER_WEEK),
    },
    { text: '-1', label: t('pause.dayLess'), count: Math.max(MIN_DAY_COUNT, dayCount - 1) },
    { text: '+1', label: t('pause.dayMore'), count: Math.min(MAX_DAY_COUNT, dayCount + 1) },
    {
      text: '+7',
      label: t('pause.weekMore'),
      count: Math.min(MAX_DAY_COUNT, dayCount + DAYS_PER_WEEK),
    },
  ];

  return (
    <>
      <ChipGrid
        columnCount={presets.length}
        variant="tag"
        chips={presets.map(({ text, count }) => ({
          text,
          isSelected: count === dayCount,
          onPress: () => setDayCount(count),
        }))}
      />
      <Card>
        <ThemedText variant="heading" isCentered>
          {t('pause.days', { count: dayCount })}
        </ThemedText>
        <ThemedText variant="detail" color="textSecondary" isCentered>
          {resumeText}
        </ThemedText>
        <ChipGrid
          role="button"
          columnCount={steps.length}
          chips={steps.map(({ text, label, count }) => ({
            text,
            label,
            script: 'latin',
            direction: 'ltr',
            disabled: count === dayCount,
            onPress: () => setDayCount(count),
          }))}
        />
      </Card>
      <ButtonRow>
        <RaisedButton variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <RaisedButton label={t('pause.confirm')} onPress={() => onConfirm(resumeDate)} />
      </ButtonRow>
    </>
  );
}
