import { addActivity, changeActivity, changeSettings, removeActivity } from '@/entities/user-data';

import { buildActivity, buildDailyActivities, buildDailyActivity } from '../builders';
import {
  getLastNotification,
  listDeliveryTimes,
  listStoredStates,
  pressLastNotification,
  startDevice,
  updateUserData,
} from '../support/startDevice';

describe('without the UI', () => {
  it('delivers a daily reminder for 30 days from deliveries alone', async () => {
    const sleep = buildDailyActivity({ category: 'sleep', sameTime: '22:30' });
    const device = await startDevice({ now: '2027-02-08T12:00Z', activities: [sleep] });
    device.runsDailyWork = false;
    await device.killApp();

    await device.advanceClockTo('2027-03-10T12:00Z');

    const times = listDeliveryTimes(device);
    expect(times).toEqual(Array(30).fill(expect.stringMatching(/T22:20Z$/)));
    expect([times[0], times[29]]).toEqual(['2027-02-08T22:20Z', '2027-03-09T22:20Z']);
  });

  it('delivers 12 daily activities for 30 days within 60 pending', async () => {
    const device = await startDevice({
      now: '2027-01-11T00:00Z',
      activities: buildDailyActivities(12),
    });
    await device.killApp();

    await device.advanceClockTo('2027-02-10T00:00Z');

    expect(new Set(listDeliveryTimes(device)).size).toBe(360);
    expect(device.services.scheduler.maxPendingCount).toBe(60);
  });

  it('delivers 50 activities that share one minute', async () => {
    const activities = buildDailyActivities(50).map(activity => ({
      ...activity,
      sameTime: '09:00',
    }));
    const device = await startDevice({ activities });
    await device.killApp();

    await device.advanceClockTo('2027-01-12T09:00Z');

    expect(listDeliveryTimes(device)).toEqual([
      ...Array(50).fill('2027-01-11T08:50Z'),
      ...Array(50).fill('2027-01-12T08:50Z'),
    ]);
  });

  it('renews a weekly reminder that fires on the date before its activity', async () => {
    const device = await startDevice({
      activities: [buildActivity({ days: [2], sameTime: '00:15', leadMinutes: 30 })],
    });
    device.runsDailyWork = false;
    await device.killApp();

    await device.advanceClockTo('2027-01-27T00:00Z');

    expect(listDeliveryTimes(device)).toEqual([
      '2027-01-11T23:45Z',
      '2027-01-18T23:45Z',
      '2027-01-25T23:45Z',
    ]);
  });

  it('delivers once after a reboot', async () => {
    const device = await startDevice({ now: '2027-01-11T07:00Z', activities: [buildActivity()] });

    await device.rebootDevice();
    await device.advanceClockTo('2027-01-11T12:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z']);
  });

  it('delivers at boot a reminder that fell due while the phone was off', async () => {
    const device = await startDevice({
      now: '2027-01-11T08:20Z',
      activities: [buildActivity({ leadMinutes: 30 })],
    });
    await device.powerOffDevice();
    await device.advanceClockTo('2027-01-11T08:45Z');

    await device.rebootDevice();
    await device.advanceClockTo('2027-01-11T09:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:45Z']);
    expect(listStoredStates(device)).toEqual(['scheduled']);
  });

  it('leaves no expired reminder displayed after the phone was off for days', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.powerOffDevice();
    await device.advanceClockTo('2027-01-14T12:00Z');

    await device.rebootDevice();

    expect(device.state.displayed).toEqual([]);
  });
});

describe('after a force stop', () => {
  it('arms later reminders again and does not repeat a delivered one', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.advanceClockTo('2027-01-11T08:52Z');
    await device.forceStopApp();
    await device.advanceClockTo('2027-01-11T08:55Z');
    device.runsDailyWork = false;

    await device.openApp();
    await device.advanceClockTo('2027-01-12T12:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z', '2027-01-12T08:50Z']);
  });

  it('delivers every later reminder and no expired one', async () => {
    const device = await startDevice({
      now: '2027-01-11T00:00Z',
      activities: buildDailyActivities(12),
    });
    await device.forceStopApp();
    await device.advanceClockTo('2027-01-16T00:00Z');

    await device.openApp();
    await device.advanceClockTo('2027-01-26T00:00Z');

    expect(listDeliveryTimes(device)).toHaveLength(120);
    expect(listDeliveryTimes(device)[0]).toBe('2027-01-16T05:50Z');
  });

  it('delivers an overdue reminder that has not expired', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.forceStopApp();
    await device.advanceClockTo('2027-01-11T09:10Z');

    await device.openApp();
    await device.advanceClockTo('2027-01-11T09:11Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T09:10:03Z']);
  });
});

