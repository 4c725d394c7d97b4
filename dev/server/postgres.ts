import { Client, escapeIdentifier } from 'pg';

const LOCAL_POSTGRES = 'postgres://postgres@127.0.0.1:5432';

/** A database of this name, on the server that DATABASE_URL names or else on the local one. */
export function databaseUrlOf(name: string, serverUrl = process.env.DATABASE_URL || LOCAL_POSTGRES): string {
  return Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
}

export const databaseNameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

/** Works on a database from outside it. */
export async function administer(
  url: string,
  work: (admin: Client, quotedName: string) => Promise<unknown>,
): Promise<void> {
  const admin = new Client({
    connectionString: databaseUrlOf('postgres', url),
    connectionTimeoutMillis: 10_000,
  });
  await admin.connect();
  try {
    await work(admin, escapeIdentifier(databaseNameOf(url)));
  } finally {
    await admin.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return administer(url, async (admin, name) => {
    const found = await admin.query('select from pg_database where datname = $1', [databaseNameOf(url)]);
    if (!found.rowCount) await admin.query(`create database ${name} encoding 'UTF8' template template0`);
  });
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (admin, name) => admin.query(`drop database if exists ${name} with (force)`));
}
