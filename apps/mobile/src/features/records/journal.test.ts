import { describe, expect, test, vi } from 'vitest';
import { card } from '../../../../server/test/records';
import { createCardIds, openRecords, rateCards } from '../../../test/learning';
import { COMPACTION_THRESHOLD } from './journal';

const now = () => new Date('2027-01-08T10:00:00Z');
const VALID_CARD = card('valid');
const INVALID_CARD = card('invalid', { ease: 'high' });
const EMPTY_JOURNAL = {
  changes: [],
  queue: [],
  queueEmptyAtMs: 0,
  cursor: '42',
  clockOffsetMs: 0,
  entitlements: [],
};

const toChange = (record) => ({ collection: 'cardStates', record });
const rateOneCard = (learner) => rateCards({ learner, now }, ['other']);

async function openWithEntries(entries) {
  const learner = await openRecords(now);
  for (const [name, content] of Object.entries(entries)) await learner.data.writeEntry(name, content);
  return learner.reopen();
}

function readQuarantine({ files }) {
  const quarantineFiles = [...files.entries].filter(([path]) => path.includes('/quarantine/'));
  return quarantineFiles.flatMap(([, content]) => JSON.parse(content).data);
}

describe.each([
  ['a snapshot', { journal: EMPTY_JOURNAL, cardStates: [INVALID_CARD, VALID_CARD] }],
  ['the journal', { journal: { ...EMPTY_JOURNAL, changes: [INVALID_CARD, VALID_CARD].map(toChange) } }],
])('an invalid record in %s', (_location, entries) => {
  test('does not block the valid records', async () => {
    const learner = await openWithEntries(entries);
    expect(learner.getState().cardStates).toEqual({ valid: VALID_CARD });
  });

  test.each([1, COMPACTION_THRESHOLD])(
    'is quarantined unchanged by a save of %i changes',
    async (changeCount) => {
      const learner = await openWithEntries(entries);
      await rateCards({ learner, now }, createCardIds(changeCount));
      expect(readQuarantine(learner)).toEqual([toChange(INVALID_CARD)]);
    },
  );

  test('is not overwritten while the quarantine write fails', async () => {
    const learner = await openWithEntries(entries);
    const expected = new Map(learner.storage.entries);
    vi.spyOn(learner.files, 'write').mockRejectedValue(new Error('ENOSPC'));
    await rateOneCard(learner);
    expect(learner.records.saveFailed.getState()).toBe(true);
    expect(learner.storage.entries).toEqual(expected);
  });

  test('resets the cursor', async () => {
    const learner = await openWithEntries(entries);
    await rateOneCard(learner);
    expect((await learner.reopen()).getState().cursor).toBeNull();
  });

  test('does not reset the cursor again at the next launch', async () => {
    const learner = await openWithEntries(entries);
    learner.records.applyResponse({ cursor: '43' });
    await learner.records.save();
    expect((await learner.reopen()).getState().cursor).toBe('43');
  });
});

test('a second quarantine keeps the records of the first', async () => {
  const learner = await openWithEntries({ cardStates: [INVALID_CARD] });
  await rateOneCard(learner);
  await learner.data.writeEntry('cardStates', [null]);
  await rateOneCard(await learner.reopen());
  expect(readQuarantine(learner)).toEqual([INVALID_CARD, null].map(toChange));
});

test.each([
  ['changes', [{ collection: 'notes', record: {} }]],
  ['queue', ['notes/a']],
])('opening rejects an unknown collection in journal.%s', async (field, value) => {
  await expect(openWithEntries({ journal: { ...EMPTY_JOURNAL, [field]: value } })).rejects.toThrow(field);
});
