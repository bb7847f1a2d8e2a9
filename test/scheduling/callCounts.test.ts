import { addHistory, buildDailyActivities, buildUserData } from '../builders';
import { pressLastNotification, startDevice } from '../support/startDevice';

it('makes no call on a resume with nothing changed', async () => {
  const device = await startDevice({ activities: buildDailyActivities(10) });
  await device.backgroundApp();
  const callCounts = device.getCallCounts();
  const { updateCount } = device.services.homeWidget;

  await device.openApp();

  expect(device.getCallCounts()).toEqual(callCounts);
  expect(device.services.homeWidget.updateCount).toBe(updateCount);
});

it('makes one scheduler call for a delivery and its Done', async () => {
  const device = await startDevice({
    now: '2027-01-11T05:00Z',
    activities: buildDailyActivities(10),
  });
  await device.killApp();
  const { schedule, cancel } = device.getCallCounts();

  await device.advanceClockTo('2027-01-11T05:50Z');
  await device.killApp();
  await pressLastNotification(device, 'done');

  expect(device.getCallCounts()).toMatchObject({ schedule: schedule + 1, cancel });
});

it('stores 50 daily activities with a full history in less than 1 MB', () => {
  const userData = buildUserData({ activities: buildDailyActivities(50) });

  const text = JSON.stringify(
    addHistory(userData, Date.parse('2027-01-11T08:00Z'), 'Europe/London'),
  );

  expect(text.length).toBeLessThan(1_000_000);
});
