import fc from 'fast-check';
import { COLLECTION_NAMES, COLLECTIONS } from '../src';
import { nthDay } from './properties';
import { after, START } from './samples';

// Few keys and few stamps, so that conflicts and ties are the rule.
const id = fc.constantFrom('a', 'b');
const day = fc.nat(1).map(nthDay);
const updatedAt = fc.nat(1).map((second) => after(second).toISOString());
const none = fc.constant(null);

const RECORDS = {
  cardStates: fc.record({
    cardId: id,
    ease: fc.constant(2.5),
    intervalDays: fc.nat(365),
    dueAt: day,
    lapses: fc.nat(9),
    updatedAt,
  }),
  activityProgress: fc.record({
    activityId: id,
    activityType: fc.constant('flashcards'),
    position: fc.nat(9),
    completed: fc.boolean(),
    updatedAt,
  }),
  itemResults: fc.record({
    itemId: id,
    choice: fc.string(),
    fault: none,
    lastMissedOn: fc.option(day),
    rightOn: fc.uniqueArray(day),
    updatedAt,
  }),
  profile: fc.record({ level: fc.constantFrom('B1', 'B2'), examDate: fc.option(day), updatedAt }),
  streak: fc.record({ day, rounds: fc.integer({ min: 1, max: 120 }) }),
  simulationResults: id.map((id) => ({
    id,
    dialogueId: 'exam',
    scores: { content: 50, register: 50, clarity: 50 },
    overallPct: 50,
    durationSec: 60,
    createdAt: START.toISOString(),
  })),
};

export const anyChange = fc.oneof(
  ...COLLECTION_NAMES.map((collection) =>
    RECORDS[collection].map((record) => ({
      collection,
      record: COLLECTIONS[collection].schema.parse(record),
    })),
  ),
);
