import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forAll } from '../test/properties';
import { hashOf, shuffled } from './random';

// Stored answers, saved rounds and the sync's tie-break hold these numbers. They may never change.
test.each([
  ['', 2872998923],
  ['messen', 3863283500],
  ['Ödem', 3574319467],
  ['0:round/0', 3129579363],
  ['🩺', 3944776486],
])('the hash of "%s" is %i', (text, hash) => expect(hashOf(text)).toBe(hash));

test('a saved round keeps its order in every release', () => {
  expect(shuffled([...'abcdef'], 'round/0').join('')).toBe('fbcead');
});

test('shuffling keeps every item and leaves its input alone', () => {
  forAll([fc.array(fc.integer()), fc.string()], (items, seed) => {
    expect(shuffled(Object.freeze(items), seed).sort()).toEqual([...items].sort());
  });
});

function chiSquare(outcomes, kinds) {
  const counts = new Map();
  for (const outcome of outcomes) counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  expect(counts.size).toBe(kinds);
  const even = outcomes.length / kinds;
  return [...counts.values()].reduce((sum, count) => sum + (count - even) ** 2 / even, 0);
}

const ROUND_IDS = fc.sample(fc.noBias(fc.uuid()), { seed: 2027, numRuns: 7200 });

// Each limit is the value that a fair shuffle exceeds once in a thousand trials.
test.each([
  ['ab', 2, 10.83],
  ['abc', 6, 20.52],
  ['abcd', 24, 49.73],
])('the orders of %s are all %i equally likely', (choices, orders, limit) => {
  const outcomes = ROUND_IDS.map((id) => shuffled([...choices], `${id}/0`).join(''));
  expect(chiSquare(outcomes, orders)).toBeLessThan(limit);
});

test("the right answer's place says nothing about its place in the next step", () => {
  const outcomes = ROUND_IDS.map((id) =>
    [0, 1].map((step) => shuffled([...'abcd'], `${id}/${step}`).indexOf('a')).join(),
  );
  expect(chiSquare(outcomes, 16)).toBeLessThan(37.7);
});
