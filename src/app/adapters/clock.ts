import { getTimeZone } from 'react-native-localize';

import type { Clock } from '@/shared/platform';

export const clock: Clock = {
  getNowMs: () => Date.now(),

  // Hermes caches the zone of `Date`, so it is read from the operating system each time.
  getTimeZone: () => getTimeZone(),

  subscribeToTicks(intervalMs, listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timeoutId = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
    }

    function handleTick(): void {
      scheduleTick();
      listener();
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};
