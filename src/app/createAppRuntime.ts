import { createStore, type StoreApi } from 'zustand/vanilla';

import { createHealthStore, type HealthStore } from '@/entities/reminder-health';
import { createUserDataStore, type CommitOptions, type UserDataStore } from '@/entities/user-data';
import { createUpdateChecker, type UpdateChecker } from '@/features/check-update';
import { applyReminderAction } from '@/features/handle-reminder-action';
import { createNotificationSync } from '@/features/sync-notifications';
import { createWidgetContent, createWidgetUpdater } from '@/features/update-home-widget';
import { selectLocale } from '@/shared/i18n';
import { MINUTE_MS } from '@/shared/lib';
import type {
  HomeWidgetContent,
  PlatformServices,
  RegionalSettings,
  ReminderActionEvent,
  Unsubscribe,
} from '@/shared/platform';

/** The state of one process, shared by the UI and the background handlers. */
export interface AppRuntime {
  services: PlatformServices;
  store: UserDataStore;
  health: HealthStore;
  updateChecker: UpdateChecker;
  regionalSettings: StoreApi<RegionalSettings>;
  /** The entry point calls this when it creates the UI. Never rejects. */
  handleUiStart(): Promise<void>;
}

/** Connects every platform event to the write path. This module must import no screen. */
export function createAppRuntime(services: PlatformServices): AppRuntime {
  const { storage, clock, logger, deviceInfo, scheduler, lifecycle, homeWidget } = services;

  const health = createHealthStore();
  const regionalSettings = createStore(() => deviceInfo.getRegionalSettings());
  const syncNotifications = createNotificationSync(services, health);
  const updateHomeWidget = createWidgetUpdater(services);
  const store = createUserDataStore({
    storage,
    clock,
    logger,
    getDefaultLocale: () => selectLocale(deviceInfo.getLanguageCodes()),
    async onCommit(snapshot, options) {
      await syncNotifications(snapshot, options);
      await updateHomeWidget(getWidgetContent());
    },
  });
  const updateChecker = createUpdateChecker(services, store);
  let unsubscribeFromTicks: Unsubscribe | undefined;

  function getWidgetContent(): HomeWidgetContent {
    return createWidgetContent(
      store.state.getState(),
      deviceInfo.getRegionalSettings().uses24HourClock,
    );
  }

  async function handleAction(event: ReminderActionEvent): Promise<void> {
    try {
      await store.updateUserData(applyReminderAction(event));
      await store.waitUntilIdle();
    } catch (error) {
      logger.logError(`Failed to store action ${event.action} for ${event.occurrenceId}`, error);
    }
  }

  async function handleForeground(options?: CommitOptions): Promise<void> {
    regionalSettings.setState(deviceInfo.getRegionalSettings());
    await store.rebuildWindow(options);
    try {
      health.setState({ power: await services.systemSettings.getPowerStatus() });
    } catch (error) {
      logger.logError('Failed to read the power status', error);
    }
    await updateChecker.checkVersionIfDue();
  }

  function handleUiStart(): Promise<void> {
    // Midnight and the change to missed both fall on a whole minute. Android can create the UI
    // more than once in a process, and both systems suspend the timer in the background.
    unsubscribeFromTicks?.();
    unsubscribeFromTicks = clock.subscribeToTicks(MINUTE_MS, () => store.rebuildWindow());
    return handleForeground({ rescheduleAll: true });
  }

  scheduler.onAction(handleAction);
  scheduler.onDelivery(() => store.rebuildWindow());
  lifecycle.onSystemEvent(() => store.rebuildWindow({ rescheduleAll: true }));
  lifecycle.onResume(() => handleForeground());
  homeWidget.onContentRequest(async () => {
    await store.rebuildWindow();
    return getWidgetContent();
  });

  return {
    services,
    store,
    health,
    updateChecker,
    regionalSettings,
    handleUiStart,
  };
}
