import { CATEGORY_ICONS, getActivityName, getIntentionText } from '@/entities/activity';
import { findNextOccurrence, getFireAtMs } from '@/entities/occurrence';
import type { Settings } from '@/entities/settings';
import { getOccurrenceActivity, type UserDataState } from '@/entities/user-data';
import { createFormatter, getTranslator, LOCALE_INFO } from '@/shared/i18n';
import { isolateText, toWallClock } from '@/shared/lib';
import type { HomeWidgetColors, HomeWidgetContent, HomeWidgetReminder } from '@/shared/platform';
import {
  createPalette,
  ICON_FONT,
  ICON_GLYPHS,
  PIXEL_FONT,
  resolveColorScheme,
  SCRIPT_FONTS,
  type ColorScheme,
} from '@/shared/theme';

function getColors({ theme, appearance }: Settings, systemScheme: ColorScheme): HomeWidgetColors {
  const palette = createPalette(theme, resolveColorScheme(appearance, systemScheme));
  const { background, foreground, textSecondary, fillMedium } = palette;
  return { background, foreground, textSecondary, fillMedium };
}

function describeNextReminder(
  { userData, nowMs, timeZone, today }: UserDataState,
  uses24HourClock: boolean,
): HomeWidgetReminder | null {
  const occurrence = findNextOccurrence(userData.occurrences, nowMs);
  if (!occurrence) {
    return null;
  }
  const { locale } = userData.settings;
  const { direction } = LOCALE_INFO[locale];
  const t = getTranslator(locale);
  const formatter = createFormatter(locale, uses24HourClock);
  const activity = getOccurrenceActivity(userData, occurrence);
  const { date, time } = toWallClock(getFireAtMs(occurrence), timeZone);
  const { digits, dayPeriod } = formatter.formatTimeParts(time);
  return {
    iconGlyph: ICON_GLYPHS[CATEGORY_ICONS[activity.category]],
    dayLabel: formatter.formatRelativeDay(date, today).toLocaleUpperCase(locale),
    name: isolateText(getActivityName(activity, t), direction),
    time: digits,
    dayPeriod,
    intention: isolateText(getIntentionText(activity, t), direction),
  };
}

export function createWidgetContent(
  state: UserDataState,
  uses24HourClock: boolean,
): HomeWidgetContent {
  const { settings } = state.userData;
  const t = getTranslator(settings.locale);
  const { direction, script } = LOCALE_INFO[settings.locale];
  const { regular, bold } = SCRIPT_FONTS[script];
  const reminder = describeNextReminder(state, uses24HourClock);
  const emptyText = state.isLoaded ? t('widget.empty') : t('widget.unavailable');

  return {
    reminder,
    emptyText,
    accessibilityLabel: reminder
      ? t('widget.label', {
          name: reminder.name,
          day: reminder.dayLabel,
          time: [reminder.time, reminder.dayPeriod].filter(Boolean).join(' '),
          intention: reminder.intention,
        })
      : emptyText,
    direction,
    fonts: { regular, bold, pixel: PIXEL_FONT, icon: ICON_FONT },
    colors: { light: getColors(settings, 'light'), dark: getColors(settings, 'dark') },
  };
}
