import type { LatestRelease, VersionChecker } from '@/shared/platform';

export const FAKE_APP_VERSION = '1.0.0';
export const FAKE_STORE_URL = 'https://store.example/nawa';

export class FakeVersionChecker implements VersionChecker {
  isConfigured = true;
  release: LatestRelease = { version: FAKE_APP_VERSION, storeUrl: FAKE_STORE_URL };
  /** A request on a `stalled` network never resolves. */
  network: 'online' | 'offline' | 'stalled' = 'online';
  requestCount = 0;

  async check(): Promise<LatestRelease> {
    this.requestCount += 1;
    if (this.network === 'offline') {
      throw new Error('Simulated network failure');
    }
    return this.network === 'stalled' ? new Promise(() => undefined) : this.release;
  }
}
