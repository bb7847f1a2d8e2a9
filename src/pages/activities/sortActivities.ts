import { getStartTime, type Activity } from '@/entities/activity';

function getSortKey(activity: Activity): string {
  const [earliestTime] = activity.days.map(weekday => getStartTime(activity, weekday)).sort();
  return `${earliestTime} ${activity.createdAt} ${activity.id}`;
}

/** Orders by earliest start time. The order does not depend on the array, so Undo restores it. */
export function sortActivities(activities: Activity[]): Activity[] {
  return activities
    .map(activity => ({ activity, sortKey: getSortKey(activity) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(entry => entry.activity);
}
