import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyChange } from '../../test/changes';
import { forAll } from '../../test/properties';
import { after, START } from '../../test/samples';
import { clampedToServerTime, keyOf, nextStamp, supersedes, versionOf } from './merge';
import { audioSpeedOf, INITIAL_PREFERENCES } from './records';

const profile = (second, fields = {}) => ({
  collection: 'profile',
  record: { ...INITIAL_PREFERENCES, ...fields, updatedAt: after(second).toISOString() },
});
const bothWays = (a, b) => [supersedes(a, b), supersedes(b, a)];

describe('merging', () => {
  const device = fc.array(anyChange, { maxLength: 20, size: 'max' });

  function merge(...devices) {
    const held = new Map();
    for (const change of devices.flat()) {
      const address = `${change.collection}/${keyOf(change)}`;
      if (supersedes(change, held.get(address))) held.set(address, change);
    }
    return [...held.keys()].sort().map((address) => held.get(address));
  }

  test('is commutative', () => forAll([device, device], (a, b) => expect(merge(a, b)).toEqual(merge(b, a))));

  test('is associative', () => {
    forAll([device, device, device], (a, b, c) =>
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c))),
    );
  });

  test('is idempotent', () => forAll([device], (a) => expect(merge(a, a)).toEqual(merge(a))));

  test('lets the later stamp win, by as little as a millisecond', () => {
    expect(bothWays(profile(0.001), profile(0, { level: 'B2' }))).toEqual([true, false]);
  });

  test('breaks a tie the same way in whatever order a database returns the fields', () => {
    forAll([anyChange], (change) => {
      const record = Object.fromEntries(Object.entries(change.record).reverse());
      expect(versionOf({ ...change, record })).toBe(versionOf(change));
    });
  });

  test("lets a day's larger count win", () => {
    const day = (rounds) => ({ collection: 'streak', record: { day: '2027-01-07', rounds } });
    expect(bothWays(day(10), day(9))).toEqual([true, false]);
  });

  test('never replaces a result', () => {
    const result = (overallPct) => ({ collection: 'simulationResults', record: { id: 'a', overallPct } });
    expect(bothWays(result(100), result(40))).toEqual([false, false]);
  });
});

describe('a stamp', () => {
  test('is the time, but rises even when the clock was set back', () => {
    expect(nextStamp(START, undefined)).toBe(START.toISOString());
    forAll([fc.integer({ min: -9, max: 9 })], (second) => {
      expect(nextStamp(after(second), START.toISOString())).toBe(
        after(second > 0 ? second : 0.001).toISOString(),
      );
    });
  });

  test("is pulled back when it is more than 5 minutes ahead of the server's clock", () => {
    const inTime = profile(300);
    expect(clampedToServerTime(inTime, START)).toBe(inTime);
    expect(clampedToServerTime(profile(300.001), START)).toEqual(profile(0));
  });
});

test('a new profile aims at 3 rounds a day, and its level sets the audio speed until one is chosen', () => {
  expect(INITIAL_PREFERENCES).toMatchObject({ dailyGoal: 3, onboarded: false, reminderTime: null });
  const speeds = [{ level: 'B1' }, { level: 'B2' }, { level: 'B1', audioSpeed: 'normal' }].map((fields) =>
    audioSpeedOf(profile(0, fields).record),
  );
  expect(speeds).toEqual(['slow', 'normal', 'normal']);
});
