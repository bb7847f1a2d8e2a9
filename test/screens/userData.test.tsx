import { screen } from '@testing-library/react-native';

import {
  addHistory,
  buildActivity,
  buildDailyActivities,
  buildDailyActivity,
  buildUserData,
} from '../builders';
import { openSettings, pressControl, runUiTask } from '../support/renderApp';
import { listDeliveryTimes } from '../support/startDevice';

const URDU_ACTIVITY = buildActivity({
  category: 'study',
  customName: 'تفسیر',
  scheduleMode: 'perDay',
  sameTime: null,
  days: [0, 5],
  perDayTimes: { 0: '07:05', 5: '21:40' },
  intentionText: 'میری نیت ہے کہ سمجھ کر پڑھوں۔',
  usesTemplate: false,
  enabled: false,
  pausedUntil: '2027-02-01',
});

async function deleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete');
}

async function roundTripUserData({ services: { fileTransfer } }) {
  await pressControl('Export data');
  await pressControl('Save to a file');
  await deleteAllData();
  fileTransfer.pickedContent = fileTransfer.savedFiles[0].content;
  await pressControl('Restore from a file');
  await pressControl('Restore');
}

describe('Export, Delete all, Import', () => {
  it('restores every activity, setting and history entry', async () => {
    const { activities, occurrences } = addHistory(
      buildUserData({ activities: [buildDailyActivity(), URDU_ACTIVITY] }),
      Date.parse('2027-01-11T08:00Z'),
      'Europe/London',
    );
    const settings = { theme: 'sahara', hijriOffsetDays: -1, pausedUntil: '2027-01-13' };
    const device = await openSettings({ activities, occurrences, settings });
    const userData = device.readUserData();

    await roundTripUserData(device);

    expect(device.readUserData()).toEqual(userData);
  });

  it('makes reminders fire again', async () => {
    const device = await openSettings({ activities: [buildActivity()] });

    await roundTripUserData(device);
    await runUiTask(() => device.advanceClockTo('2027-01-11T09:00Z'));

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z']);
  });

  it('schedules nothing for a disabled activity', async () => {
    const device = await openSettings({ activities: [URDU_ACTIVITY] });

    await roundTripUserData(device);

    expect(device.readUserData().activities).toEqual([URDU_ACTIVITY]);
    expect(device.listPendingNotifications()).toEqual([]);
  });
});

describe('Export', () => {
  it.each([
    ['failed', ['Could not write the file. Your data is unchanged.']],
    ['cancelled', []],
    ['completed', ['Your data was saved.']],
  ])('reports a %s save with %j', async (outcome, messages) => {
    const device = await openSettings();
    device.services.fileTransfer.outcome = outcome;

    await pressControl('Export data');
    await pressControl('Save to a file');

    expect(screen.queryAllByRole('alert').map(alert => alert.props.children)).toEqual(messages);
  });
});

describe('Import', () => {
  async function pickFile(content, outcome = 'completed') {
    const device = await openSettings({ activities: [buildActivity()] });
    Object.assign(device.services.fileTransfer, { pickedContent: content, outcome });
    const callCounts = device.getCallCounts();
    await pressControl('Import data');
    return { device, callCounts };
  }

  function createFile(activities) {
    return JSON.stringify(buildUserData({ activities }));
  }

  const withInvalidTime = buildDailyActivities(13).map((activity, index) =>
    index === 2 ? { ...activity, sameTime: '25:70' } : activity,
  );

  it.each([
    [
      'The activity “Activity 3” has a missing or invalid value: sameTime',
      createFile(withInvalidTime),
    ],
    ['The file has more than 50 activities.', createFile(buildDailyActivities(51))],
    ['“Work” has the same id as another activity.', createFile([buildActivity(), buildActivity()])],
    ['The file is larger than 5 MB.', createFile([]).padEnd(5 * 1024 * 1024 + 1)],
    [
      'The file is cut short or damaged, or it is not JSON saved as UTF-8.',
      createFile([]).slice(0, 80),
    ],
    ['This is not a Nawa export.', '{"habits": []}'],
    [
      'The file comes from a newer version of Nawa. Update the app first.',
      '{"schemaVersion": 2, "activities": []}',
    ],
  ])('says "%s" and changes nothing', async (message, content) => {
    const { device, callCounts } = await pickFile(content);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.getCallCounts()).toEqual(callCounts);
  });

  it('says that a file could not be read', async () => {
    await pickFile('', 'failed');

    expect(screen.getByText(/^The file could not be read as text/)).toBeOnTheScreen();
  });

  it('shows no error when the picker is cancelled', async () => {
    await pickFile('', 'cancelled');

    expect(screen.queryByText('Could not import this file')).toBeNull();
  });

  it('says what the file holds before it replaces anything', async () => {
    const { device, callCounts } = await pickFile(createFile(buildDailyActivities(3)));

    expect(screen.getByText('3 activities')).toBeOnTheScreen();
    expect(device.getCallCounts()).toEqual(callCounts);
  });

  it('keeps the existing data when the write fails', async () => {
    const { device } = await pickFile(createFile(buildDailyActivities(3)));
    device.failNextStorageWrite();

    await pressControl('Replace');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(device.readUserData().activities).toEqual([buildActivity()]);
  });
});

describe('Delete all', () => {
  it('leaves nothing in storage, the shade, the widget or the cache', async () => {
    const device = await openSettings({ activities: [buildActivity()] });
    await runUiTask(() => device.advanceClockTo('2027-01-11T08:50Z'));
    await pressControl('Export data');
    await pressControl('Share');

    await deleteAllData();

    expect(device.state.storage).toEqual({});
    expect(device.state.displayed).toEqual([]);
    expect(device.getWidgetContent().reminder).toBeNull();
    expect(device.services.fileTransfer.cachedFiles).toEqual([]);
  });

  it('keeps the reminders when storage cannot be cleared', async () => {
    const device = await openSettings({ activities: [buildActivity()] });
    device.failNextStorageWrite();

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not delete/);
    expect(device.listPendingNotifications()).toHaveLength(6);
  });
});
