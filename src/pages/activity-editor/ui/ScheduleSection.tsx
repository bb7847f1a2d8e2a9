import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStartTime, SCHEDULE_MODES } from '@/entities/activity';
import { useLocalization } from '@/shared/i18n';
import type { LocalTime, Weekday } from '@/shared/lib';
import { RADIUS, SPACE } from '@/shared/theme';
import {
  ChipGrid,
  createStyles,
  PressableArea,
  Section,
  Sheet,
  SplitRow,
  ThemedText,
  useOverlay,
} from '@/shared/ui';

import { selectScheduleMode, setStartTime, toggleWeekday } from '../model/formChanges';
import { SCHEDULE_FIELDS } from '../model/formValues';
import { useFormValues, type ActivityForm } from '../model/useActivityForm';
import { PixelTime } from './PixelTime';
import { TimeForm } from './TimeForm';
import { WeekdayTimeRow } from './WeekdayTimeRow';

const TIME_FONT_SIZE = 24;

export function ScheduleSection({ form }: { form: ActivityForm }): ReactElement {
  const { t } = useTranslation();
  const { script, weekdays, formatWeekday, formatTime } = useLocalization();
  const styles = useStyles();
  const { applyChanges } = form;
  const values = useFormValues(form, SCHEDULE_FIELDS);
  // A null `weekday` edits the time of all days.
  const timeSheet = useOverlay<{ weekday: Weekday | null; time: LocalTime }>();

  function handleTimeConfirm(time: LocalTime): void {
    timeSheet.close();
    applyChanges(setStartTime(values, timeSheet.value?.weekday ?? null, time));
  }

  return (
    <Section title={t('editor.schedule')}>
      <ChipGrid
        columnCount={SCHEDULE_MODES.length}
        chips={SCHEDULE_MODES.map(mode => ({
          text: t(`editor.mode.${mode}`),
          isSelected: mode === values.scheduleMode,
          onPress: () => applyChanges(selectScheduleMode(values, mode)),
        }))}
      />

      {values.scheduleMode === 'same' ? (
        <>
          <PressableArea
            label={t('editor.startTimeLabel', { time: formatTime(values.sameTime) })}
            onPress={() => timeSheet.open({ weekday: null, time: values.sameTime })}
            style={styles.sameTime}
          >
            <SplitRow>
              <ThemedText>{t('editor.startsAt')}</ThemedText>
              <PixelTime time={values.sameTime} fontSize={TIME_FONT_SIZE} />
            </SplitRow>
          </PressableArea>
          <ChipGrid
            role="checkbox"
            // Arabic and Urdu do not abbreviate weekdays, so their names take two rows.
            columnCount={script === 'arabic' ? Math.ceil(weekdays.length / 2) : weekdays.length}
            gap={SPACE.xs}
            chips={weekdays.map(weekday => ({
              text: t(`calendar.weekdayNarrow.${weekday}`),
              label: formatWeekday(weekday),
              isSelected: values.days.includes(weekday),
              onPress: () => applyChanges(toggleWeekday(values, weekday)),
            }))}
          />
        </>
      ) : (
        <View>
          {weekdays.map(weekday => (
            <WeekdayTimeRow
              key={weekday}
              weekday={weekday}
              isChecked={values.days.includes(weekday)}
              time={getStartTime(values, weekday)}
              onToggle={() => applyChanges(toggleWeekday(values, weekday))}
              onEditTime={() =>
                timeSheet.open({ weekday, time: getStartTime(values, weekday) ?? values.sameTime })
              }
            />
          ))}
        </View>
      )}

      <Sheet overlay={timeSheet} title={t('timeSheet.title')} isTitleHidden>
        {timeSheet.value && (
          <TimeForm
            initialTime={timeSheet.value.time}
            onConfirm={handleTimeConfirm}
            onCancel={timeSheet.close}
          />
        )}
      </Sheet>
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  sameTime: { padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: colors.fillLight },
}));
