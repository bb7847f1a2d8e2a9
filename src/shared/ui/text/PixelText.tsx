import type { ReactElement } from 'react';
import { Text, View, type TextProps } from 'react-native';

import { PIXEL_FONT, SPACE } from '@/shared/theme';

import { createStyles } from '../createStyles';
import { useMeasuredWidth } from '../useMeasuredWidth';

const MIN_FONT_SIZE = 12;

interface Props extends Omit<TextProps, 'style'> {
  fontSize: number;
  children: string;
}

/** Left-to-right text in the pixel font. It is already large, so it ignores the system text size. */
export function PixelText({ fontSize, ...textProps }: Props): ReactElement {
  const styles = useStyles();

  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight: fontSize + SPACE.sm }]}
    />
  );
}

/** `PixelText` that fills its row and shrinks until it fits on one line or reaches its minimum. */
export function FittedPixelText({ fontSize, ...textProps }: Props): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  // Every glyph of the pixel font is exactly 1 em wide.
  const fittingSize = Math.floor((width - 1) / textProps.children.length);

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      <PixelText
        {...textProps}
        fontSize={Math.max(MIN_FONT_SIZE, Math.min(fontSize, fittingSize))}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  text: {
    color: colors.foreground,
    fontFamily: PIXEL_FONT,
    writingDirection: 'ltr',
  },
  frame: { flex: 1, alignItems: 'flex-start' },
}));
