import type { FakeDevice } from '@test/fakes/FakeDevice';

declare global {
  interface Window {
    fakeDevice: FakeDevice;
    doubleTextSize(): void;
  }
}
