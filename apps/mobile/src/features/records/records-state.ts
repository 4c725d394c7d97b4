import {
  keyOf,
  supersedes,
  versionOf,
  type Change,
  type Collection,
  type Entitlement,
  type RecordTypes,
} from '@stationsklar/core';

export type Records = { readonly [C in Collection]: Readonly<Record<string, RecordTypes[C]>> };

/** Everything that the app knows about a learner. Results are held without their turns, which are files. */
export interface RecordsState extends Records {
  /** The addresses of the records that the server has not acknowledged yet, oldest first. */
  queue: readonly string[];
  /** The server time of the last response that left the queue empty. */
  queueEmptyAtMs: number;
  cursor: string | null;
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs: number;
  entitlements: readonly Entitlement[];
}

export const NO_RECORDS: RecordsState = {
  cardStates: {},
  activityProgress: {},
  itemResults: {},
  simulationResults: {},
  streak: {},
  profile: {},
  queue: [],
  queueEmptyAtMs: 0,
  cursor: null,
  clockOffsetMs: 0,
  entitlements: [],
};

export function addressOf(change: Change): string {
  return `${change.collection}/${keyOf(change)}`;
}

export function heldAt(records: Records, address: string): Change | undefined {
  const [collection, key] = address.split('/') as [Collection, string];
  const record = records[collection][key];
  return record && ({ collection, record } as Change);
}

export function listRecords(records: Records, collection: Collection): Change[] {
  return Object.values(records[collection]).map((record) => ({ collection, record }) as Change);
}

export function listQueuedChanges(state: RecordsState): Change[] {
  return state.queue.flatMap((address) => heldAt(state, address) ?? []);
}

export function withChanges(state: RecordsState, changes: readonly Change[]): RecordsState {
  const touched: Partial<Record<Collection, Record<string, unknown>>> = {};
  for (const change of changes) {
    (touched[change.collection] ??= { ...state[change.collection] })[keyOf(change)] = change.record;
  }
  return { ...state, ...(touched as Partial<Records>) };
}

/** Returns the `received` changes that replace local records, and the queue without the resolved addresses. */
export function reconcileChanges(
  state: RecordsState,
  sent: readonly Change[],
  received: readonly Change[],
): { accepted: Change[]; queue: readonly string[] } {
  // A record that changed again while the request was in flight is not acknowledged.
  const acknowledged = new Set(
    sent.filter((change) => heldAt(state, addressOf(change))?.record === change.record).map(addressOf),
  );
  const resolved = new Set(acknowledged);
  const accepted: Change[] = [];
  for (const remote of received) {
    const address = addressOf(remote);
    const local = heldAt(state, address);
    // For an acknowledged record the server's copy wins even if older, because `updatedAt` may have been clamped.
    if (local && supersedes(local, remote) && !acknowledged.has(address)) continue;
    resolved.add(address);
    // Two devices can finish one attempt differently. Both results have the same version, and the server's wins.
    if (!local || remote.collection === 'simulationResults' || versionOf(remote) !== versionOf(local)) {
      accepted.push(remote);
    }
  }
  const queue = state.queue.filter((address) => !resolved.has(address) && heldAt(state, address));
  // An unchanged queue keeps its identity, because a new array schedules another sync.
  return { accepted, queue: queue.length < state.queue.length ? queue : state.queue };
}
