import { ascending } from '../order';
import type { CardState } from '../sync/records';
import { addDays, type Day } from '../time/days';

export const RATINGS = ['again', 'hard', 'good'] as const;
export type Rating = (typeof RATINGS)[number];
export type Schedule = Pick<CardState, 'ease' | 'intervalDays' | 'dueAt' | 'lapses'>;

// Ease is computed in hundredths, where 0.15 is exact.
const INITIAL_EASE = 250;
const MIN_EASE = 130;
const HARD_PENALTY = 15;
const MAX_INTERVAL_DAYS = 365;
const MASTERED_INTERVAL_DAYS = 8;

export function reschedule(card: Schedule | undefined, rating: Rating, today: Day): Schedule {
  const ease = card ? Math.round(card.ease * 100) : INITIAL_EASE;
  const interval = card?.intervalDays ?? 0;
  const grown = Math.min(MAX_INTERVAL_DAYS, Math.max(1, Math.ceil((interval * ease) / 100)));
  const intervalDays = { again: 0, hard: interval, good: grown }[rating];
  return {
    ease: (rating === 'hard' ? Math.max(MIN_EASE, ease - HARD_PENALTY) : ease) / 100,
    intervalDays,
    dueAt: addDays(today, intervalDays),
    lapses: (card?.lapses ?? 0) + (rating === 'again' ? 1 : 0),
  };
}

export function isMastered(card: Schedule | undefined): boolean {
  return card !== undefined && card.intervalDays >= MASTERED_INTERVAL_DAYS;
}

export interface ReviewQueue {
  /** Longest overdue first. */
  due: string[];
  unseen: string[];
  /** When the first of the other cards returns. */
  nextDueAt: Day | null;
}

export function reviewQueue(
  cardIds: readonly string[],
  states: Readonly<Record<string, CardState>>,
  today: Day,
): ReviewQueue {
  const seen = cardIds.flatMap((id) => states[id] ?? []).sort(ascending((card) => card.dueAt));
  return {
    due: seen.filter((card) => card.dueAt <= today).map((card) => card.cardId),
    unseen: cardIds.filter((id) => !states[id]),
    nextDueAt: seen.find((card) => card.dueAt > today)?.dueAt ?? null,
  };
}
