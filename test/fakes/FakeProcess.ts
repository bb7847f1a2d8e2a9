import { createStore } from 'zustand/vanilla';

import { createAppRuntime, type AppRuntime } from '@/app/createAppRuntime';

import type { FakeServices } from './FakeServices';

interface UiState {
  /** Null while the app has no UI. */
  runtime: AppRuntime | null;
  isForeground: boolean;
  /** Changes with each UI start. */
  launchCount: number;
}

/** The app's process. A new process has a new runtime and keeps nothing in memory. */
export class FakeProcess {
  readonly ui = createStore<UiState>(() => ({
    runtime: null,
    isForeground: false,
    launchCount: 0,
  }));
  /** A force stop blocks every background start until the user opens the app. */
  isForceStopped = false;
  private runtime: AppRuntime | null = null;

  constructor(private readonly services: FakeServices) {}

  get isForeground(): boolean {
    return this.ui.getState().isForeground;
  }

  async open(): Promise<void> {
    this.isForceStopped = false;
    const { runtime: uiRuntime, launchCount } = this.ui.getState();
    if (uiRuntime) {
      this.ui.setState({ isForeground: true });
      await this.services.lifecycle.resumeHandler?.();
    } else {
      this.runtime ??= createAppRuntime(this.services);
      this.ui.setState({ runtime: this.runtime, isForeground: true, launchCount: launchCount + 1 });
      await this.runtime.handleUiStart();
    }
    await this.emitTicks();
  }

  moveToBackground(): void {
    this.ui.setState({ isForeground: false });
  }

  async kill(): Promise<void> {
    await this.waitUntilIdle();
    this.runtime = null;
    this.services.clock.subscriptions.clear();
    this.ui.setState({ runtime: null, isForeground: false });
  }

  /** Starts the process without a UI if it is not running, then calls `task`. */
  async runHeadlessTask(task: () => Promise<void> | undefined): Promise<void> {
    if (!this.isForceStopped) {
      this.runtime ??= createAppRuntime(this.services);
      await task();
    }
  }

  /** Timers run only in the foreground. */
  async emitTicks(): Promise<void> {
    if (this.isForeground) {
      this.services.clock.emitTicks();
    }
    await this.waitUntilIdle();
  }

  async waitUntilIdle(): Promise<void> {
    await this.runtime?.store.waitUntilIdle();
  }
}
