import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

/** The pool, one connection or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const casing = 'snake_case';

export function openDatabase(url: string): Database {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection fails its query and is replaced. Unheard, its error event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return drizzle({ client: pool, casing });
}

export function closeDatabase(db: Database): Promise<void> {
  return db.$client.end();
}

/** Use this for `db.transaction`, which never returns a connection that fails at BEGIN to the pool. */
export async function inTransaction<T>(db: Database, work: (tx: Queryable) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  try {
    return await drizzle({ client, casing }).transaction(work);
  } finally {
    client.release();
  }
}

/** Runs the work while no other process of this database runs work of the same name. */
export async function exclusively<T>(
  db: Database,
  name: string,
  work: (connection: NodePgDatabase) => Promise<T>,
): Promise<T> {
  const client = await db.$client.connect();
  try {
    const connection = drizzle({ client, casing });
    await connection.execute(sql`select pg_advisory_lock(hashtext(${name}))`);
    return await work(connection);
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

/** Builds a hot query once for each database. */
export function preparedOnce<T>(prepare: (db: Database) => T): (db: Database) => T {
  const queries = new WeakMap<Database, T>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
