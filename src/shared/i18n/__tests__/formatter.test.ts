import { createFormatter } from '../formatter';
import { listWeekdays } from '../weekOrder';

it.each([
  ['2027-01-08', 0, '30 Rajab 1448'],
  ['2027-02-08', 0, '1 Ramadan 1448'],
  ['2027-02-09', -1, '1 Ramadan 1448'],
  ['2027-02-06', 2, '1 Ramadan 1448'],
])('converts %s with an adjustment of %i to %s', (date, offsetDays, expectedText) => {
  expect(createFormatter('en', true).formatHijriDate(date, offsetDays, 'hijriDate')).toBe(
    expectedText,
  );
});

it.each([
  ['ar', 'الجمعة، 8 يناير 2027'],
  ['de', 'Freitag, 8. Januar 2027'],
  ['ru', 'пятница, 8 января 2027'],
  ['tr', '8 Ocak 2027 Cuma'],
])('formats a date in %s', (locale, expectedText) => {
  expect(createFormatter(locale, true).formatDate('2027-01-08', 'fullDate')).toBe(expectedText);
});

it.each([
  ['00:05', '12:05\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['23:59', '11:59\u00A0PM'],
])('formats %s on a 12-hour clock', (time, expectedText) => {
  expect(createFormatter('en', false).formatTime(time)).toBe(expectedText);
});

it.each([
  ['GB', [1, 2, 3, 4, 5, 6, 0]],
  ['PK', [0, 1, 2, 3, 4, 5, 6]],
  ['EG', [6, 0, 1, 2, 3, 4, 5]],
])('orders the week of region %s', (regionCode, expectedWeekdays) => {
  expect(listWeekdays(regionCode)).toEqual(expectedWeekdays);
});
