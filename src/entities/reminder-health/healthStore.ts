import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRequiredContext } from '@/shared/lib';

import type { ReminderHealth } from './reminderHealth';

export type HealthStore = StoreApi<ReminderHealth>;

export function createHealthStore(): HealthStore {
  return createStore<ReminderHealth>(() => ({
    permissions: null,
    power: null,
    hasSchedulingFailed: false,
    testReminderAtMs: null,
  }));
}

const [HealthContext, useHealthStore] = createRequiredContext<HealthStore>('Health');

export { HealthContext };

/** Re-renders only when the selected value changes by shallow comparison. */
export function useReminderHealth<Selected>(
  selector: (health: ReminderHealth) => Selected,
): Selected {
  return useStore(useHealthStore(), useShallow(selector));
}
