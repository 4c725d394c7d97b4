import {
  clampedToServerTime,
  COLLECTIONS,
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
  streak: z.object({ days: z.record(z.string(), z.unknown()) }).default({ days: {} }),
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
    const change = check(candidate);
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

function check({ collection, record }: Change): Change | { message: string } {
  const parsed = COLLECTIONS[collection].schema.safeParse(record);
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
