import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '@/app/App';

import type { FakeDevice } from './FakeDevice';

/** Renders the real app for as long as the process of `device` has a UI. */
export function DeviceScreen({ device }: { device: FakeDevice }): ReactElement | null {
  const { runtime, launchCount } = useStore(device.process.ui);
  return runtime && <App key={launchCount} runtime={runtime} />;
}
