import {
  addDays,
  evaluate,
  preferencesSchema,
  startOfDay,
  unpackChanges,
  type Change,
  type Day,
  type SimulationResult,
} from '@stationsklar/core';
import type { Course } from '@stationsklar/server/modules/authoring/course';
import { addHours } from 'date-fns/addHours';
import { createLearner } from './history-learner';

export interface HistoryOptions {
  /** How far the history reaches back, today and the days off included. At least 2. */
  days: number;
  /** How many simulations were saved. */
  results: number;
  today: Day;
  seed?: string;
}

const DAYS_TO_EXAM = 32;
const CURRENT_STREAK = 9;
const SHARE_OF_DAYS_OFF = 0.2;
const MS_PER_ANSWER = 40_000;

/** The records of a learner who works through the course and gets better. The same options give the same records. */
export function historyOf(
  course: Course,
  { days, results, today, seed = 'history' }: HistoryOptions,
): Change[] {
  const learner = createLearner(course, seed);
  const lessons = lessonsOf(course);
  const exams = course.cases.flatMap(({ parts }) => parts);
  const pastDays = Array.from({ length: days - 1 }, (_, index) => days - 1 - index)
    .filter((ago) => (ago <= CURRENT_STREAK ? ago < CURRENT_STREAK : learner.draw() > SHARE_OF_DAYS_OFF))
    .map((ago) => addDays(today, -ago));

  const simulationResults: SimulationResult[] = [];
  for (const [index, day] of pastDays.entries()) {
    const share = (index + 1) / pastDays.length;
    learner.sitDown(addHours(startOfDay(day), 12), MS_PER_ANSWER, share);
    learner.reviewCards('due');
    learner.reviewCards(index % 3 === 0 ? 'unseen' : 'due');
    learner.practiseMistakes();
    learner.practise(lessons.shift() ?? []);
    while (simulationResults.length < Math.floor(results * share)) {
      const exam = nth(exams, simulationResults.length);
      simulationResults.push(evaluate(exam, learner.talk(exam, exam.turns.length)));
    }
  }

  // Today's answers fall on midnight, so that no stamp lies in the future.
  learner.sitDown(startOfDay(today), 0, 1);
  learner.practise(lessons.shift() ?? nth(lessonsOf(course), 0));
  const conversations = course.modules.flatMap(({ content }) => content.dialogues);
  const open = nth(
    conversations,
    conversations.filter(({ turns }) => turns.some(({ id }) => id in learner.itemResults)).length,
  );
  const round = learner.talk(open, Math.floor(open.turns.length / 2));
  const updatedAt = round.startedAt;

  return unpackChanges({
    profile: preferencesSchema.parse({ level: 'B2', examDate: addDays(today, DAYS_TO_EXAM), updatedAt }),
    cardStates: Object.values(learner.cardStates),
    itemResults: Object.values(learner.itemResults),
    activityProgress: [
      {
        activityId: open.id,
        activityType: 'conversation',
        position: round.answers.length,
        completed: false,
        round,
        updatedAt,
      },
    ],
    simulationResults,
    streak: { days: learner.roundsByDay },
  });
}

const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id);

/** Starts over at the end of the list. */
function nth<T>(items: T[], index: number): T {
  const item = items[index % items.length];
  if (!item) throw new Error('A history needs a course with conversations and exams.');
  return item;
}

/** The items of each round, in the order of the course. A module's collocations take two rounds. */
function lessonsOf({ modules }: Course): string[][] {
  return modules.flatMap(({ content: { collocations, registerPairs, dialogues } }) =>
    [collocations, registerPairs, collocations, ...dialogues.map(({ turns }) => turns)].map(idsOf),
  );
}
