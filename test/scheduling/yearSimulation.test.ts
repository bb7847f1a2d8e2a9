import { Temporal } from '@js-temporal/polyfill';

import { buildActivity, buildDailyActivity } from '../builders';
import { startDevice } from '../support/startDevice';

const START = '2027-01-11T12:00:00.000Z';
const END = '2028-01-11T12:00:00.000Z';

const ACTIVITIES = [
  buildActivity(),
  buildActivity({ sameTime: '09:00', leadMinutes: 10, days: [1, 3, 6] }),
  buildActivity({ sameTime: '00:15', leadMinutes: 30, days: [2] }),
  buildActivity({ sameTime: '19:00', leadMinutes: 0, days: [0, 6] }),
  buildActivity({ sameTime: '13:10', leadMinutes: 45, days: [5] }),
  buildActivity({
    scheduleMode: 'perDay',
    sameTime: null,
    days: [0, 3],
    perDayTimes: { 0: '02:30', 3: '16:45' },
  }),
  buildDailyActivity({ sameTime: '01:30', leadMinutes: 60 }),
  buildDailyActivity({ sameTime: '05:07', leadMinutes: 5 }),
  buildDailyActivity({ sameTime: '22:30', leadMinutes: 15 }),
  buildDailyActivity({ sameTime: '23:59', leadMinutes: 0 }),
].map((activity, index) => ({ ...activity, id: `id-${index}`, customName: `Activity ${index}` }));

/** Computes the deliveries with Temporal, without any of the app's code. */
function listExpectedDeliveries(timeZone) {
  const deliveries = [];
  for (let dayIndex = 0; dayIndex <= 367; dayIndex += 1) {
    const date = Temporal.PlainDate.from('2027-01-10').add({ days: dayIndex });
    const weekday = date.dayOfWeek % 7;
    for (const activity of ACTIVITIES.filter(({ days }) => days.includes(weekday))) {
      const start = date.toZonedDateTime({
        timeZone,
        plainTime: activity.sameTime ?? activity.perDayTimes[weekday],
      });
      const instant = new Date(
        start.epochMilliseconds - activity.leadMinutes * 60_000,
      ).toISOString();
      if (instant > START && instant <= END) {
        deliveries.push(`${instant} ${activity.customName}`);
      }
    }
  }
  return deliveries.sort();
}

it.each([
  ['Europe/London', false],
  ['America/New_York', true],
])(
  'delivers every reminder once and on time for 365 days in %s (daily work: %s)',
  async (timeZone, runsDailyWork) => {
    const device = await startDevice({ now: START, timeZone, activities: ACTIVITIES });
    device.runsDailyWork = runsDailyWork;

    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
      await device.killApp();
      await device.advanceClockBy(86_400_000);
    }

    const deliveries = device
      .listDeliveredNotifications()
      .map(({ deliveredAt, title }) => `${deliveredAt} ${title}`);
    expect(deliveries.length).toBeGreaterThan(2000);
    expect(deliveries.sort()).toEqual(listExpectedDeliveries(timeZone));
  },
);
