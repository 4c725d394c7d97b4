import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { forAll } from '../../test/properties';
import { after, sampleDialogue, START } from '../../test/samples';
import { CRITERIA } from '../content/dialogue';
import { simulationResultSchema } from '../sync/records';
import { READ_AND_PICK, reduceRound, startDialogueRound } from './round';
import { evaluate, ON_TRACK_PCT, scoreTurns, weakestTurns } from './scoring';

const exam = (id = 'exam') => sampleDialogue(id, 5, { kind: 'exam1', timeLimitSec: 300 });

/** Answers every ten seconds, then lets the clock run out. */
function attempt(choices, { spokenMs = 0 } = {}) {
  const events = [
    ...choices.map((choice, step) => [
      { type: 'answered', step, answer: { choice, right: choice === 'good' } },
      10 * (step + 1),
    ]),
    [{ type: 'clockChecked' }, 9000],
  ];
  return [[{ type: 'spoke', ms: spokenMs }, 0], ...events].reduce(
    (round, [event, second]) => reduceRound(round, event, 'simulation', after(second)),
    startDialogueRound('round', exam(), { ...READ_AND_PICK, speakFirst: spokenMs > 0 }, START),
  );
}

const good = (count) => Array(count).fill('good');

describe('the score', () => {
  const turnsWith = (count, totals) =>
    Array.from({ length: count }, (_, turn) =>
      Object.fromEntries(
        CRITERIA.map((criterion, index) => [criterion, Math.max(0, Math.min(2, totals[index] - 2 * turn))]),
      ),
    );

  test.each([
    [6, [2, 11, 12], 69, false],
    [15, [15, 28, 20], 70, true],
    [11, [15, 15, 16], 70, true],
    [4, [1, 1, 1], 13, false],
  ])('%i turns with %j points give %i per cent; on track: %s', (count, totals, overall, isOnTrack) => {
    const { overallPct } = scoreTurns(turnsWith(count, totals));
    expect([overallPct, overallPct >= ON_TRACK_PCT]).toEqual([overall, isOnTrack]);
  });

  test('every figure is the exact fraction, rounded half up once', () => {
    const points = fc.integer({ min: 0, max: 2 });
    const turn = fc.option(fc.record({ content: points, register: points, clarity: points }));
    forAll([fc.array(turn, { minLength: 1, maxLength: 60, size: 'max' })], (turns) => {
      const { scores, overallPct } = scoreTurns(turns);
      for (const [shown, criteria] of [
        [overallPct, CRITERIA],
        ...CRITERIA.map((name) => [scores[name], [name]]),
      ]) {
        const earned = turns.flatMap((each) => criteria.map((name) => each?.[name] ?? 0));
        const [sum, possible] = [earned.reduce((a, b) => a + b), 2 * earned.length];
        // shown − ½ ≤ 100 × sum ÷ possible < shown + ½, in whole numbers.
        expect(200 * sum).toBeGreaterThanOrEqual((2 * shown - 1) * possible);
        expect(200 * sum).toBeLessThan((2 * shown + 1) * possible);
      }
    });
  });
});

describe('the evaluation', () => {
  test.each([
    [5, 100, 50],
    [3, 60, 300],
    [2, 40, 300],
    [0, 0, 300],
  ])('%i good replies of 5 give %i per cent in %i seconds', (count, percent, durationSec) => {
    expect(evaluate(exam(), attempt(good(count)))).toMatchObject({
      scores: { content: percent, register: percent, clarity: percent },
      overallPct: percent,
      durationSec,
      spoken: false,
    });
  });

  test('finishing twice makes one result', () => {
    const round = attempt(good(5));
    expect(
      evaluate(exam(), reduceRound(round, { type: 'clockChecked' }, 'simulation', after(99_000))),
    ).toEqual(evaluate(exam(), round));
  });

  test('a spoken attempt is marked, and its speaking time is not counted', () => {
    expect(evaluate(exam(), attempt(good(5), { spokenMs: 8000 }))).toMatchObject({
      spoken: true,
      durationSec: 42,
      overallPct: 100,
    });
  });

  test('a result carries the words of its turns', () => {
    expect(evaluate(exam(), attempt(['ok'])).turns.slice(0, 2)).toMatchObject([
      { partnerLine: 'Frage 1', chosen: { text: 'Knappe Antwort 1' }, best: { text: 'Gute Antwort 1' } },
      { partnerLine: 'Frage 2', chosen: null },
    ]);
  });

  test('a result can be stored even if an edit has replaced every turn', () => {
    const result = evaluate(exam('rewritten'), attempt(good(5)));
    expect(simulationResultSchema.parse(result)).toEqual(result);
  });

  test('a running attempt has none', () => {
    expect(() => evaluate(exam(), startDialogueRound('round', exam(), READ_AND_PICK, START))).toThrow(
      'finished',
    );
  });

  test.each([
    [good(5), []],
    [
      ['ok', 'good', 'unclear', 'good', 'good'],
      [3, 1],
    ],
    [
      ['ok', 'unclear', 'ok', 'good'],
      [5, 2, 1],
    ],
  ])('the weakest turns of %j are %j', (choices, steps) => {
    expect(weakestTurns(evaluate(exam(), attempt(choices)).turns).map(({ step }) => step)).toEqual(steps);
  });
});
