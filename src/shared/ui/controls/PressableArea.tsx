import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET_SIZE, useActiveTheme } from '@/shared/theme';

interface PressableAreaProps extends AccessibilityProps {
  /** The accessible name. */
  label: string;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A labelled touch target of at least 48 dp with pressed feedback. */
export function PressableArea({
  label,
  role = 'button',
  onPress,
  style,
  children,
  ...otherProps
}: PressableAreaProps): ReactElement {
  const { colors } = useActiveTheme();

  return (
    <TouchableRipple
      {...otherProps}
      role={role}
      aria-label={label}
      borderless
      rippleColor={colors.fillMedium}
      underlayColor={colors.fillMedium}
      onPress={() => onPress()}
      style={[styles.area, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  area: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, borderRadius: RADIUS.control },
});
