import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import type { HomeWidgetColors, HomeWidgetContent } from '@/shared/platform';
import { ICON_SIZE } from '@/shared/theme';

export interface WidgetTheme extends Pick<HomeWidgetContent, 'fonts' | 'direction'> {
  colors: HomeWidgetColors;
  isCompact: boolean;
}

const VARIANTS = {
  label: { font: 'bold', fontSize: 12, color: 'textSecondary' },
  name: { font: 'bold', fontSize: 17, color: 'foreground' },
  time: { font: 'pixel', fontSize: 20, color: 'foreground' },
  body: { font: 'regular', fontSize: 13, color: 'foreground' },
  icon: { font: 'icon', fontSize: ICON_SIZE, color: 'foreground' },
} as const;

interface Props {
  theme: WidgetTheme;
  variant: keyof typeof VARIANTS;
  text: string;
  style?: TextWidgetStyle;
}

export function WidgetText({ theme, variant, text, style }: Props): ReactElement {
  const { font, fontSize, color } = VARIANTS[variant];

  return (
    <TextWidget
      text={text}
      maxLines={variant === 'body' && !theme.isCompact ? 2 : 1}
      truncate="END"
      // The launcher fixes the size of the bitmap, so larger text would be cut off.
      allowFontScaling={false}
      style={{
        color: theme.colors[color],
        fontFamily: theme.fonts[font],
        fontSize,
        textAlign: theme.direction === 'rtl' ? 'right' : 'left',
        ...style,
      }}
    />
  );
}
