import { streakOf, type Day, type Streak } from '@stationsklar/core';
import { subHours } from 'date-fns/subHours';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { syncHeads, syncRecords } from '../../db/schema/sync';

/** The server knows no learner's time zone, so it goes by the one where the day ends last. */
const earliestDayOnEarth = (now: Date): Day => subHours(now, 12).toISOString().slice(0, 10);

export function streakAt(now: Date, stored: Streak): Streak {
  const isAlive =
    stored.lastActiveDate && streakOf([stored.lastActiveDate], earliestDayOnEarth(now)).current > 0;
  return isAlive ? stored : { ...stored, current: 0 };
}

/** Walks all active days, which is needed about once a day, and keeps the figures for the syncs in between. */
export async function recountStreak(db: Database, userId: string): Promise<Streak> {
  const rows = await db
    .select({ day: syncRecords.key, head: syncHeads.position })
    .from(syncHeads)
    .leftJoin(syncRecords, and(eq(syncRecords.userId, userId), eq(syncRecords.collection, 'streak')))
    .where(eq(syncHeads.userId, userId))
    .orderBy(syncRecords.key);
  const days = rows.flatMap(({ day }) => day ?? []);
  const streak = streakOf(days, days.at(-1) ?? '');
  if (rows[0]) {
    // If the head has moved meanwhile, a day may be missing, and the next sync counts again.
    await db
      .update(syncHeads)
      .set({ streak })
      .where(and(eq(syncHeads.userId, userId), eq(syncHeads.position, rows[0].head)));
  }
  return streak;
}
