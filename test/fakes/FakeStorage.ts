import type { KeyValueStorage } from '@/shared/platform';

import type { DeviceState } from './deviceState';

export class FakeStorage implements KeyValueStorage {
  writeCount = 0;
  /** The number of upcoming writes that reject. */
  failingWriteCount = 0;
  isReadFailing = false;

  constructor(private readonly state: DeviceState) {}

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) {
      throw new Error(`Simulated read failure for key ${key}`);
    }
    return this.state.storage[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beginWrite();
    this.state.storage[key] = value;
  }

  async clear(): Promise<void> {
    this.beginWrite();
    this.state.storage = {};
  }

  private beginWrite(): void {
    this.writeCount += 1;
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new Error('Simulated write failure');
    }
  }
}
