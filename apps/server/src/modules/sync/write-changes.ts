import { keyOf, versionOf, type Change, type Streak } from '@stationsklar/core';
import type { Database } from '../../db/database';

export interface Write {
  cursorBefore: string;
  cursor: string;
  /** How many of the changes won the merge. */
  written: number;
  streak: Streak | null;
}

// Positions never fall behind the clock's microseconds. So what is written after a backup was restored
// still lies beyond every cursor that was handed out before.
const MERGE = `
  with sent as (
    select * from rows from (json_to_recordset($2) as (collection text, key text, version text, record json))
      with ordinality as sent (collection, key, version, record, step)
  ), head as (
    insert into sync_heads as head (user_id, position)
    values ($1, (extract(epoch from now()) * 1e6)::bigint + $3::int)
    on conflict (user_id) do update set
      previous_position = head.position,
      position = greatest(excluded.position, head.position + $3::int),
      streak = case when not exists (
        select from sent where collection = 'streak' and key is distinct from head.streak ->> 'lastActiveDate'
      ) then head.streak end
    returning *
  ), written as (
    insert into sync_records as stored (user_id, collection, key, version, position, bytes, record)
    select user_id, collection, key, version, position - $3::int + step, octet_length(record::text), record
    from head, sent
    on conflict (user_id, collection, key) do update set
      version = excluded.version, position = excluded.position, bytes = excluded.bytes, record = excluded.record
    where excluded.version > stored.version
    returning 1
  )
  select previous_position as "cursorBefore", position as cursor, streak, (select count(*)::int from written) as written
  from head`;

/** Merges the changes in one statement. No key may occur twice. */
export async function writeChanges(db: Database, userId: string, changes: Change[]): Promise<Write> {
  const sent = changes.map((change) => ({
    collection: change.collection,
    key: keyOf(change),
    version: versionOf(change),
    record: change.record,
  }));
  const values = [userId, JSON.stringify(sent), sent.length];
  const { rows } = await db.$client.query({ name: 'merge_changes', text: MERGE, values });
  return rows[0] as Write;
}
