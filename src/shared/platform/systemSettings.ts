export interface PermissionStatus {
  notificationsAllowed: boolean;
  /** True when the user turned off the reminder channel alone. Always false on iOS. */
  channelBlocked: boolean;
  /** Null where the permission does not exist: iOS, and Android 11 and lower. */
  exactAlarmsAllowed: boolean | null;
}

export interface PowerStatus {
  /** Null on iOS. */
  batteryOptimized: boolean | null;
  /** The manufacturer's name when the phone has a vendor power screen, otherwise null. */
  powerManagerVendor: string | null;
}

export type SystemScreen = 'notifications' | 'channel' | 'exactAlarms' | 'battery' | 'vendorPower';

export interface SystemSettings {
  getPermissionStatus(): Promise<PermissionStatus>;
  getPowerStatus(): Promise<PowerStatus>;
  /** Shows the system prompt if the system still allows one, and resolves when it closes. */
  requestNotificationPermission(): Promise<void>;
  openScreen(screen: SystemScreen): Promise<void>;
}
