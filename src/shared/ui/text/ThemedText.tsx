import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import type { Direction, Script } from '@/shared/lib';
import {
  getTextStyle,
  useActiveTheme,
  type ColorToken,
  type TypographyVariant,
} from '@/shared/theme';

export interface ThemedTextProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Defaults to the script of the locale. */
  script?: Script;
  /** Defaults to the direction of the locale. */
  direction?: Direction;
}

export function ThemedText({
  variant = 'paragraph',
  color = 'foreground',
  isCentered = false,
  script,
  direction,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useActiveTheme();
  const localization = useLocalization();
  const themedStyle: TextStyle = {
    ...getTextStyle(variant, script ?? localization.script),
    color: colors[color],
    flexShrink: 1,
    textAlign: isCentered ? 'center' : 'auto',
    writingDirection: direction ?? localization.direction,
  };

  return <Text {...textProps} style={[themedStyle, style]} />;
}
