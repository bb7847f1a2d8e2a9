import { buildActivity, buildDailyActivity } from '@test/builders';

import type { States } from './steps';

const SLEEP = buildDailyActivity({ category: 'sleep', sameTime: '22:45' });

export const todayStates: States = {
  today: app => app.open(),
  'today-12-hour': app => app.open({ data: 'sample', clock: '12' }),
  'today-no-activities': app => app.open({ data: 'empty' }),
  'today-no-activities-long-verse': app => app.open({ data: 'empty', now: '2027-01-08T15:37Z' }),
  'today-nothing-planned': app => app.openWithActivities([buildActivity({ days: [1] })]),
  'today-all-disabled': app => app.openWithActivities([buildActivity({ enabled: false })]),
  'today-paused': app => app.openWithActivities([SLEEP], { pausedUntil: '2027-05-11' }),
  'today-activity-paused': app =>
    app.openWithActivities([SLEEP, buildActivity({ pausedUntil: '2027-03-22' })]),
  'today-finished': app => app.open({ data: 'sample', now: '2027-03-12T23:50Z' }),
  'today-longest-verse': app => app.open({ data: 'sample', now: '2028-01-07T15:37Z' }),
  async 'today-due'(app) {
    await app.open();
    await app.advanceClockTo('2027-03-12T16:21Z');
  },
  async 'today-several-due'(app) {
    await app.openWithActivities([
      buildActivity({ sameTime: '16:00' }),
      buildActivity({ category: 'prayerTime', sameTime: '16:00' }),
    ]);
    await app.advanceClockTo('2027-03-12T15:51Z');
  },
  async 'today-snoozed'(app) {
    await app.open();
    await app.advanceClockTo('2027-03-12T16:21Z');
    await app.pressControl(app.t('notification.snooze'));
  },
  async 'today-notifications-banner'(app) {
    await app.open();
    await app.setSystemSettings({ notificationsAllowed: false });
  },
  async 'today-exact-alarm-banner'(app) {
    await app.open();
    await app.setSystemSettings({ exactAlarmsAllowed: false });
  },
  async 'today-update-banner'(app) {
    await app.open();
    await app.page.evaluate(
      () => (window.fakeDevice.services.versionChecker.release.version = '1.2.0'),
    );
    await app.advanceClockTo('2027-03-13T16:00Z');
    await app.page.evaluate(() => window.fakeDevice.openApp());
  },
  async 'history-full'(app) {
    await app.open();
    await app.pressControl(app.t('today.history'));
  },
  async 'history-empty'(app) {
    await app.open({ data: 'empty' });
    await app.pressControl(app.t('today.history'));
  },
  async 'history-partial-nothing-planned'(app) {
    await app.openWithActivities([buildActivity()]);
    await app.advanceClockTo('2027-03-20T12:00Z');
    await app.pressControl(app.t('today.history'));
  },
};
