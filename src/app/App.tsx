import type { ReactElement } from 'react';

import { CrashBoundary } from './CrashBoundary';
import type { AppRuntime } from './createAppRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProviders } from './providers/AppearanceProviders';
import { RuntimeProviders } from './providers/RuntimeProviders';

/** The root of the UI. The entry point supplies `runtime` and the safe-area context. */
export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <RuntimeProviders runtime={runtime}>
      <AppearanceProviders regionalSettings={runtime.regionalSettings}>
        <CrashBoundary logger={runtime.services.logger}>
          <RootNavigator />
        </CrashBoundary>
      </AppearanceProviders>
    </RuntimeProviders>
  );
}
