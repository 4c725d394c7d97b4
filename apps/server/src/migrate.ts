import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { exclusively, type Database } from './db/database';

// This file lies as deep as the built dist/main.js, so that the path holds for both.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

export function migrateDatabase(db: Database): Promise<void> {
  return exclusively(db, 'migrate', (connection) => migrate(connection, { migrationsFolder }));
}
