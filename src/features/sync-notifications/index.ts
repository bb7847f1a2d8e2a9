export { createNotificationSync } from './createNotificationSync';
