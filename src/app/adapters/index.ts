import AsyncStorage from '@react-native-async-storage/async-storage';

import { LATEST_RELEASE_URL } from '@/shared/config';
import type { PlatformServices } from '@/shared/platform';

import { clock } from './clock';
import { createLifecycle } from './createLifecycle';
import { createVersionChecker } from './createVersionChecker';
import { deviceInfo } from './deviceInfo';
import { fileTransfer } from './fileTransfer';
import { homeWidget } from './homeWidget';
import { createScheduler } from './notifee/createScheduler';
import { systemSettings } from './notifee/systemSettings';
import {
  createScreenReader,
  externalApps,
  haptics,
  layoutDirection,
  systemAppearance,
} from './systemUi';

/** Subscribes to native events, so each process calls it once. */
export function createNativeServices(): PlatformServices {
  const lifecycle = createLifecycle();

  return {
    clock,
    storage: AsyncStorage,
    scheduler: createScheduler(lifecycle),
    lifecycle,
    systemSettings,
    versionChecker: createVersionChecker(LATEST_RELEASE_URL),
    fileTransfer,
    deviceInfo,
    externalApps,
    homeWidget,
    haptics,
    layoutDirection,
    systemAppearance,
    screenReader: createScreenReader(),
    logger: { logError: (message, error) => console.error(message, error) },
  };
}
