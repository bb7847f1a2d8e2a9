import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Activity } from '@/entities/activity';
import type { Settings } from '@/entities/settings';
import { useTaskRunner } from '@/shared/feedback';
import { useLocalization } from '@/shared/i18n';
import { createRequiredContext, toWallClock } from '@/shared/lib';

import type { UserDataState, UserDataStore, UserDataUpdater } from './createUserDataStore';

export const [UserDataContext, useUserDataStore] = createRequiredContext<UserDataStore>('UserData');

/** Re-renders only when the selected value changes by shallow comparison. */
export function useUserDataState<Selected>(selector: (state: UserDataState) => Selected): Selected {
  return useStore(useUserDataStore().state, useShallow(selector));
}

export function useSettings(): Settings {
  return useUserDataState(state => state.userData.settings);
}

export function useActivities(): Activity[] {
  return useUserDataState(state => state.userData.activities);
}

export function useActivity(activityId: string | undefined): Activity | undefined {
  return useUserDataState(state => state.userData.activities.find(({ id }) => id === activityId));
}

export function useToday(): UserDataState['today'] {
  return useUserDataState(state => state.today);
}

/** Returns a function that formats an instant as a time of day in the current zone. */
export function useInstantFormatter(): (instantMs: number) => string {
  const { formatTime } = useLocalization();
  const timeZone = useUserDataState(state => state.timeZone);
  return instantMs => formatTime(toWallClock(instantMs, timeZone).time);
}

/** Returns a function that stores a change, or shows an error and resolves to false. */
export function useSaveChange(): (updater: UserDataUpdater) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useUserDataStore();
  const runTask = useTaskRunner();
  return updater => runTask(() => store.updateUserData(updater), t('common.saveFailed'));
}
