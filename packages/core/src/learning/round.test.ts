import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { forAll } from '../../test/properties';
import { after, idsOf, sampleDialogue, START } from '../../test/samples';
import { activityProgressSchema } from '../sync/records';
import {
  firstAnswers,
  msLeft,
  READ_AND_PICK,
  reduceRound,
  roundsFor,
  startDialogueRound,
  startRound,
  takeRound,
} from './round';

const answered = (step, right = true) => ({
  type: 'answered',
  step,
  answer: { choice: `choice ${step}`, right },
});
const drill = (...itemIds) => startRound('round', itemIds, START);
const play = (round, rights, type = 'collocations') =>
  rights.reduce(
    (state, right) => reduceRound(state, answered(state.answers.length, right), type, after(1)),
    round,
  );

describe('a drill', () => {
  test.each([
    [0, 0],
    [7, 7],
    [12, 12],
    [13, 10],
    [40, 10],
  ])('takes of %i items the first %i', (count, taken) => {
    expect(takeRound(idsOf(count))).toEqual(idsOf(taken));
  });

  test('takes as many rounds as were foretold', () => {
    for (let count = 1; count <= 60; count += 1)
      expect(roundsFor(count)).toBe(1 + roundsFor(count - takeRound(idsOf(count)).length));
    expect(roundsFor(0)).toBe(0);
  });

  test.each(['flashcards', 'collocations', 'register', 'mistakes'])(
    'of %s brings a missed item back once, at the end',
    (type) => {
      const round = play(drill('a', 'b'), [false, true, false], type);
      expect(round).toMatchObject({ itemIds: ['a', 'b', 'a'], finishedAt: after(1).toISOString() });
      expect(firstAnswers(round)).toMatchObject([
        { itemId: 'a', right: false },
        { itemId: 'b', right: true },
      ]);
    },
  );

  test('takes a double tap as one answer, and never as the next', () => {
    const round = play(drill('a', 'b'), [true]);
    expect(reduceRound(round, answered(0), 'collocations', after(1))).toBe(round);
  });

  test('skips removed items, and ends if nothing else is left', () => {
    const round = play(drill('a', 'b', 'c'), [false, true]);
    const without = (...itemIds) =>
      reduceRound(round, { type: 'itemsRemoved', itemIds }, 'collocations', after(2));
    expect(without('a')).toMatchObject({
      itemIds: ['b', 'c'],
      answers: [{ choice: 'choice 1' }],
      finishedAt: null,
    });
    expect(without('a', 'c').finishedAt).toBe(after(2).toISOString());
    expect(without('other')).toBe(round);
  });

  test('keeps each answer with its item through any taps, removals and restarts', () => {
    const move = fc.oneof(
      { weight: 6, arbitrary: fc.record({ lag: fc.constantFrom(0, 0, 0, 1, -1), right: fc.boolean() }) },
      { weight: 1, arbitrary: fc.record({ removed: fc.subarray(idsOf(6), { maxLength: 2 }) }) },
    );
    forAll([fc.array(move, { maxLength: 30, size: 'max' })], (moves) => {
      let round = drill(...idsOf(6));
      for (const { lag, right, removed } of moves) {
        const step = round.answers.length - lag;
        const event = removed
          ? { type: 'itemsRemoved', itemIds: removed }
          : { type: 'answered', step, answer: { choice: round.itemIds[step], right } };
        round = activityProgressSchema.shape.round.parse(
          JSON.parse(JSON.stringify(reduceRound(round, event, 'collocations', START))),
        );
      }
      const missed = firstAnswers(round)
        .filter(({ right }) => !right)
        .map(({ itemId }) => itemId);
      expect(round.answers.map(({ choice }) => choice)).toEqual(round.itemIds.slice(0, round.answers.length));
      expect(round.itemIds).toEqual([...new Set(round.itemIds), ...missed]);
      expect(round.finishedAt !== null).toBe(round.answers.length === round.itemIds.length);
    });
  });
});

describe('a dialogue', () => {
  const started = (timeLimitSec) =>
    startDialogueRound('round', sampleDialogue('talk', 2, { timeLimitSec }), READ_AND_PICK, START);
  const timed = (event, second) => reduceRound(started(300), event, 'simulation', after(second));

  test.each(['conversation', 'simulation'])('as a %s repeats no turn', (type) => {
    expect(play(started(null), [false, false], type)).toMatchObject({
      itemIds: ['talk.1', 'talk.2'],
      revision: 'r1',
      finishedAt: after(1).toISOString(),
    });
  });

  test('counts down to a stored deadline, or not at all', () => {
    expect([0, 120, 9000].map((second) => msLeft(started(300), after(second)))).toEqual([
      300_000, 180_000, 0,
    ]);
    expect(msLeft(started(null), after(9000))).toBe(Infinity);
  });

  test('takes an answer only before the deadline', () => {
    expect(timed(answered(0), 299.999).answers).toHaveLength(1);
    expect(timed(answered(0), 300).answers).toHaveLength(0);
  });

  test('ends at its deadline, however late the app comes back', () => {
    expect(timed({ type: 'clockChecked' }, 299).finishedAt).toBeNull();
    expect(timed({ type: 'clockChecked' }, 9000).finishedAt).toBe(after(300).toISOString());
  });

  test('gives speaking time back, also across the deadline, but never reopens', () => {
    const spoke = { type: 'spoke', ms: 20_000 };
    expect(timed(spoke, 310)).toMatchObject({ deadline: after(320).toISOString(), finishedAt: null });
    const over = timed({ type: 'clockChecked' }, 300);
    expect(reduceRound(over, spoke, 'simulation', after(310))).toBe(over);
  });
});
