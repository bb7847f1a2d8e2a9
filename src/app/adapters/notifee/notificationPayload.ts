import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/shared/lib';
import type { NotificationLabels, ReminderRequest } from '@/shared/platform';

export const CHANNEL_ID = 'reminders';
export const CATEGORY_ID = 'reminder';
export const ACTION_IDS = ['done', 'snooze'] as const;

/** notifee parses every text as HTML on Android. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(/\r?\n/g, '<br>');
}

export function createNotification(
  request: ReminderRequest,
  labels: NotificationLabels,
): Notification {
  const { id, title, body } = request;
  const hasActions = request.occurrenceId !== null;
  // `data` holds only strings. It carries the unescaped request for `readRequest`.
  const data = { request: JSON.stringify(request) };

  if (Platform.OS === 'ios') {
    return {
      id,
      title,
      body,
      data,
      ios: { sound: 'default', ...(hasActions && { categoryId: CATEGORY_ID }) },
    };
  }
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PRIVATE,
      // Android 7 has no channels, so it reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      onlyAlertOnce: true,
      // The app dismisses a reminder after its action is stored.
      autoCancel: !hasActions,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      pressAction: { id: 'default' },
      actions: hasActions
        ? ACTION_IDS.map(action => ({
            title: escapeHtml(labels[action]),
            pressAction: { id: action },
          }))
        : [],
    },
  };
}

/** Returns null for a notification that the app did not create, such as a system group summary. */
export function readRequest(notification: Notification | undefined): ReminderRequest | null {
  const json = notification?.data?.request;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

export function createTrigger(fireAt: string, isExact: boolean): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    // iOS truncates to seconds, which would deliver before `fireAt`.
    timestamp: Math.ceil(Date.parse(fireAt) / SECOND_MS) * SECOND_MS,
    // Doze defers or throttles every alarm type except the alarm clock.
    alarmManager: {
      type: isExact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
