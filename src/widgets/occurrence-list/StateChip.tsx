import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Occurrence } from '@/entities/occurrence';
import { useReminderActions } from '@/features/handle-reminder-action';
import { SPACE } from '@/shared/theme';
import { createStyles, PressableArea, ThemedText } from '@/shared/ui';

const TEXT_COLORS = {
  scheduled: 'foreground',
  snoozed: 'foreground',
  done: 'background',
  missed: 'textSecondary',
} as const;

interface Props {
  occurrence: Occurrence;
  activityName: string;
}

/** Shows the state of `occurrence`; a tap marks it done or undoes that. */
export function StateChip({ occurrence: { id, state }, activityName }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { markDone, undoDone } = useReminderActions(id);
  const stateName = t(`occurrence.state.${state}`);

  return (
    <PressableArea
      role="checkbox"
      aria-checked={state === 'done'}
      label={t('occurrence.stateLabel', { name: activityName, state: stateName })}
      onPress={state === 'done' ? undoDone : markDone}
      style={styles.target}
    >
      <View style={[styles.chip, styles[state]]}>
        <ThemedText variant="tag" color={TEXT_COLORS[state]} isCentered>
          {stateName}
        </ThemedText>
      </View>
    </PressableArea>
  );
}

const useStyles = createStyles(colors => ({
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 6,
  },
  scheduled: { backgroundColor: colors.fillMedium },
  snoozed: { borderColor: colors.foreground },
  done: { backgroundColor: colors.foreground },
  missed: { borderColor: colors.disabled, borderStyle: 'dashed' },
}));
