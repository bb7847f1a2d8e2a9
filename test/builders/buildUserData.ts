import type { Activity } from '@/entities/activity';
import type { Occurrence } from '@/entities/occurrence';
import type { Settings } from '@/entities/settings';
import { createEmptyUserData, type UserData } from '@/entities/user-data';
import { WEEKDAYS } from '@/shared/lib';

/** Builds Work, Monday to Friday at 09:00 with a lead of 10. The id defaults to the category. */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: overrides.category ?? 'work',
    category: 'work',
    customName: null,
    scheduleMode: 'same',
    sameTime: '09:00',
    days: [1, 2, 3, 4, 5],
    perDayTimes: {},
    leadMinutes: 10,
    intentionText: 'I intend to work honestly and well, for the sake of Allah.',
    usesTemplate: true,
    enabled: true,
    pausedUntil: null,
    createdAt: '2026-12-01T00:00:00.000Z',
    updatedAt: '2026-12-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildDailyActivity(overrides: Partial<Activity> = {}): Activity {
  return buildActivity({ days: [...WEEKDAYS], ...overrides });
}

interface UserDataOptions {
  activities?: Activity[];
  occurrences?: Occurrence[];
  settings?: Partial<Settings>;
}

export function buildUserData({
  activities = [],
  occurrences = [],
  settings,
}: UserDataOptions = {}): UserData {
  const empty = createEmptyUserData('en');
  return {
    ...empty,
    settings: { ...empty.settings, onboarded: true, ...settings },
    activities,
    occurrences,
  };
}
