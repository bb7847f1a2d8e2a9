import { getTimeZone } from 'react-native-localize';

import { clock } from '../clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: 10_400 }));

it('reads the zone again on every call', () => {
  getTimeZone.mockReturnValueOnce('Europe/London').mockReturnValueOnce('Asia/Karachi');

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/London', 'Asia/Karachi']);
});

it('ticks on multiples of the interval until unsubscribed', () => {
  const tickTimes = [];
  const unsubscribe = clock.subscribeToTicks(1000, () => tickTimes.push(clock.getNowMs()));

  jest.advanceTimersByTime(2000);
  unsubscribe();
  jest.advanceTimersByTime(2000);

  expect(tickTimes).toEqual([11_000, 12_000]);
});
