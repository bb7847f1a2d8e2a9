import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationLabels, ReminderActionEvent, ReminderScheduler } from '@/shared/platform';

import type { LifecycleEvents } from '../createLifecycle';
import {
  ACTION_IDS,
  CATEGORY_ID,
  CHANNEL_ID,
  createNotification,
  createTrigger,
  readRequest,
} from './notificationPayload';
import { allowsExactAlarms } from './systemSettings';

export function createScheduler(lifecycleEvents: LifecycleEvents): ReminderScheduler {
  let currentLabels: NotificationLabels | undefined;
  let actionHandler: ((event: ReminderActionEvent) => Promise<void>) | undefined;
  let deliveryHandler: (() => Promise<void>) | undefined;

  // Other events are ignored; reacting to TRIGGER_NOTIFICATION_CREATED would make rebuilds recurse.
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const request = readRequest(detail.notification);
    const action = ACTION_IDS.find(id => id === detail.pressAction?.id);

    if (type === EventType.DELIVERED) {
      await deliveryHandler?.();
    } else if (type === EventType.ACTION_PRESS && action && request?.occurrenceId) {
      await actionHandler?.({ action, occurrenceId: request.occurrenceId });
    } else if (type === EventType.PRESS && request) {
      lifecycleEvents.emitOpenToday();
      await notifee.cancelDisplayedNotification(request.id);
    } else if (type === EventType.APP_BLOCKED || type === EventType.CHANNEL_BLOCKED) {
      await lifecycleEvents.emitSystemEvent();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    reportsBackgroundDelivery: Platform.OS === 'android',

    async setLabels(labels) {
      // Each of these two calls does nothing on the other platform.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: labels.channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.setNotificationCategories([
        { id: CATEGORY_ID, actions: ACTION_IDS.map(id => ({ id, title: labels[id] })) },
      ]);
      currentLabels = labels;
    },

    async schedule(request) {
      if (!currentLabels) {
        throw new Error(`Cannot schedule ${request.id} before setLabels`);
      }
      // Without the permission, notifee stores an exact trigger and never arms it.
      const exact = allowsExactAlarms(await notifee.getNotificationSettings()) !== false;
      await notifee.createTriggerNotification(
        createNotification(request, currentLabels),
        createTrigger(request.fireAt, exact),
      );
      return { exact };
    },

    cancel: notificationId => notifee.cancelTriggerNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    dismiss: notificationId => notifee.cancelDisplayedNotification(notificationId),

    async listPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => readRequest(notification) ?? []);
    },

    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => readRequest(notification)?.id ?? []);
    },

    onAction(handler) {
      actionHandler = handler;
    },

    onDelivery(handler) {
      deliveryHandler = handler;
    },
  };
}
