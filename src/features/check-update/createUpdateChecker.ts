import { compareVersions } from 'compare-versions';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { changeSettings, type UserDataStore } from '@/entities/user-data';
import { createSerialQueue, DAY_MS, toIsoString } from '@/shared/lib';
import { latestReleaseSchema, type LatestRelease, type PlatformServices } from '@/shared/platform';

/** Keeps the update banner across restarts within the daily limit. It is not user data. */
const RELEASE_STORAGE_KEY = 'nawa.latestRelease';

export interface UpdateChecker {
  /** A release newer than the installed version, or null. */
  availableRelease: StoreApi<LatestRelease | null>;
  /** Sends the request regardless of the daily limit. Rejects when it fails. */
  checkVersion(): Promise<void>;
  /** Sends the request at most once a day. Never rejects. */
  checkVersionIfDue(): Promise<void>;
}

/** The absolute difference keeps a `lastUpdateCheck` from a wrong clock from blocking checks. */
function isCheckDue(lastUpdateCheck: string | null, nowMs: number): boolean {
  return lastUpdateCheck === null || Math.abs(nowMs - Date.parse(lastUpdateCheck)) >= DAY_MS;
}

export function createUpdateChecker(
  { versionChecker, deviceInfo, storage, clock, logger }: PlatformServices,
  store: UserDataStore,
): UpdateChecker {
  const availableRelease = createStore<LatestRelease | null>(() => null);
  const queue = createSerialQueue();

  function publishRelease(release: LatestRelease): void {
    const isNewer = compareVersions(release.version, deviceInfo.getAppVersion()) > 0;
    availableRelease.setState(isNewer ? release : null, true);
  }

  async function checkVersion(): Promise<void> {
    const release = await versionChecker.check();
    publishRelease(release);
    await storage.setItem(RELEASE_STORAGE_KEY, JSON.stringify(release));
  }

  async function runDailyCheck(): Promise<void> {
    const { onboarded, lastUpdateCheck } = store.state.getState().userData.settings;
    if (!versionChecker.isConfigured || !onboarded) {
      return;
    }
    const storedRelease = await storage.getItem(RELEASE_STORAGE_KEY);
    if (storedRelease !== null) {
      publishRelease(latestReleaseSchema.parse(JSON.parse(storedRelease)));
    }
    const nowMs = clock.getNowMs();
    if (isCheckDue(lastUpdateCheck, nowMs)) {
      // Recording the attempt first prevents a retry after a failure.
      await store.updateUserData(changeSettings({ lastUpdateCheck: toIsoString(nowMs) }));
      await checkVersion();
    }
  }

  return {
    availableRelease,
    checkVersion,
    checkVersionIfDue: () =>
      queue.enqueue(runDailyCheck).catch(error => logger.logError('Version check failed', error)),
  };
}
