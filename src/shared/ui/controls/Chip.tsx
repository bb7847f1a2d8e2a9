import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Direction, Script } from '@/shared/lib';
import {
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
  type IconName,
  type TypographyVariant,
} from '@/shared/theme';

import { createStyles } from '../createStyles';
import { Glyph } from '../graphics/Glyph';
import { ThemedText } from '../text/ThemedText';
import { PressableArea } from './PressableArea';

export interface ChipProps {
  text: string;
  /** The accessible name, where `text` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  /** Inverts the colours. A radio or checkbox also reports it as its checked state. */
  isSelected?: boolean;
  disabled?: boolean;
  variant?: TypographyVariant;
  script?: Script;
  direction?: Direction;
  /** Sizes the touch target from outside; the chip then drops its own side padding. */
  cellStyle?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Chip({
  text,
  label = text,
  icon,
  role = 'button',
  isSelected = false,
  disabled,
  variant = 'detailBold',
  script,
  direction,
  cellStyle,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const enabledColor = isSelected ? 'background' : 'foreground';
  const color = disabled ? 'disabled' : enabledColor;

  return (
    <PressableArea
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, cellStyle]}
    >
      <View style={[styles.face, !cellStyle && styles.standalone, isSelected && styles.selected]}>
        {icon && <Glyph name={icon} color={color} />}
        <ThemedText
          variant={variant}
          color={color}
          script={script}
          direction={direction}
          isCentered
        >
          {text}
        </ThemedText>
      </View>
    </PressableArea>
  );
}

const useStyles = createStyles(colors => ({
  target: { maxWidth: '100%' },
  face: {
    minHeight: TOUCH_TARGET_SIZE,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs / 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillLight,
  },
  standalone: { paddingHorizontal: SPACE.lg },
  selected: { backgroundColor: colors.foreground },
}));
