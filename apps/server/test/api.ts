import { afterAll, beforeEach } from 'vitest';
import { startBackend } from '../../../dev/server/backend';
import { createLogger } from '../src/logger';
import { createInstitution, getInstitution, randomCode } from '../src/modules/access/institutions';
import { clientOf, deviceOf, PASSWORD, registerAt } from './client';
import { createScratch } from './scratch';
import { smallCourse, writeClips } from './small-course';

export const NOW = '2027-01-07T10:00:00.000Z';
export const minutesLater = (minutes) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

/** The server with the small course, for one test file. Its clock stands at NOW when a test begins. */
export async function startApi(services = {}) {
  const { databaseUrl, folder: contentDir } = await createScratch();
  const course = smallCourse();
  await writeClips(contentDir, course);

  let now = NOW;
  const setClock = (instant) => void (now = instant);
  beforeEach(() => setClock(NOW));

  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const backend = await startBackend({
    databaseUrl,
    contentDir,
    course,
    // The release's own limit per address applies.
    services: { logger, clock: () => new Date(now), attemptsPerAddress: undefined, ...services },
  });
  afterAll(backend.stop);

  const { apiUrl, db, context, mails } = backend;
  const call = clientOf(apiUrl);
  const query = async (text, values?) => (await db.$client.query(text, values)).rows;
  return {
    ...backend,
    databaseUrl,
    contentDir,
    logLines,
    setClock,
    call,
    query,
    register: (fields?) => registerAt(apiUrl, fields),
    login: async (email, password = PASSWORD) =>
      deviceOf(apiUrl, await call('POST /auth/login', { email, password })),

    /** How many of the device's two tokens the server takes. */
    async workingTokens({ call: callSignedIn, refreshToken }) {
      const answers = [
        await callSignedIn('GET /entitlements'),
        await call('POST /auth/refresh', { refreshToken }),
      ];
      return answers.filter(({ status }) => status === 200).length;
    },

    async mailedCode(email) {
      await call('POST /auth/reset', { email });
      await context.background.settled();
      return mails.find((mail) => mail.to === email).text.match(/\d{8}/)[0];
    },

    async institution(licence = {}) {
      const code = randomCode();
      await createInstitution(db, {
        name: 'Klinikum Süd',
        seats: 5,
        licenceEnd: '2027-12-31',
        code,
        ...licence,
      });
      return getInstitution(db, code);
    },

    /** Every row of every table as text, by the table's name. */
    async dumpTables() {
      const tables = await query(`select tablename from pg_tables where schemaname = 'public'`);
      const rowsOf = async (name) =>
        (await query(`select t::text from ${name} t order by 1`)).map(({ t }) => t);
      return Object.fromEntries(
        await Promise.all(tables.map(async ({ tablename }) => [tablename, await rowsOf(tablename)])),
      );
    },
  };
}
