import { USER_DATA_STORAGE_KEY, type UserData } from '@/entities/user-data';
import { createSerialQueue, DAY_MS } from '@/shared/lib';
import type { HomeWidgetContent, ReminderAction, ReminderRequest } from '@/shared/platform';

import type { Delivery, DeviceState, SystemSettingValues } from './deviceState';
import type { FakeFileTransfer } from './FakeFileTransfer';
import { FakeProcess } from './FakeProcess';
import { FakeServices } from './FakeServices';

/**
 * A simulated phone that runs the real app runtime. Instants are ISO strings. A method that changes
 * something resolves when the app has finished reacting.
 */
export class FakeDevice {
  readonly services: FakeServices;
  readonly process: FakeProcess;
  /** False simulates a phone that never runs the app's periodic work. */
  runsDailyWork = true;
  private isPoweredOn = true;
  private lastDailyWorkMs: number;
  // The preview advances the clock from a timer while its panel changes it too.
  private readonly clockQueue = createSerialQueue();

  constructor(
    readonly state: DeviceState,
    fileTransfer?: FakeFileTransfer,
  ) {
    this.services = new FakeServices(state, fileTransfer);
    this.process = new FakeProcess(this.services);
    this.lastDailyWorkMs = state.nowMs;
  }

  seedUserData(userData: UserData): Promise<void> {
    return this.seedStorage(JSON.stringify(userData));
  }

  /** Stores `text` as the user data, or nothing if null, clears notifications and cold-starts. */
  async seedStorage(text: string | null): Promise<void> {
    await this.killApp();
    const storage = text === null ? {} : { [USER_DATA_STORAGE_KEY]: text };
    Object.assign(this.state, { storage, triggers: [], displayed: [], deliveries: [] });
    this.lastDailyWorkMs = this.state.nowMs;
    await this.openApp();
  }

  readUserData(): UserData | null {
    return JSON.parse(this.state.storage[USER_DATA_STORAGE_KEY] ?? 'null');
  }

  /** Runs the clock forward, delivering each due notification and the daily work in order. */
  advanceClockTo(instant: string): Promise<void> {
    return this.clockQueue.enqueue(() => this.runClockUntil(Date.parse(instant)));
  }

  advanceClockBy(durationMs: number): Promise<void> {
    return this.clockQueue.enqueue(() => this.runClockUntil(this.state.nowMs + durationMs));
  }

  setTime(instant: string): Promise<void> {
    return this.clockQueue.enqueue(async () => {
      this.state.nowMs = Date.parse(instant);
      this.lastDailyWorkMs = this.state.nowMs;
      await this.sendSystemEvent();
      await this.runClockUntil(this.state.nowMs);
    });
  }

  async setTimeZone(timeZone: string): Promise<void> {
    this.state.timeZone = timeZone;
    await this.sendSystemEvent();
  }

  /** An app in the foreground resumes afterwards, as if the user came back from the system screen. */
  async setSystemSettings(changes: Partial<SystemSettingValues>): Promise<void> {
    const previous = this.state.systemSettings;
    const current = { ...previous, ...changes };
    this.state.systemSettings = current;

    if (previous.exactAlarmsAllowed && !current.exactAlarmsAllowed) {
      // Revocation sends no broadcast.
      this.services.scheduler.deleteAlarms();
    }
    const isExactAlarmGrant = current.exactAlarmsAllowed && !previous.exactAlarmsAllowed;
    if (isExactAlarmGrant || current.notificationsAllowed !== previous.notificationsAllowed) {
      await this.sendSystemEvent();
    }
    if (this.process.isForeground) {
      await this.openApp();
    }
  }

  listPendingNotifications(): Omit<ReminderRequest, 'occurrenceId'>[] {
    return this.services.scheduler
      .listTriggers()
      .map(({ request: { id, title, body, fireAt } }) => ({ id, title, body, fireAt }));
  }

  listDeliveredNotifications(): Omit<Delivery, 'occurrenceId' | 'fireAt'>[] {
    return this.state.deliveries.map(({ id, title, body, deliveredAt }) => ({
      id,
      title,
      body,
      deliveredAt,
    }));
  }

