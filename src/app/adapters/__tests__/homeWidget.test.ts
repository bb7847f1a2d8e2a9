import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { readProjectFile } from '@test/support/projectFiles';
import { startDevice } from '@test/support/startDevice';

import { homeWidget } from '../homeWidget';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

it('updates the widget that the manifest declares', async () => {
  await homeWidget.update((await startDevice()).getWidgetContent());

  const [{ widgetName }] = requestWidgetUpdate.mock.lastCall;
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    `android:name=".${widgetName}"`,
  );
});

it.each([
  ['WIDGET_ADDED', 1],
  ['WIDGET_UPDATE', 1],
  ['WIDGET_RESIZED', 1],
  ['WIDGET_DELETED', 0],
])('on %s draws %i times', async (widgetAction, drawCount) => {
  const device = await startDevice();
  const renderWidget = jest.fn();
  homeWidget.onContentRequest(async () => device.getWidgetContent());
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall;

  await handleTask({ widgetAction, widgetInfo: { width: 320, height: 120 }, renderWidget });

  expect(renderWidget).toHaveBeenCalledTimes(drawCount);
});
