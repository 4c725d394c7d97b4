import {
  afterChoice,
  ascending,
  dayOf,
  hashOf,
  inPracticeOrder,
  isMistakeDue,
  READ_AND_PICK,
  reduceRound,
  replyChoices,
  reschedule,
  reviewQueue,
  shuffled,
  startDialogueRound,
  statementChoices,
  takeRound,
  verbChoices,
  type Answer,
  type CardState,
  type Choice,
  type Day,
  type Dialogue,
  type Fault,
  type ItemResult,
  type Rating,
  type Round,
} from '@stationsklar/core';
import type { Course } from '@stationsklar/server/modules/authoring/course';
import { flattenCourse } from '@stationsklar/server/modules/authoring/flatten-course';

const DOMINANT_FAULT: Fault = 'incomplete';
/** The chance to get a new item right, on the first day and on the last. */
const SKILL = { first: 0.15, last: 0.65 };
const RECALL = 0.85;

const isTempting = ({ fault }: Choice): boolean => fault === DOMINANT_FAULT;

/** Answers by seeded chance and keeps her records by the app's own rules. */
export interface SimulatedLearner {
  cardStates: Record<string, CardState>;
  itemResults: Record<string, ItemResult>;
  roundsByDay: Record<Day, number>;
  /** The next seeded number from 0 to 1. */
  draw(): number;
  /** `experience` runs from 0 on her first day to 1 on her last. */
  sitDown(at: Date, msPerAnswer: number, experience: number): void;
  reviewCards(which: 'due' | 'unseen'): void;
  practise(itemIds: string[]): void;
  practiseMistakes(): void;
  talk(dialogue: Dialogue, steps: number): Round;
}

export function createLearner(course: Course, seed: string): SimulatedLearner {
  const { flashcards, collocations, registerPairs, dialogues } = flattenCourse(course);
  const cardIds = flashcards.map(({ id }) => id);
  const choicesById = new Map<string, Choice[]>([
    ...collocations.map((item) => [item.id, verbChoices(item, seed)] as const),
    ...registerPairs.map((pair) => [pair.id, statementChoices(pair, seed)] as const),
    ...dialogues.flatMap(({ turns }) => turns).map((turn) => [turn.id, replyChoices(turn, seed)] as const),
  ]);
  const cardStates: SimulatedLearner['cardStates'] = {};
  const itemResults: SimulatedLearner['itemResults'] = {};
  const roundsByDay: SimulatedLearner['roundsByDay'] = {};
  let sitting = { now: new Date(0), day: '', msPerAnswer: 0, skill: 0 };
  let draws = 0;

  const nextSeed = (): string => `${seed}-${(draws += 1)}`;
  const draw = (): number => hashOf(nextSeed()) / 2 ** 32;
  const stamp = (): string =>
    (sitting.now = new Date(sitting.now.getTime() + sitting.msPerAnswer)).toISOString();
  const countRound = (): number => (roundsByDay[sitting.day] = (roundsByDay[sitting.day] ?? 0) + 1);

  function answer(itemId: string, isRight: boolean): Answer {
    const fitting = shuffled(choicesById.get(itemId) ?? [], nextSeed()).filter(
      ({ right }) => right === isRight,
    );
    const choice = fitting.find(isTempting) ?? fitting[0];
    if (!choice) throw new Error(`${itemId} needs a right and a wrong choice.`);
    itemResults[itemId] = {
      itemId,
      ...afterChoice(itemResults[itemId], choice, sitting.day),
      updatedAt: stamp(),
    };
    return { choice: choice.id, right: isRight };
  }

  function rate(cardId: string): void {
    const lapse: Rating = draw() < 0.5 ? 'again' : 'hard';
    const schedule = reschedule(cardStates[cardId], draw() < RECALL ? 'good' : lapse, sitting.day);
    cardStates[cardId] = { cardId, ...schedule, updatedAt: stamp() };
  }

  function drill(candidates: string[], work: (itemId: string) => void): void {
    takeRound(candidates).forEach(work);
    if (candidates.length > 0) countRound();
  }

  return {
    cardStates,
    itemResults,
    roundsByDay,
    draw,
    sitDown(now, msPerAnswer, experience) {
      sitting = {
        now,
        day: dayOf(now),
        msPerAnswer,
        skill: SKILL.first + (SKILL.last - SKILL.first) * experience,
      };
    },
    reviewCards: (which) => drill(reviewQueue(cardIds, cardStates, sitting.day)[which], rate),
    // With tips and without a clock she misses half as much.
    practise: (itemIds) =>
      drill(inPracticeOrder(itemIds, itemResults, nextSeed()), (id) =>
        answer(id, draw() < (1 + sitting.skill) / 2),
      ),
    practiseMistakes() {
      const due = Object.values(itemResults).filter((result) => isMistakeDue(result, sitting.day));
      drill(
        due.map(({ itemId }) => itemId),
        (id) => answer(id, draw() < RECALL),
      );
    },
    talk(dialogue, steps) {
      const type = dialogue.kind === 'guided' ? 'conversation' : 'simulation';
      let round = startDialogueRound(nextSeed(), dialogue, READ_AND_PICK, sitting.now);
      const known = shuffled(round.itemIds, round.id)
        .sort(ascending((id) => Number(choicesById.get(id)?.some(isTempting))))
        .slice(0, round.itemIds.length * sitting.skill + draw());
      for (const [step, id] of round.itemIds.slice(0, steps).entries()) {
        round = reduceRound(
          round,
          { type: 'answered', step, answer: answer(id, known.includes(id)) },
          type,
          sitting.now,
        );
      }
      if (round.finishedAt) countRound();
      return round;
    },
  };
}
