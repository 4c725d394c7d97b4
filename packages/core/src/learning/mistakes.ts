import { faultSchema, type Fault } from '../content/dialogue';
import { ascending, descending } from '../order';
import { shuffled } from '../random';
import type { ItemResult } from '../sync/records';
import type { Day } from '../time/days';
import type { Choice } from './choices';

const RIGHT_DAYS_TO_RETIRE = 2;

export type ItemHistory = Omit<ItemResult, 'itemId' | 'updatedAt'>;

export function afterChoice(previous: ItemHistory | undefined, choice: Choice, today: Day): ItemHistory {
  const latest = { choice: choice.id, fault: choice.fault };
  if (!choice.right) return { ...latest, lastMissedOn: today, rightOn: [] };
  const rightOn = [...new Set([...(previous?.rightOn ?? []), today])].slice(-RIGHT_DAYS_TO_RETIRE);
  return { ...latest, lastMissedOn: previous?.lastMissedOn ?? null, rightOn };
}

export function isOpenMistake({ lastMissedOn, rightOn }: ItemHistory): boolean {
  return lastMissedOn !== null && rightOn.length < RIGHT_DAYS_TO_RETIRE;
}

/** A mistake that was put right today rests until tomorrow. */
export function isMistakeDue(result: ItemHistory, today: Day): boolean {
  return isOpenMistake(result) && !result.rightOn.includes(today);
}

/** Unanswered items first, then open mistakes, then what was answered longest ago. */
export function inPracticeOrder(
  itemIds: readonly string[],
  results: Readonly<Record<string, ItemResult>>,
  seed: string,
): string[] {
  const urgency = (result: ItemResult | undefined): string =>
    result ? `${isOpenMistake(result) ? 1 : 2}${result.updatedAt}` : '0';
  return shuffled(itemIds, seed).sort(ascending((id) => urgency(results[id])));
}

const RECENT_REPLIES = 60;
const MIN_REPLIES = 12;
const MIN_OCCURRENCES = 3;

export interface FaultPattern {
  fault: Fault;
  /** Newest first. */
  results: ItemResult[];
}

/** The faults that recur in the latest replies, most frequent first; none while there are too few to tell. */
export function faultPatterns(replies: readonly ItemResult[]): FaultPattern[] {
  if (replies.length < MIN_REPLIES) return [];
  const recent = [...replies].sort(descending((reply) => reply.updatedAt)).slice(0, RECENT_REPLIES);
  return faultSchema.options
    .map((fault) => ({ fault, results: recent.filter((reply) => reply.fault === fault) }))
    .filter(({ results }) => results.length >= MIN_OCCURRENCES)
    .sort(descending(({ results }) => results.length));
}
