import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { answerItem, openRecords } from '../../../test/learning';
import { listQueuedChanges } from '../records/records-state';
import { exchangeChanges } from './exchange';
import { createSyncScheduler } from './sync-scheduler';

vi.mock('./exchange');

async function acknowledgeQueue({ records }) {
  records.applyResponse({ sent: listQueuedChanges(records.state.getState()) });
}

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  exchangeChanges.mockReset().mockImplementation(acknowledgeQueue);
});
afterEach(() => {
  vi.useRealTimers();
});

async function createScheduler() {
  const now = () => new Date();
  const learner = await openRecords(now);
  return {
    scheduler: createSyncScheduler(learner),
    commitAnswer: () => answerItem({ learner, now }, 'item', 'a'),
  };
}

async function advanceToNextSync() {
  const startMs = Date.now();
  await vi.advanceTimersToNextTimerAsync();
  return (Date.now() - startMs) / 1000;
}

test('syncs 2 seconds after an answer', async () => {
  const { commitAnswer } = await createScheduler();
  await commitAnswer();
  expect(await advanceToNextSync()).toBe(2);
  expect(exchangeChanges).toHaveBeenCalledOnce();
});

test('answers within those 2 seconds share one sync', async () => {
  const { commitAnswer } = await createScheduler();
  await commitAnswer();
  await vi.advanceTimersByTimeAsync(1999);
  await commitAnswer();
  await vi.runAllTimersAsync();
  expect(exchangeChanges).toHaveBeenCalledOnce();
});

test('retries with exponential back-off of up to 5 minutes', async () => {
  const { scheduler } = await createScheduler();
  exchangeChanges.mockRejectedValue(new Error('offline'));
  await scheduler.flush();
  const delaysSec = [];
  while (delaysSec.length < 10) delaysSec.push(await advanceToNextSync());
  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('retries when a successful sync leaves records in the queue', async () => {
  const { scheduler, commitAnswer } = await createScheduler();
  exchangeChanges.mockResolvedValueOnce();
  await commitAnswer();
  await scheduler.flush();
  await vi.runAllTimersAsync();
  expect(exchangeChanges).toHaveBeenCalledTimes(2);
});

test('a successful sync cancels the scheduled retry', async () => {
  const { scheduler } = await createScheduler();
  exchangeChanges.mockRejectedValueOnce(new Error('offline'));
  await scheduler.flush();
  await scheduler.flush();
  expect(vi.getTimerCount()).toBe(0);
});

test('isReachable follows the outcome of the last sync', async () => {
  const { scheduler } = await createScheduler();
  exchangeChanges.mockRejectedValueOnce(new Error('offline'));
  await scheduler.flush();
  expect(scheduler.isReachable.getState()).toBe(false);
  await scheduler.flush();
  expect(scheduler.isReachable.getState()).toBe(true);
});

async function flushTwiceDuringSync() {
  const { scheduler } = await createScheduler();
  exchangeChanges.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  scheduler.flush();
  await vi.advanceTimersByTimeAsync(10);
  scheduler.flush();
  scheduler.flush();
}

test('runs one sync at a time', async () => {
  await flushTwiceDuringSync();
  await vi.advanceTimersByTimeAsync(10);
  expect(exchangeChanges).toHaveBeenCalledOnce();
});

test('flushes during a sync share one follow-up sync', async () => {
  await flushTwiceDuringSync();
  await vi.runAllTimersAsync();
  expect(exchangeChanges).toHaveBeenCalledTimes(2);
});

test('does not sync after stop()', async () => {
  const { scheduler, commitAnswer } = await createScheduler();
  await commitAnswer();
  await scheduler.stop();
  await commitAnswer();
  await vi.runAllTimersAsync();
  await scheduler.flush();
  expect(exchangeChanges).not.toHaveBeenCalled();
});
