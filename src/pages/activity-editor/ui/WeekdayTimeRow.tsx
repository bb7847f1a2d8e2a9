import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { detectScript, type LocalTime, type Weekday } from '@/shared/lib';
import { BORDER_WIDTH, RADIUS, SPACE } from '@/shared/theme';
import { createStyles, Glyph, PressableArea, SplitRow, ThemedText } from '@/shared/ui';

interface Props {
  weekday: Weekday;
  isChecked: boolean;
  time: LocalTime | null;
  onToggle(): void;
  onEditTime(): void;
}

export function WeekdayTimeRow({
  weekday,
  isChecked,
  time,
  onToggle,
  onEditTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { capitalizeText, formatWeekday, formatTime } = useLocalization();
  const styles = useStyles();
  const name = capitalizeText(formatWeekday(weekday));
  const timeText = time === null ? t('editor.setTime') : formatTime(time);

  return (
    <SplitRow>
      <PressableArea
        role="checkbox"
        aria-checked={isChecked}
        label={name}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Glyph name={isChecked ? 'checkbox-on' : 'checkbox'} />
        <ThemedText color={isChecked ? 'foreground' : 'textSecondary'}>{name}</ThemedText>
      </PressableArea>
      {isChecked && (
        <PressableArea
          label={`${name}, ${timeText}`}
          onPress={onEditTime}
          style={styles.timeTarget}
        >
          <View style={[styles.time, time === null && styles.missingTime]}>
            <ThemedText
              variant={time === null ? 'detailBold' : 'paragraphBold'}
              color={time === null ? 'error' : 'foreground'}
              script={detectScript(timeText)}
            >
              {timeText}
            </ThemedText>
          </View>
        </PressableArea>
      )}
    </SplitRow>
  );
}

const useStyles = createStyles(colors => ({
  checkbox: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  timeTarget: { maxWidth: '100%', justifyContent: 'center' },
  time: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillLight,
  },
  missingTime: {
    paddingHorizontal: SPACE.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.error,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
}));
