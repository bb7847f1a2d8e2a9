export { ReminderHealthPage } from './ReminderHealthPage';
