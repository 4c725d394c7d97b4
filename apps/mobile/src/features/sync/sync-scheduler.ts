import { createStore, type StoreApi } from 'zustand/vanilla';
import { exchangeChanges, type SyncDependencies } from './exchange';

const DELAY_AFTER_ANSWER_MS = 2000;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncScheduler {
  /** False after a sync failed, until one succeeds. */
  isReachable: StoreApi<boolean>;
  /** Syncs now, after any sync that is running. Resolves with whether the queue is empty; never rejects. */
  flush(): Promise<boolean>;
  /** Resolves when no sync is running any more. */
  stop(): Promise<void>;
}

export function createSyncScheduler(dependencies: SyncDependencies): SyncScheduler {
  const { state } = dependencies.records;
  const isReachable = createStore(() => true);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;
  let lastSync = Promise.resolve(true);
  /** The sync that has been requested but has not started. */
  let pendingSync: Promise<boolean> | undefined;

  function scheduleFlush(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(() => void flushQueue(), delayMs);
  }

  async function runSync(): Promise<boolean> {
    pendingSync = undefined;
    clearTimeout(timer);
    timer = undefined;
    if (isStopped) return false;

    const hasSucceeded = await exchangeChanges(dependencies).then(
      () => true,
      () => false,
    );
    // A successful sync leaves a result in the queue if its transcript could not be read.
    const isQueueEmpty = state.getState().queue.length === 0;
    if (hasSucceeded && isQueueEmpty) {
      retryCount = 0;
    } else {
      scheduleFlush(Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
      retryCount += 1;
    }
    isReachable.setState(hasSucceeded);
    return isQueueEmpty;
  }

  function flushQueue(): Promise<boolean> {
    pendingSync ??= lastSync.then(runSync);
    lastSync = pendingSync;
    return pendingSync;
  }

  const unsubscribe = state.subscribe(({ queue }, previous) => {
    if (queue !== previous.queue && queue.length > 0) scheduleFlush(DELAY_AFTER_ANSWER_MS);
  });

  return {
    isReachable,
    flush: flushQueue,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
      await lastSync;
    },
  };
}
