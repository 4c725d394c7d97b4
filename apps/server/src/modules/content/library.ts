import { idSchema } from '@stationsklar/core';
import { and, eq, sql } from 'drizzle-orm';
import { preparedOnce, type Database } from '../../db/database';
import { clips, contentUnits, type ContentUnit } from '../../db/schema/content';
import { Refusal } from '../../failures';
import type { Caller } from '../accounts/authenticate';

export type PackedUnit = Pick<ContentUnit, 'version' | 'gzippedJson'>;

const unitById = preparedOnce((db) =>
  db
    .select({ isPremium: contentUnits.isPremium, version: contentUnits.version, gzippedJson: contentUnits.gzippedJson })
    .from(contentUnits)
    .where(and(eq(contentUnits.kind, sql.placeholder('kind')), eq(contentUnits.id, sql.placeholder('id'))))
    .prepare('unit_by_id'),
);

const clipByKey = preparedOnce((db) =>
  db.select().from(clips).where(eq(clips.audioKey, sql.placeholder('audioKey'))).prepare('clip_by_key'),
);

export async function listSummaries(db: Database, kind: ContentUnit['kind']): Promise<ContentUnit['summary'][]> {
  const units = await db
    .select({ summary: contentUnits.summary })
    .from(contentUnits)
    .where(eq(contentUnits.kind, kind))
    .orderBy(contentUnits.position);
  return units.map((unit) => unit.summary);
}

export function openUnit(db: Database, caller: Caller, kind: ContentUnit['kind'], id: string): Promise<PackedUnit> {
  return unlock(caller, id, () => unitById(db).execute({ kind, id }));
}

export function openClip(db: Database, caller: Caller, audioKey: string): Promise<{ fileName: string }> {
  return unlock(caller, audioKey, () => clipByKey(db).execute({ audioKey }));
}

/** The one gate that all course text and sound passes. */
async function unlock<T extends { isPremium: boolean }>({ entitlements }: Caller, id: string, find: () => Promise<T[]>): Promise<T> {
  const [found] = idSchema.safeParse(id).success ? await find() : [];
  if (!found) throw new Refusal('not_found', 'The course holds nothing with this id.');
  if (found.isPremium && !entitlements.some((entitlement) => entitlement.active)) {
    throw new Refusal('locked', 'This content needs an active entitlement.');
  }
  return found;
}
