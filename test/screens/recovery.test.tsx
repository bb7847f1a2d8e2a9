import { screen } from '@testing-library/react-native';

import { buildActivity } from '../builders';
import { getControl, openSettings, pressControl, renderApp, runUiTask } from '../support/renderApp';

describe.each([
  ['{"activities": [', /^The saved data looks damaged/],
  ['{"schemaVersion": 2, "activities": []}', /^It was saved by a newer version/],
])('the stored text %s', (storedText, reason) => {
  it('gets an explanation', async () => {
    await renderApp({ storedText });

    await pressControl('Try again');

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('is never overwritten', async () => {
    const device = await renderApp({ storedText });

    await pressControl('Try again');

    expect(device.getCallCounts().storageWrite).toBe(0);
  });
});

describe('a retry that succeeds', () => {
  async function retryFailedRead() {
    const device = await renderApp({ activities: [buildActivity()] });
    await runUiTask(() => device.forceStopApp());
    device.services.storage.isReadFailing = true;
    await runUiTask(() => device.openApp());
    device.services.storage.isReadFailing = false;
    await pressControl('Try again');
    return device;
  }

  it('opens the data', async () => {
    await retryFailedRead();

    expect(getControl('Edit Work, 09:00')).toBeOnTheScreen();
  });

  it('arms the reminders', async () => {
    const device = await retryFailedRead();

    expect(device.state.triggers).toMatchObject(Array(6).fill({ isArmed: true }));
  });
});

it('saves an unchanged copy of unreadable data', async () => {
  const device = await renderApp({ storedText: '{"activities": [' });

  await pressControl('Save a copy');

  expect(device.services.fileTransfer.savedFiles).toEqual([
    { fileName: 'nawa-recovery-2027-01-11.json', content: '{"activities": [' },
  ]);
});

it('starts over after a confirmation', async () => {
  await renderApp({ storedText: '{' });

  await pressControl('Start over');
  await pressControl('Delete');

  expect(screen.getByText('Begin with intention.')).toBeOnTheScreen();
});

it('recovers from a render error with Try again', async () => {
  const device = await openSettings();
  jest.spyOn(device.services.deviceInfo, 'getAppVersion').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  // React reports an error that a boundary catches to the console.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressControl('About');
  consoleError.mockRestore();
  expect(getControl('Something went wrong', 'heading')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(getControl('Today', 'heading')).toBeOnTheScreen();
});
