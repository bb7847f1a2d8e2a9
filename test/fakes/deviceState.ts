import type { PowerStatus, ReminderRequest } from '@/shared/platform';

export interface Trigger {
  request: ReminderRequest;
  isExact: boolean;
  /** False when the database row exists without an alarm. */
  isArmed: boolean;
}

export interface Delivery extends ReminderRequest {
  deliveredAt: string;
}

export interface SystemSettingValues extends Pick<PowerStatus, 'powerManagerVendor'> {
  notificationsAllowed: boolean;
  channelBlocked: boolean;
  exactAlarmsAllowed: boolean;
  batteryOptimized: boolean;
}

/** What a phone keeps outside the app's process. It is plain data, so the preview can persist it. */
export interface DeviceState {
  platform: 'android' | 'ios';
  nowMs: number;
  timeZone: string;
  languageCodes: string[];
  regionCode: string;
  uses24HourClock: boolean;
  systemSettings: SystemSettingValues;
  storage: Record<string, string>;
  triggers: Trigger[];
  displayed: Delivery[];
  deliveries: Delivery[];
}

export function createDeviceState(
  overrides: Partial<DeviceState> & { nowMs: number },
): DeviceState {
  return {
    platform: 'android',
    timeZone: 'Europe/London',
    languageCodes: ['en'],
    regionCode: 'GB',
    uses24HourClock: true,
    systemSettings: {
      notificationsAllowed: true,
      channelBlocked: false,
      exactAlarmsAllowed: true,
      batteryOptimized: false,
      powerManagerVendor: null,
    },
    storage: {},
    triggers: [],
    displayed: [],
    deliveries: [],
    ...overrides,
  };
}
