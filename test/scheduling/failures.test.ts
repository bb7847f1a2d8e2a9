import { buildActivity } from '../builders';
import { listDeliveryTimes, listPendingTimes, startDevice } from '../support/startDevice';

describe('permissions', () => {
  it('schedules nothing while notifications are refused', async () => {
    const device = await startDevice({
      activities: [buildActivity()],
      systemSettings: { notificationsAllowed: false },
    });

    expect(device.listPendingNotifications()).toEqual([]);
  });

  it('schedules when notifications are allowed while the app is not running', async () => {
    const device = await startDevice({
      activities: [buildActivity()],
      systemSettings: { notificationsAllowed: false },
    });
    await device.killApp();

    await device.setSystemSettings({ notificationsAllowed: true });

    expect(listPendingTimes(device)[0]).toBe('2027-01-11T08:50Z');
  });

  it('delivers on iOS after notifications were switched off and on again', async () => {
    const device = await startDevice({ platform: 'ios', activities: [buildActivity()] });
    await device.setSystemSettings({ notificationsAllowed: false });
    await device.killApp();

    await device.setSystemSettings({ notificationsAllowed: true });
    await device.advanceClockTo('2027-01-11T12:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z']);
  });

  it('replaces inexact triggers when exact alarms are granted', async () => {
    const device = await startDevice({
      activities: [buildActivity()],
      systemSettings: { exactAlarmsAllowed: false },
    });
    expect(device.state.triggers).toMatchObject(Array(6).fill({ isExact: false }));

    await device.setSystemSettings({ exactAlarmsAllowed: true });

    expect(device.state.triggers).toMatchObject(Array(6).fill({ isExact: true }));
  });

  it('recovers from a revoked exact-alarm permission with the daily work', async () => {
    const device = await startDevice({ now: '2027-01-10T08:00Z', activities: [buildActivity()] });
    await device.killApp();

    await device.setSystemSettings({ exactAlarmsAllowed: false });
    await device.advanceClockTo('2027-01-11T12:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z']);
  });
});

describe('failures', () => {
  it('arms a trigger again after its scheduling failed', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.forceStopApp();
    device.services.scheduler.failingScheduleCount = 1;
    await device.openApp();

    await device.openApp();

    expect(device.state.triggers).toMatchObject(Array(6).fill({ isArmed: true }));
  });

  it('keeps delivering for weeks while every write fails', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.killApp();
    device.services.storage.failingWriteCount = Infinity;

    await device.advanceClockTo('2027-01-31T00:00Z');

    expect(listDeliveryTimes(device)).toHaveLength(15);
  });

  it('leaves storage and triggers alone while reads fail', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.killApp();
    const callCounts = device.getCallCounts();
    device.services.storage.isReadFailing = true;

    await device.advanceClockTo('2027-01-12T12:00Z');

    expect(device.getCallCounts()).toEqual(callCounts);
    expect(listDeliveryTimes(device)).toHaveLength(2);
  });
});
