import { useLocalization } from '@/shared/i18n';

/** Returns the sign of the x axis toward the end side. Transforms do not follow the direction. */
export function useEndSign(): 1 | -1 {
  return useLocalization().direction === 'rtl' ? -1 : 1;
}
