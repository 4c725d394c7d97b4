import { z } from 'zod';
import { COLLECTION_NAMES, type Change, type Collection, type RecordTypes } from '../sync/merge';
import {
  activityProgressSchema,
  cardStateSchema,
  itemResultSchema,
  preferencesSchema,
  simulationResultSchema,
} from '../sync/records';
import { daySchema, instantSchema } from '../time/days';
import { entitlementSchema } from './access';

export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_SYNC_RECORDS = 500;

/** Records as `PUT /sync` carries them, in both directions. */
const syncRecordsSchema = z.object({
  cardStates: z.array(cardStateSchema),
  activityProgress: z.array(activityProgressSchema),
  itemResults: z.array(itemResultSchema),
  simulationResults: z.array(simulationResultSchema),
  streak: z.object({ days: z.record(daySchema, z.int()) }),
  profile: preferencesSchema.nullable(),
});
export type SyncRecords = z.infer<typeof syncRecordsSchema>;

export type SyncRequest = Partial<SyncRecords> & { cursor?: string | null };

export const syncResponseSchema = syncRecordsSchema.extend({
  cursor: z.string(),
  /** Another page waits behind `cursor`. */
  hasMore: z.boolean(),
  streak: syncRecordsSchema.shape.streak.extend({
    current: z.int(),
    longest: z.int(),
    lastActiveDate: daySchema.nullable(),
  }),
  rejected: z.array(
    z.object({ collection: z.enum(COLLECTION_NAMES), key: z.string().nullable(), message: z.string() }),
  ),
  entitlements: z.array(entitlementSchema),
  serverTime: instantSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export function packChanges(changes: readonly Change[]): SyncRecords {
  const all = <C extends Collection>(name: C): RecordTypes[C][] =>
    changes.filter((change) => change.collection === name).map((change) => change.record as RecordTypes[C]);
  return {
    cardStates: all('cardStates'),
    activityProgress: all('activityProgress'),
    itemResults: all('itemResults'),
    simulationResults: all('simulationResults'),
    streak: { days: Object.fromEntries(all('streak').map(({ day, rounds }) => [day, rounds])) },
    profile: all('profile')[0] ?? null,
  };
}

export function unpackChanges(records: SyncRecords): Change[] {
  const each = <C extends Collection>(collection: C, list: RecordTypes[C][]): Change<C>[] =>
    list.map((record) => ({ collection, record }));
  return [
    ...each('profile', records.profile ? [records.profile] : []),
    ...each('cardStates', records.cardStates),
    ...each('activityProgress', records.activityProgress),
    ...each('itemResults', records.itemResults),
    ...each('simulationResults', records.simulationResults),
    ...each(
      'streak',
      Object.entries(records.streak.days).map(([day, rounds]) => ({ day, rounds })),
    ),
  ];
}
