import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { HomeWidget } from '@/shared/platform';

import { renderHomeWidget } from '../home-widget/renderHomeWidget';

/** Must equal the class name in `NextReminderWidget.kt`. */
const WIDGET_NAME = 'NextReminderWidget';

/** The library does nothing on iOS. */
export const homeWidget: HomeWidget = {
  update: content =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: size => renderHomeWidget(content, size),
    }),

  onContentRequest(getContent) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction !== 'WIDGET_DELETED') {
        renderWidget(renderHomeWidget(await getContent(), widgetInfo));
      }
    });
  },
};
