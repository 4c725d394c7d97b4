import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forAll, nthDay } from '../../test/properties';
import { streakOf } from './streak';

const TODAY = nthDay(0);

test.each([
  ['no active day gives 0', [], 0, 0],
  ['the first day gives 1', [0], 1, 1],
  ['a day after yesterday adds 1', [-2, -1, 0], 3, 3],
  ['it holds while today is still open', [-2, -1], 2, 2],
  ['it shows 0 once the last day is before yesterday', [-3, -2], 0, 2],
  ['it starts at 1 after a gap', [-4, -3, -2, 0], 1, 3],
  ["another device's day closes the gap", [-2, 0, -1], 3, 3],
  ['a day from a time zone further east counts', [-1, 0, 1], 3, 3],
  ['a day from a clock that ran far ahead does not freeze it', [-2, -1, 0, 300], 3, 3],
  ['nor does such a day keep it alive', [-5, 300], 0, 1],
])('%s', (_rule, days, current, longest) => {
  expect(streakOf(days.map(nthDay), TODAY)).toMatchObject({ current, longest });
});

test('the figures equal a count on the calendar, in whatever order the days came', () => {
  forAll(
    [fc.uniqueArray(fc.integer({ min: -20, max: 0 }), { minLength: 1, maxLength: 18, size: 'max' })],
    (days) => {
      const runUpTo = (day) => (days.includes(day) ? 1 + runUpTo(day - 1) : 0);
      expect(streakOf(days.map(nthDay), TODAY)).toEqual({
        current: runUpTo(0) || runUpTo(-1),
        longest: Math.max(...days.map(runUpTo)),
        lastActiveDate: nthDay(Math.max(...days)),
      });
    },
  );
});
