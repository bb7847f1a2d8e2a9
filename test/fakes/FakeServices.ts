import type { DeviceInfo, PlatformServices } from '@/shared/platform';

import type { DeviceState } from './deviceState';
import { FakeClock } from './FakeClock';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeScheduler } from './FakeScheduler';
import { FakeStorage } from './FakeStorage';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FAKE_APP_VERSION, FAKE_STORE_URL, FakeVersionChecker } from './FakeVersionChecker';
import {
  FakeExternalApps,
  FakeHaptics,
  FakeHomeWidget,
  FakeLayoutDirection,
  FakeLogger,
  FakeScreenReader,
  FakeSystemAppearance,
} from './recordingFakes';

export class FakeServices implements PlatformServices {
  readonly clock: FakeClock;
  readonly storage: FakeStorage;
  readonly scheduler: FakeScheduler;
  readonly systemSettings: FakeSystemSettings;
  readonly deviceInfo: DeviceInfo;
  readonly lifecycle = new FakeLifecycle();
  readonly versionChecker = new FakeVersionChecker();
  readonly externalApps = new FakeExternalApps();
  readonly homeWidget = new FakeHomeWidget();
  readonly haptics = new FakeHaptics();
  readonly layoutDirection = new FakeLayoutDirection();
  readonly systemAppearance = new FakeSystemAppearance();
  readonly screenReader = new FakeScreenReader();
  readonly logger = new FakeLogger();

  constructor(
    state: DeviceState,
    readonly fileTransfer: FakeFileTransfer = new FakeFileTransfer(),
  ) {
    this.clock = new FakeClock(state);
    this.storage = new FakeStorage(state);
    this.scheduler = new FakeScheduler(state);
    this.systemSettings = new FakeSystemSettings(state);
    this.deviceInfo = {
      getAppVersion: () => FAKE_APP_VERSION,
      getStoreUrl: () => FAKE_STORE_URL,
      getLanguageCodes: () => state.languageCodes,
      getRegionalSettings: () => ({
        regionCode: state.regionCode,
        uses24HourClock: state.uses24HourClock,
      }),
    };
  }
}
