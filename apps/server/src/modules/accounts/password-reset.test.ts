import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { minutesLater, startApi } from '../../../test/api';
import { deviceOf, PASSWORD, refusal, tally, times } from '../../../test/client';
import { inTransaction } from '../../db/database';

const api = await startApi();

const confirm = (email, code, password = 'Nachtdienst') =>
  api.call('POST /auth/reset/confirm', { email, code, password });
const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');
const [taken, refused] = [{ status: 200 }, refusal('invalid_reset_code')];

test('the mailed code sets a new password and ends all sign-ins', async () => {
  const phone = await api.register();
  const { email } = phone;
  const code = await api.mailedCode(email);
  expect(api.mails[0]).toMatchObject({
    to: email,
    text: expect.stringContaining('Der Code gilt 15 Minuten'),
  });
  expect(JSON.stringify(await api.dumpTables())).not.toContain(code);

  const fresh = deviceOf(
    api.apiUrl,
    await confirm(email.toUpperCase(), ` ${code.slice(0, 4)} ${code.slice(4)}`),
  );
  expect(await Promise.all([phone, fresh].map(api.workingTokens))).toEqual([0, 2]);
  expect(await api.call('POST /auth/login', { email, password: PASSWORD })).toMatchObject(
    refusal('invalid_credentials'),
  );
  expect((await api.login(email, 'Nachtdienst')).id).toBe(phone.id);
});

test('a code works once, even when sent three times at once', async () => {
  const { email } = await api.register();
  const code = await api.mailedCode(email);
  expect(tally(await Promise.all(times(3, () => confirm(email, code))))).toEqual({
    ok: 1,
    invalid_reset_code: 2,
  });
  expect(await confirm(email, code)).toMatchObject(refused);
});

test.each([
  [14.99, taken],
  [15, refused],
])('a code lasts 15 minutes: after %d it gets %j', async (minutes, expected) => {
  const { email } = await api.register();
  const code = await api.mailedCode(email);
  api.setClock(minutesLater(minutes));
  expect(await confirm(email, code)).toMatchObject(expected);
});

test.each([
  [4, taken],
  [5, refused],
])('a code has 5 tries: after %i wrong ones it gets %j', async (misses, expected) => {
  const { email } = await api.register();
  const code = await api.mailedCode(email);
  await Promise.all(times(misses, () => confirm(email, otherThan(code))));
  expect(await confirm(email, code, 'kurz')).toMatchObject(refusal('weak_password'));
  expect(await confirm(email, code)).toMatchObject(expected);
});

test('only the latest code works, and only for its own account', async () => {
  const [anna, ben] = [await api.register(), await api.register()];
  const [earlier, latest] = [await api.mailedCode(anna.email), await api.mailedCode(anna.email)];
  await api.mailedCode(ben.email);
  expect(await confirm(anna.email, earlier)).toMatchObject(refused);
  expect(await confirm(ben.email, latest)).toMatchObject(refused);
  expect(await confirm(anna.email, latest)).toMatchObject(taken);
});

test('known and unknown emails get the same answer, before any account is looked up', async () => {
  const { email } = await api.register();
  api.mails.length = 0;
  await inTransaction(api.db, async (tx) => {
    await tx.execute(sql`lock table users`);
    for (const address of [email, 'nobody@example.org']) {
      expect(await api.call('POST /auth/reset', { email: address })).toMatchObject({ status: 204, text: '' });
    }
  });
  await api.context.background.settled();
  expect(api.mails.map(({ to }) => to)).toEqual([email]);
});
