import { closeDatabase, openDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../migrate';

/** Opens and migrates the database, and closes it when the work ends. */
export async function withDatabase<T>(url: string, work: (db: Database) => Promise<T>): Promise<T> {
  const db = openDatabase(url);
  try {
    await migrateDatabase(db);
    return await work(db);
  } finally {
    await closeDatabase(db);
  }
}
