import fc from 'fast-check';

import { LEAD_MINUTES } from '@/entities/activity';
import { completeOccurrence } from '@/entities/occurrence';
import {
  changeActivity,
  changeOccurrence,
  changeSettings,
  parseUserData,
  removeActivity,
} from '@/entities/user-data';
import { createTime } from '@/shared/lib';

import { buildDailyActivities } from '../builders';
import { getLastNotification, startDevice, updateUserData } from '../support/startDevice';

const ACTIVITIES = buildDailyActivities(12);

const activityId = fc.constantFrom(...ACTIVITIES.map(({ id }) => id));
const pausedUntil = fc.constantFrom(null, '2027-03-28', '2027-04-20');
const activityChanges = fc.record(
  {
    sameTime: fc.tuple(fc.nat(23), fc.nat(59)).map(([hour, minute]) => createTime(hour, minute)),
    leadMinutes: fc.constantFrom(...LEAD_MINUTES),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    enabled: fc.boolean(),
    pausedUntil,
  },
  { requiredKeys: [] },
);

/** A write may fail on purpose, so its rejection is not an error here. */
async function editUserData(device, updater) {
  await device.openApp();
  await Promise.allSettled([updateUserData(device, updater)]);
}

/** Each step is a pair: the arbitrary of its parameter, and the function that runs it. */
const STEPS = {
  advanceMinutes: [
    fc.oneof(fc.nat(20), fc.nat(900)),
    (device, minutes) => device.advanceClockBy(minutes * 60_000),
  ],
  editActivity: [
    fc.tuple(activityId, activityChanges),
    (device, [id, changes]) => editUserData(device, changeActivity(id, changes)),
  ],
  deleteActivity: [activityId, (device, id) => editUserData(device, removeActivity(id))],
  pauseAll: [
    pausedUntil,
    (device, date) => editUserData(device, changeSettings({ pausedUntil: date })),
  ],
  markNextDone: [
    fc.constant(null),
    device =>
      editUserData(
        device,
        changeOccurrence(
          device.services.scheduler.findNextAlarm()?.occurrenceId,
          completeOccurrence,
        ),
      ),
  ],
  pressAction: [
    fc.constantFrom('done', 'snooze'),
    (device, action) => device.pressAction(getLastNotification(device)?.id, action),
  ],
  setTimeZone: [
    fc.constantFrom('Europe/London', 'Asia/Karachi', 'Pacific/Auckland', 'America/Los_Angeles'),
    (device, zone) => device.setTimeZone(zone),
  ],
  callDevice: [
    fc.constantFrom('killApp', 'rebootDevice', 'forceStopApp', 'openApp', 'failNextStorageWrite'),
    (device, method) => device[method](),
  ],
};

const stepSequence = fc.array(
  fc.oneof(
    ...Object.entries(STEPS).map(([name, [parameter]]) => fc.tuple(fc.constant(name), parameter)),
  ),
  { minLength: 15, maxLength: 30 },
);

/** Runs random step sequences across a daylight-saving change, with a new check for each run. */
function assertInvariant(createCheck) {
  const property = fc.asyncProperty(
    fc.constantFrom('android', 'ios'),
    stepSequence,
    async (platform, steps) => {
      const device = await startDevice({
        platform,
        now: '2027-03-27T05:45Z',
        activities: ACTIVITIES,
      });
      const checkInvariant = createCheck(device);
      for (const [name, parameter] of steps) {
        const [, runStep] = STEPS[name];
        await runStep(device, parameter);
        await checkInvariant();
      }
    },
  );
  return fc.assert(property, { seed: 20270108, numRuns: Number(process.env.PROPERTY_RUNS ?? 30) });
}

it('never has more than 60 notifications pending', () =>
  assertInvariant(device => () => {
    expect(device.services.scheduler.maxPendingCount).toBeLessThanOrEqual(60);
  }));

it('never notifies for a done occurrence', () =>
  assertInvariant(device => {
    const doneIds = new Set();
    let checkedCount = 0;
    return () => {
      const newDeliveries = device.state.deliveries.slice(checkedCount);
      expect(newDeliveries.filter(({ occurrenceId }) => doneIds.has(occurrenceId))).toEqual([]);

      checkedCount += newDeliveries.length;
      const done = device.readUserData().occurrences.filter(({ state }) => state === 'done');
      done.forEach(({ id }) => doneIds.add(id));
    };
  }));

it('always stores data that loads', () =>
  assertInvariant(device => () => {
    const userData = device.readUserData();
    expect(parseUserData(JSON.stringify(userData))).toEqual({ userData });
  }));

it('makes no call on a second rebuild', () =>
  assertInvariant(device => async () => {
    // A simulated write failure is kept for the next step.
    const { storage } = device.services;
    const { failingWriteCount } = storage;
    storage.failingWriteCount = 0;
    await device.runWidgetTimer();
    const callCounts = device.getCallCounts();

    await device.runWidgetTimer();

    expect(device.getCallCounts()).toEqual(callCounts);
    storage.failingWriteCount = failingWriteCount;
  }));
