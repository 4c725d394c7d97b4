import {
  COLLECTION_NAMES,
  COLLECTIONS,
  entitlementSchema,
  hashOf,
  keyOf,
  type Change,
  type Collection,
} from '@stationsklar/core';
import { z } from 'zod';
import { getShardNames, type AccountData } from '../learner/account-data';
import { addressOf, listRecords, NO_RECORDS, withChanges, type RecordsState } from './records-state';

/** The number of changes in the journal at which they are moved into the snapshots. */
export const COMPACTION_THRESHOLD = 60;

const collectionSchema = z.enum(COLLECTION_NAMES);
const rawChangeSchema = z.object({ collection: collectionSchema, record: z.unknown() });
type RawChange = z.infer<typeof rawChangeSchema>;

const journalSchema = z.object({
  changes: z.array(rawChangeSchema),
  queue: z.array(z.templateLiteral([collectionSchema, '/', z.string()])),
  queueEmptyAtMs: z.number(),
  cursor: z.string().nullable(),
  clockOffsetMs: z.number(),
  entitlements: z.array(entitlementSchema),
});

function parseChanges(rawChanges: readonly RawChange[]): { valid: Change[]; invalid: RawChange[] } {
  const valid: Change[] = [];
  const invalid: RawChange[] = [];
  for (const { collection, record } of rawChanges) {
    const parsed = COLLECTIONS[collection].schema.safeParse(record);
    if (parsed.success) valid.push({ collection, record: parsed.data } as Change);
    else invalid.push({ collection, record });
  }
  return { valid, invalid };
}

async function readSnapshot(data: AccountData, collection: Collection): Promise<RawChange[]> {
  const shards = await Promise.all(
    getShardNames(collection).map((name) => data.readEntry(name, z.array(z.unknown()))),
  );
  return shards.flatMap((records) => records ?? []).map((record) => ({ collection, record }));
}

async function writeSnapshot(data: AccountData, collection: Collection, state: RecordsState): Promise<void> {
  const shards = getShardNames(collection).map((name) => ({ name, records: [] as unknown[] }));
  for (const change of listRecords(state, collection)) {
    shards[hashOf(keyOf(change)) % shards.length]?.records.push(change.record);
  }
  for (const { name, records } of shards) await data.writeEntry(name, records);
}

/** The file is named after its content, so a retry is idempotent and earlier files are kept. */
async function writeQuarantineFile(data: AccountData, changes: readonly RawChange[]): Promise<void> {
  await data.writeFile(`quarantine/${hashOf(JSON.stringify(changes))}.json`, changes);
}

/**
 * Each collection has a snapshot, and one small journal entry holds the later changes and the queue.
 * An answer is therefore one atomic write whose size does not grow with the synced history.
 */
export interface Journal {
  initialState: RecordsState;
  /** Includes `changes` in the next `saveState`. */
  appendChanges(changes: readonly Change[]): void;
  /** Calls must not overlap. */
  saveState(state: RecordsState): Promise<void>;
}

/**
 * Writes nothing, and rejects if an entry cannot be read or parsed. A single record that fails its schema does not
 * block the others: it is copied to a quarantine file before its entry is rewritten.
 */
export async function openJournal(data: AccountData): Promise<Journal> {
  const [journal, ...snapshots] = await Promise.all([
    data.readEntry('journal', journalSchema),
    ...COLLECTION_NAMES.map((collection) => readSnapshot(data, collection)),
  ]);
  const { changes: rawJournalChanges = [], ...metadata } = journal ?? {};
  const snapshotChanges = parseChanges(snapshots.flat());
  const journalChanges = parseChanges(rawJournalChanges);
  let invalidChanges = [...snapshotChanges.invalid, ...journalChanges.invalid];

  const initialState = withChanges({ ...NO_RECORDS, ...metadata }, [
    ...snapshotChanges.valid,
    ...journalChanges.valid,
  ]);
  // Without a cursor, the next sync fetches the server's copies of the invalid records.
  if (invalidChanges.length > 0) initialState.cursor = null;

  const uncompacted = new Map<string, Change>();
  function appendChanges(changes: readonly Change[]): void {
    for (const change of changes) uncompacted.set(addressOf(change), change);
  }
  appendChanges(journalChanges.valid);

  async function saveState(state: RecordsState): Promise<void> {
    const { queue, queueEmptyAtMs, cursor, clockOffsetMs, entitlements } = state;
    const changes = [...uncompacted.values()];
    if (invalidChanges.length > 0) await writeQuarantineFile(data, invalidChanges);
    await data.writeEntry('journal', { changes, queue, queueEmptyAtMs, cursor, clockOffsetMs, entitlements });
    if (changes.length >= COMPACTION_THRESHOLD || invalidChanges.length > 0)
      await compactJournal(state, changes);
  }

  // The stored journal already contains `changes`, so a kill between these writes loses nothing.
  async function compactJournal(state: RecordsState, changes: readonly Change[]): Promise<void> {
    const collections = new Set([...changes, ...invalidChanges].map(({ collection }) => collection));
    for (const collection of collections) await writeSnapshot(data, collection, state);
    invalidChanges = [];
    for (const change of changes) {
      if (uncompacted.get(addressOf(change)) === change) uncompacted.delete(addressOf(change));
    }
  }

  return { initialState, appendChanges, saveState };
}
