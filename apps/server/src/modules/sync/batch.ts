import {
  addDays,
  clampedToServerTime,
  COLLECTIONS,
  daySchema,
  keyOf,
  MAX_SYNC_RECORDS,
  supersedes,
  unpackChanges,
  type Change,
  type SyncRecords,
  type SyncResponse,
} from '@stationsklar/core';
import { z } from 'zod';
import { Refusal } from '../../failures';
import { describeIssues } from '../../http/parse-body';

const uncheckedList = z.array(z.unknown()).default([]);

/** Expands a streak without `days` into the consecutive active days that end on `lastActiveDate`. */
const streakSummarySchema = z
  .object({
    days: z.never().optional(),
    current: z.int().min(0).max(MAX_SYNC_RECORDS),
    lastActiveDate: daySchema.nullable(),
  })
  .transform(({ current, lastActiveDate }) => {
    if (lastActiveDate === null) return { days: {} };
    // `lastActiveDate` was an active day even if `current` has since fallen to 0.
    const activeDays = Array.from({ length: Math.max(current, 1) }, (_, index) =>
      addDays(lastActiveDate, -index),
    );
    return { days: Object.fromEntries(activeDays.map((day) => [day, 1])) };
  });

const streakSchema = z.union(
  [z.object({ days: z.record(z.string(), z.unknown()) }), streakSummarySchema],
  'must be {days} or {current, lastActiveDate}',
);

/** Checks only the frame of the request, so that a bad record can be rejected alone. */
export const syncFrameSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,20}$/, 'must be the cursor of an earlier answer')
    .nullish(),
  cardStates: uncheckedList,
  activityProgress: uncheckedList,
  itemResults: uncheckedList,
  simulationResults: uncheckedList,
  streak: streakSchema.default({ days: {} }),
  profile: z.unknown().default(null),
});
export type SyncFrame = z.infer<typeof syncFrameSchema>;

interface Batch {
  /** Each key once. */
  changes: Change[];
  rejected: SyncResponse['rejected'];
}

/** NUL and half a surrogate pair, as JSON.stringify writes them, unless the backslash is itself escaped. */
const UNSTORABLE_ESCAPE = /(?<!\\)(?:\\\\)*\\u(?:0000|d[89a-f])/;

export function readBatch(frame: SyncFrame, now: Date): Batch {
  const unchecked = unpackChanges(frame as SyncRecords);
  if (unchecked.length > MAX_SYNC_RECORDS) {
    throw new Refusal('too_large', `A sync may hold ${MAX_SYNC_RECORDS} records at most.`);
  }
  const latest = new Map<string, Change>();
  const rejected: Batch['rejected'] = [];
  for (const candidate of unchecked) {
    const change = validateChange(candidate, now);
    if ('message' in change) {
      rejected.push({
        collection: candidate.collection,
        key: readableKey(candidate),
        message: change.message,
      });
    } else {
      const id = `${change.collection}/${keyOf(change)}`;
      if (supersedes(change, latest.get(id))) latest.set(id, change);
    }
  }
  // Clamping comes last, because it erases the order of two copies that are both ahead.
  return { changes: [...latest.values()].map((change) => clampedToServerTime(change, now)), rejected };
}

/** The schemas of the collections that have no `updatedAt` strip it again. */
function addMissingTimestamp(record: unknown, now: Date): unknown {
  if (typeof record !== 'object' || record === null || 'updatedAt' in record) return record;
  return { ...record, updatedAt: now.toISOString() };
}

function validateChange({ collection, record }: Change, now: Date): Change | { message: string } {
  const parsed = COLLECTIONS[collection].schema.safeParse(addMissingTimestamp(record, now));
  if (!parsed.success) return { message: describeIssues(parsed.error) };
  if (UNSTORABLE_ESCAPE.test(JSON.stringify(parsed.data))) {
    return { message: 'A text holds a NUL character or half a surrogate pair.' };
  }
  return { collection, record: parsed.data } as Change;
}

function readableKey({ collection, record }: Change): string | null {
  const key: unknown = keyOf({ collection, record: record ?? {} } as Change);
  return typeof key === 'string' ? key : null;
}
