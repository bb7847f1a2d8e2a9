import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import {
  ICON_FONT,
  ICON_GLYPHS,
  ICON_SIZE,
  useActiveTheme,
  type ColorToken,
  type IconName,
} from '@/shared/theme';

import { useEndSign } from '../useEndSign';

const DIRECTIONAL_ICONS: IconName[] = ['arrow-left', 'chevron-right', 'undo', 'external-link'];

interface Props {
  name: IconName;
  color?: ColorToken;
}

export function Glyph({ name, color = 'foreground' }: Props): ReactElement {
  const { colors } = useActiveTheme();
  const endSign = useEndSign();
  const style: TextStyle = {
    width: ICON_SIZE,
    color: colors[color],
    flexShrink: 0,
    fontFamily: ICON_FONT,
    fontSize: ICON_SIZE,
    includeFontPadding: false,
    lineHeight: ICON_SIZE,
    transform: [{ scaleX: DIRECTIONAL_ICONS.includes(name) ? endSign : 1 }],
  };

  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {ICON_GLYPHS[name]}
    </Text>
  );
}
