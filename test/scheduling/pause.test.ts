import { changeActivity, changeSettings } from '@/entities/user-data';

import { buildActivity } from '../builders';
import {
  listDeliveryTimes,
  listPendingTimes,
  startDevice,
  updateUserData,
} from '../support/startDevice';

describe.each([
  ['an activity pause', changeActivity('work', { pausedUntil: '2027-01-25' })],
  ['a global pause', changeSettings({ pausedUntil: '2027-01-25' })],
])('%s longer than the window', (_name, pause) => {
  async function advancePastPause() {
    const device = await startDevice({ now: '2027-01-11T07:00Z', activities: [buildActivity()] });
    await updateUserData(device, pause);
    device.runsDailyWork = false;
    await device.killApp();
    await device.advanceClockTo('2027-01-25T09:00Z');
    return device;
  }

  it('ends without the app being opened', async () => {
    const device = await advancePastPause();

    expect(listDeliveryTimes(device)).toEqual(['2027-01-25T08:50Z']);
  });

  it('adds nothing missed', async () => {
    const device = await advancePastPause();

    expect(device.readUserData().occurrences.map(({ state }) => state)).toEqual(
      Array(6).fill('scheduled'),
    );
  });
});

it.each([
  ['2027-01-13', '2027-01-21'],
  ['2027-01-21', '2027-01-13'],
])(
  'resumes on the later of an activity pause until %s and a global one until %s',
  async (activityDate, globalDate) => {
    const device = await startDevice({
      activities: [buildActivity({ pausedUntil: activityDate })],
      settings: { pausedUntil: globalDate },
    });

    expect(listPendingTimes(device)).toEqual(['2027-01-21T08:50Z']);
  },
);
