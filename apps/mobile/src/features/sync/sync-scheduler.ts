import { createStore, type StoreApi } from 'zustand/vanilla';
import { exchangeAll, type SyncParts } from './exchange';

const AFTER_ANSWER_MS = 2000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SyncScheduler {
  /** False after a sync failed, until one succeeds. */
  isReachable: StoreApi<boolean>;
  /** Syncs now, after any sync that is running. Resolves with whether the queue is empty; never rejects. */
  flush(): Promise<boolean>;
  /** Resolves when no sync is running any more. */
  stop(): Promise<void>;
}

export function createSyncScheduler(parts: SyncParts): SyncScheduler {
  const { state } = parts.records;
  const isReachable = createStore(() => true);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;
  let running = Promise.resolve(true);
  let waiting: Promise<boolean> | undefined;

  function flushIn(ms: number): void {
    if (!isStopped) timer ??= setTimeout(() => void flush(), ms);
  }

  async function sync(): Promise<boolean> {
    waiting = undefined;
    clearTimeout(timer);
    timer = undefined;
    if (isStopped) return false;
    try {
      await exchangeAll(parts);
      failures = 0;
    } catch {
      flushIn(Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS));
      failures += 1;
    }
    isReachable.setState(failures === 0);
    return state.getState().queue.length === 0;
  }

  const flush = (): Promise<boolean> => (waiting ??= running = running.then(sync));

  const unsubscribe = state.subscribe(({ queue }) => {
    if (queue.length > 0) flushIn(AFTER_ANSWER_MS);
  });

  return {
    isReachable,
    flush,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
      await running;
    },
  };
}
