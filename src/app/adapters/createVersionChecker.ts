import axios from 'axios';

import { SECOND_MS } from '@/shared/lib';
import { latestReleaseSchema, type VersionChecker } from '@/shared/platform';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** The app's only network call. It sends no parameter, body or cookie. */
export function createVersionChecker(
  url: string | null,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): VersionChecker {
  return {
    isConfigured: url !== null,

    async check() {
      if (url === null) {
        throw new Error('Cannot check the version: LATEST_RELEASE_URL is null');
      }
      const response = await axios.get(url, {
        timeout: timeoutMs,
        withCredentials: false,
        // iOS would otherwise fill these two with the phone's languages and system version.
        headers: { 'Accept-Language': '*', 'User-Agent': 'Nawa' },
      });
      return latestReleaseSchema.parse(response.data);
    },
  };
}
