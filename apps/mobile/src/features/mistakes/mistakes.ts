import {
  ascending,
  faultPatterns,
  isMistakeDue,
  isOpenMistake,
  type Day,
  type FaultPattern,
  type ItemResult,
} from '@stationsklar/core';
import { isOpen, type Course } from '../course/catalog';
import type { Records } from '../records/records-state';

/** The results that may be shown. A running simulation's stay hidden, since they would tell how it is going. */
function shownResults(course: Course, { itemResults, activityProgress }: Records): ItemResult[] {
  return Object.values(itemResults).filter(({ itemId }) => {
    const activity = course.activityOfItem.get(itemId);
    if (!activity || !isOpen(course, activity.pack)) return false;
    return activity.type !== 'simulation' || activityProgress[activity.id]?.round?.finishedAt !== null;
  });
}

export interface Mistakes {
  /** The item ids to practise today, oldest first. */
  due: string[];
  /** How many were put right today and come back tomorrow. */
  resting: number;
}

export function mistakesOf(course: Course, records: Records, today: Day): Mistakes {
  const open = shownResults(course, records).filter(isOpenMistake);
  const due = open
    .filter((result) => isMistakeDue(result, today))
    .sort(ascending((result) => result.updatedAt));
  return { due: due.map((result) => result.itemId), resting: open.length - due.length };
}

export function patternsOf(course: Course, records: Records): FaultPattern[] {
  const isReply = ({ itemId }: ItemResult): boolean => {
    const type = course.activityOfItem.get(itemId)?.type;
    return type === 'conversation' || type === 'simulation';
  };
  return faultPatterns(shownResults(course, records).filter(isReply));
}
