import type { HomeWidgetContent, PlatformServices } from '@/shared/platform';

/** Returns a function that redraws the widget when `content` changed. It never rejects. */
export function createWidgetUpdater({
  homeWidget,
  logger,
}: PlatformServices): (content: HomeWidgetContent) => Promise<void> {
  let drawnContentJson: string | null = null;

  return async content => {
    const contentJson = JSON.stringify(content);
    if (contentJson === drawnContentJson) {
      return;
    }
    try {
      await homeWidget.update(content);
      drawnContentJson = contentJson;
    } catch (error) {
      logger.logError('Failed to update the home widget', error);
    }
  };
}
