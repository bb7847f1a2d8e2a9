import { AppRegistry, AppState, Linking } from 'react-native';

import { TODAY_DEEP_LINK } from '@/shared/config';
import type { AppLifecycle } from '@/shared/platform';

/** Must equal `TASK_KEY` in `RescheduleWorker.kt`. */
const RESCHEDULE_TASK_KEY = 'NawaReschedule';

/** notifee has one event stream, so the scheduler emits these lifecycle events too. */
export interface LifecycleEvents {
  emitOpenToday(): void;
  emitSystemEvent(): Promise<void>;
}

export function createLifecycle(): AppLifecycle & LifecycleEvents {
  const openTodayListeners = new Set<() => void>();
  let systemEventHandler: (() => Promise<void>) | undefined;

  const lifecycle: AppLifecycle & LifecycleEvents = {
    onResume(handler) {
      AppState.addEventListener('change', state => state === 'active' && handler());
    },
    onSystemEvent(handler) {
      systemEventHandler = handler;
    },
    subscribeToOpenToday(listener) {
      openTodayListeners.add(listener);
      return () => {
        openTodayListeners.delete(listener);
      };
    },
    // A request without a listener needs no buffer, because a new UI starts on Today.
    emitOpenToday: () => openTodayListeners.forEach(listener => listener()),
    emitSystemEvent: async () => systemEventHandler?.(),
  };

  AppRegistry.registerHeadlessTask(RESCHEDULE_TASK_KEY, () => lifecycle.emitSystemEvent);
  Linking.addEventListener(
    'url',
    ({ url }) => url === TODAY_DEEP_LINK && lifecycle.emitOpenToday(),
  );
  return lifecycle;
}
