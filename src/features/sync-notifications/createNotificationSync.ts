import { shallow } from 'zustand/vanilla/shallow';

import { listDueOccurrences, type Occurrence } from '@/entities/occurrence';
import type { HealthStore } from '@/entities/reminder-health';
import type { CommitOptions, UserDataSnapshot } from '@/entities/user-data';
import { getTranslator, type Locale } from '@/shared/i18n';
import type { PlatformServices } from '@/shared/platform';

import { diffTriggers } from './diffTriggers';
import { listExpectedRequests, TEST_REMINDER_ID } from './listExpectedRequests';

/**
 * Returns a function that makes the pending and displayed notifications match a snapshot and
 * reports the outcome to `health`. It never rejects; the run after a failure reschedules everything.
 */
export function createNotificationSync(
  { scheduler, systemSettings, clock, logger }: PlatformServices,
  health: HealthStore,
): (snapshot: UserDataSnapshot, options: CommitOptions) => Promise<void> {
  let labelsLocale: Locale | null = null;

  /** Returns true when existing triggers carry button labels in another language. */
  async function updateLabels(locale: Locale): Promise<boolean> {
    const previousLocale = labelsLocale;
    if (locale !== previousLocale) {
      const t = getTranslator(locale);
      await scheduler.setLabels({
        channelName: t('notification.channelName'),
        done: t('notification.done'),
        snooze: t('notification.snooze'),
      });
      labelsLocale = locale;
    }
    return previousLocale !== null && locale !== previousLocale;
  }

  /** Returns true when a permission changed since the previous run. */
  async function updatePermissions(): Promise<boolean> {
    const previous = health.getState().permissions;
    const permissions = await systemSettings.getPermissionStatus();
    health.setState({ permissions });
    return previous !== null && !shallow(previous, permissions);
  }

  function reportInexactTrigger(): void {
    health.setState(({ permissions }) => ({
      permissions: permissions && { ...permissions, exactAlarmsAllowed: false },
    }));
  }

  /** Makes every scheduler call even if one fails, then rejects with the first failure. */
  async function syncTriggers(
    { userData, timeZone }: UserDataSnapshot,
    options: CommitOptions,
  ): Promise<void> {
    const hasPermissionChanged = await updatePermissions();
    const hasLocaleChanged = await updateLabels(userData.settings.locale);
    const { hasSchedulingFailed, permissions } = health.getState();
    const pending = await scheduler.listPending();
    // Read after `listPending`, so that a reminder delivered during this run counts as past.
    const nowMs = clock.getNowMs();

    const expected = listExpectedRequests({
      userData,
      nowMs,
      timeZone,
      pending,
      sendTestReminder: options.sendTestReminder === true,
      needsRenewalNotice: !scheduler.reportsBackgroundDelivery,
    });
    const { idsToCancel, requestsToSchedule } = diffTriggers({
      expected,
      pending,
      nowMs,
      rescheduleAll:
        options.rescheduleAll || hasPermissionChanged || hasLocaleChanged || hasSchedulingFailed,
      notificationsAllowed: permissions?.notificationsAllowed === true,
    });

    // Cancelling first keeps the pending count within its limit at every moment.
    const cancelResults = await Promise.allSettled(idsToCancel.map(id => scheduler.cancel(id)));
    const scheduleResults = await Promise.allSettled(
      requestsToSchedule.map(request => scheduler.schedule(request)),
    );

    if (scheduleResults.some(result => result.status === 'fulfilled' && !result.value.exact)) {
      reportInexactTrigger();
    }
    const failure = [...cancelResults, ...scheduleResults].find(
      result => result.status === 'rejected',
    );
    if (failure) {
      throw failure.reason;
    }
    const testRequest = expected.find(request => request.id === TEST_REMINDER_ID);
    health.setState({ testReminderAtMs: testRequest ? Date.parse(testRequest.fireAt) : null });
  }

  async function dismissStaleNotifications(occurrences: Occurrence[]): Promise<void> {
    const displayedIds = await scheduler.listDisplayedIds();
    const dueIds = listDueOccurrences(occurrences, clock.getNowMs()).map(due => due.notificationId);
    const staleIds = displayedIds.filter(id => id !== TEST_REMINDER_ID && !dueIds.includes(id));
    await Promise.all(staleIds.map(id => scheduler.dismiss(id)));
  }

  return async (snapshot, options) => {
    await dismissStaleNotifications(snapshot.userData.occurrences).catch(error =>
      logger.logError('Failed to dismiss notifications', error),
    );
    try {
      await syncTriggers(snapshot, options);
      health.setState({ hasSchedulingFailed: false });
    } catch (error) {
      logger.logError('Failed to schedule notifications', error);
      health.setState({ hasSchedulingFailed: true });
    }
  };
}
