import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, type ColorToken, type IconName, type TypographyVariant } from '@/shared/theme';

import { Glyph } from '../graphics/Glyph';
import { ThemedText } from '../text/ThemedText';
import { PressableArea } from './PressableArea';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorToken;
  variant?: TypographyVariant;
  onPress(): void;
}

export function TextButton({
  label,
  icon,
  color,
  variant = 'detailBold',
  onPress,
}: Props): ReactElement {
  return (
    <PressableArea label={label} onPress={onPress} style={styles.button}>
      {icon && <Glyph name={icon} color={color} />}
      <ThemedText variant={variant} color={color} isCentered={!icon}>
        {label}
      </ThemedText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
