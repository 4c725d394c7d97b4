import { expect, test } from 'vitest';
import journal from '../migrations/meta/_journal.json';
import { times } from '../test/client';
import { createScratch } from '../test/scratch';
import { withDatabase } from './cli/with-database';

const { databaseUrl } = await createScratch();

test('five starts at once apply each migration once', async () => {
  const countApplied = async (db) =>
    (await db.$client.query('select from drizzle.__drizzle_migrations')).rowCount;
  const counts = await Promise.all(times(5, () => withDatabase(databaseUrl, countApplied)));
  expect(counts).toEqual(times(5, () => journal.entries.length));
});
