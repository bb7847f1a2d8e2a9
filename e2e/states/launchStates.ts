import { buildDailyActivities, buildUserData } from '@test/builders';

import { SIMULATED_CRASH_MESSAGE } from '../support/fixtures';
import { openSettings, type States } from './steps';

export const launchStates: States = {
  async 'launch-loading'(app) {
    await app.open();
    await app.page.evaluate(() => {
      window.fakeDevice.services.storage.getItem = () => new Promise(() => undefined);
      void window.fakeDevice.seedStorage(null);
    });
    await app.phone.getByRole('progressbar').waitFor();
  },
  async 'launch-unreadable-data'(app) {
    await app.open();
    await app.page.evaluate(locale => {
      window.fakeDevice.state.languageCodes = [locale];
      return window.fakeDevice.seedStorage('{');
    }, app.settings.locale);
    await app.findControl(app.t('recovery.startOver')).waitFor();
  },
  async 'launch-unexpected-error'(app) {
    await openSettings(app);
    await app.page.evaluate(message => {
      window.fakeDevice.services.deviceInfo.getAppVersion = () => {
        throw new Error(message);
      };
    }, SIMULATED_CRASH_MESSAGE);
    await app.pressControl(app.t('about.title'));
  },
  'onboarding-language': app => app.open({}),
  async 'onboarding-theme'(app) {
    await app.open({});
    await app.pressControl(app.t('common.continue'));
  },
  async 'onboarding-permission'(app) {
    await app.open({});
    await app.pressControl(app.t('common.continue'));
    await app.pressControl(app.t('common.continue'));
  },
  async 'onboarding-restore'(app) {
    await app.open({});
    await app.pickFile(
      app.t('onboarding.restore'),
      JSON.stringify(buildUserData({ activities: buildDailyActivities(3) })),
    );
    await app.phone.getByRole('dialog').waitFor();
  },
};
