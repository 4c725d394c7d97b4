import { keyOf, MAX_BODY_BYTES, MAX_SYNC_RECORDS, type Change, type Streak } from '@stationsklar/core';
import type { Database } from '../../db/database';

export interface Page {
  changes: Change[];
  cursor: string;
  hasMore: boolean;
  streak: Streak | null;
}

const NOTHING_SYNCED: Page = { changes: [], cursor: '0', hasMore: false, streak: null };

/** A page ends with the record that takes it past this size. */
const PAGE_BYTES = MAX_BODY_BYTES / 2;

// The "limit 1" holds the planner to one index lookup for each key, however long the history is.
const READ = `
  with head as (
    select * from sync_heads where user_id = $1
  ), page as (
    select * from (
      select collection, record, position,
        sum(bytes) over in_order - bytes as bytes_before,
        lead(position) over in_order is null as is_last
      from sync_records
      where user_id = $1
        and position > (select case when $2::numeric > position then 0 else least($2, position)::bigint end from head)
      window in_order as (order by position rows unbounded preceding)
      order by position limit ${MAX_SYNC_RECORDS}
    ) counted
    where bytes_before < ${PAGE_BYTES}
  ), page_end as (
    select max(position) as position, coalesce(not bool_or(is_last), false) as has_more from page
  ), answer as (
    select collection, record from page
    union all
    select stored.collection, stored.record
    from unnest($3::text[], $4::text[]) as sent (collection, key), lateral (
      select * from sync_records where user_id = $1 and collection = sent.collection and key = sent.key limit 1
    ) stored
    where stored.position not in (select position from page)
  )
  select (select coalesce(json_agg(answer), '[]') from answer) as changes,
    case when has_more then page_end.position else head.position end as cursor,
    has_more as "hasMore", streak
  from head, page_end`;

/**
 * Reads what changed after the cursor, and the stored copy of each sent change, from one snapshot.
 * A cursor ahead of the account's starts from the beginning.
 */
export async function readPage(db: Database, userId: string, cursor: string, sent: Change[]): Promise<Page> {
  const { rows } = await db.$client.query<Page>({
    name: 'read_page',
    text: READ,
    values: [userId, cursor, sent.map((change) => change.collection), sent.map(keyOf)],
  });
  return rows[0] ?? NOTHING_SYNCED;
}
