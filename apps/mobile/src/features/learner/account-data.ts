import { COLLECTION_NAMES } from '@stationsklar/core';
import { z } from 'zod';
import type { Files, KeyValueStore } from '../../services/storage';

const ENTRY_NAMES = [...COLLECTION_NAMES, 'journal', 'receipts'] as const;
type EntryName = (typeof ENTRY_NAMES)[number];

/** Raising it needs a migration in `decode`, and a frozen sample of the old format in the tests. */
const FORMAT = 1;
const envelopeSchema = z.object({ format: z.literal(FORMAT), data: z.unknown() });

const encode = (data: unknown): string => JSON.stringify({ format: FORMAT, data });
const decode = <T>(text: string | null, schema: z.ZodType<T>): T | null =>
  text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);

/** All that one account keeps on this device. A read gives `null` for nothing, and rejects what it cannot understand. */
export interface AccountData {
  readEntry<T>(name: EntryName, schema: z.ZodType<T>): Promise<T | null>;
  writeEntry(name: EntryName, data: unknown): Promise<void>;
  readFile<T>(name: string, schema: z.ZodType<T>): Promise<T | null>;
  writeFile(name: string, data: unknown): Promise<unknown>;
  /** The path under which `files` knows one of this account's files. */
  pathOf(name: string): string;
  files: Files;
  erase(): Promise<void>;
}

export function accountData(
  userId: string,
  { storage, files }: { storage: KeyValueStore; files: Files },
): AccountData {
  const folder = `accounts/${userId}`;
  const pathOf = (name: string): string => `${folder}/${name}`;
  return {
    files,
    pathOf,
    readEntry: async (name, schema) => decode(await storage.getItem(pathOf(name)), schema),
    writeEntry: (name, data) => storage.setItem(pathOf(name), encode(data)),
    readFile: async (name, schema) => decode(await files.readText(pathOf(name)), schema),
    writeFile: (name, data) => files.write(pathOf(name), encode(data)),
    async erase() {
      await Promise.all([
        ...ENTRY_NAMES.map((name) => storage.removeItem(pathOf(name))),
        files.removeFolder(folder),
      ]);
    },
  };
}
