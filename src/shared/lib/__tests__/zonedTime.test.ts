import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';

import { createTime } from '../localTime';
import { createInstantResolver, toWallClock } from '../zonedTime';

// Includes half-hour transitions, transitions at midnight and around Ramadan, and extreme offsets.
const timeZones = fc.constantFrom(
  'Africa/Cairo',
  'Africa/Casablanca',
  'America/New_York',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Beirut',
  'Asia/Karachi',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2036, 0) });
const times = fc
  .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.nat(59))
  .map(([hour, minute]) => createTime(hour, minute));
const OPTIONS = { seed: 20270108, numRuns: 1000 };

function toZonedDateTime(instantMs, timeZone) {
  return Temporal.Instant.fromEpochMilliseconds(instantMs).toZonedDateTimeISO(timeZone);
}

it('converts an instant to the same wall clock as Temporal', () => {
  fc.assert(
    fc.property(instants, timeZones, (instantMs, timeZone) => {
      const { date, time } = toWallClock(instantMs, timeZone);

      expect(`${date}T${time}`).toBe(toZonedDateTime(instantMs, timeZone).toString().slice(0, 16));
    }),
    OPTIONS,
  );
});

it('converts a wall clock around a transition to the same instant as Temporal', () => {
  fc.assert(
    fc.property(
      instants,
      timeZones,
      fc.integer({ min: -2, max: 2 }),
      times,
      (instantMs, timeZone, days, plainTime) => {
        const start = toZonedDateTime(instantMs, timeZone);
        const date = (start.getTimeZoneTransition('next') ?? start).toPlainDate().add({ days });

        const resolveInstant = createInstantResolver(date.toString(), timeZone);

        expect(resolveInstant(plainTime)).toBe(
          date.toZonedDateTime({ timeZone, plainTime }).epochMilliseconds,
        );
      },
    ),
    OPTIONS,
  );
});

it.each([
  ['1/11/2027, 24:05', '00:05'],
  ['1/11/2027, 12:05\u202FAM', '00:05'],
  ['1/11/2027, 12:05 PM', '12:05'],
  ['1/11/2027, 9:30\u202FPM', '21:30'],
])('reads the Intl output %s as %s', (output, time) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValueOnce(() => output);

  expect(toWallClock(0, 'UTC')).toEqual({ date: '2027-01-11', time });
});
