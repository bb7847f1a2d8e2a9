export { applyReminderAction } from './applyReminderAction';
export { useReminderActions } from './useReminderActions';
