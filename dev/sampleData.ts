import type { Activity } from '@/entities/activity';
import type { Settings } from '@/entities/settings';
import type { UserData } from '@/entities/user-data';
import { addHistory, buildActivity, buildDailyActivity, buildUserData } from '@test/builders';
import type { DeviceState } from '@test/fakes/deviceState';

function listSampleActivities(hasEnglishNames: boolean): Activity[] {
  return [
    buildActivity({
      category: 'training',
      customName: hasEnglishNames ? 'Morning run' : null,
      days: [1, 3, 5],
      sameTime: '06:30',
      leadMinutes: 5,
    }),
    buildActivity({ category: 'work' }),
    buildActivity({
      category: 'study',
      scheduleMode: 'perDay',
      sameTime: null,
      days: [3, 5],
      perDayTimes: { 3: '18:00', 5: '16:30' },
    }),
    buildActivity({
      category: 'family',
      customName: hasEnglishNames ? 'Family dinner' : null,
      days: [0, 6],
      sameTime: '19:00',
      leadMinutes: 0,
      enabled: false,
    }),
    buildDailyActivity({ category: 'sleep', sameTime: '22:45', leadMinutes: 15 }),
  ];
}

export function createSampleData(
  { nowMs, timeZone }: DeviceState,
  settings: Partial<Settings>,
): UserData {
  const activities = listSampleActivities((settings.locale ?? 'en') === 'en');
  return addHistory(buildUserData({ activities, settings }), nowMs, timeZone);
}
