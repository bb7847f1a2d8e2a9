import { screen } from '@testing-library/react-native';

import { buildDailyActivities } from '../builders';
import {
  getControl,
  openNewEditor,
  openSettings,
  pressControl,
  runUiTask,
} from '../support/renderApp';
import { getLastNotification } from '../support/startDevice';

async function openHealth(options) {
  const device = await openSettings(options);
  await pressControl(/^Reminder health/);
  return device;
}

it.each([
  ['Notifications are off', { notificationsAllowed: false }, 'notifications'],
  ['“Intention reminders” is blocked', { channelBlocked: true }, 'channel'],
  ['Exact alarms are off', { exactAlarmsAllowed: false }, 'exactAlarms'],
  ['Battery optimisation is on', { batteryOptimized: true }, 'battery'],
])('fixes "%s" from Settings in one tap', async (problem, systemSettings, systemScreen) => {
  const device = await openSettings({ systemSettings });

  await pressControl(`Fix: ${problem}`);

  expect(device.services.systemSettings.openedScreens).toEqual([systemScreen]);
});

it("opens the vendor's power screen", async () => {
  const device = await openHealth({ systemSettings: { powerManagerVendor: 'Xiaomi' } });

  await pressControl('Fix: Xiaomi power saving');

  expect(device.services.systemSettings.openedScreens).toEqual(['vendorPower']);
});

it('refreshes on return from the system screen', async () => {
  const device = await openHealth({ systemSettings: { batteryOptimized: true } });

  await runUiTask(() => device.setSystemSettings({ batteryOptimized: false }));

  expect(getControl('All good', 'heading')).toBeOnTheScreen();
});

it('shows no Android check on iOS', async () => {
  await openHealth({ platform: 'ios' });

  expect(screen.getByText('Notifications')).toBeOnTheScreen();
  expect(screen.queryByText(/alarm|battery/i)).toBeNull();
});

it('reports a scheduling failure on Today and retries with Fix', async () => {
  const device = await openNewEditor();
  device.services.scheduler.failingScheduleCount = 1;
  await pressControl('Save');

  await pressControl('Some reminders could not be set');
  await pressControl('Fix');

  expect(getControl('All good', 'heading')).toBeOnTheScreen();
  expect(device.listPendingNotifications()).toHaveLength(6);
});

describe('the test reminder', () => {
  const BUTTON_NAME = 'Send test reminder in 1 min';

  it('shows that it is pending', async () => {
    await openHealth();

    await pressControl(BUTTON_NAME);

    expect(screen.getByText(/^A test reminder is coming at 08:01/)).toBeOnTheScreen();
    expect(getControl(BUTTON_NAME)).toBeDisabled();
  });

  it('arrives after one minute', async () => {
    const device = await openHealth();
    await pressControl(BUTTON_NAME);

    await runUiTask(() => device.advanceClockTo('2027-01-11T08:02Z'));

    expect(getLastNotification(device)).toMatchObject({
      title: 'Test reminder',
      deliveredAt: '2027-01-11T08:01:00.000Z',
    });
  });

  it('can be sent again after it arrived', async () => {
    const device = await openHealth();
    await pressControl(BUTTON_NAME);

    await runUiTask(() => device.advanceClockTo('2027-01-11T08:02Z'));

    expect(getControl(BUTTON_NAME)).toBeEnabled();
  });

  it('counts toward the 60 pending', async () => {
    const device = await openHealth({ activities: buildDailyActivities(12) });

    await pressControl(BUTTON_NAME);

    expect(device.listPendingNotifications()[0].title).toBe('Test reminder');
    expect(device.services.scheduler.maxPendingCount).toBe(60);
  });

  it('is blocked without the notification permission', async () => {
    await openHealth({ systemSettings: { notificationsAllowed: false } });

    expect(screen.getByText('Allow notifications to send a test.')).toBeOnTheScreen();
    expect(getControl(BUTTON_NAME)).toBeDisabled();
  });
});
