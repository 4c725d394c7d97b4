import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forAll } from '../../../../../packages/core/test/properties';
import {
  allDone,
  answered,
  FREE,
  itemsOf,
  missed,
  openRound,
  recordsOf,
} from '../../../test/sample-progress';
import { isDone, moduleShare } from './completion';

const [module] = FREE.modules;

test('an activity gets its tick when all its items are answered, right or not', () => {
  const talk = FREE.activities.get('free.talk');
  expect(isDone(talk, recordsOf(answered('free.talk.1'), answered('gone.1')))).toBe(false);
  expect(isDone(talk, recordsOf(answered('free.talk.1'), missed('free.talk.2')))).toBe(true);
});

test("a module's bar grows with each item, in any order, from 0 to exactly 1", () => {
  const items = itemsOf('free');
  forAll([fc.shuffledSubarray(items, { minLength: items.length })], (order) => {
    const shareAfter = (count) => moduleShare(module, recordsOf(order.slice(0, count).flatMap(allDone)));
    order.forEach((_, count) => expect(shareAfter(count + 1)).toBeGreaterThan(shareAfter(count)));
    expect([shareAfter(0), shareAfter(order.length)]).toEqual([0, 1]);
  });
});

test('each activity weighs the same', () => {
  expect(['free.card', 'free.verb'].map((prefix) => moduleShare(module, recordsOf(allDone(prefix))))).toEqual(
    [0.25, 0.25],
  );
});

test('a replay with a miss does not lower the bar', () => {
  expect(
    moduleShare(
      module,
      recordsOf(allDone('free'), missed('free.talk.1'), openRound('free.talk', itemsOf('free.talk'))),
    ),
  ).toBe(1);
});