  /** An unknown `notificationId` reaches the app as an unknown occurrence. */
  pressAction(notificationId: string, action: ReminderAction): Promise<void> {
    const delivery = this.state.deliveries.find(({ id }) => id === notificationId);
    const occurrenceId = delivery?.occurrenceId ?? notificationId;
    return this.process.runHeadlessTask(() =>
      this.services.scheduler.actionHandler?.({ action, occurrenceId }),
    );
  }

  /** Taps the body of a notification or the widget. */
  async openToday(): Promise<void> {
    await this.openApp();
    this.services.lifecycle.openTodayListeners.forEach(listener => listener());
  }

  openApp(): Promise<void> {
    this.isPoweredOn = true;
    return this.process.open();
  }

  async backgroundApp(): Promise<void> {
    this.process.moveToBackground();
  }

  killApp(): Promise<void> {
    return this.process.kill();
  }

  async forceStopApp(): Promise<void> {
    await this.stopProcessAndAlarms();
    this.process.isForceStopped = true;
  }

  async powerOffDevice(): Promise<void> {
    await this.stopProcessAndAlarms();
    this.isPoweredOn = false;
  }

  /** notifee re-arms its rows, so overdue triggers fire before the app's own receiver runs. */
  async rebootDevice(): Promise<void> {
    await this.stopProcessAndAlarms();
    this.isPoweredOn = true;
    if (!this.process.isForceStopped) {
      this.services.scheduler.restoreAlarms();
      await this.advanceClockBy(0);
      await this.sendSystemEvent();
    }
  }

  runWidgetTimer(): Promise<void> {
    const { homeWidget } = this.services;
    return this.process.runHeadlessTask(async () => {
      homeWidget.content = (await homeWidget.contentRequestHandler?.()) ?? null;
    });
  }

  failNextStorageWrite(): void {
    this.services.storage.failingWriteCount = 1;
  }

  getWidgetContent(): HomeWidgetContent | null {
    return this.services.homeWidget.content;
  }

  getCallCounts(): { schedule: number; cancel: number; storageWrite: number } {
    const { scheduler, storage } = this.services;
    return {
      schedule: scheduler.scheduleCount,
      cancel: scheduler.cancelCount,
      storageWrite: storage.writeCount,
    };
  }

  private async stopProcessAndAlarms(): Promise<void> {
    await this.killApp();
    this.services.scheduler.deleteAlarms();
    this.state.displayed = [];
  }

  /** Broadcasts and periodic work exist only on Android. */
  private async sendSystemEvent(): Promise<void> {
    if (this.isPoweredOn && this.state.platform === 'android') {
      await this.process.runHeadlessTask(() => this.services.lifecycle.systemEventHandler?.());
    }
  }

  private async deliverAlarm(alarm: ReminderRequest): Promise<void> {
    const { scheduler } = this.services;
    scheduler.fireAlarm(alarm);
    if (scheduler.reportsBackgroundDelivery || this.process.isForeground) {
      await this.process.runHeadlessTask(() => scheduler.deliveryHandler?.());
    }
  }

  private async runClockUntil(endMs: number): Promise<void> {
    await this.process.waitUntilIdle();
    for (;;) {
      const alarm = this.services.scheduler.findNextAlarm();
      const alarmMs = alarm ? Date.parse(alarm.fireAt) : Infinity;
      const dailyWorkMs = this.runsDailyWork ? this.lastDailyWorkMs + DAY_MS : Infinity;
      this.state.nowMs = Math.max(this.state.nowMs, Math.min(alarmMs, dailyWorkMs, endMs));

      if (alarm && alarmMs <= this.state.nowMs) {
        await this.deliverAlarm(alarm);
      } else if (dailyWorkMs <= this.state.nowMs) {
        this.lastDailyWorkMs = dailyWorkMs;
        await this.sendSystemEvent();
      } else {
        break;
      }
    }
    await this.process.emitTicks();
  }
}
