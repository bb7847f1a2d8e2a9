import { toIsoString } from '@/shared/lib';
import type {
  NotificationLabels,
  ReminderActionEvent,
  ReminderRequest,
  ReminderScheduler,
} from '@/shared/platform';

import type { DeviceState, Trigger } from './deviceState';

/** Reproduces notifee: a trigger is a database row and, separately, an alarm. */
export class FakeScheduler implements ReminderScheduler {
  scheduleCount = 0;
  cancelCount = 0;
  maxPendingCount = 0;
  /** The number of upcoming `schedule` calls that reject. */
  failingScheduleCount = 0;
  labels: NotificationLabels | null = null;
  actionHandler?: (event: ReminderActionEvent) => Promise<void>;
  deliveryHandler?: () => Promise<void>;

  constructor(private readonly state: DeviceState) {}

  get reportsBackgroundDelivery(): boolean {
    return this.state.platform === 'android';
  }

  async setLabels(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async schedule(request: ReminderRequest): Promise<{ exact: boolean }> {
    this.scheduleCount += 1;
    if (this.failingScheduleCount > 0) {
      this.failingScheduleCount -= 1;
      throw new Error(`Simulated failure to schedule ${request.id}`);
    }
    if (Date.parse(request.fireAt) <= this.state.nowMs) {
      throw new Error(`fireAt ${request.fireAt} of ${request.id} must be in the future`);
    }
    const isExact = this.state.platform === 'ios' || this.state.systemSettings.exactAlarmsAllowed;
    this.removeTrigger(request.id);
    this.state.triggers.push({ request, isExact, isArmed: true });
    this.maxPendingCount = Math.max(this.maxPendingCount, this.state.triggers.length);
    return { exact: isExact };
  }

  async cancel(notificationId: string): Promise<void> {
    this.cancelCount += 1;
    this.removeTrigger(notificationId);
  }

  async cancelAll(): Promise<void> {
    this.cancelCount += 1;
    this.state.triggers = [];
    this.state.displayed = [];
  }

  async listPending(): Promise<ReminderRequest[]> {
    return this.state.triggers.map(trigger => trigger.request);
  }

  async listDisplayedIds(): Promise<string[]> {
    return this.state.displayed.map(notification => notification.id);
  }

  async dismiss(notificationId: string): Promise<void> {
    this.state.displayed = this.state.displayed.filter(({ id }) => id !== notificationId);
  }

  onAction(handler: (event: ReminderActionEvent) => Promise<void>): void {
    this.actionHandler = handler;
  }

  onDelivery(handler: () => Promise<void>): void {
    this.deliveryHandler = handler;
  }

  /** Returns the triggers in order of `fireAt`. */
  listTriggers(): Trigger[] {
    return [...this.state.triggers].sort(
      (first, second) => Date.parse(first.request.fireAt) - Date.parse(second.request.fireAt),
    );
  }

  findNextAlarm(): ReminderRequest | undefined {
    return this.listTriggers().find(trigger => trigger.isArmed)?.request;
  }

  /** Consumes the trigger. Without the notification permission nothing is displayed. */
  fireAlarm(request: ReminderRequest): void {
    const { systemSettings, displayed, nowMs } = this.state;
    this.removeTrigger(request.id);
    if (systemSettings.notificationsAllowed && !systemSettings.channelBlocked) {
      const delivery = { ...request, deliveredAt: toIsoString(nowMs) };
      this.state.displayed = [...displayed.filter(({ id }) => id !== request.id), delivery];
      this.state.deliveries.push(delivery);
    }
  }

  /** Deletes every alarm and keeps its row, as a force stop or a permission revocation does. */
  deleteAlarms(): void {
    for (const trigger of this.state.triggers) {
      trigger.isArmed = false;
    }
  }

  /** Arms every row, as notifee does after a reboot. An exact trigger needs its permission. */
  restoreAlarms(): void {
    for (const trigger of this.state.triggers) {
      trigger.isArmed = !trigger.isExact || this.state.systemSettings.exactAlarmsAllowed;
    }
  }

  private removeTrigger(notificationId: string): void {
    this.state.triggers = this.state.triggers.filter(
      ({ request }) => request.id !== notificationId,
    );
  }
}
