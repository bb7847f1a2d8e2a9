import { CATEGORIES, type Activity } from '@/entities/activity';
import { addMinutes } from '@/shared/lib';

import { buildDailyActivity } from './buildUserData';

const INTERVAL_MINUTES = 20;

/** Builds `count` daily activities with ids of UUID length, from 06:00 at 20-minute intervals. */
export function buildDailyActivities(count: number): Activity[] {
  return Array.from({ length: count }, (_, index) =>
    buildDailyActivity({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      category: CATEGORIES[index % CATEGORIES.length],
      customName: `Activity ${index + 1}`,
      sameTime: addMinutes('06:00', index * INTERVAL_MINUTES),
    }),
  );
}
