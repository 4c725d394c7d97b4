import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Every other row of an account hangs from this one by a cascading foreign key. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
  disclaimerAcceptedAt: instant().notNull(),
});
export type User = typeof users.$inferSelect;

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sign_ins_token_hash_unique'),
    previousTokenHash: text().unique('sign_ins_previous_token_hash_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});
