import { screen } from '@testing-library/react-native';

import { openSettings, pressControl, renderApp, runUiTask } from '../support/renderApp';

/** Restarts the app `hourCount` hours later. */
function restartAppAfter(device, hourCount) {
  return runUiTask(async () => {
    await device.killApp();
    await device.advanceClockBy(hourCount * 3_600_000);
    await device.openApp();
  });
}

function publishRelease(device, version, storeUrl = 'https://store.example/latest') {
  device.services.versionChecker.release = { version, storeUrl };
  return restartAppAfter(device, 24);
}

describe('the automatic check', () => {
  it('is not repeated within a day, even after a failure', async () => {
    const device = await renderApp();
    Object.assign(device.services.versionChecker, { network: 'offline', requestCount: 0 });

    await restartAppAfter(device, 24);
    await restartAppAfter(device, 23);

    expect(device.services.versionChecker.requestCount).toBe(1);
  });

  it('keeps its banner across a restart', async () => {
    const device = await renderApp();
    await publishRelease(device, '1.1.0');

    await restartAppAfter(device, 1);

    expect(screen.getByText('Version 1.1.0 is available')).toBeOnTheScreen();
  });

  it.each([
    ['1.1.0', 0],
    ['1.2.0', 1],
  ])('after 1.1.0 was dismissed, version %s shows %i banners', async (version, bannerCount) => {
    const device = await renderApp();
    await publishRelease(device, '1.1.0');
    await pressControl('Dismiss this update');

    await publishRelease(device, version);

    expect(screen.queryAllByText(/is available$/)).toHaveLength(bannerCount);
  });

  it.each([
    ['https://store.example/latest', 'https://store.example/latest'],
    ['http://store.example/latest', 'https://store.example/nawa'],
  ])('with the storeUrl %s opens %s', async (storeUrl, expectedUrl) => {
    const device = await renderApp();
    await publishRelease(device, '1.1.0', storeUrl);

    await pressControl('Version 1.1.0 is available');

    expect(device.services.externalApps.openedUrls).toEqual([expectedUrl]);
  });
});

describe('About', () => {
  async function checkForUpdates(checkerState) {
    const device = await openSettings();
    Object.assign(device.services.versionChecker, { requestCount: 0, ...checkerState });
    await pressControl('About');
    await pressControl('Check for updates');
    return device;
  }

  it.each([
    ['Up to date', {}],
    ['Checking…', { network: 'stalled' }],
    ['Could not check. Try again when you are online.', { network: 'offline' }],
    ['Version 1.1.0 is available', { release: { version: '1.1.0', storeUrl: '' } }],
  ])('shows "%s" regardless of the daily limit', async (text, checkerState) => {
    await checkForUpdates(checkerState);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the store without a request when no URL is configured', async () => {
    const device = await checkForUpdates({ isConfigured: false });

    expect(device.services.externalApps.openedUrls).toEqual(['https://store.example/nawa']);
    expect(device.services.versionChecker.requestCount).toBe(0);
  });

  it('shares the store link', async () => {
    const device = await openSettings();
    await pressControl('About');

    await pressControl('Share the app');

    expect(device.services.externalApps.sharedTexts).toEqual([
      expect.stringMatching(/ https:\/\/store.example\/nawa$/),
    ]);
  });
});
