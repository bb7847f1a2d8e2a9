import { useEffect } from 'react';

import { usePlatform } from '@/shared/platform';

/** Announces `message` to the screen reader whenever it changes to a string. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = usePlatform();

  useEffect(() => {
    if (message !== null) {
      screenReader.announce(message);
    }
  }, [message, screenReader]);
}
