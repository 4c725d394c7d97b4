import type { z } from 'zod';
import { hashOf } from '../random';
import type { Instant } from '../time/days';
import {
  activeDaySchema,
  activityProgressSchema,
  cardStateSchema,
  itemResultSchema,
  preferencesSchema,
  simulationResultSchema,
  type ActiveDay,
  type ActivityProgress,
  type CardState,
  type ItemResult,
  type Preferences,
  type SimulationResult,
} from './records';

export interface RecordTypes {
  cardStates: CardState;
  activityProgress: ActivityProgress;
  itemResults: ItemResult;
  simulationResults: SimulationResult;
  streak: ActiveDay;
  profile: Preferences;
}
export type Collection = keyof RecordTypes;

/** One synced record, with the name of its collection. */
export type Change<C extends Collection = Collection> = {
  [K in C]: { collection: K; record: RecordTypes[K] };
}[C];

interface CollectionRules<T> {
  schema: z.ZodType<T>;
  key: (record: T) => string;
  version: (record: T) => string;
}

export const PROFILE_KEY = 'profile';

const withSortedKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** The latest stamp wins. The record's own hash breaks a tie, the same way on every side. */
const latestStamp = (record: { updatedAt: Instant }): string =>
  `${record.updatedAt}/${hashOf(JSON.stringify(record, withSortedKeys)).toString(36)}`;

export const COLLECTIONS: { [C in Collection]: CollectionRules<RecordTypes[C]> } = {
  cardStates: { schema: cardStateSchema, key: (card) => card.cardId, version: latestStamp },
  activityProgress: {
    schema: activityProgressSchema,
    key: (activity) => activity.activityId,
    version: latestStamp,
  },
  itemResults: { schema: itemResultSchema, key: (result) => result.itemId, version: latestStamp },
  profile: { schema: preferencesSchema, key: () => PROFILE_KEY, version: latestStamp },
  // A result has one version only, so the first copy stays.
  simulationResults: { schema: simulationResultSchema, key: (result) => result.id, version: () => '1' },
  // The larger count wins, so a stale device cannot erase a day.
  streak: {
    schema: activeDaySchema,
    key: ({ day }) => day,
    version: ({ rounds }) => String(rounds).padStart(6, '0'),
  },
};
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as Collection[];

export function keyOf<C extends Collection>({ collection, record }: Change<C>): string {
  return COLLECTIONS[collection].key(record);
}

/** The one merge rule: of two copies of a record, the one whose version is greater as an ASCII string stays. */
export function versionOf<C extends Collection>({ collection, record }: Change<C>): string {
  return COLLECTIONS[collection].version(record);
}

export function supersedes(incoming: Change, held: Change | undefined): boolean {
  return !held || versionOf(incoming) > versionOf(held);
}

/** A record's stamps only rise, even when the clock was set back. */
export function nextStamp(now: Date, previous: Instant | undefined): Instant {
  return new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

const MAX_CLOCK_LEAD_MS = 5 * 60_000;

/** Keeps a device whose clock runs ahead from winning against every later answer. Returns the same object if it is in time. */
export function clampedToServerTime<T extends Change>(change: T, serverTime: Date): T {
  const { record } = change;
  const isAhead =
    'updatedAt' in record && Date.parse(record.updatedAt) > serverTime.getTime() + MAX_CLOCK_LEAD_MS;
  return isAhead ? { ...change, record: { ...record, updatedAt: serverTime.toISOString() } } : change;
}
