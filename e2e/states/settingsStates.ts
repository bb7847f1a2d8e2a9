import { buildActivity, buildDailyActivities, buildUserData } from '@test/builders';
import type { FakeFileTransfer } from '@test/fakes/FakeFileTransfer';
import type { FakeVersionChecker } from '@test/fakes/FakeVersionChecker';

import type { PreviewApp } from '../support/PreviewApp';
import { openSettings, openSettingsRow, type States } from './steps';

async function exportData(app: PreviewApp, outcome: FakeFileTransfer['outcome']): Promise<void> {
  await openSettingsRow(app, app.t('export.title'));
  await app.page.evaluate(
    value => (window.fakeDevice.services.fileTransfer.outcome = value),
    outcome,
  );
  await app.pressControl(app.t('export.saveFile'));
  await app.phone.getByRole('dialog').waitFor({ state: 'detached' });
}

async function pickImportFile(
  app: PreviewApp,
  activities = buildDailyActivities(12),
): Promise<void> {
  await openSettings(app);
  await app.pickFile(
    app.t('import.title'),
    JSON.stringify(buildUserData({ activities, settings: app.settings })),
  );
  await app.phone.getByRole('dialog').waitFor();
}

async function checkForUpdate(
  app: PreviewApp,
  changes: Partial<FakeVersionChecker>,
): Promise<void> {
  await openSettingsRow(app, app.t('about.title'));
  await app.page.evaluate(
    values => Object.assign(window.fakeDevice.services.versionChecker, values),
    changes,
  );
  await app.pressControl(app.t('update.check'));
}

export const settingsStates: States = {
  settings: app => openSettings(app),
  'settings-problem': app => openSettings(app, { batteryOptimized: true }),
  async 'settings-paused'(app) {
    await app.openWithActivities([buildActivity()], { pausedUntil: '2027-03-22' });
    await app.pressControl(app.t('settings.title'), 'tab');
  },
  'settings-theme': app => openSettingsRow(app, app.t('theme.title')),
  'settings-language': app => openSettingsRow(app, app.t('settings.language')),
  'settings-hijri': app => openSettingsRow(app, app.t('hijri.title')),
  'settings-export-sheet': app => openSettingsRow(app, app.t('export.title')),
  'settings-export-busy': app => exportData(app, 'pending'),
  'settings-export-failed': app => exportData(app, 'failed'),
  'settings-import-confirm': app => pickImportFile(app),
  'settings-import-failed': app =>
    pickImportFile(app, [buildActivity({ customName: 'Gym', sameTime: '25:70' })]),
  async 'settings-import-done'(app) {
    await pickImportFile(app);
    await app.pressControl(app.t('import.replace'));
    await app.phone.getByRole('dialog').waitFor({ state: 'detached' });
  },
  'settings-delete-dialog': app => openSettingsRow(app, app.t('deleteAll.title')),

  'health-all-good': app => openSettingsRow(app, app.t('health.title')),
  'health-battery': app => openSettingsRow(app, app.t('health.title'), { batteryOptimized: true }),
  'health-channel': app => openSettingsRow(app, app.t('health.title'), { channelBlocked: true }),
  'health-exact-alarms-and-vendor': app =>
    openSettingsRow(app, app.t('health.title'), {
      exactAlarmsAllowed: false,
      powerManagerVendor: 'Xiaomi',
    }),
  'health-several-problems-test-blocked': app =>
    openSettingsRow(app, app.t('health.title'), {
      notificationsAllowed: false,
      exactAlarmsAllowed: false,
      batteryOptimized: true,
    }),
  async 'health-test-pending'(app) {
    await openSettingsRow(app, app.t('health.title'));
    await app.pressControl(app.t('health.sendTest'));
  },
  async 'health-scheduling-failed'(app) {
    await openSettingsRow(app, app.t('health.title'));
    await app.page.evaluate(() => (window.fakeDevice.services.scheduler.failingScheduleCount = 1));
    await app.pressControl(app.t('health.sendTest'));
  },
  async 'health-ios'(app) {
    await app.open({ data: 'sample', platform: 'ios' });
    await app.pressControl(app.t('settings.title'), 'tab');
    await app.pressControl(app.t('health.title'));
  },

  'about-checking': app => checkForUpdate(app, { network: 'stalled' }),
  'about-current': app => checkForUpdate(app, {}),
  'about-available': app => checkForUpdate(app, { release: { version: '1.2.0', storeUrl: '' } }),
  'about-failed': app => checkForUpdate(app, { network: 'offline' }),
};
