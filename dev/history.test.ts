import { COLLECTIONS, faultPatterns, keyOf, packChanges, startOfDay, streakOf } from '@stationsklar/core';
import { readDraft } from '@stationsklar/server/modules/authoring/load-course';
import { expect, test } from 'vitest';
import { historyOf } from './history';
import { CONTENT_DIR } from './server/backend';

const { course } = await readDraft(CONTENT_DIR);
const today = '2027-01-07';
const meanOf = (results) => results.reduce((sum, { overallPct }) => sum + overallPct, 0) / results.length;

test.each([
  { days: 42, results: 14 },
  { days: 90, results: 100 },
  { days: 900, results: 1000 },
])('$results results in $days days make a valid history of a learner who improves', ({ days, results }) => {
  const changes = historyOf(course, { days, results, today });
  const { simulationResults, itemResults, activityProgress, streak } = packChanges(changes);

  expect(
    changes.filter(({ collection, record }) => !COLLECTIONS[collection].schema.safeParse(record).success),
  ).toEqual([]);
  expect(new Set(changes.map((change) => change.collection + keyOf(change))).size).toBe(changes.length);
  expect(changes.filter(({ record }) => new Date(record.updatedAt) > startOfDay(today))).toEqual([]);
  expect(simulationResults).toHaveLength(results);
  expect(meanOf(simulationResults.slice(results / 2))).toBeGreaterThan(
    meanOf(simulationResults.slice(0, results / 2)),
  );
  expect(faultPatterns(itemResults)[0].fault).toBe('incomplete');
  expect(activityProgress).toMatchObject([{ completed: false }]);
  expect(streakOf(Object.keys(streak.days), today).current).toBe(9);
});

test('the seed decides the history', () => {
  const withSeed = (seed) => historyOf(course, { days: 14, results: 2, today, seed });
  expect(withSeed('a')).toEqual(withSeed('a'));
  expect(withSeed('a')).not.toEqual(withSeed('b'));
});
