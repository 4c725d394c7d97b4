import { INITIAL_PREFERENCES, type Change, type Preferences } from '@stationsklar/core';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { syncRecords } from '../../db/schema/sync';

export async function preferencesOf(db: Queryable, userId: string): Promise<Preferences> {
  const [stored] = await db
    .select({ record: syncRecords.record })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), eq(syncRecords.collection, 'profile')));
  return (stored?.record as Preferences | undefined) ?? INITIAL_PREFERENCES;
}

export async function allRecordsOf(db: Queryable, userId: string): Promise<Change[]> {
  const changes = await db
    .select({ collection: syncRecords.collection, record: syncRecords.record })
    .from(syncRecords)
    .where(eq(syncRecords.userId, userId))
    .orderBy(syncRecords.position);
  return changes as Change[];
}
