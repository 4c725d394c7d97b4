import {
  COLLECTION_NAMES,
  COLLECTIONS,
  entitlementSchema,
  type Change,
  type Collection,
} from '@stationsklar/core';
import { z } from 'zod';
import type { AccountData } from '../learner/account-data';
import { addressOf, NO_RECORDS, withChanges, type RecordsState } from './records-state';

const COMPACT_AT = 60;

const journalSchema = z.object({
  changes: z.array(z.object({ collection: z.enum(COLLECTION_NAMES), record: z.unknown() })),
  queue: z.array(z.string()),
  cursor: z.string().nullable(),
  clockOffsetMs: z.number(),
  entitlements: z.array(entitlementSchema),
});

const parseChange = (collection: Collection, record: unknown): Change =>
  ({ collection, record: COLLECTIONS[collection].schema.parse(record) }) as Change;

/**
 * On disk each collection has a snapshot, and one small journal holds what changed since, with the queue.
 * So an answer is one atomic write whose size does not grow with the history.
 */
export interface Journal {
  stored: RecordsState;
  note(changes: readonly Change[]): void;
  /** Calls must not overlap. */
  save(state: RecordsState): Promise<void>;
}

export async function openJournal(data: AccountData): Promise<Journal> {
  const readSnapshot = async (collection: Collection): Promise<Change[]> =>
    ((await data.readEntry(collection, z.array(z.unknown()))) ?? []).map((record) =>
      parseChange(collection, record),
    );
  const [journal, ...snapshots] = await Promise.all([
    data.readEntry('journal', journalSchema),
    ...COLLECTION_NAMES.map(readSnapshot),
  ]);

  const recent = new Map<string, Change>();
  const note = (changes: readonly Change[]): void =>
    changes.forEach((change) => recent.set(addressOf(change), change));
  const { changes: journalled = [], ...bookkeeping } = journal ?? {};
  note(journalled.map(({ collection, record }) => parseChange(collection, record)));

  // The journal on disk already holds these changes, so a kill in between loses nothing.
  async function compact(state: RecordsState, changes: readonly Change[]): Promise<void> {
    for (const collection of new Set(changes.map((change) => change.collection))) {
      await data.writeEntry(collection, Object.values(state[collection]));
    }
    for (const change of changes) {
      if (recent.get(addressOf(change)) === change) recent.delete(addressOf(change));
    }
  }

  return {
    stored: withChanges({ ...NO_RECORDS, ...bookkeeping }, [...snapshots.flat(), ...recent.values()]),
    note,
    async save(state) {
      const { queue, cursor, clockOffsetMs, entitlements } = state;
      const changes = [...recent.values()];
      await data.writeEntry('journal', { changes, queue, cursor, clockOffsetMs, entitlements });
      if (changes.length >= COMPACT_AT) await compact(state, changes);
    },
  };
}
