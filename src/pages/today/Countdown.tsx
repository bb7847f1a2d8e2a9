import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserDataStore } from '@/entities/user-data';
import { formatCountdown, SECOND_MS } from '@/shared/lib';
import { usePlatform } from '@/shared/platform';
import { SPACE } from '@/shared/theme';
import { FittedPixelText, PixelText } from '@/shared/ui';

const FONT_SIZE = 32;
const COMPACT_FONT_SIZE = 16;

interface Props {
  targetMs: number;
  /** What screen readers get instead of digits that change every second. */
  label: string;
  isCompact: boolean;
}

/** The only component that subscribes to second ticks, and only while its screen is focused. */
export function Countdown({ targetMs, label, isCompact }: Props): ReactElement {
  const { clock } = usePlatform();
  const store = useUserDataStore();
  const isFocused = useIsFocused();
  const [, countTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingMs = targetMs - clock.getNowMs();
  const hasElapsed = remainingMs <= 0;

  useEffect(
    () => (isFocused ? clock.subscribeToTicks(SECOND_MS, countTick) : undefined),
    [isFocused, clock],
  );

  useEffect(() => {
    // Without the notification permission, no delivery event moves Today to the due card.
    if (hasElapsed) {
      void store.rebuildWindow();
    }
  }, [hasElapsed, store]);

  const text = formatCountdown(remainingMs);

  return (
    <View accessible role="timer" aria-label={label} style={!isCompact && styles.fullRow}>
      {isCompact ? (
        <PixelText importantForAccessibility="no" fontSize={COMPACT_FONT_SIZE}>
          {text}
        </PixelText>
      ) : (
        <FittedPixelText importantForAccessibility="no" fontSize={FONT_SIZE}>
          {text}
        </FittedPixelText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullRow: { flexDirection: 'row', paddingTop: SPACE.xs },
});
