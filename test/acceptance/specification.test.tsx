import { screen } from '@testing-library/react-native';

import { parseUserData } from '@/entities/user-data';

import { buildActivity, buildDailyActivity } from '../builders';
import {
  fillField,
  getControl,
  openNewEditor,
  openSettings,
  pressControl,
  renderApp,
  runUiTask,
} from '../support/renderApp';
import {
  getLastNotification,
  listDeliveryTimes,
  pressLastNotification,
} from '../support/startDevice';

async function showWorkNotification() {
  const device = await renderApp({ activities: [buildActivity()] });
  await runUiTask(() => device.advanceClockTo('2027-01-11T08:50Z'));
  return device;
}

it('1: a fresh install leads to an empty Today with a verse', async () => {
  await renderApp({ storedText: null });

  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Allow notifications');

  expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  expect(screen.getByText("AL-MU'MINUN · 23:17")).toBeOnTheScreen();
});

it('2: an added activity is listed', async () => {
  await openNewEditor();

  await pressControl('Save');
  await pressControl('Activities', 'tab');

  expect(getControl('Work, Mon–Fri · 09:00, 10 min before')).toBeOnTheScreen();
});

it('2: an added activity notifies on Monday at 08:50:00', async () => {
  const device = await openNewEditor({ now: '2027-01-09T12:00Z' });

  await pressControl('Save');
  await runUiTask(() => device.advanceClockTo('2027-01-11T09:00Z'));

  expect(device.listDeliveredNotifications()).toMatchObject([
    {
      title: 'Work',
      body: 'I intend to work honestly and well, for the sake of Allah.',
      deliveredAt: '2027-01-11T08:50:00.000Z',
    },
  ]);
});

it('3: Save is disabled while Saturday has no time', async () => {
  await openNewEditor();

  await pressControl('Per day', 'radio');
  await pressControl('Saturday', 'checkbox');

  expect(getControl('Save')).toBeDisabled();
  expect(screen.getByText('Saturday needs a time.')).toBeOnTheScreen();
});

it('4: "In 5 min" snoozes the occurrence and returns 5 minutes later', async () => {
  const device = await showWorkNotification();

  await runUiTask(() => pressLastNotification(device, 'snooze'));
  await runUiTask(() => device.advanceClockTo('2027-01-11T09:00Z'));

  expect(getControl('Work: Snoozed', 'checkbox')).toBeOnTheScreen();
  expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z', '2027-01-11T08:55Z']);
});

it('5: "Done" shows on Today and no snooze fires', async () => {
  const device = await showWorkNotification();

  await runUiTask(() => pressLastNotification(device, 'done'));
  await runUiTask(() => device.advanceClockTo('2027-01-11T12:00Z'));

  expect(getControl('Work: Done', 'checkbox')).toBeChecked();
  expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z']);
});

it('6: changing the category swaps the template', async () => {
  await openNewEditor();
  await pressControl('Study', 'radio');

  await pressControl('Training', 'radio');

  expect(screen.getByLabelText('Intention')).toHaveDisplayValue(
    'I intend to look after the body that Allah has entrusted to me.',
  );
});

it('6: changing the category keeps edited text', async () => {
  await openNewEditor();
  await fillField('Intention', 'My own words');

  await pressControl('Training', 'radio');

  expect(screen.getByLabelText('Intention')).toHaveDisplayValue('My own words');
});

it('7: Discard after back keeps the old values', async () => {
  const device = await renderApp({ activities: [buildActivity()] });
  await pressControl('Edit Work, 09:00');
  await fillField('Name', 'Office');

  await pressControl('Back');
  await pressControl('Discard');

  expect(getControl('Edit Work, 09:00')).toBeOnTheScreen();
  expect(device.readUserData().activities).toEqual([buildActivity()]);
});

describe('8: switching to Arabic', () => {
  async function switchToArabic() {
    const device = await openSettings({ activities: [buildActivity()] });
    await pressControl('Language, English');
    await pressControl('العربية', 'radio');
    return device;
  }

  it('mirrors the layout', async () => {
    await switchToArabic();

    expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
  });

  it('makes the next notification Arabic', async () => {
    const device = await switchToArabic();

    await runUiTask(() => device.advanceClockTo('2027-01-11T08:50Z'));

    expect(getLastNotification(device)).toMatchObject({
      title: 'العمل',
      body: 'أنوي أن أعمل بأمانة وإتقان، ابتغاء وجه الله.',
    });
    expect(device.services.scheduler.labels.done).toBe('تم');
  });
});

it('9: the banner leads to the Fix of the notification permission', async () => {
  const device = await renderApp({ systemSettings: { notificationsAllowed: false } });

  await pressControl('Reminders are off');
  await pressControl('Fix');

  expect(getControl('Notifications are off', 'heading')).toBeOnTheScreen();
  expect(device.services.systemSettings.openedScreens).toEqual(['notifications']);
});

it('10: the export holds both activities and matches the schema', async () => {
  const activities = [buildActivity(), buildActivity({ category: 'study', customName: 'Arabic' })];
  const device = await openSettings({ activities });

  await pressControl('Export data');
  await pressControl('Share');

  const [{ fileName, content }] = device.services.fileTransfer.cachedFiles;
  expect(fileName).toBe('nawa-2027-01-11.json');
  expect(JSON.parse(content)).toMatchObject({
    schemaVersion: 1,
    exportedAt: '2027-01-11T08:00:00.000Z',
    activities,
  });
  expect(parseUserData(content)).toHaveProperty('userData');
});

it('11: Delete all cancels every notification and shows onboarding', async () => {
  const device = await openSettings({ activities: [buildActivity()] });

  await pressControl('Delete all data');
  await pressControl('Delete');

  expect(device.listPendingNotifications()).toEqual([]);
  expect(screen.getByText('Begin with intention.')).toBeOnTheScreen();
});

it('12: reminders, the verse and the widget work through a day offline', async () => {
  const device = await renderApp({ activities: [buildDailyActivity()] });
  device.services.versionChecker.network = 'offline';

  await runUiTask(() => device.advanceClockTo('2027-01-12T08:00Z'));
  await runUiTask(() => device.openApp());

  expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z']);
  expect(screen.getByText('AL-HASHR · 59:24')).toBeOnTheScreen();
  expect(device.getWidgetContent().reminder).toMatchObject({ dayLabel: 'TODAY', time: '08:50' });
  expect(screen.queryByRole('alert')).toBeNull();
});
