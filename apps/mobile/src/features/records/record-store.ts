import { nextStamp, type Change, type Instant } from '@stationsklar/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountData } from '../learner/account-data';
import { openJournal } from './journal';
import { addressOf, reconcile, withChanges, type RecordsState } from './records-state';

type ServerFacts = Partial<Pick<RecordsState, 'cursor' | 'clockOffsetMs' | 'entitlements'>>;

export interface RecordStore {
  state: StoreApi<RecordsState>;
  /** True while the latest changes are in memory only. */
  saveFailed: StoreApi<boolean>;
  /** The stamp for a record's next version, on the server's clock. */
  stampAfter(previous: { updatedAt: Instant } | undefined): Instant;
  /** Applies the learner's changes at once, queues them for the server and saves both in one write. */
  commit(changes: readonly Change[]): void;
  /** Takes in what the server answered to `sent`. */
  receive(exchange: { sent?: readonly Change[]; received?: readonly Change[] } & ServerFacts): void;
  /** Resolves once everything so far is on disk or `saveFailed` says otherwise. */
  save(): Promise<void>;
}

/** Rejects if the stored state cannot be read, and then writes nothing. */
export async function openRecordStore(data: AccountData, now: () => Date): Promise<RecordStore> {
  const journal = await openJournal(data);
  const state = createStore(() => journal.stored);
  const saveFailed = createStore(() => false);
  let onDisk = journal.stored;
  let writes = Promise.resolve();

  async function writeLatest(): Promise<void> {
    const latest = state.getState();
    if (latest === onDisk) return;
    try {
      await journal.save(latest);
      onDisk = latest;
      saveFailed.setState(false);
    } catch {
      saveFailed.setState(true);
    }
  }
  const save = (): Promise<void> => (writes = writes.then(writeLatest));

  function apply(changes: readonly Change[], bookkeeping: Partial<RecordsState>): void {
    journal.note(changes);
    state.setState({ ...withChanges(state.getState(), changes), ...bookkeeping });
    void save();
  }

  return {
    state,
    saveFailed,
    save,
    stampAfter: (previous) =>
      nextStamp(new Date(now().getTime() + state.getState().clockOffsetMs), previous?.updatedAt),
    commit(changes) {
      apply(changes, { queue: [...new Set([...state.getState().queue, ...changes.map(addressOf)])] });
    },
    receive({ sent = [], received = [], ...facts }) {
      const { adopted, queue } = reconcile(state.getState(), sent, received);
      apply(adopted, { ...facts, queue });
    },
  };
}
