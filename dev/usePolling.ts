import { useEffect, useReducer } from 'react';

const POLLING_INTERVAL_MS = 100;

/** Re-renders the caller at a fixed interval, because the device state is mutable plain data. */
export function usePolling(): void {
  const [, incrementPollCount] = useReducer((pollCount: number) => pollCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(incrementPollCount, POLLING_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
