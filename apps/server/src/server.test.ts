import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { administer, databaseNameOf } from '../../../dev/server/postgres';
import { startApi } from '../test/api';
import { PASSWORD, refusal, registration, tally, times } from '../test/client';
import { oneOfEach } from '../test/records';
import { inTransaction } from './db/database';
import { createSmtpMailer } from './mailer';

const api = await startApi();

const logEntries = () => api.logLines.map((line) => JSON.parse(line));

test('an answer has security headers, and an id that finds its log line', async () => {
  const { headers } = await api.call('GET /modules/frei/content');
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.get('Strict-Transport-Security')).toContain('max-age');
  expect(headers.has('X-Powered-By')).toBe(false);
  const line = {
    reqId: headers.get('X-Request-Id'),
    method: 'GET',
    route: '/modules/:id/content',
    status: 401,
  };
  await expect.poll(logEntries).toContainEqual(expect.objectContaining(line));
});

test('logs hold no token, password, code or email, not even from a failed query', async () => {
  const { call, email, accessToken, refreshToken } = await api.register();
  const { code } = await api.institution();
  const resetCode = await api.mailedCode(email);
  await call('POST /institution/redeem', { code });
  await call('POST /auth/refresh', { refreshToken });
  await call(`GET /media/${email}?token=${accessToken}`);
  expect(await call(`GET /${email}`)).toMatchObject(refusal('not_found'));
  await call('POST /auth/login', Buffer.from(`{"password": ${PASSWORD}}`));
  await call('POST /auth/reset/confirm', { email, code: resetCode, password: PASSWORD });

  // PostgreSQL quotes the email in this failure's message, and Drizzle adds the password's hash.
  await api.query('alter table users add constraint broken check (email::int > 0) not valid');
  const failed = await call('POST /auth/register', registration());
  await api.query('alter table users drop constraint broken');
  expect(failed).toMatchObject(refusal('internal'));
  expect(logEntries().map(({ failure }) => failure?.code)).toContain('22P02');

  const shown = api.logLines.join() + failed.text;
  for (const secret of ['example.org', PASSWORD, '$argon2', accessToken, refreshToken, code, resetCode]) {
    expect(shown).not.toContain(secret);
  }
});

describe('outages', () => {
  test('the server answers 503 while its database is gone, and carries on when it is back', async () => {
    const { call, sync } = await api.register();
    const allowConnections = (allowed) =>
      administer(api.databaseUrl, (admin, name) =>
        admin.query(`alter database ${name} allow_connections ${allowed}`),
      );
    const cutConnections = () =>
      administer(api.databaseUrl, (admin) =>
        admin.query('select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1', [
          databaseNameOf(api.databaseUrl),
        ]),
      );

    const interrupted = inTransaction(api.db, async (tx) => {
      await allowConnections(false);
      await cutConnections();
      await tx.execute(sql`select 1`);
    });
    await expect(interrupted).rejects.toThrow();
    const requests = times(6, () => [
      call('GET /health'),
      call('PUT /sync', oneOfEach()),
      call('POST /auth/register', registration()),
    ]);
    expect(tally(await Promise.all(requests.flat()))).toEqual({ unavailable: 18 });

    await allowConnections(true);
    expect((await call('GET /health')).body).toEqual({ status: 'ok' });
    expect(await sync(oneOfEach())).toMatchObject(oneOfEach());
  });

  test('a mail server that is down is logged, and the next mail goes out', async () => {
    const { email } = await api.register();
    const stopped = await startMailCatcher();
    await stopped.stop();
    vi.spyOn(api.context.mailer, 'send').mockImplementationOnce(
      createSmtpMailer(stopped.smtpUrl, 'post@stationsklar.test').send,
    );

    expect((await api.call('POST /auth/reset', { email })).status).toBe(204);
    await api.context.background.settled();
    expect(logEntries().map(({ msg }) => msg)).toContain('reset mail failed');
    expect(await api.mailedCode(email)).toHaveLength(8);
  });
});
