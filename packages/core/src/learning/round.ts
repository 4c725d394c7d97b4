import type { Dialogue } from '../content/dialogue';
import type { ActivityType, Answer, Round } from '../sync/records';

export const DRILL_ROUND_SIZE = 10;

export type RoundMode = Pick<Round, 'speakFirst' | 'listenOnly'>;
export const READ_AND_PICK: RoundMode = { speakFirst: false, listenOnly: false };

const REPEATS_MISSES: readonly ActivityType[] = ['flashcards', 'collocations', 'register', 'mistakes'];

export function startRound(id: string, itemIds: readonly string[], now: Date): Round {
  return {
    id,
    itemIds: [...itemIds],
    answers: [],
    startedAt: now.toISOString(),
    finishedAt: null,
    deadline: null,
    revision: null,
    ...READ_AND_PICK,
  };
}

export function startDialogueRound(id: string, dialogue: Dialogue, mode: RoundMode, now: Date): Round {
  const { turns, revision, timeLimitSec } = dialogue;
  const deadline = timeLimitSec === null ? null : new Date(now.getTime() + timeLimitSec * 1000).toISOString();
  return {
    ...startRound(
      id,
      turns.map((turn) => turn.id),
      now,
    ),
    revision,
    deadline,
    ...mode,
  };
}

/** A round takes up to this many items more, rather than leave them over for a round of their own. */
const STRAGGLERS = 2;

export function roundsFor(itemCount: number): number {
  return Math.max(Math.min(itemCount, 1), Math.ceil((itemCount - STRAGGLERS) / DRILL_ROUND_SIZE));
}

export function takeRound(candidates: readonly string[]): string[] {
  return candidates.slice(
    0,
    candidates.length <= DRILL_ROUND_SIZE + STRAGGLERS ? undefined : DRILL_ROUND_SIZE,
  );
}

export function msLeft({ deadline }: Round, now: Date): number {
  return deadline === null ? Infinity : Math.max(0, Date.parse(deadline) - now.getTime());
}

export type RoundEvent =
  /** `step` names the item that was on screen, so that a double tap cannot answer the next one. */
  | { type: 'answered'; step: number; answer: Answer }
  | { type: 'clockChecked' }
  /** Time spent answering aloud is given back. */
  | { type: 'spoke'; ms: number }
  | { type: 'itemsRemoved'; itemIds: readonly string[] };

/** The one reducer of every exercise. It returns the same round when the event changes nothing. */
export function reduceRound(round: Round, event: RoundEvent, activityType: ActivityType, now: Date): Round {
  if (round.finishedAt) return round;
  if (event.type === 'spoke') return withLaterDeadline(round, event.ms);
  if (msLeft(round, now) === 0) return { ...round, finishedAt: round.deadline };
  if (event.type === 'itemsRemoved') return finishedIfAnswered(withoutItems(round, event.itemIds), now);
  if (event.type === 'answered' && event.step === round.answers.length) {
    return finishedIfAnswered(withAnswer(round, event.answer, REPEATS_MISSES.includes(activityType)), now);
  }
  return round;
}

/** Whether this step is a missed item's second chance. */
export function isRepeat({ itemIds }: Round, step: number): boolean {
  return itemIds.slice(0, step).includes(itemIds[step] ?? '');
}

/** Each item with the first answer that it got. */
export function firstAnswers(round: Round): (Answer & { itemId: string })[] {
  return round.itemIds.flatMap((itemId, step) => {
    const answer = round.answers[step];
    return answer && !isRepeat(round, step) ? [{ ...answer, itemId }] : [];
  });
}

function withAnswer(round: Round, answer: Answer, repeatsMisses: boolean): Round {
  const step = round.answers.length;
  const comesBack = repeatsMisses && !answer.right && !isRepeat(round, step);
  return {
    ...round,
    itemIds: comesBack ? [...round.itemIds, ...round.itemIds.slice(step, step + 1)] : round.itemIds,
    answers: [...round.answers, answer],
  };
}

function withoutItems(round: Round, removed: readonly string[]): Round {
  if (!removed.some((id) => round.itemIds.includes(id))) return round;
  const stays = (_: unknown, step: number): boolean => !removed.includes(round.itemIds[step] ?? '');
  return { ...round, itemIds: round.itemIds.filter(stays), answers: round.answers.filter(stays) };
}

function withLaterDeadline(round: Round, ms: number): Round {
  if (round.deadline === null) return round;
  return { ...round, deadline: new Date(Date.parse(round.deadline) + ms).toISOString() };
}

function finishedIfAnswered(round: Round, now: Date): Round {
  return round.answers.length < round.itemIds.length ? round : { ...round, finishedAt: now.toISOString() };
}
