import type { ExamSummary, ModuleSummary } from '@stationsklar/core';
import { boolean, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea } from '../columns';

/** What the app downloads as one piece: a module or one part of an exam case, stored ready to send. */
export const contentUnits = pgTable(
  'content_units',
  {
    kind: text({ enum: ['module', 'exam'] }).notNull(),
    id: text().notNull(),
    position: integer().notNull(),
    isPremium: boolean().notNull(),
    summary: json().$type<ModuleSummary | ExamSummary>().notNull(),
    version: text().notNull(),
    gzippedJson: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);
export type ContentUnit = typeof contentUnits.$inferSelect;

export const clips = pgTable('clips', {
  audioKey: text().primaryKey(),
  /** In the media folder. */
  fileName: text().notNull(),
  /** Only premium content uses the clip. */
  isPremium: boolean().notNull(),
});