describe('after an edit', () => {
  it('delivers at once when a longer lead moves the reminder into the past', async () => {
    const device = await startDevice({ now: '2027-01-11T08:45Z', activities: [buildActivity()] });

    await updateUserData(device, changeActivity('work', { leadMinutes: 20 }));
    await device.advanceClockTo('2027-01-11T09:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:45:03Z']);
    expect(listStoredStates(device)).toEqual(['scheduled']);
  });

  it('delivers only at the new time when the start moves later', async () => {
    const training = buildActivity({ category: 'training', days: [1], sameTime: '16:00' });
    const device = await startDevice({ now: '2027-01-11T15:00Z', activities: [training] });

    await updateUserData(device, changeActivity('training', { sameTime: '17:30' }));
    await device.advanceClockTo('2027-01-11T18:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T17:20Z']);
    expect(listStoredStates(device)).toEqual(['scheduled']);
  });

  it('does not notify for an activity that is saved after its reminder time', async () => {
    const device = await startDevice({ now: '2027-01-11T08:55Z' });

    await updateUserData(device, addActivity(buildActivity()));
    await device.advanceClockTo('2027-01-11T12:00Z');

    expect(listDeliveryTimes(device)).toEqual([]);
  });

  it.each([
    ['disabling', changeActivity('work', { enabled: false })],
    ['pausing', changeActivity('work', { pausedUntil: '2027-02-01' })],
    ['deleting', removeActivity('work')],
  ])('%s dismisses the displayed notification', async (_name, updater) => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.advanceClockTo('2027-01-11T08:51Z');

    await updateUserData(device, updater);

    expect(device.state.displayed).toEqual([]);
  });

  it('disabling cancels the snooze of a missed occurrence', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.advanceClockTo('2027-01-11T09:58Z');
    await pressLastNotification(device, 'snooze');
    await device.advanceClockTo('2027-01-11T10:01Z');

    await updateUserData(device, changeActivity('work', { enabled: false }));

    expect(device.listPendingNotifications()).toEqual([]);
  });
});

describe('after a language switch', () => {
  it('translates a pending snooze', async () => {
    const device = await startDevice({ activities: [buildActivity()] });
    await device.advanceClockTo('2027-01-11T08:50Z');
    await pressLastNotification(device, 'snooze');

    await updateUserData(device, changeSettings({ locale: 'de' }));
    await device.advanceClockTo('2027-01-11T08:55Z');

    expect(getLastNotification(device).title).toBe('Arbeit');
  });

  it("reschedules the user's own text unchanged, for the new button labels", async () => {
    const activity = buildActivity({
      customName: '<b>A & B</b>',
      intentionText: '{{name}} $t(common.save)',
      usesTemplate: false,
    });
    const device = await startDevice({ activities: [activity] });
    const scheduleCount = device.getCallCounts().schedule;

    await updateUserData(device, changeSettings({ locale: 'ur' }));

    expect(device.getCallCounts().schedule - scheduleCount).toBe(6);
    expect(device.listPendingNotifications()[0]).toMatchObject({
      title: '<b>A & B</b>',
      body: '{{name}} $t(common.save)',
    });
  });
});

it('does not repeat a reminder that fires during a rebuild', async () => {
  const device = await startDevice({ now: '2027-01-11T08:49:59Z', activities: [buildActivity()] });
  const { scheduler } = device.services;
  jest.spyOn(scheduler, 'listPending').mockImplementationOnce(() => {
    device.state.nowMs = Date.parse('2027-01-11T08:50Z');
    scheduler.fireAlarm(scheduler.findNextAlarm());
    return scheduler.listPending();
  });

  await device.runWidgetTimer();
  await device.advanceClockTo('2027-01-11T09:00Z');

  expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z']);
});
