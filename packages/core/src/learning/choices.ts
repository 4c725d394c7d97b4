import type { Fault, Reply, Turn } from '../content/dialogue';
import { sidesOf, type Collocation, type RegisterPair } from '../content/drills';
import { hashOf, shuffled } from '../random';
import type { Answer, Round } from '../sync/records';

/** One thing that the learner can pick. It is judged by `id`, never by its place on screen. */
export interface Choice {
  id: string;
  text: string;
  right: boolean;
  fault: Fault | null;
}

/** Differs from step to step, so that an item that comes back is shuffled anew. */
export function seedOfStep(round: Round, step: number): string {
  return `${round.id}/${step}`;
}

export function replyChoices(turn: Turn, seed: string): Choice[] {
  const choices = turn.options.map(({ id, text, quality, fault }) => ({
    id,
    text,
    right: quality === 'good',
    fault,
  }));
  return shuffled(choices, seed);
}

export function chosenReply(turn: Turn, answer: Pick<Answer, 'choice'> | undefined): Reply | undefined {
  return turn.options.find((reply) => reply.id === answer?.choice);
}

export function verbChoices({ correctVerb, distractors }: Collocation, seed: string): Choice[] {
  return textChoices(correctVerb, distractors, seed);
}

export function statementChoices(pair: RegisterPair, seed: string): Choice[] {
  return textChoices(sidesOf(pair).answer, pair.distractors, seed);
}

function textChoices(answer: string, distractors: readonly string[], seed: string): Choice[] {
  return shuffled([answer, ...distractors], seed).map((text) => ({
    id: hashOf(text).toString(36),
    text,
    right: text === answer,
    fault: null,
  }));
}
