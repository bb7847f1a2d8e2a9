import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { TODAY_DEEP_LINK } from '@/shared/config';
import type { HomeWidgetColors, HomeWidgetContent } from '@/shared/platform';
import { BORDER_WIDTH, RADIUS, SHADOW_OFFSET, SPACE, type ColorScheme } from '@/shared/theme';

import { EmptyLayout, SmallLayout, WideLayout } from './widgetLayouts';

// The widget library calls these components as plain functions and draws the result to a bitmap.
// They can use no hook or fragment, must not return null, and have only physical sides.

const MIN_WIDE_WIDTH = 280;

/** Below this height in dp, the second line of the intention does not fit. */
const MIN_FULL_HEIGHT = { wide: 112, small: 140 };

interface WidgetSize {
  width: number;
  height: number;
}

function renderCard(
  content: HomeWidgetContent,
  colors: HomeWidgetColors,
  size: WidgetSize,
): ReactElement {
  const { reminder, direction, fonts } = content;
  const isWide = size.width >= MIN_WIDE_WIDTH;
  const isCompact = size.height < (isWide ? MIN_FULL_HEIGHT.wide : MIN_FULL_HEIGHT.small);
  const theme = { colors, fonts, direction, isCompact };
  const ReminderLayout = isWide ? WideLayout : SmallLayout;
  const fill = { width: 'match_parent', height: 'match_parent' } as const;

  return (
    <FlexWidget
      accessibilityLabel={content.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_DEEP_LINK }}
      // The padding shows the foreground colour as the border and, at two sides, the shadow.
      style={{
        ...fill,
        paddingTop: BORDER_WIDTH,
        paddingBottom: BORDER_WIDTH + SHADOW_OFFSET,
        paddingLeft: BORDER_WIDTH + (direction === 'rtl' ? SHADOW_OFFSET : 0),
        paddingRight: BORDER_WIDTH + (direction === 'ltr' ? SHADOW_OFFSET : 0),
        borderRadius: RADIUS.card + BORDER_WIDTH,
        backgroundColor: colors.foreground,
      }}
    >
      <FlexWidget
        style={{
          ...fill,
          justifyContent: 'center',
          paddingHorizontal: SPACE.lg,
          borderRadius: RADIUS.card,
          backgroundColor: colors.background,
        }}
      >
        {reminder ? (
          <ReminderLayout theme={theme} reminder={reminder} />
        ) : (
          <EmptyLayout theme={theme} text={content.emptyText} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

/** Returns the widget for each system appearance. */
export function renderHomeWidget(
  content: HomeWidgetContent,
  size: WidgetSize,
): Record<ColorScheme, ReactElement> {
  return {
    light: renderCard(content, content.colors.light, size),
    dark: renderCard(content, content.colors.dark, size),
  };
}
