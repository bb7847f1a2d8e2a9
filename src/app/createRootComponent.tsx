import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import type { AppRuntime } from './createAppRuntime';

export function createRootComponent(runtime: AppRuntime): ComponentType {
  return function Root() {
    return (
      <SafeAreaProvider>
        <App runtime={runtime} />
      </SafeAreaProvider>
    );
  };
}
