import type { Change, Collection, Streak } from '@stationsklar/core';
import { bigint, index, integer, json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { asciiText } from '../columns';
import { users } from './accounts';

/** Every write locks its account's head first, so positions become visible in their order. */
export const syncHeads = pgTable('sync_heads', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  position: bigint({ mode: 'number' }).notNull(),
  previousPosition: bigint({ mode: 'number' }).notNull().default(0),
  /** The streak as it stood on the last active day; null from when a day is added until it is next read. */
  streak: json().$type<Streak>(),
  /** Counts towards `ACCOUNT_QUOTA_BYTES`. It rises when a record is added or grows, and never falls. */
  usedBytes: bigint({ mode: 'number' }).notNull().default(0),
});

export const syncRecords = pgTable(
  'sync_records',
  {
    // Refers to the head and not to the user, so that a sync and a deletion take their locks in one order.
    userId: uuid()
      .notNull()
      .references(() => syncHeads.userId, { onDelete: 'cascade' }),
    collection: asciiText().$type<Collection>().notNull(),
    key: asciiText().notNull(),
    version: asciiText().notNull(),
    position: bigint({ mode: 'number' }).notNull(),
    bytes: integer().notNull(),
    record: json().$type<Change['record']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collection, table.key] }),
    index().on(table.userId, table.position),
  ],
);
