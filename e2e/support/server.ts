import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { packChanges, type Change, type Dialogue, type Preferences } from '@stationsklar/core';
import type { Course } from '@stationsklar/server/modules/authoring/course';
import { flattenCourse } from '@stationsklar/server/modules/authoring/flatten-course';
import { importCourse } from '@stationsklar/server/modules/content/import-course';
import { clientOf, deviceOf, registerAt } from '../../apps/server/test/client';
import { startBackend } from '../../dev/server/backend';
import { databaseUrlOf, dropDatabase } from '../../dev/server/postgres';
import { TEST_CODES, TEST_PASSWORD } from '../../dev/test-accounts';
import { contentDir, course } from './course';

export const TODAY = '2027-03-17';
/** The browser's and the server's clock start here in every test and then run in real time. */
export const START_TIME = new Date(`${TODAY}T12:00:00+01:00`);

interface AccountOptions {
  premium?: boolean;
  preferences?: Partial<Preferences>;
  records?: Change[];
}

export type Server = Awaited<ReturnType<typeof startServer>>;

/** Starts the real server with the course on a temporary database. */
export async function startServer() {
  let clockOffsetMs = START_TIME.getTime() - Date.now();
  const getTime = () => new Date(Date.now() + clockOffsetMs);
  const databaseUrl = databaseUrlOf(`stationsklar_e2e_${randomBytes(6).toString('hex')}`);
  const backend = await startBackend({ databaseUrl, contentDir, course, services: { clock: getTime } });

  let importedCourse = course;
  async function replaceCourse(replacement: Course) {
    importedCourse = replacement;
    await importCourse(backend.db, replacement, { contentDir, mediaDir: backend.context.mediaDir });
  }

  const requestLogin = (email: string, password: string) =>
    clientOf(backend.apiUrl)('POST /auth/login', { email, password });

  return {
    ...backend,
    getTime,
    requestLogin,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    /** Imports a copy of the course in which `dialogue` replaces the one with the same id. */
    async replaceDialogue(dialogue: Dialogue) {
      const copy = structuredClone(course);
      const original = flattenCourse(copy).dialogues.find(({ id }) => id === dialogue.id);
      Object.assign(original, dialogue);
      await replaceCourse(copy);
    },
    /** Reverts the previous test's changes to the clock and the course. */
    async resetState() {
      if (importedCourse !== course) await replaceCourse(course);
      clockOffsetMs = START_TIME.getTime() - Date.now();
    },
    stop: () => backend.stop().then(() => dropDatabase(databaseUrl)),

    /** Creates an account through the API, with onboarding completed by default. */
    async createAccount({ premium, preferences, records = [] }: AccountOptions = {}) {
      const device = await registerAt(backend.apiUrl, { password: TEST_PASSWORD });
      if (premium) await device.call('POST /institution/redeem', { code: TEST_CODES.valid });
      const packed = packChanges(records);
      const profile = { level: 'B2', ...packed.profile, ...preferences, updatedAt: getTime().toISOString() };
      const { rejected } = await device.sync({ ...packed, profile });
      expect(rejected, 'initial records rejected by PUT /sync').toEqual([]);
      return {
        ...device,
        password: TEST_PASSWORD,
        /** Polls until the account's full sync response matches `expected`. */
        async expectServerState(expected: Record<string, unknown>) {
          // Signs in again, because the test may have expired or revoked the first session.
          const { sync } = deviceOf(backend.apiUrl, await requestLogin(device.email, TEST_PASSWORD));
          await expect.poll(sync, { intervals: [200] }).toMatchObject(expected);
        },
      };
    },
  };
}
