import { MAX_SYNC_RECORDS, type Change } from '@stationsklar/core';
import { isParseError, type AccountData } from '../learner/account-data';
import { listQueuedChanges, type RecordsState } from '../records/records-state';
import { withTranscript } from '../records/transcripts';

// This limit plus the largest valid record stays under the server's 1 MB, at 3 bytes per character.
const MAX_BATCH_CHARACTERS = 80_000;

export interface Batch {
  /** The store's own record objects. Acknowledgement compares them by identity. */
  sent: readonly Change[];
  /** `sent`, with the transcript attached to each simulation result. */
  payload: readonly Change[];
}

export const EMPTY_BATCH: Batch = { sent: [], payload: [] };

/** Takes as many changes from the head of `state.queue` as fit into one request. */
export async function buildBatch(state: RecordsState, data: AccountData): Promise<Batch> {
  const sent: Change[] = [];
  const payload: Change[] = [];
  let characterCount = 0;
  for (const change of listQueuedChanges(state)) {
    if (sent.length === MAX_SYNC_RECORDS || characterCount > MAX_BATCH_CHARACTERS) break;
    const fullChange = await attachTranscript(change, data);
    if (!fullChange) continue;
    characterCount += JSON.stringify(fullChange.record).length;
    sent.push(change);
    payload.push(fullChange);
  }
  return { sent, payload };
}

/**
 * Returns `null` after an I/O error: results are immutable on the server, so the upload waits for a retry.
 * A corrupt transcript will never parse, so its result is uploaded with the scores only.
 */
async function attachTranscript(change: Change, data: AccountData): Promise<Change | null> {
  if (change.collection !== 'simulationResults') return change;
  try {
    return { ...change, record: await withTranscript(data, change.record) };
  } catch (error) {
    return isParseError(error) ? change : null;
  }
}
