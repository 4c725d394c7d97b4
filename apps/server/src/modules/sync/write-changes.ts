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
    select * from unnest($2::text[], $3::text[], $4::text[], $5::text[])
      with ordinality as sent (collection, key, version, record, step)
  ), head as (
    insert into sync_heads as head (user_id, position)
    values ($1, (extract(epoch from now()) * 1e6)::bigint + cardinality($2))
    on conflict (user_id) do update set
      previous_position = head.position,
      position = greatest(excluded.position, head.position + cardinality($2)),
      streak = case when not exists (
        select from sent where collection = 'streak' and key is distinct from head.streak ->> 'lastActiveDate'
      ) then head.streak end
    returning *
  ), written as (
    insert into sync_records as stored (user_id, collection, key, version, position, bytes, record)
    select user_id, collection, key, version, position - cardinality($2) + step, octet_length(record), record::json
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
  const { rows } = await db.$client.query({
    name: 'merge_changes',
    text: MERGE,
    values: [
      userId,
      changes.map((change) => change.collection),
      changes.map(keyOf),
      changes.map(versionOf),
      changes.map((change) => JSON.stringify(change.record)),
    ],
  });
  return rows[0] as Write;
}
