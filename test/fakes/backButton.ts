import { BackHandler } from 'react-native';

import { navigationRef } from '@/app/navigation/navigationRef';

type BackListener = () => boolean | null | undefined;

/** Replaces `BackHandler` with Android's behavior and returns a function that presses the button. */
export function installBackButton(): () => void {
  const listeners = new Set<BackListener>();

  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });

  return () => {
    const isHandled = [...listeners].reverse().some(listener => listener());
    // React Navigation subscribes to `BackHandler` only in its native build.
    if (!isHandled && navigationRef.isReady() && navigationRef.canGoBack()) {
      navigationRef.goBack();
    }
  };
}
