import type { AppLifecycle, Unsubscribe } from '@/shared/platform';

export class FakeLifecycle implements AppLifecycle {
  resumeHandler?: () => Promise<void>;
  systemEventHandler?: () => Promise<void>;
  readonly openTodayListeners = new Set<() => void>();

  onResume(handler: () => Promise<void>): void {
    this.resumeHandler = handler;
  }

  onSystemEvent(handler: () => Promise<void>): void {
    this.systemEventHandler = handler;
  }

  subscribeToOpenToday(listener: () => void): Unsubscribe {
    this.openTodayListeners.add(listener);
    return () => {
      this.openTodayListeners.delete(listener);
    };
  }
}
