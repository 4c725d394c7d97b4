import {
  addDays,
  afterChoice,
  packChanges,
  type Change,
  type Flashcard,
  type Reply,
  type Turn,
} from '@stationsklar/core';
import { historyOf } from '../../dev/history';
import { course } from './course';
import { START_TIME, TODAY } from './server';

/** Creates the item result for `reply`, selected in `turn` on the day before TODAY. */
export function createReplyRecord(turn: Turn, reply: Reply): Change {
  const history = afterChoice(undefined, { ...reply, right: reply.quality === 'good' }, addDays(TODAY, -1));
  return {
    collection: 'itemResults',
    record: { itemId: turn.id, ...history, updatedAt: START_TIME.toISOString() },
  };
}

/** Creates the state of a card that is due TODAY. */
export function createDueCardRecord({ id: cardId }: Flashcard, intervalDays: number): Change {
  return {
    collection: 'cardStates',
    record: { cardId, ease: 2.5, intervalDays, dueAt: TODAY, lapses: 0, updatedAt: START_TIME.toISOString() },
  };
}

/** Creates `count` simulation results, oldest first. They cycle through the cases, Part 1 before Part 2. */
export function createSimulationResults(count: number) {
  const history = historyOf(course, { days: 30, results: count, today: TODAY });
  const records = history.filter(({ collection }) => collection === 'simulationResults');
  return { records, results: packChanges(records).simulationResults };
}
