import type { Direction, HexColor } from '@/shared/lib';

export interface HomeWidgetColors {
  background: HexColor;
  foreground: HexColor;
  textSecondary: HexColor;
  fillMedium: HexColor;
}

export interface HomeWidgetReminder {
  /** One character of `HomeWidgetContent.fonts.icon`. */
  iconGlyph: string;
  dayLabel: string;
  name: string;
  /** Digits and a colon only, for the pixel font. */
  time: string;
  /** The AM or PM label, or null on a 24-hour clock. */
  dayPeriod: string | null;
  intention: string;
}

export interface HomeWidgetContent {
  /** Null when the widget shows `emptyText`. */
  reminder: HomeWidgetReminder | null;
  emptyText: string;
  accessibilityLabel: string;
  direction: Direction;
  fonts: { regular: string; bold: string; pixel: string; icon: string };
  /** Colours for each system appearance; both are equal unless the app follows the system. */
  colors: { light: HomeWidgetColors; dark: HomeWidgetColors };
}

export interface HomeWidget {
  /** Redraws every installed widget. */
  update(content: HomeWidgetContent): Promise<void>;
  /** Sets the handler that supplies content when a widget is added or resized, or its timer runs. */
  onContentRequest(handler: () => Promise<HomeWidgetContent>): void;
}
