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

export function withChanges(state: RecordsState, changes: readonly Change[]): RecordsState {
  const touched: Partial<Record<Collection, Record<string, unknown>>> = {};
  for (const change of changes) {
    (touched[change.collection] ??= { ...state[change.collection] })[keyOf(change)] = change.record;
  }
  return { ...state, ...(touched as Partial<Records>) };
}

/** What a sync's answer means here: which of its records to adopt, and what stays in the queue. */
export function reconcile(
  state: RecordsState,
  sent: readonly Change[],
  received: readonly Change[],
): { adopted: Change[]; queue: string[] } {
  // A record that changed again while it was on its way is not acknowledged.
  const acknowledged = new Set(
    sent.filter((change) => heldAt(state, addressOf(change))?.record === change.record).map(addressOf),
  );
  const adopted = received.filter((change) => {
    const held = heldAt(state, addressOf(change));
    // The server may have pulled a stamp back from the future; then its copy counts although it is older.
    return held && acknowledged.has(addressOf(change))
      ? versionOf(change) !== versionOf(held)
      : supersedes(change, held);
  });
  const settled = new Set([...acknowledged, ...adopted.map(addressOf)]);
  return { adopted, queue: state.queue.filter((address) => !settled.has(address)) };
}
