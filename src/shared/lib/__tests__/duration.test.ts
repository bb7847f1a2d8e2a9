import { formatCountdown } from '../duration';

it.each([
  [3_723_000, '01:02:03'],
  [1, '00:00:01'],
  [-5000, '00:00:00'],
  [360_000_000, '100:00:00'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});
