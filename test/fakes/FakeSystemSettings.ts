import type {
  PermissionStatus,
  PowerStatus,
  SystemScreen,
  SystemSettings,
} from '@/shared/platform';

import type { DeviceState } from './deviceState';

export class FakeSystemSettings implements SystemSettings {
  readonly openedScreens: SystemScreen[] = [];
  permissionRequestCount = 0;
  /** When true, the user accepts the permission prompt; otherwise the prompt changes nothing. */
  acceptsPermissionPrompt = false;

  constructor(private readonly state: DeviceState) {}

  async getPermissionStatus(): Promise<PermissionStatus> {
    const { notificationsAllowed, channelBlocked, exactAlarmsAllowed } = this.state.systemSettings;
    return this.state.platform === 'android'
      ? { notificationsAllowed, channelBlocked, exactAlarmsAllowed }
      : { notificationsAllowed, channelBlocked: false, exactAlarmsAllowed: null };
  }

  async getPowerStatus(): Promise<PowerStatus> {
    const { batteryOptimized, powerManagerVendor } = this.state.systemSettings;
    return this.state.platform === 'android'
      ? { batteryOptimized, powerManagerVendor }
      : { batteryOptimized: null, powerManagerVendor: null };
  }

  async requestNotificationPermission(): Promise<void> {
    this.permissionRequestCount += 1;
    this.state.systemSettings.notificationsAllowed ||= this.acceptsPermissionPrompt;
  }

  async openScreen(screen: SystemScreen): Promise<void> {
    this.openedScreens.push(screen);
  }
}
