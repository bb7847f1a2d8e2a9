import { buildActivity, buildDailyActivity, buildUserData } from '@test/builders';

import { reconcileOccurrences } from '../reconcileOccurrences';
import { completeOccurrence, snoozeOccurrence } from '../transitions';

const MONDAY = '2027-01-11';

function runReconciliation(
  now,
  { occurrences = [], timeZone = 'Europe/London', ...activityFields } = {},
) {
  const userData = buildUserData({ activities: [buildActivity(activityFields)], occurrences });
  return reconcileOccurrences(userData, Date.parse(now), timeZone);
}

function findOccurrence(date, occurrences) {
  return occurrences.find(occurrence => occurrence.date === date);
}

const [scheduled] = runReconciliation('2027-01-11T08:00Z');
const [missed] = runReconciliation('2027-01-11T08:55Z');
const snoozed = snoozeOccurrence(scheduled, Date.parse('2027-01-11T09:58Z'));
const done = { ...completeOccurrence(scheduled), notificationId: null };

describe('a new occurrence', () => {
  it('exists for today and the next 7 dates', () => {
    const dates = runReconciliation('2027-01-11T08:00Z').map(({ date }) => date.slice(-2));

    expect(dates).toEqual(['11', '12', '13', '14', '15', '18']);
  });

  it('belongs to its start date when its reminder is on the date before', () => {
    const [occurrence] = runReconciliation('2027-01-11T08:00Z', {
      days: [2],
      sameTime: '00:15',
      leadMinutes: 30,
    });

    expect(occurrence).toMatchObject({
      id: 'work:2027-01-12',
      date: '2027-01-12',
      remindAt: '2027-01-11T23:45:00.000Z',
    });
  });

  it('is missed and has no notification when remindAt is past', () => {
    expect(missed).toMatchObject({ date: MONDAY, state: 'missed', notificationId: null });
  });

  it('takes the time of its weekday in Per day mode', () => {
    const occurrences = runReconciliation('2027-01-11T08:00Z', {
      scheduleMode: 'perDay',
      days: [3, 6],
      perDayTimes: { 3: '18:00', 6: '00:30' },
    });

    expect(occurrences.map(({ startAt }) => startAt)).toEqual([
      '2027-01-13T18:00:00.000Z',
      '2027-01-16T00:30:00.000Z',
    ]);
  });

  it('measures the lead in elapsed minutes across a transition', () => {
    const [occurrence] = runReconciliation('2027-03-27T12:00Z', {
      days: [0],
      sameTime: '02:15',
      leadMinutes: 30,
    });

    expect(occurrence).toMatchObject({
      startAt: '2027-03-28T01:15:00.000Z',
      remindAt: '2027-03-28T00:45:00.000Z',
    });
  });
});

