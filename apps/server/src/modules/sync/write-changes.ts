import { keyOf, versionOf, type Change, type Streak } from '@stationsklar/core';
import type { Database } from '../../db/database';
import { Refusal } from '../../failures';

export const ACCOUNT_QUOTA_BYTES = 256 * 1024 * 1024;
/** Charged once per record for its row and index entries, so that the quota also bounds the row count. */
const ROW_OVERHEAD_BYTES = 512;

export interface Write {
  cursorBefore: string;
  cursor: string;
  /** How many of the changes won the merge. */
  written: number;
  streak: Streak | null;
}

// Positions never fall behind the clock's microseconds. So what is written after a backup was restored
// still lies beyond every cursor that was handed out before.
// Above the quota, "head" returns no row, so nothing is written.
const MERGE = `
  with sent as (
    select * from rows from (json_to_recordset($2) as (collection text, key text, version text, record json))
      with ordinality as sent (collection, key, version, record, step)
  ), growth as (
    select coalesce(sum(greatest(0, octet_length(record::text) + ${ROW_OVERHEAD_BYTES} - coalesce((
      select bytes + ${ROW_OVERHEAD_BYTES} from sync_records
      where user_id = $1 and collection = sent.collection and key = sent.key
    ), 0))), 0) as bytes
    from sent
  ), head as (
    insert into sync_heads as head (user_id, position, used_bytes)
    values ($1, (extract(epoch from now()) * 1e6)::bigint + $3::int, (select bytes from growth))
    on conflict (user_id) do update set
      used_bytes = head.used_bytes + excluded.used_bytes,
      previous_position = head.position,
      position = greatest(excluded.position, head.position + $3::int),
      streak = case when not exists (
        select from sent where collection = 'streak' and key is distinct from head.streak ->> 'lastActiveDate'
      ) then head.streak end
    where head.used_bytes + excluded.used_bytes <= ${ACCOUNT_QUOTA_BYTES}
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

/** Merges `changes` in one statement, or none if they exceed `ACCOUNT_QUOTA_BYTES`. No key may occur twice. */
export async function writeChanges(db: Database, userId: string, changes: Change[]): Promise<Write> {
  const sent = changes.map((change) => ({
    collection: change.collection,
    key: keyOf(change),
    version: versionOf(change),
    record: change.record,
  }));
  const values = [userId, JSON.stringify(sent), sent.length];
  const { rows } = await db.$client.query<Write>({ name: 'merge_changes', text: MERGE, values });
  const [write] = rows;
  if (!write) {
    throw new Refusal(
      'too_large',
      `The records would exceed the account's quota of ${ACCOUNT_QUOTA_BYTES} bytes.`,
    );
  }
  return write;
}
