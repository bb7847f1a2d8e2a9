import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, SPACE } from '@/shared/theme';

import { createStyles } from '../createStyles';
import { useEndSign } from '../useEndSign';
import { PressableArea } from './PressableArea';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = SPACE.xs;

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  const endSign = useEndSign();
  const thumbOffset = isOn ? endSign * THUMB_TRAVEL : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(thumbOffset, { duration: ANIMATION_DURATION_MS }) }],
  }));

  return (
    <PressableArea
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
      </View>
    </PressableArea>
  );
}

const useStyles = createStyles(colors => ({
  target: { justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.fillMedium,
  },
  trackOn: { backgroundColor: colors.foreground },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { backgroundColor: colors.background },
}));
