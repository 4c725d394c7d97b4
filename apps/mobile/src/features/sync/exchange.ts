import {
  MAX_SYNC_RECORDS,
  packChanges,
  syncResponseSchema,
  unpackChanges,
  type Change,
  type SyncRequest,
} from '@stationsklar/core';
import { jsonAs, type Http } from '../../services/http';
import type { AccountData } from '../learner/account-data';
import type { RecordStore } from '../records/record-store';
import { heldAt, type RecordsState } from '../records/records-state';
import { fileTranscript, withTranscript } from '../records/transcripts';

// At three bytes a character this stays under the server's 1 MB, and it gets through a weak signal in time.
const MAX_BATCH_CHARACTERS = 200_000;

export interface SyncParts {
  api: Http;
  data: AccountData;
  records: RecordStore;
  now: () => Date;
}

/** Sends the queue and fetches what changed, batch by batch, until both sides are level. */
export async function exchangeAll(parts: SyncParts): Promise<void> {
  let isLevel = false;
  while (!isLevel) isLevel = await exchangeBatch(parts);
}

async function exchangeBatch({ api, data, records, now }: SyncParts): Promise<boolean> {
  const before = records.state.getState();
  const { sent, payload } = await nextBatch(before, data);
  const request: SyncRequest = { cursor: before.cursor, ...packChanges(payload) };
  const response = await api({
    method: 'put',
    path: 'sync',
    json: request,
    read: jsonAs(syncResponseSchema),
  });
  const clockOffsetMs = Date.parse(response.serverTime) - now().getTime();

  const received = await Promise.all(
    unpackChanges(response).map(async (change) =>
      change.collection === 'simulationResults' ? fileTranscript(data, change.record) : change,
    ),
  );
  // A code redeemed meanwhile is newer than this answer's list.
  const { entitlements } =
    records.state.getState().entitlements === before.entitlements ? response : records.state.getState();
  // Rejected records count as acknowledged: they stay on this device and block nothing.
  records.receive({ sent, received, cursor: response.cursor, clockOffsetMs, entitlements });
  await records.save();
  return !response.hasMore && sent.length === before.queue.length;
}

async function nextBatch(
  state: RecordsState,
  data: AccountData,
): Promise<{ sent: Change[]; payload: Change[] }> {
  const queued = state.queue.slice(0, MAX_SYNC_RECORDS).flatMap((address) => heldAt(state, address) ?? []);
  const payload: Change[] = [];
  let characters = 0;
  for (const change of queued) {
    if (characters > MAX_BATCH_CHARACTERS) break;
    const whole = await inFull(change, data);
    characters += JSON.stringify(whole.record).length;
    payload.push(whole);
  }
  return { sent: queued.slice(0, payload.length), payload };
}

async function inFull(change: Change, data: AccountData): Promise<Change> {
  if (change.collection !== 'simulationResults') return change;
  // A damaged transcript must not hold up the queue; the scores still go.
  return { ...change, record: await withTranscript(data, change.record).catch(() => change.record) };
}
