import { packChanges, type Change, type SyncResponse } from '@stationsklar/core';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/authenticate';
import { readBatch, type SyncFrame } from './batch';
import { readPage, type Page } from './read-page';
import { recountStreak, streakAt } from './streak';
import { writeChanges } from './write-changes';

const BEGINNING = '0';

export async function sync(
  { db, clock }: Context,
  { userId, entitlements }: Caller,
  frame: SyncFrame,
): Promise<SyncResponse> {
  const now = clock();
  const { changes, rejected } = readBatch(frame, now);
  const page = await exchange(db, userId, frame.cursor ?? BEGINNING, changes);
  const records = packChanges(page.changes);
  return {
    ...records,
    streak: { ...records.streak, ...streakAt(now, page.streak ?? (await recountStreak(db, userId))) },
    cursor: page.cursor,
    hasMore: page.hasMore,
    rejected,
    entitlements,
    serverTime: now.toISOString(),
  };
}

async function exchange(db: Database, userId: string, cursor: string, changes: Change[]): Promise<Page> {
  if (changes.length === 0) return readPage(db, userId, cursor, []);
  const write = await writeChanges(db, userId, changes);
  // The usual case needs no read: the device was up to date, and all that it sent was stored.
  if (cursor === write.cursorBefore && write.written === changes.length) {
    return { changes, cursor: write.cursor, hasMore: false, streak: write.streak };
  }
  const wasAhead = BigInt(cursor) > BigInt(write.cursorBefore);
  return readPage(db, userId, wasAhead ? BEGINNING : cursor, changes);
}
