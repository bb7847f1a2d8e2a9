import { buildActivity, buildDailyActivities, buildDailyActivity } from '../builders';
import {
  listDeliveryTimes,
  listStoredStates,
  pressLastNotification,
  startDevice,
} from '../support/startDevice';

async function deliverWorkReminder(instant = '2027-01-11T08:50Z') {
  const device = await startDevice({ activities: [buildActivity()] });
  await device.advanceClockTo(instant);
  return device;
}

it('allows repeated snoozes', async () => {
  const device = await deliverWorkReminder();

  await pressLastNotification(device, 'snooze');
  await device.advanceClockTo('2027-01-11T08:56Z');
  await pressLastNotification(device, 'snooze');
  await device.advanceClockTo('2027-01-11T09:30Z');

  expect(listDeliveryTimes(device)).toEqual([
    '2027-01-11T08:50Z',
    '2027-01-11T08:55Z',
    '2027-01-11T09:01Z',
  ]);
});

it.each([
  ['snooze', 'snooze', ['2027-01-11T08:50Z', '2027-01-11T08:55Z']],
  ['snooze', 'done', ['2027-01-11T08:50Z']],
  ['done', 'snooze', ['2027-01-11T08:50Z']],
])('handles %s and then %s on the same notification', async (first, second, expectedTimes) => {
  const device = await deliverWorkReminder();

  await pressLastNotification(device, first);
  await device.advanceClockTo('2027-01-11T08:51Z');
  await pressLastNotification(device, second);
  await device.advanceClockTo('2027-01-11T09:30Z');

  expect(listDeliveryTimes(device)).toEqual(expectedTimes);
});

it('ignores an action for an unknown id', async () => {
  const device = await deliverWorkReminder();
  const callCounts = device.getCallCounts();

  await device.pressAction('unknown', 'done');

  expect(device.getCallCounts()).toEqual(callCounts);
});

describe('a snooze at 09:58', () => {
  async function snoozeBeforeTimeout() {
    const device = await deliverWorkReminder('2027-01-11T09:58Z');
    await pressLastNotification(device, 'snooze');
    return device;
  }

  it('becomes missed at 10:00', async () => {
    const device = await snoozeBeforeTimeout();

    await device.advanceClockTo('2027-01-11T10:00Z');

    expect(listStoredStates(device)).toEqual(['missed']);
  });

  it('returns at 10:03 and stays displayed', async () => {
    const device = await snoozeBeforeTimeout();

    await device.advanceClockTo('2027-01-11T11:02Z');

    expect(device.state.displayed).toMatchObject([{ deliveredAt: '2027-01-11T10:03:00.000Z' }]);
  });

  it('is dismissed 60 minutes after it returned', async () => {
    const device = await snoozeBeforeTimeout();

    await device.advanceClockTo('2027-01-11T11:03Z');

    expect(device.state.displayed).toEqual([]);
  });

  it('can still be marked done', async () => {
    const device = await snoozeBeforeTimeout();
    await device.advanceClockTo('2027-01-11T10:04Z');

    await pressLastNotification(device, 'done');

    expect(listStoredStates(device)).toEqual(['done']);
  });
});

it('stores concurrent actions on two notifications', async () => {
  const device = await startDevice({
    activities: [buildActivity(), buildActivity({ category: 'study' })],
  });
  await device.advanceClockTo('2027-01-11T08:50Z');
  await device.killApp();
  const [work, study] = device.listDeliveredNotifications();

  await Promise.all([device.pressAction(work.id, 'done'), device.pressAction(study.id, 'snooze')]);
  await device.advanceClockTo('2027-01-11T09:00Z');

  expect(listStoredStates(device)).toEqual(['done', 'snoozed']);
  expect(device.listDeliveredNotifications().slice(2)).toMatchObject([
    { title: 'Study', deliveredAt: '2027-01-11T08:55:00.000Z' },
  ]);
});

it('applies Done after midnight to the date of the notification', async () => {
  const device = await startDevice({
    activities: [buildDailyActivity({ sameTime: '23:58', leadMinutes: 0 })],
  });
  await device.advanceClockTo('2027-01-11T23:58Z');
  await pressLastNotification(device, 'snooze');
  await device.advanceClockTo('2027-01-12T00:04Z');

  await pressLastNotification(device, 'done');
  await device.advanceClockTo('2027-01-12T23:59Z');

  expect(listStoredStates(device, '2027-01-11')).toEqual(['done']);
  expect(listDeliveryTimes(device)).toEqual([
    '2027-01-11T23:58Z',
    '2027-01-12T00:03Z',
    '2027-01-12T23:58Z',
  ]);
});

it('keeps every activity when Done starts a new process', async () => {
  const activities = buildDailyActivities(12);
  const device = await startDevice({ now: '2027-01-11T05:00Z', activities });
  await device.advanceClockTo('2027-01-11T05:50Z');
  await device.killApp();

  await pressLastNotification(device, 'done');

  expect(device.readUserData().activities).toEqual(activities);
  expect(listStoredStates(device)[0]).toBe('done');
});

it('keeps the notification displayed when its action cannot be stored', async () => {
  const device = await deliverWorkReminder();
  device.failNextStorageWrite();

  await pressLastNotification(device, 'snooze');

  expect(device.state.displayed).toHaveLength(1);
});
