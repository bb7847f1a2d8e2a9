import { z } from 'zod/v3';

import { activitySchema, type Activity } from '@/entities/activity';
import { occurrenceSchema, type Occurrence } from '@/entities/occurrence';
import { createDefaultSettings, SCHEMA_VERSION, settingsSchema } from '@/entities/settings';
import type { Locale } from '@/shared/i18n';

/** One key holds all interdependent data, so every write is atomic. */
export const USER_DATA_STORAGE_KEY = 'nawa.userData';

export const userDataSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  settings: settingsSchema,
  activities: z.array(activitySchema),
  occurrences: z.array(occurrenceSchema),
});

export type UserData = z.infer<typeof userDataSchema>;

export function createEmptyUserData(locale: Locale): UserData {
  return {
    schemaVersion: SCHEMA_VERSION,
    settings: createDefaultSettings(locale),
    activities: [],
    occurrences: [],
  };
}

/** `userData` must be reconciled, which guarantees that every occurrence has an activity. */
export function getOccurrenceActivity(userData: UserData, occurrence: Occurrence): Activity {
  const activity = userData.activities.find(({ id }) => id === occurrence.activityId);
  if (!activity) {
    throw new Error(`Occurrence ${occurrence.id} has unknown activityId ${occurrence.activityId}`);
  }
  return activity;
}
