import { expect, test } from 'vitest';
import {
  allDone,
  answered,
  FREE,
  itemsOf,
  missed,
  openRound,
  PREMIUM,
  recordsOf,
  TODAY,
} from '../../../test/sample-progress';
import { mistakesOf, patternsOf } from './mistakes';

test('mistakes come oldest first; one put right today rests, and one put right twice is gone', () => {
  const records = recordsOf(
    missed('free.verb.1', { second: 2 }),
    missed('free.talk.1', { second: 1, rightOn: ['2027-01-06'] }),
    missed('free.talk.2', { rightOn: [TODAY] }),
    missed('free.pair.1', { rightOn: ['2027-01-05', '2027-01-06'] }),
    answered('paid.verb.1'),
  );
  expect(mistakesOf(PREMIUM, records, TODAY)).toEqual({ due: ['free.talk.1', 'free.verb.1'], resting: 1 });
  expect(mistakesOf(PREMIUM, records, '2027-01-08')).toEqual({
    due: ['free.talk.2', 'free.talk.1', 'free.verb.1'],
    resting: 0,
  });
});

test('removed and locked items are left out', () => {
  const records = recordsOf(missed('gone.1'), missed('paid.verb.1'));
  expect(mistakesOf(FREE, records, TODAY).due).toEqual([]);
  expect(mistakesOf(PREMIUM, records, TODAY).due).toEqual(['paid.verb.1']);
});

test('a simulation gives its mistakes away only once it is over', () => {
  const dueWith = (fields) =>
    mistakesOf(
      PREMIUM,
      recordsOf(missed('case.exam1.1'), openRound('case.exam1', itemsOf('case.exam1'), fields)),
      TODAY,
    ).due;
  expect(dueWith({})).toEqual([]);
  expect(dueWith({ round: { finishedAt: '2027-01-07T10:00:00.000Z' } })).toEqual(['case.exam1.1']);
  expect(dueWith({ round: null, completed: true })).toEqual(['case.exam1.1']);
});

test('a pattern needs twelve replies, to which drills do not count', () => {
  const tenReplies = itemsOf('case').map((id) => missed(id));
  expect(patternsOf(PREMIUM, recordsOf(tenReplies, allDone('free.verb'), allDone('free.pair')))).toEqual([]);
  expect(patternsOf(PREMIUM, recordsOf(tenReplies, allDone('free.talk')))).toMatchObject([
    { fault: 'jargon' },
  ]);
});
