import { addHistory, buildActivity, buildDailyActivity, buildUserData } from '../builders';
import { listDeliveryTimes, pressLastNotification, startDevice } from '../support/startDevice';

describe('daylight saving', () => {
  it.each([
    [
      'keeps the wall-clock time',
      'Europe/London',
      '09:00',
      '2027-03-26T12:00Z',
      ['2027-03-27T08:50Z', '2027-03-28T07:50Z'],
    ],
    [
      'moves a skipped time forward',
      'Europe/London',
      '01:30',
      '2027-03-27T12:00Z',
      ['2027-03-28T01:20Z', '2027-03-29T00:20Z'],
    ],
    [
      'fires a repeated time once',
      'America/New_York',
      '01:30',
      '2027-11-06T12:00Z',
      ['2027-11-07T05:20Z', '2027-11-08T06:20Z'],
    ],
  ])('%s', async (_name, timeZone, sameTime, now, expectedTimes) => {
    const device = await startDevice({
      now,
      timeZone,
      activities: [buildDailyActivity({ sameTime })],
    });

    await device.advanceClockBy(48 * 3_600_000);

    expect(listDeliveryTimes(device)).toEqual(expectedTimes);
  });
});

describe('a zone change', () => {
  it('moves the reminder to local time while the app is not running', async () => {
    const device = await startDevice({ now: '2027-01-13T02:00Z', activities: [buildActivity()] });
    await device.killApp();

    await device.setTimeZone('Asia/Karachi');
    await device.advanceClockTo('2027-01-13T12:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-13T03:50Z']);
  });

  it('skips a reminder that has expired in the new zone', async () => {
    const device = await startDevice({
      now: '2027-01-11T20:00Z',
      activities: [buildDailyActivity({ sameTime: '22:30' })],
    });

    await device.setTimeZone('Asia/Karachi');
    await device.advanceClockTo('2027-01-12T20:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-12T17:20Z']);
  });

  it('does not repeat a done reminder', async () => {
    const device = await startDevice({
      now: '2027-01-11T03:00Z',
      timeZone: 'Asia/Karachi',
      activities: [buildActivity()],
    });
    await device.advanceClockTo('2027-01-11T03:51Z');
    await pressLastNotification(device, 'done');
    await device.advanceClockTo('2027-01-11T07:00Z');

    await device.setTimeZone('Europe/London');
    await device.advanceClockTo('2027-01-11T23:00Z');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-11T03:50Z']);
  });
});

describe('a wrong clock', () => {
  it.each(['2000-01-01T00:00Z', '2031-06-01T00:00Z'])(
    'at %s leaves reminders working once corrected',
    async wrongTime => {
      const device = await startDevice({ activities: [buildActivity()] });

      await device.setTime(wrongTime);
      await device.setTime('2027-01-11T08:05Z');
      await device.advanceClockTo('2027-01-12T12:00Z');

      expect(listDeliveryTimes(device)).toEqual(['2027-01-11T08:50Z', '2027-01-12T08:50Z']);
    },
  );

  it('that was set back leaves the history whole', async () => {
    const { activities, occurrences } = addHistory(
      buildUserData({ activities: [buildDailyActivity()] }),
      Date.parse('2027-01-11T08:00Z'),
      'Europe/London',
    );
    const device = await startDevice({ activities, occurrences });
    const storedOccurrences = device.readUserData().occurrences;

    await device.setTime('2000-01-01T00:00Z');
    await device.setTime('2027-01-11T08:05Z');

    expect(device.readUserData().occurrences).toEqual(storedOccurrences);
  });
});
