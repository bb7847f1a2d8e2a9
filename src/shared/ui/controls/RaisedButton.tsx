import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  BORDER_WIDTH,
  RADIUS,
  SHADOW_OFFSET,
  SPACE,
  useActiveTheme,
  type ColorToken,
  type IconName,
} from '@/shared/theme';

import { Glyph } from '../graphics/Glyph';
import { OffsetShadow } from '../layout/OffsetShadow';
import { ThemedText } from '../text/ThemedText';
import { useEndSign } from '../useEndSign';

const MIN_HEIGHT = 52;

const VARIANT_COLORS = {
  primary: { fill: 'foreground', border: 'foreground', text: 'background', shadow: 'disabled' },
  secondary: { fill: 'background', border: 'foreground', text: 'foreground', shadow: 'foreground' },
  destructive: { fill: 'background', border: 'error', text: 'error', shadow: 'error' },
} satisfies Record<string, Record<string, ColorToken>>;

export interface RaisedButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  disabled?: boolean;
}

/** A button that moves onto its shadow while pressed. */
export function RaisedButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
}: RaisedButtonProps): ReactElement {
  const { colors } = useActiveTheme();
  const endSign = useEndSign();
  const { fill, border, text, shadow } = VARIANT_COLORS[variant];
  const textColor = disabled ? 'disabled' : text;
  const faceColors = disabled
    ? { backgroundColor: colors.fillMedium, borderColor: 'transparent' }
    : { backgroundColor: colors[fill], borderColor: colors[border] };
  const pressedOffset = {
    transform: [{ translateX: endSign * SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }],
  };

  return (
    <Pressable role="button" aria-label={label} disabled={disabled} onPress={() => onPress()}>
      {({ pressed }) => (
        <>
          {!disabled && <OffsetShadow color={shadow} radius={RADIUS.control} />}
          <View style={[styles.face, faceColors, pressed && pressedOffset]}>
            {icon && <Glyph name={icon} color={textColor} />}
            <ThemedText variant="paragraphBold" color={textColor} isCentered>
              {label}
            </ThemedText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
