import type { Change, Instant } from '@stationsklar/core';
import { listQueuedChanges, type RecordsState } from './records-state';

/** Below the 5-minute lead at which the server clamps `updatedAt`. */
export const CLOCK_TOLERANCE_MS = 4 * 60_000;

/** True if a queued `updatedAt` exceeds `serverTimeMs` by more than the tolerance. */
export function hasFutureTimestamps(state: RecordsState, serverTimeMs: number): boolean {
  return listQueuedChanges(state).some(
    ({ record }) => 'updatedAt' in record && Date.parse(record.updatedAt) > serverTimeMs + CLOCK_TOLERANCE_MS,
  );
}

/**
 * Every queued change was made between `state.queueEmptyAtMs` and `serverTimeMs`, so an `updatedAt` outside that
 * range means that the device clock was changed. Returns those changes, shifted by the change in clock offset,
 * or set to `serverTimeMs` if the shifted value is still out of range.
 */
export function correctQueuedTimestamps(
  state: RecordsState,
  serverTimeMs: number,
  clockOffsetMs: number,
): Change[] {
  const isInRange = (timeMs: number): boolean =>
    timeMs >= state.queueEmptyAtMs - CLOCK_TOLERANCE_MS && timeMs <= serverTimeMs + CLOCK_TOLERANCE_MS;

  function correctTimestamp(updatedAt: Instant): Instant {
    const shiftedMs = Date.parse(updatedAt) + clockOffsetMs - state.clockOffsetMs;
    return new Date(isInRange(shiftedMs) ? Math.min(shiftedMs, serverTimeMs) : serverTimeMs).toISOString();
  }

  return listQueuedChanges(state).flatMap(({ collection, record }) =>
    'updatedAt' in record && !isInRange(Date.parse(record.updatedAt))
      ? ({ collection, record: { ...record, updatedAt: correctTimestamp(record.updatedAt) } } as Change)
      : [],
  );
}
