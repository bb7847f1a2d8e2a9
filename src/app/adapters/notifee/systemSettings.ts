import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { SystemScreen, SystemSettings } from '@/shared/platform';

import { CHANNEL_ID } from './notificationPayload';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SCREEN_OPENERS: Record<SystemScreen, () => Promise<void>> = {
  notifications: () => notifee.openNotificationSettings(),
  channel: () => notifee.openNotificationSettings(CHANNEL_ID),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  vendorPower: () => notifee.openPowerManagerSettings(),
};

/** Returns null where the permission does not exist. */
export function allowsExactAlarms(settings: NotificationSettings): boolean | null {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
    ? settings.android.alarm !== AndroidNotificationSetting.DISABLED
    : null;
}

async function requestNotificationPermission(): Promise<void> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
}

/** iOS lists an app's notification switch only after the app has asked once. */
async function openIosSettings(): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  await (authorizationStatus === AuthorizationStatus.NOT_DETERMINED
    ? requestNotificationPermission()
    : Linking.openSettings());
}

export const systemSettings: SystemSettings = {
  async getPermissionStatus() {
    const [settings, channelBlocked] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isChannelBlocked(CHANNEL_ID),
    ]);
    return {
      notificationsAllowed: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
      channelBlocked,
      exactAlarmsAllowed: allowsExactAlarms(settings),
    };
  },

  async getPowerStatus() {
    if (Platform.OS !== 'android') {
      return { batteryOptimized: null, powerManagerVendor: null };
    }
    const [batteryOptimized, { activity, manufacturer = null }] = await Promise.all([
      notifee.isBatteryOptimizationEnabled(),
      notifee.getPowerManagerInfo(),
    ]);
    return { batteryOptimized, powerManagerVendor: activity ? manufacturer : null };
  },

  requestNotificationPermission,

  openScreen: screen =>
    Platform.OS === 'android' ? ANDROID_SCREEN_OPENERS[screen]() : openIosSettings(),
};
