export { createWidgetContent } from './createWidgetContent';
export { createWidgetUpdater } from './createWidgetUpdater';
