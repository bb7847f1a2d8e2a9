import type { Direction } from '@/shared/lib';

import type { FileTransfer } from './fileTransfer';
import type { HomeWidget } from './homeWidget';
import type { LatestRelease } from './latestRelease';
import type { ReminderScheduler } from './reminderScheduler';
import type { SystemSettings } from './systemSettings';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Returns the current IANA time zone. */
  getTimeZone(): string;
  /** Calls `listener` whenever epoch time reaches a multiple of `intervalMs`. */
  subscribeToTicks(intervalMs: number, listener: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Removes every key. */
  clear(): Promise<void>;
}

export interface AppLifecycle {
  /** Sets the handler of a return to the foreground. */
  onResume(handler: () => Promise<void>): void;
  /** Sets the handler of a reboot, app update, clock, zone or permission change, and daily work. */
  onSystemEvent(handler: () => Promise<void>): void;
  /** Calls `listener` when the user taps a notification or the widget while the UI exists. */
  subscribeToOpenToday(listener: () => void): Unsubscribe;
}

export interface VersionChecker {
  /** False when the release has no `latest.json` URL; `check` must not be called then. */
  readonly isConfigured: boolean;
  /** Rejects on a timeout, a network error, an error status or a malformed response. */
  check(): Promise<LatestRelease>;
}

export interface RegionalSettings {
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string;
  uses24HourClock: boolean;
}

export interface DeviceInfo {
  getAppVersion(): string;
  /** Returns the `https` URL of this app's store listing. */
  getStoreUrl(): string;
  /** Returns ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  getRegionalSettings(): RegionalSettings;
}

export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  /** Opens the share sheet. Resolves on cancellation too. */
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface LayoutDirection {
  /** Stores `direction` for the native views of the next launch. */
  setDirection(direction: Direction): void;
}

export interface SystemAppearance {
  /** Applies `appearance` to native surfaces: the navigation bar, keyboard and text menus. */
  setAppearance(appearance: 'light' | 'dark' | 'system'): void;
}

export interface ScreenReader {
  isEnabled(): boolean;
  announce(message: string): void;
}

export interface Logger {
  logError(message: string, error: unknown): void;
}

export interface PlatformServices {
  clock: Clock;
  storage: KeyValueStorage;
  scheduler: ReminderScheduler;
  lifecycle: AppLifecycle;
  systemSettings: SystemSettings;
  versionChecker: VersionChecker;
  fileTransfer: FileTransfer;
  deviceInfo: DeviceInfo;
  externalApps: ExternalApps;
  homeWidget: HomeWidget;
  haptics: Haptics;
  layoutDirection: LayoutDirection;
  systemAppearance: SystemAppearance;
  screenReader: ScreenReader;
  logger: Logger;
}
