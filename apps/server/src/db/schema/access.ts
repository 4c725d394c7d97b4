import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  pgView,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';

export const institutions = pgTable('institutions', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  code: text().notNull().unique(),
  seats: integer().notNull(),
  licenceEnd: date().notNull(),
  /** The last instant of `licenceEnd` in Germany. */
  expiresAt: instant()
    .notNull()
    .generatedAlwaysAs(sql`(licence_end + time '23:59:59.999') at time zone 'Europe/Berlin'`),
});
export type Institution = typeof institutions.$inferSelect;

/** One row is one seat. */
export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.institutionId] }), index().on(table.institutionId)],
);

export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: text().notNull(),
    expiresAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

/** A view, so that a renewed or shortened licence reaches its members with no write. */
export const entitlements = pgView('entitlements', {
  source: text({ enum: ['store', 'institution'] }).notNull(),
  userId: uuid('user_id').notNull(),
  productId: text('product_id'),
  institutionId: uuid('institution_id'),
  institutionName: text('institution_name'),
  expiresAt: timestamp('expires_at', { withTimezone: true }),
}).as(sql`
  select 'store' as source, user_id, product_id, null::uuid as institution_id, null as institution_name, expires_at
  from purchases
  union all
  select 'institution', user_id, null, id, name, expires_at
  from memberships join institutions on id = institution_id
`);
