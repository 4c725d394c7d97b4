import { COLLECTION_NAMES, type Collection } from '@stationsklar/core';
import { z } from 'zod';
import type { Files, KeyValueStore } from '../../services/storage';

type EntryName = Collection | `${Collection}.${number}` | 'journal' | 'receipts';

/** Simulation results are unbounded and Android cannot read an entry over 2 MB, so they are sharded. */
export function getShardNames(collection: Collection): EntryName[] {
  return collection === 'simulationResults'
    ? [0, 1, 2, 3].map((shardIndex) => `${collection}.${shardIndex}` as const)
    : [collection];
}

const ENTRY_NAMES: EntryName[] = ['journal', 'receipts', ...COLLECTION_NAMES.flatMap(getShardNames)];

/** Raising it needs a migration in `decode`, and a frozen sample of the old format in the tests. */
const FORMAT = 1;
const envelopeSchema = z.object({ format: z.literal(FORMAT), data: z.unknown() });

const encode = (data: unknown): string => JSON.stringify({ format: FORMAT, data });
const decode = <T>(text: string | null, schema: z.ZodType<T>): T | null =>
  text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);

/** Distinguishes corrupt content from an I/O error, which may succeed on retry. */
export function isParseError(error: unknown): boolean {
  return error instanceof SyntaxError || error instanceof z.ZodError;
}

/** All that one account keeps on this device. A read gives `null` for nothing, and rejects what it cannot understand. */
export interface AccountData {
  readEntry<T>(name: EntryName, schema: z.ZodType<T>): Promise<T | null>;
  writeEntry(name: EntryName, data: unknown): Promise<void>;
  readFile<T>(name: string, schema: z.ZodType<T>): Promise<T | null>;
  writeFile(name: string, data: unknown): Promise<unknown>;
  /** The path under which `files` knows one of this account's files. */
  pathOf(name: string): string;
  files: Files;
  /** Waits for pending writes, then deletes everything. Later writes reject. */
  erase(): Promise<void>;
}

export function createAccountData(
  userId: string,
  { storage, files }: { storage: KeyValueStore; files: Files },
): AccountData {
  const directory = `accounts/${userId}`;
  const resolvePath = (name: string): string => `${directory}/${name}`;
  const pendingWrites = new Set<Promise<unknown>>();
  let isErased = false;

  async function trackWrite<T>(startWrite: () => Promise<T>): Promise<T> {
    if (isErased) throw new Error(`Cannot write to ${directory} after erase()`);
    const write = startWrite();
    pendingWrites.add(write);
    return write.finally(() => pendingWrites.delete(write));
  }
  const writeRawFile: Files['write'] = (path, content) => trackWrite(() => files.write(path, content));

  return {
    files: { ...files, write: writeRawFile },
    pathOf: resolvePath,
    readEntry: async (name, schema) => decode(await storage.getItem(resolvePath(name)), schema),
    writeEntry: (name, data) => trackWrite(() => storage.setItem(resolvePath(name), encode(data))),
    readFile: async (name, schema) => decode(await files.readText(resolvePath(name)), schema),
    writeFile: (name, data) => writeRawFile(resolvePath(name), encode(data)),
    async erase() {
      isErased = true;
      await Promise.allSettled(pendingWrites);
      // The journal is removed first: if its cursor survived a kill, sync would skip the deleted records.
      for (const name of ENTRY_NAMES) await storage.removeItem(resolvePath(name));
      await files.removeDirectory(directory);
    },
  };
}
