import type { Clock, Unsubscribe } from '@/shared/platform';

import type { DeviceState } from './deviceState';

interface TickSubscription {
  intervalMs: number;
  lastTickMs: number;
  listener(): void;
}

export class FakeClock implements Clock {
  readonly subscriptions = new Set<TickSubscription>();

  constructor(private readonly state: DeviceState) {}

  getNowMs(): number {
    return this.state.nowMs;
  }

  getTimeZone(): string {
    return this.state.timeZone;
  }

  subscribeToTicks(intervalMs: number, listener: () => void): Unsubscribe {
    const subscription = { intervalMs, listener, lastTickMs: this.state.nowMs };
    this.subscriptions.add(subscription);
    return () => {
      this.subscriptions.delete(subscription);
    };
  }

  /** Calls, once, each listener whose interval boundary was crossed since its last tick. */
  emitTicks(): void {
    const { nowMs } = this.state;
    for (const subscription of this.subscriptions) {
      const { intervalMs, lastTickMs, listener } = subscription;
      if (Math.floor(nowMs / intervalMs) !== Math.floor(lastTickMs / intervalMs)) {
        subscription.lastTickMs = nowMs;
        listener();
      }
    }
  }
}
