import { screen } from '@testing-library/react-native';

import { buildActivity, buildDailyActivity } from '../builders';
import { getControl, openSettings, pressControl, renderApp, runUiTask } from '../support/renderApp';
import { listDeliveryTimes, listPendingTimes } from '../support/startDevice';

describe('the due card', () => {
  async function openAppAfterDelivery(systemSettings) {
    const device = await renderApp({ activities: [buildActivity()], systemSettings });
    await runUiTask(async () => {
      await device.killApp();
      await device.advanceClockTo('2027-01-11T08:51Z');
      await device.openApp();
    });
    return device;
  }

  it('marks the reminder done', async () => {
    await openAppAfterDelivery();

    await pressControl('Done');

    expect(getControl('Work: Done', 'checkbox')).toBeChecked();
  });

  it('plays one haptic on Done', async () => {
    const device = await openAppAfterDelivery();

    await pressControl('Done');

    expect(device.services.haptics.impactCount).toBe(1);
  });

  it('dismisses the notification on Done', async () => {
    const device = await openAppAfterDelivery();

    await pressControl('Done');

    expect(device.state.displayed).toEqual([]);
  });

  it('counts down to a snooze', async () => {
    await openAppAfterDelivery();

    await pressControl('In 5 min');

    expect(screen.getByRole('timer')).toHaveTextContent('00:05:00');
  });

  it('appears without the notification permission', async () => {
    await openAppAfterDelivery({ notificationsAllowed: false });

    expect(screen.getByText('SET YOUR INTENTION')).toBeOnTheScreen();
  });
});

describe('the state chip', () => {
  it('prevents the reminder when marked done early', async () => {
    const device = await renderApp({ activities: [buildActivity()] });

    await pressControl('Work: Upcoming', 'checkbox');
    await runUiTask(() => device.advanceClockTo('2027-01-11T12:00Z'));

    expect(listDeliveryTimes(device)).toEqual([]);
  });

  it('restores the reminder when done is undone', async () => {
    const device = await renderApp({ activities: [buildActivity()] });
    await pressControl('Work: Upcoming', 'checkbox');

    await pressControl('Work: Done', 'checkbox');

    expect(listPendingTimes(device)[0]).toBe('2027-01-11T08:50Z');
  });

  it('turns to missed while the app is open', async () => {
    const device = await renderApp({ activities: [buildActivity()] });

    await runUiTask(() => device.advanceClockTo('2027-01-11T10:00Z'));

    expect(getControl('Work: Missed', 'checkbox')).not.toBeChecked();
  });
});

it.each([
  ['Nothing is planned for today.', buildActivity({ days: [3] })],
  ['Wednesday', buildActivity({ days: [3] })],
  ['48:50:00', buildActivity({ days: [3] })],
  ['That is all for today.', buildActivity({ sameTime: '06:00' })],
  ['Tomorrow', buildActivity({ sameTime: '06:00' })],
  ['All activities are off', buildActivity({ enabled: false })],
])('shows "%s"', async (text, activity) => {
  await renderApp({ activities: [activity] });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('changes both dates and the verse at midnight while open', async () => {
  const device = await renderApp({
    now: '2027-01-08T23:59:30Z',
    activities: [buildDailyActivity()],
  });
  expect(screen.getByText('Friday, 8 January 2027 ·')).toBeOnTheScreen();
  expect(screen.getByText('30 Rajab 1448')).toBeOnTheScreen();

  await runUiTask(() => device.advanceClockTo('2027-01-09T00:00Z'));

  expect(screen.getByText('Saturday, 9 January 2027 ·')).toBeOnTheScreen();
  expect(screen.getByText('1 Sha’ban 1448')).toBeOnTheScreen();
  expect(screen.getByText('AN-NISA · 4:58')).toBeOnTheScreen();
});

it("follows a change of the phone's clock format on resume", async () => {
  const device = await renderApp({ activities: [buildActivity({ sameTime: '16:30' })] });

  device.state.uses24HourClock = false;
  await runUiTask(() => device.openApp());

  expect(screen.getByText('[4:30 PM]')).toBeOnTheScreen();
});

it('removes the exact-alarm banner when the permission is granted', async () => {
  const device = await renderApp({
    activities: [buildActivity()],
    systemSettings: { exactAlarmsAllowed: false },
  });
  expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();

  await runUiTask(() => device.setSystemSettings({ exactAlarmsAllowed: true }));

  expect(screen.queryByText('Reminders may be late')).toBeNull();
});

it('opens from another screen when a notification or the widget is tapped', async () => {
  const device = await openSettings();
  await pressControl('About');

  await runUiTask(() => device.openToday());

  expect(getControl('Today', 'tab')).toBeSelected();
});
