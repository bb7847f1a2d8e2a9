import { buildActivity, buildDailyActivities } from '../builders';
import { startDevice } from '../support/startDevice';

it.each([
  ['the end of the window', [buildActivity()], 7, '2027-01-19T08:50:00.000Z'],
  ['the limit of 60', buildDailyActivities(12), 60, '2027-01-15T09:30:00.000Z'],
  ['a long pause', [buildActivity({ pausedUntil: '2027-01-25' })], 2, '2027-01-26T08:50:00.000Z'],
])(
  'ends the iOS window with a notice at the first reminder omitted by %s',
  async (_name, activities, pendingCount, fireAt) => {
    const device = await startDevice({ platform: 'ios', now: '2027-01-11T00:00Z', activities });

    const pending = device.listPendingNotifications();

    expect(pending).toHaveLength(pendingCount);
    expect(pending.at(-1)).toMatchObject({ title: 'Keep your reminders coming', fireAt });
  },
);

it('schedules no notice when no activity is enabled', async () => {
  const device = await startDevice({
    platform: 'ios',
    activities: [buildActivity({ enabled: false })],
  });

  expect(device.listPendingNotifications()).toEqual([]);
});
