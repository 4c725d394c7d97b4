import { COLLECTION_NAMES, nextStamp, type Change, type Instant } from '@stationsklar/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountData } from '../learner/account-data';
import { correctQueuedTimestamps } from './clock-skew';
import { openJournal } from './journal';
import { addressOf, listRecords, reconcileChanges, withChanges, type RecordsState } from './records-state';

interface ServerResponse extends Partial<Pick<RecordsState, 'cursor' | 'entitlements'>> {
  sent?: readonly Change[];
  received?: readonly Change[];
  serverTime?: Instant;
}

export interface RecordStore {
  state: StoreApi<RecordsState>;
  /** True while the latest changes are in memory only. */
  saveFailed: StoreApi<boolean>;
  /** The `updatedAt` for the version after `previous`, on the server's clock. */
  getNextTimestamp(previous: { updatedAt: Instant } | undefined): Instant;
  /** Applies the learner's changes at once, queues them for the server and saves both in one write. */
  commit(changes: readonly Change[]): void;
  /** Dequeues `sent`, merges `received` and derives the clock offset from `serverTime`. */
  applyResponse(response: ServerResponse): void;
  /** Resets the cursor and queues every record. The next sync fetches everything and uploads what the server lacks. */
  requeueAllRecords(): void;
  /** Resolves once everything so far is on disk or `saveFailed` says otherwise. */
  save(): Promise<void>;
}

/** Rejects if the stored state cannot be read, and then writes nothing. */
export async function openRecordStore(data: AccountData, now: () => Date): Promise<RecordStore> {
  const journal = await openJournal(data);
  const state = createStore(() => journal.initialState);
  const saveFailed = createStore(() => false);
  let persistedState = journal.initialState;
  let lastWrite = Promise.resolve();

  async function writeLatestState(): Promise<void> {
    const latestState = state.getState();
    if (latestState === persistedState) return;
    try {
      await journal.saveState(latestState);
      persistedState = latestState;
      saveFailed.setState(false);
    } catch {
      saveFailed.setState(true);
    }
  }

  function enqueueWrite(): Promise<void> {
    lastWrite = lastWrite.then(writeLatestState);
    return lastWrite;
  }

  function applyChanges(changes: readonly Change[], metadata: Partial<RecordsState>): void {
    journal.appendChanges(changes);
    state.setState({ ...withChanges(state.getState(), changes), ...metadata });
    void enqueueWrite();
  }

  function updateClockOffset(serverTimeMs: number): void {
    const clockOffsetMs = serverTimeMs - now().getTime();
    applyChanges(correctQueuedTimestamps(state.getState(), serverTimeMs, clockOffsetMs), { clockOffsetMs });
  }

  return {
    state,
    saveFailed,
    save: enqueueWrite,
    getNextTimestamp: (previous) =>
      nextStamp(new Date(now().getTime() + state.getState().clockOffsetMs), previous?.updatedAt),
    commit(changes) {
      applyChanges(changes, { queue: [...new Set([...state.getState().queue, ...changes.map(addressOf)])] });
    },
    applyResponse({ sent = [], received = [], serverTime, ...metadata }) {
      if (serverTime) updateClockOffset(Date.parse(serverTime));
      const current = state.getState();
      const { accepted, queue } = reconcileChanges(current, sent, received);
      const queueEmptyAtMs =
        serverTime && queue.length === 0 ? Date.parse(serverTime) : current.queueEmptyAtMs;
      applyChanges(accepted, { ...metadata, queue, queueEmptyAtMs });
    },
    requeueAllRecords() {
      const queue = COLLECTION_NAMES.flatMap((name) => listRecords(state.getState(), name)).map(addressOf);
      applyChanges([], { queue, queueEmptyAtMs: 0, cursor: null });
    },
  };
}
