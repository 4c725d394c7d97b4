import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyChange } from '../../test/changes';
import { forAll } from '../../test/properties';
import { keyOf } from '../sync/merge';
import { packChanges, unpackChanges } from './sync';

test('any changes come out of a sync body as they went in', () => {
  forAll(
    [fc.uniqueArray(anyChange, { selector: (change) => change.collection + keyOf(change) })],
    (changes) => {
      const body = JSON.parse(JSON.stringify(packChanges(changes)));
      expect(new Set(unpackChanges(body))).toEqual(new Set(changes));
    },
  );
});

test('active days travel as rounds per day', () => {
  expect(packChanges([{ collection: 'streak', record: { day: '2027-01-07', rounds: 2 } }])).toEqual({
    cardStates: [],
    activityProgress: [],
    itemResults: [],
    simulationResults: [],
    streak: { days: { '2027-01-07': 2 } },
    profile: null,
  });
});
