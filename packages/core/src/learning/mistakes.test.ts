import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { forAll, nthDay } from '../../test/properties';
import { after } from '../../test/samples';
import { afterChoice, faultPatterns, inPracticeOrder, isMistakeDue, isOpenMistake } from './mistakes';

const RIGHT = { id: 'good', right: true, fault: null };
const WRONG = { id: 'unclear', right: false, fault: 'jargon' };
const history = (...answers) =>
  answers.reduce((previous, [choice, day]) => afterChoice(previous, choice, nthDay(day)), undefined);

describe('a mistake', () => {
  test('keeps the last choice, its fault and its day', () => {
    expect(history([RIGHT, 0], [WRONG, 1])).toEqual({
      choice: 'unclear',
      fault: 'jargon',
      lastMissedOn: nthDay(1),
      rightOn: [],
    });
    expect(history([WRONG, 0], [RIGHT, 1])).toEqual({
      choice: 'good',
      fault: null,
      lastMissedOn: nthDay(0),
      rightOn: [nthDay(1)],
    });
  });

  test('is due at once, rests for the day once it is put right, and returns the day after', () => {
    expect(isMistakeDue(history([WRONG, 0]), nthDay(0))).toBe(true);
    const putRight = history([WRONG, 0], [RIGHT, 0], [RIGHT, 0]);
    expect([0, 1].map((day) => isMistakeDue(putRight, nthDay(day)))).toEqual([false, true]);
  });

  test('stays open until it was right on two different days since the last miss', () => {
    forAll(
      [fc.array(fc.tuple(fc.constantFrom(RIGHT, RIGHT, WRONG), fc.nat(3)), { minLength: 1 })],
      (answers) => {
        const lastMiss = answers.findLastIndex(([choice]) => !choice.right);
        const rightDays = new Set(answers.slice(lastMiss + 1).map(([, day]) => day));
        const result = history(...answers);
        expect(isOpenMistake(result)).toBe(lastMiss >= 0 && rightDays.size < 2);
        expect(result.rightOn.length).toBeLessThanOrEqual(2);
      },
    );
  });
});

test('practice takes new items first, then mistakes, then what was answered longest ago', () => {
  const result = (choice, second) => ({ ...history([choice, 0]), updatedAt: after(second).toISOString() });
  const results = { recent: result(RIGHT, 2), old: result(RIGHT, 1), missed: result(WRONG, 3) };
  forAll([fc.string()], (seed) => {
    expect(inPracticeOrder(['recent', 'old', 'missed', 'new'], results, seed)).toEqual([
      'new',
      'missed',
      'old',
      'recent',
    ]);
  });
});

test.each([
  ['11 replies are too few', { jargon: 11 }, []],
  ['12 replies are enough', { jargon: 3, none: 9 }, ['3 jargon']],
  ['a fault must occur three times', { jargon: 2, tone: 2, none: 8 }, []],
  ['the most frequent comes first', { jargon: 3, tone: 5, none: 4 }, ['5 tone', '3 jargon']],
  ['only the latest 60 count', { jargon: 30, tone: 4, none: 57 }, ['3 tone']],
])('patterns: %s', (_rule, countsOldestFirst, expected) => {
  const replies = Object.entries(countsOldestFirst)
    .flatMap(([fault, count]) => Array(count).fill(fault === 'none' ? null : fault))
    .map((fault, second) => ({ fault, updatedAt: after(second).toISOString() }));
  expect(faultPatterns(replies).map(({ fault, results }) => `${results.length} ${fault}`)).toEqual(expected);
});