describe('an existing occurrence', () => {
  it.each([
    ['scheduled', '2027-01-11T09:59Z', 'scheduled', scheduled],
    ['scheduled', '2027-01-11T10:00Z', 'missed', scheduled],
    ['snoozed', '2027-01-11T09:59Z', 'snoozed', snoozed],
    ['snoozed', '2027-01-11T10:00Z', 'missed', snoozed],
  ])('that was %s is, at %s, %s', (_name, now, state, occurrence) => {
    expect(
      findOccurrence(MONDAY, runReconciliation(now, { occurrences: [occurrence] })).state,
    ).toBe(state);
  });

  it('stays scheduled when an edit moves remindAt into the past', () => {
    const occurrences = runReconciliation('2027-01-11T08:45Z', {
      occurrences: [scheduled],
      leadMinutes: 20,
    });

    expect(findOccurrence(MONDAY, occurrences)).toMatchObject({
      state: 'scheduled',
      remindAt: '2027-01-11T08:40:00.000Z',
    });
  });

  it.each([missed, snoozed])(
    'that is $state is scheduled again when remindAt moves into the future',
    occurrence => {
      const occurrences = runReconciliation('2027-01-11T09:59Z', {
        occurrences: [occurrence],
        sameTime: '17:00',
      });

      expect(findOccurrence(MONDAY, occurrences)).toMatchObject({
        state: 'scheduled',
        snoozeUntil: null,
      });
    },
  );

  it.each([{ sameTime: '17:00' }, { days: [2] }, { timeZone: 'America/New_York' }])(
    'stays done through %j',
    changes => {
      expect(
        findOccurrence(
          MONDAY,
          runReconciliation('2027-01-11T09:00Z', { occurrences: [done], ...changes }),
        ),
      ).toBe(done);
    },
  );

  it('is unchanged by an edit once it is history', () => {
    expect(
      findOccurrence(
        MONDAY,
        runReconciliation('2027-01-12T08:00Z', {
          occurrences: [missed],
          sameTime: '17:00',
          days: [3],
        }),
      ),
    ).toBe(missed);
  });

  it('is recomputed on an earlier date while its stored remindAt is in the future', () => {
    const stored = runReconciliation('2027-01-11T20:00Z', { sameTime: '22:30' });

    const occurrences = runReconciliation('2027-01-11T20:00Z', {
      occurrences: stored,
      sameTime: '22:30',
      timeZone: 'Asia/Karachi',
    });

    expect(findOccurrence(MONDAY, occurrences)).toMatchObject({
      state: 'missed',
      startAt: '2027-01-11T17:30:00.000Z',
    });
  });

  it.each([
    ['2027-01-11T11:02Z', 'work:2027-01-11:snooze:2027-01-11T10:03:00.000Z'],
    ['2027-01-11T11:03Z', null],
  ])('that was snoozed has, at %s, the notificationId %s', (now, notificationId) => {
    expect(
      findOccurrence(MONDAY, runReconciliation(now, { occurrences: [snoozed] })).notificationId,
    ).toBe(notificationId);
  });
});

describe.each([
  ['disabling', { enabled: false }],
  ['pausing', { pausedUntil: '2027-01-13' }],
])('%s', (_name, changes) => {
  it.each([scheduled, snoozed])('removes a $state occurrence', occurrence => {
    expect(
      findOccurrence(
        MONDAY,
        runReconciliation('2027-01-11T09:59Z', { occurrences: [occurrence], ...changes }),
      ),
    ).toBeUndefined();
  });

  it.each([done, missed])('keeps a $state occurrence', occurrence => {
    expect(
      findOccurrence(
        MONDAY,
        runReconciliation('2027-01-11T09:59Z', { occurrences: [occurrence], ...changes }),
      ),
    ).toBe(occurrence);
  });
});

it('suppresses only the dates before pausedUntil', () => {
  expect(runReconciliation('2027-01-11T08:00Z', { pausedUntil: '2027-01-13' })[0].date).toBe(
    '2027-01-13',
  );
});

it('drops the reminder after a long pause when the pause ends early', () => {
  const stored = runReconciliation('2027-01-11T08:00Z', { pausedUntil: '2027-02-01' });

  expect(
    findOccurrence('2027-02-01', runReconciliation('2027-01-11T08:00Z', { occurrences: stored })),
  ).toBeUndefined();
});

it('removes the occurrences of a deleted activity', () => {
  expect(
    reconcileOccurrences(buildUserData({ occurrences: [done] }), Date.parse(MONDAY), 'UTC'),
  ).toEqual([]);
});

it('prunes by the number of past dates, not by age', () => {
  expect(
    findOccurrence(MONDAY, runReconciliation('2031-01-01T00:00Z', { occurrences: [done] })),
  ).toBe(done);
});

it('returns the same array when nothing changed', () => {
  const occurrences = runReconciliation('2027-01-11T08:00Z', buildDailyActivity());

  expect(runReconciliation('2027-01-11T08:30Z', { ...buildDailyActivity(), occurrences })).toBe(
    occurrences,
  );
});
