import {
  packChanges,
  syncResponseSchema,
  unpackChanges,
  type SyncRequest,
  type SyncResponse,
} from '@stationsklar/core';
import { jsonAs, type Http } from '../../services/http';
import type { AccountData } from '../learner/account-data';
import { CLOCK_TOLERANCE_MS, hasFutureTimestamps } from '../records/clock-skew';
import type { RecordStore } from '../records/record-store';
import type { RecordsState } from '../records/records-state';
import { fileTranscript } from '../records/transcripts';
import { buildBatch, EMPTY_BATCH, type Batch } from './batch';

export interface SyncDependencies {
  api: Http;
  data: AccountData;
  records: RecordStore;
  now: () => Date;
}

/** Uploads the queue and fetches the server's changes, batch by batch, until neither side has more. */
export async function exchangeChanges(dependencies: SyncDependencies): Promise<void> {
  const seenCursors = new Set<string>();
  let response: SyncResponse | undefined;
  for (;;) {
    const state = dependencies.records.state.getState();
    const isFetchOnly = mustFetchBeforeUpload(state, response);
    const batch = isFetchOnly ? EMPTY_BATCH : await buildBatch(state, dependencies.data);
    if (response && !isFetchOnly && batch.sent.length === 0) return;

    response = await exchangeBatch(dependencies, batch);
    if (response.hasMore && seenCursors.has(response.cursor)) {
      throw new Error(`PUT /sync repeated cursor ${response.cursor} with hasMore=true`);
    }
    seenCursors.add(response.cursor);
  }
}

/** Fetching first dequeues what the server already has, and corrects skewed timestamps before they win a merge. */
function mustFetchBeforeUpload(state: RecordsState, lastResponse: SyncResponse | undefined): boolean {
  if (state.cursor === null || lastResponse?.hasMore) return true;
  return hasFutureTimestamps(
    state,
    lastResponse ? Date.parse(lastResponse.serverTime) : state.queueEmptyAtMs,
  );
}

async function exchangeBatch(
  { api, data, records, now }: SyncDependencies,
  { sent, payload }: Batch,
): Promise<SyncResponse> {
  const stateAtRequest = records.state.getState();
  const requestedAtMs = now().getTime();
  const json: SyncRequest = { cursor: stateAtRequest.cursor, ...packChanges(payload) };
  const response = await api({ method: 'put', path: 'sync', json, read: jsonAs(syncResponseSchema) });
  const received = await Promise.all(
    unpackChanges(response).map(async (change) =>
      change.collection === 'simulationResults' ? fileTranscript(data, change.record) : change,
    ),
  );

  // The cursor decreases only if the server was restored from a backup.
  if (Number(response.cursor) < Number(stateAtRequest.cursor)) records.requeueAllRecords();
  // The app may have been suspended while the request was in flight.
  const isServerTimeFresh = now().getTime() - requestedAtMs < CLOCK_TOLERANCE_MS;
  // A purchase or a redeemed code may have completed while the request was in flight.
  const areEntitlementsFresh = records.state.getState().entitlements === stateAtRequest.entitlements;
  records.applyResponse({
    // Includes the records in `response.rejected`, so that they do not block the queue.
    sent,
    received,
    cursor: response.cursor,
    ...(isServerTimeFresh && { serverTime: response.serverTime }),
    ...(areEntitlementsFresh && { entitlements: response.entitlements }),
  });
  await records.save();
  return response;
}
