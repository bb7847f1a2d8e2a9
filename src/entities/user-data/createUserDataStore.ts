import { createStore, type StoreApi } from 'zustand/vanilla';

import { reconcileOccurrences } from '@/entities/occurrence';
import type { Locale } from '@/shared/i18n';
import { createSerialQueue, toWallClock, type LocalDate } from '@/shared/lib';
import type { Clock, KeyValueStorage, Logger } from '@/shared/platform';

import { loadUserData, type LoadFailure } from './loadUserData';
import { createEmptyUserData, USER_DATA_STORAGE_KEY, type UserData } from './userData';

interface ClockReading {
  nowMs: number;
  timeZone: string;
  today: LocalDate;
}

/** `userData` with the clock reading that it was reconciled against. */
export interface UserDataSnapshot extends ClockReading {
  userData: UserData;
}

export interface UserDataState extends UserDataSnapshot {
  /** While false, `userData` holds defaults and nothing is written. */
  isLoaded: boolean;
  loadFailure: LoadFailure | null;
}

/** A pure function that returns `userData` itself when it changes nothing. */
export type UserDataUpdater = (userData: UserData, nowMs: number) => UserData;

export interface CommitOptions {
  /** Overwrites every trigger, because a listed trigger may have no alarm. */
  rescheduleAll?: boolean;
  /** Adds the test reminder to the pending notifications. */
  sendTestReminder?: boolean;
}

export interface UserDataStore {
  state: StoreApi<UserDataState>;
  /**
   * Applies `updater`, reconciles occurrences and resolves once the result is stored, before
   * `onCommit` finishes. Rejects and changes nothing when the data cannot be loaded or written.
   */
  updateUserData(updater: UserDataUpdater, options?: CommitOptions): Promise<void>;
  /** Runs the write path without a change and waits for `onCommit`. Failures are logged. */
  rebuildWindow(options?: CommitOptions): Promise<void>;
  /** Empties the storage, readable or not. */
  clearUserData(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

interface Dependencies {
  storage: KeyValueStorage;
  clock: Clock;
  logger: Logger;
  getDefaultLocale(): Locale;
  /** Runs inside the queue after each update. It must handle its own failures. */
  onCommit(snapshot: UserDataSnapshot, options: CommitOptions): Promise<void>;
}

function readClock(clock: Clock): ClockReading {
  const nowMs = clock.getNowMs();
  const timeZone = clock.getTimeZone();
  return { nowMs, timeZone, today: toWallClock(nowMs, timeZone).date };
}

export function createUserDataStore({
  storage,
  clock,
  logger,
  getDefaultLocale,
  onCommit,
}: Dependencies): UserDataStore {
  const queue = createSerialQueue();
  const state = createStore<UserDataState>(() => ({
    ...readClock(clock),
    userData: createEmptyUserData(getDefaultLocale()),
    isLoaded: false,
    loadFailure: null,
  }));
  // Differs from the published `userData` only after a rebuild whose write failed.
  let persisted = state.getState().userData;

  async function getLoadedUserData(): Promise<UserData> {
    if (state.getState().isLoaded) {
      return state.getState().userData;
    }
    const result = await loadUserData(storage, logger);
    if ('failure' in result) {
      state.setState({ loadFailure: result.failure });
      throw new Error(`Cannot load user data: ${result.failure}`);
    }
    persisted = result.userData ?? persisted;
    return persisted;
  }

  async function writeUserData(userData: UserData): Promise<void> {
    if (userData !== persisted) {
      await storage.setItem(USER_DATA_STORAGE_KEY, JSON.stringify(userData));
      persisted = userData;
    }
  }

  async function applyUpdate(updater: UserDataUpdater): Promise<UserDataSnapshot> {
    const current = await getLoadedUserData();
    const reading = readClock(clock);
    const updated = updater(current, reading.nowMs);
    const occurrences = reconcileOccurrences(updated, reading.nowMs, reading.timeZone);
    const userData = occurrences === updated.occurrences ? updated : { ...updated, occurrences };
    try {
      await writeUserData(userData);
    } catch (error) {
      if (updated !== current) {
        throw error;
      }
      // Only derived data changed, so a full disk must not stop reminders. The next run writes it.
      logger.logError('Failed to store reconciled occurrences', error);
    }
    return { ...reading, userData };
  }

  async function removeUserData(): Promise<UserDataSnapshot> {
    await storage.clear();
    persisted = createEmptyUserData(getDefaultLocale());
    return { ...readClock(clock), userData: persisted };
  }

  /** Resolves after `write` is published, while the queue continues with `onCommit`. */
  function enqueueWrite(
    write: () => Promise<UserDataSnapshot>,
    options: CommitOptions = {},
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      queue
        .enqueue(async () => {
          // The run that failed to load may have been a cold start, so its `rescheduleAll` is due.
          const rescheduleAll = options.rescheduleAll || state.getState().loadFailure !== null;
          const snapshot = await write();
          state.setState({ ...snapshot, isLoaded: true, loadFailure: null });
          resolve();
          await onCommit(snapshot, { ...options, rescheduleAll });
        })
        .catch(reject);
    });
  }

  const store: UserDataStore = {
    state,
    updateUserData: (updater, options) => enqueueWrite(() => applyUpdate(updater), options),
    async rebuildWindow(options) {
      try {
        await store.updateUserData(userData => userData, options);
        await queue.waitUntilIdle();
      } catch (error) {
        logger.logError('Failed to rebuild the reminder window', error);
      }
    },
    clearUserData: () => enqueueWrite(removeUserData),
    waitUntilIdle: queue.waitUntilIdle,
  };
  return store;
}
