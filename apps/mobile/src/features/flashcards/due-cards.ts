import { reviewQueue, type Day } from '@stationsklar/core';
import { openItemIds, type Course } from '../course/catalog';
import type { Records } from '../records/records-state';

export function dueCardCount(course: Course, { cardStates }: Records, today: Day): number {
  return reviewQueue(openItemIds(course, 'flashcards'), cardStates, today).due.length;
}
