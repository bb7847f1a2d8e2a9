import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/shared/feedback';
import { useLocalization } from '@/shared/i18n';
import {
  addMinutes,
  createTime,
  HOURS_PER_DAY,
  HOURS_PER_HALF_DAY,
  MINUTES_PER_HOUR,
  padTwoDigits,
  parseTime,
  toTwelveHour,
  type LocalTime,
} from '@/shared/lib';
import { SPACE } from '@/shared/theme';
import { ButtonRow, Chip, ChipGrid, GroupHeading, RaisedButton, SplitRow } from '@/shared/ui';

import { PixelTime } from './PixelTime';

const COLUMN_COUNT = 6;
const MINUTE_STEP = 5;
const MINUTES = Array.from(
  { length: MINUTES_PER_HOUR / MINUTE_STEP },
  (_, index) => index * MINUTE_STEP,
);

/** The time shares its row with two buttons, so it shrinks on narrow phones and beside AM or PM. */
const TIME_FONT_SIZES = { regular: 32, narrow: 20 };
const MIN_REGULAR_WIDTH = 360;

interface Props {
  initialTime: LocalTime;
  onConfirm(time: LocalTime): void;
  onCancel(): void;
}

export function TimeForm({ initialTime, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { uses24HourClock, formatTime } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useSafeAreaFrame().width / fontScale < MIN_REGULAR_WIDTH || !uses24HourClock;
  const [time, setTime] = useState(initialTime);
  useAnnouncement(time === initialTime ? null : formatTime(time));

  const { hour, minute } = parseTime(time);
  const hourInPeriod = hour % HOURS_PER_HALF_DAY;
  const hours = uses24HourClock
    ? Array.from({ length: HOURS_PER_DAY }, (_, index) => index)
    : Array.from({ length: HOURS_PER_HALF_DAY }, (_, index) => hour - hourInPeriod + index);
  const periods = [
    { text: t('calendar.am'), periodHour: hourInPeriod },
    { text: t('calendar.pm'), periodHour: hourInPeriod + HOURS_PER_HALF_DAY },
  ];

  return (
    <>
      <SplitRow>
        <Chip
          text={t('timeSheet.earlier')}
          cellStyle={styles.stepButton}
          onPress={() => setTime(addMinutes(time, -1))}
        />
        <PixelTime
          time={time}
          fontSize={isNarrow ? TIME_FONT_SIZES.narrow : TIME_FONT_SIZES.regular}
        />
        <Chip
          text={t('timeSheet.later')}
          cellStyle={styles.stepButton}
          onPress={() => setTime(addMinutes(time, 1))}
        />
      </SplitRow>

      {!uses24HourClock && (
        <ChipGrid
          columnCount={periods.length}
          chips={periods.map(({ text, periodHour }) => ({
            text,
            isSelected: periodHour === hour,
            onPress: () => setTime(createTime(periodHour, minute)),
          }))}
        />
      )}

      <NumberGrid
        title={t('timeSheet.hour')}
        values={hours}
        selectedValue={hour}
        formatValue={uses24HourClock ? padTwoDigits : value => String(toTwelveHour(value))}
        onSelect={value => setTime(createTime(value, minute))}
      />
      <NumberGrid
        title={t('timeSheet.minute')}
        values={MINUTES}
        selectedValue={minute}
        formatValue={padTwoDigits}
        onSelect={value => setTime(createTime(hour, value))}
      />

      <ButtonRow>
        <RaisedButton variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <RaisedButton label={t('timeSheet.set')} onPress={() => onConfirm(time)} />
      </ButtonRow>
    </>
  );
}

interface NumberGridProps {
  title: string;
  values: number[];
  selectedValue: number;
  formatValue(value: number): string;
  onSelect(value: number): void;
}

function NumberGrid({
  title,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: NumberGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      <GroupHeading title={title} />
      <ChipGrid
        columnCount={COLUMN_COUNT}
        gap={SPACE.xs}
        variant="paragraphBold"
        chips={values.map(value => ({
          text: formatValue(value),
          label: `${title} ${formatValue(value)}`,
          script: 'latin',
          isSelected: value === selectedValue,
          onPress: () => onSelect(value),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepButton: { minWidth: 64 },
  grid: { gap: SPACE.sm },
});
