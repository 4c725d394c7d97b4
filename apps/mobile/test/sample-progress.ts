import { INITIAL_PREFERENCES } from '@stationsklar/core';
import { after } from '../../../packages/core/test/samples';
import { catalogOf } from '../src/features/course/catalog';
import { NO_RECORDS, withChanges } from '../src/features/records/records-state';
import { LISTING } from './memory-course';

export const TODAY = '2027-01-07';
export const FREE = { ...catalogOf(LISTING), hasPremium: false };
export const PREMIUM = { ...FREE, hasPremium: true };

export const recordsOf = (...changes) => withChanges(NO_RECORDS, changes.flat());
export const itemsOf = (prefix) => [...FREE.activityOfItem.keys()].filter((id) => id.startsWith(prefix));

const change = (collection, { second = 0, ...record }) => ({
  collection,
  record: { ...record, updatedAt: after(second).toISOString() },
});

export const answered = (itemId, fields = {}) =>
  change('itemResults', {
    itemId,
    choice: 'good',
    fault: null,
    lastMissedOn: null,
    rightOn: [TODAY],
    ...fields,
  });
export const missed = (itemId, fields = {}) =>
  answered(itemId, { fault: 'jargon', lastMissedOn: TODAY, rightOn: [], ...fields });
export const cardDue = (cardId, dueAt) =>
  change('cardStates', { cardId, dueAt, ease: 2.5, intervalDays: 1, lapses: 0 });
export const examOn = (examDate) => change('profile', { ...INITIAL_PREFERENCES, examDate });

/** Everything under the prefix is answered right, and none of its cards is due. */
export const allDone = (prefix) =>
  itemsOf(prefix).map((id) => (id.includes('.card.') ? cardDue(id, '2027-02-01') : answered(id)));

export const openRound = (activityId, itemIds, fields = {}) =>
  change('activityProgress', {
    activityId,
    position: 0,
    completed: false,
    round: { itemIds, answers: [], finishedAt: null },
    ...fields,
  });
