import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { packChanges, type Change, type Preferences } from '@stationsklar/core';
import { registerAt } from '../../apps/server/test/client';
import { startBackend } from '../../dev/server/backend';
import { databaseUrlOf, dropDatabase } from '../../dev/server/postgres';
import { TEST_CODES, TEST_PASSWORD } from '../../dev/test-accounts';
import { contentDir, course } from './course';

/** Every test starts at noon on this day, in the browser and on the server, and time runs on from there. */
export const TODAY = '2027-03-17';
export const NOON = new Date(`${TODAY}T12:00:00+01:00`);

interface AccountOptions {
  premium?: boolean;
  preferences?: Partial<Preferences>;
  records?: Change[];
}

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server and course, on a throwaway database. */
export async function startServer() {
  let aheadMs = NOON.getTime() - Date.now();
  const now = () => new Date(Date.now() + aheadMs);
  const databaseUrl = databaseUrlOf(`stationsklar_e2e_${randomBytes(6).toString('hex')}`);
  const backend = await startBackend({ databaseUrl, contentDir, course, services: { clock: now } });

  return {
    ...backend,
    now,
    setClock: (moment: Date) => void (aheadMs = moment.getTime() - Date.now()),
    stop: () => backend.stop().then(() => dropDatabase(databaseUrl)),

    /** A new account that is past onboarding, made through the API. */
    async createAccount({ premium, preferences, records = [] }: AccountOptions = {}) {
      const device = await registerAt(backend.apiUrl, { password: TEST_PASSWORD });
      if (premium) await device.call('POST /institution/redeem', { code: TEST_CODES.valid });
      const packed = packChanges(records);
      const profile = { level: 'B2', ...packed.profile, ...preferences, updatedAt: now().toISOString() };
      const { rejected } = await device.sync({ ...packed, profile });
      if (rejected.length > 0) throw new Error(`The server rejected ${JSON.stringify(rejected)}`);
      return {
        ...device,
        password: TEST_PASSWORD,
        /** Waits until the server holds these records, in the shape of a sync's answer. */
        expectStored: (expected: Record<string, unknown>) =>
          expect.poll(() => device.sync(), { intervals: [250] }).toMatchObject(expected),
      };
    },
  };
}
