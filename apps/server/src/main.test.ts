import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import { beforeAll, expect, test } from 'vitest';
import { issueLocalReceipt } from '../../../dev/local-store';
import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { TEST_CODES, TEST_LOGINS } from '../../../dev/test-accounts';
import { clientOf, refusal, registerAt, tally, times } from '../test/client';
import { BUILT_SERVER, npmRun, ROOT, run, startBuiltServer } from '../test/programs';
import { createScratch } from '../test/scratch';
import { listen } from './http/listen';
import { readDraft } from './modules/authoring/load-course';

const { databaseUrl, folder } = await createScratch();
const untouched = await createScratch();
const mailCatcher = await startMailCatcher();

const SETTINGS = {
  DATABASE_URL: databaseUrl,
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: mailCatcher.smtpUrl,
  MAIL_FROM: 'Stationsklar <post@stationsklar.test>',
  MEDIA_DIR: join(folder, '.hidden', 'media'),
  PORT: '0',
};
const start = (settings = {}) => startBuiltServer({ cwd: folder, env: { ...SETTINGS, ...settings } });
const failToStart = (env) => run(process.execPath, [BUILT_SERVER], { cwd: folder, env });

beforeAll(async () => {
  expect(await npmRun('build')).toMatchObject({ code: 0 });
  return mailCatcher.stop;
});

test('the release serves an imported course', async () => {
  const contentDirectory = join(ROOT, 'content');
  const { course } = await readDraft(contentDirectory);
  expect(await npmRun('content:import', [], SETTINGS)).toMatchObject({ code: 0, stderr: '' });

  const { url } = await start();
  const { call } = await registerAt(url);
  const { id, content } = course.modules.find((module) => !module.isPremium);
  const { audioKey } = content.flashcards[0];
  const expectedClip = await readFile(join(contentDirectory, 'audio', `${audioKey}.mp3`), 'utf8');
  expect((await call('GET /modules')).body.modules).toHaveLength(course.modules.length);
  expect((await call(`GET /modules/${id}/content`)).body).toEqual(content);
  expect((await call(`GET /media/${audioKey}`)).text).toBe(expectedClip);
});

test('the release has no test login', async () => {
  const call = clientOf((await start()).url);
  for (const login of Object.values(TEST_LOGINS)) {
    expect(await call('POST /auth/login', login)).toMatchObject(refusal('invalid_credentials'));
  }
});

test('the release has no test institution code', async () => {
  const { call } = await registerAt((await start()).url);
  expect(await call('POST /institution/redeem', { code: TEST_CODES.valid })).toMatchObject(
    refusal('unknown'),
  );
});

test('the release accepts no purchase', async () => {
  const { call } = await registerAt((await start()).url);
  const receipt = issueLocalReceipt('premium-1');
  expect(await call('POST /billing/receipts', { receipt })).toMatchObject(refusal('purchases_unavailable'));
});

test('two processes start at once on an empty database, and give 20 accounts exactly 5 seats', async () => {
  const settings = { DATABASE_URL: untouched.databaseUrl };
  const servers = await Promise.all([start(settings), start(settings)]);
  const created = await npmRun(
    'institution',
    'create --name Klinik --seats 5 --until 2999-12-31'.split(' '),
    settings,
  );
  const code = created.stdout.trim().split(' ').at(-1);

  const phones = await Promise.all(times(20, (index) => registerAt(servers[index % 2].url)));
  const answers = await Promise.all(phones.map(({ call }) => call('POST /institution/redeem', { code })));
  expect(tally(answers)).toEqual({ ok: 5, no_seats: 15 });
});

test('two processes share one rate limit', async () => {
  const servers = await Promise.all([start(), start()]);
  const guess = (index) =>
    clientOf(servers[index % 2].url)('POST /auth/login', { email: 'ana@example.org', password: 'a guess' });
  expect(tally(await Promise.all(times(12, guess)))).toEqual({ invalid_credentials: 10, rate_limited: 2 });
});

test('a shutdown finishes the request in flight and sends its mail', async () => {
  const { url, child, logged, exitCode } = await start();
  const { email } = await registerAt(url);
  const inFlight = request(`${url}/auth/reset`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(inFlight, 'continue');

  child.kill('SIGTERM');
  await logged('shutting down');
  const [response] = await once(inFlight.end(JSON.stringify({ email })), 'response');
  expect(response.resume().statusCode).toBe(204);
  expect(await exitCode).toBe(0);
  expect(mailCatcher.mails).toMatchObject([{ to: email }]);
});

test('each wrong setting gets one line, without its value', async () => {
  const wrong = {
    DATABASE_URL: 'mysql://hush',
    JWT_SECRET: 'hush',
    SMTP_URL: ' ',
    MAIL_FROM: 'hush',
    PORT: 'hush',
    TRUST_PROXY: 'true',
  };
  const { code, stderr } = await failToStart(wrong);
  expect(code).toBe(1);
  expect(stderr.match(/^\S+/gm)).toEqual(Object.keys(wrong));
  expect(stderr).toContain('SMTP_URL is not set.');
  expect(stderr).toContain('TRUST_PROXY must be the number of proxies');
  expect(stderr).not.toContain('hush');
});

test('a taken port and an unreachable database get one line each', async () => {
  const other = await listen(express(), 0, '127.0.0.1');
  const { port } = new URL(other.url);
  const taken = await failToStart({ ...SETTINGS, PORT: port });
  await other.close();
  const unreachable = await failToStart({
    ...SETTINGS,
    DATABASE_URL: `postgres://nobody@127.0.0.1:${port}/none`,
  });
  expect(taken).toMatchObject({ code: 1, stderr: `Port ${port} is taken by another program.\n` });
  expect(unreachable).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^PostgreSQL cannot be reached.*\n$/),
  });
});
