import { useEffect, type ReactElement } from 'react';

import { MINUTE_MS } from '@/shared/lib';

import { CrashBoundary } from './CrashBoundary';
import type { AppRuntime } from './createAppRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProviders } from './providers/AppearanceProviders';
import { RuntimeProviders } from './providers/RuntimeProviders';

/** The root of the UI. The entry point supplies `runtime` and the safe-area context. */
export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const { services, store } = runtime;

  // Midnight and the change to missed both fall on a whole minute.
  useEffect(
    () => services.clock.subscribeToTicks(MINUTE_MS, () => store.rebuildWindow()),
    [services, store],
  );

  return (
    <RuntimeProviders runtime={runtime}>
      <AppearanceProviders regionalSettings={runtime.regionalSettings}>
        <CrashBoundary logger={services.logger}>
          <RootNavigator />
        </CrashBoundary>
      </AppearanceProviders>
    </RuntimeProviders>
  );
}
