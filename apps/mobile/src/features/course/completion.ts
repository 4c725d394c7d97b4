import type { Records } from '../records/records-state';
import type { Activity, CourseModule } from './catalog';

/** Counts the items ever answered, so a replay never lowers it. */
export function answeredCount(
  { itemIds }: Pick<Activity, 'itemIds'>,
  { cardStates, itemResults }: Records,
): number {
  return itemIds.filter((id) => id in itemResults || id in cardStates).length;
}

export function isDone(activity: Activity, records: Records): boolean {
  return answeredCount(activity, records) === activity.itemIds.length;
}

/** From 0 to 1. Each activity weighs the same, so the bar agrees with the count of ticks beside it. */
export function moduleShare({ activities }: CourseModule, records: Records): number {
  const shares = activities.map((activity) => answeredCount(activity, records) / activity.itemIds.length);
  return shares.reduce((sum, share) => sum + share, 0) / shares.length || 0;
}
