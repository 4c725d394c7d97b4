import { openItemIds, type Course } from '../course/catalog';
import type { ActivityRef } from './round-session';

export type DrillType = 'flashcards' | 'collocations' | 'register';

/** Without an activity, a drill mixes the items of all open modules. */
export type DrillParams = { activityId?: string } | undefined;

/** The id of a round that belongs to no single module. Ids of the course never hold a colon. */
export function mixedActivityId(type: DrillType | 'mistakes'): string {
  return `mixed:${type}`;
}

export function drillScope(
  course: Course,
  type: DrillType,
  params: DrillParams,
): { activity: ActivityRef; itemIds: string[]; isMixed: boolean } {
  const own = course.activities.get(params?.activityId ?? '');
  return {
    activity: { activityId: own?.id ?? mixedActivityId(type), activityType: type },
    itemIds: own?.itemIds ?? openItemIds(course, type),
    isMixed: !own,
  };
}
