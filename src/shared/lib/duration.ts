export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `durationMs` as `hh:mm:ss`, rounded up and never negative. Hours may exceed 24. */
export function formatCountdown(durationMs: number): string {
  const roundedMs = Math.max(0, Math.ceil(durationMs / SECOND_MS) * SECOND_MS);
  const hours = Math.floor(roundedMs / HOUR_MS);
  const minutes = Math.floor((roundedMs % HOUR_MS) / MINUTE_MS);
  const seconds = (roundedMs % MINUTE_MS) / SECOND_MS;
  return [hours, minutes, seconds].map(padTwoDigits).join(':');
}
