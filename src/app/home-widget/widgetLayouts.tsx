import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import mark from '@assets/art/mark.json';
import type { HomeWidgetReminder } from '@/shared/platform';
import { BADGE_SIZE, SPACE } from '@/shared/theme';

import { WidgetText, type WidgetTheme } from './WidgetText';

const MARK_SIZE = 42;

interface ReminderProps {
  theme: WidgetTheme;
  reminder: HomeWidgetReminder;
}

export function WideLayout({ theme, reminder }: ReminderProps): ReactElement {
  const cells = [
    <FlexWidget key="badge" style={{ ...styles.badge, backgroundColor: theme.colors.fillMedium }}>
      <WidgetText theme={theme} variant="icon" text={reminder.iconGlyph} />
    </FlexWidget>,
    <FlexWidget key="name" style={styles.nameCell}>
      <WidgetText theme={theme} variant="label" text={reminder.dayLabel} style={styles.fullWidth} />
      <WidgetText theme={theme} variant="name" text={reminder.name} style={styles.fullWidth} />
    </FlexWidget>,
    <FlexWidget key="time" style={styles.centered}>
      <WidgetText theme={theme} variant="time" text={reminder.time} />
      {reminder.dayPeriod !== null && (
        <WidgetText theme={theme} variant="label" text={reminder.dayPeriod} />
      )}
    </FlexWidget>,
  ];

  return (
    <FlexWidget style={styles.fullWidth}>
      <FlexWidget style={styles.header}>
        {theme.direction === 'rtl' ? cells.reverse() : cells}
      </FlexWidget>
      <WidgetText theme={theme} variant="body" text={reminder.intention} style={styles.fullWidth} />
    </FlexWidget>
  );
}

export function SmallLayout({ theme, reminder }: ReminderProps): ReactElement {
  const label = [reminder.dayLabel, reminder.dayPeriod].filter(Boolean).join(' · ');

  return (
    <FlexWidget style={styles.fullWidth}>
      <WidgetText theme={theme} variant="label" text={label} style={styles.fullWidth} />
      <WidgetText theme={theme} variant="time" text={reminder.time} style={styles.stackedTime} />
      <WidgetText theme={theme} variant="name" text={reminder.name} style={styles.fullWidth} />
      <WidgetText theme={theme} variant="body" text={reminder.intention} style={styles.fullWidth} />
    </FlexWidget>
  );
}

export function EmptyLayout({ theme, text }: { theme: WidgetTheme; text: string }): ReactElement {
  const viewBox = `0 0 ${mark.gridSize} ${mark.gridSize}`;
  const path = `<path fill="${theme.colors.foreground}" d="${mark.pathData}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${path}</svg>`;

  return (
    <FlexWidget style={{ ...styles.fullWidth, ...styles.centered }}>
      <SvgWidget svg={svg} style={styles.mark} />
      <WidgetText
        theme={{ ...theme, isCompact: false }}
        variant="body"
        text={text}
        style={styles.centeredText}
      />
    </FlexWidget>
  );
}

const styles = {
  fullWidth: { width: 'match_parent' },
  centered: { alignItems: 'center' },
  centeredText: { textAlign: 'center' },
  header: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.sm,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
  },
  // A weighted child of a LinearLayout needs a width of 0, or a long name pushes out the time.
  nameCell: { flex: 1, width: 0, marginHorizontal: SPACE.md },
  stackedTime: { width: 'match_parent', marginVertical: SPACE.xs },
  mark: { width: MARK_SIZE, height: MARK_SIZE, marginBottom: SPACE.md },
} as const;
