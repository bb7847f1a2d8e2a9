import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE, TOUCH_TARGET_SIZE } from '@/shared/theme';

import { useMeasuredWidth } from '../useMeasuredWidth';
import { Chip, type ChipProps } from './Chip';

/** Slightly under 100, so that rounding never wraps the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;

interface Props extends Pick<ChipProps, 'role' | 'variant'> {
  chips: ChipProps[];
  /** Halved when a cell would be narrower than a touch target. */
  columnCount: number;
  gap?: number;
}

/** A grid of equal chips. A chip with a long label widens, and its row wraps. */
export function ChipGrid({
  chips,
  columnCount,
  gap = SPACE.sm,
  role = 'radio',
  variant,
}: Props): ReactElement {
  const [width, handleLayout] = useMeasuredWidth();
  const fittingCount =
    width / columnCount >= TOUCH_TARGET_SIZE ? columnCount : Math.ceil(columnCount / 2);
  const cellStyle: ViewStyle = {
    minWidth: `${ROW_WIDTH_PERCENT / fittingCount}%`,
    flexGrow: 1,
    padding: gap / 2,
  };

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : undefined}
      style={[styles.grid, { margin: -gap / 2 }]}
      onLayout={handleLayout}
    >
      {chips.map(chip => (
        <Chip
          key={chip.label ?? chip.text}
          role={role}
          variant={variant}
          cellStyle={cellStyle}
          {...chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
