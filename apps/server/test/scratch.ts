import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createDatabaseIfMissing, databaseUrlOf, dropDatabase } from '../../../dev/server/postgres';

/** An empty database and an empty folder that last as long as the test file. */
export async function createScratch() {
  const databaseUrl = databaseUrlOf(`stationsklar_test_${randomBytes(6).toString('hex')}`);
  const folder = await mkdtemp(join(tmpdir(), 'stationsklar-test-'));
  afterAll(() => Promise.all([dropDatabase(databaseUrl), rm(folder, { recursive: true })]));
  await createDatabaseIfMissing(databaseUrl);
  return { databaseUrl, folder };
}
