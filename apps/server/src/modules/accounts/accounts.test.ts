import { INITIAL_PREFERENCES } from '@stationsklar/core';
import { describe, expect, test } from 'vitest';
import { issueLocalReceipt } from '../../../../../dev/local-store';
import { NOW, startApi } from '../../../test/api';
import { deviceOf, PASSWORD, refusal, registration, tally, times } from '../../../test/client';
import { card, oneOfEach } from '../../../test/records';

const api = await startApi();

const tryLogin = (email, password) => api.call('POST /auth/login', { email, password });

describe('registering and signing in', () => {
  test('a new account is not onboarded and has no access', async () => {
    expect(await api.register()).toMatchObject({
      profile: { ...INITIAL_PREFERENCES, createdAt: NOW },
      entitlements: [],
      serverTime: NOW,
    });
  });

  test('emails are trimmed and compared without case', async () => {
    const { id, email } = await api.register({ email: ' Ana.Reyes@Example.ORG\n' });
    expect(email).toBe('ana.reyes@example.org');
    expect((await api.login('ANA.REYES@example.org ')).id).toBe(id);
    const again = registration({ email: 'ana.REYES@example.org' });
    expect(await api.call('POST /auth/register', again)).toMatchObject(refusal('email_taken'));
  });

  test('a double tap makes one account', async () => {
    const body = registration();
    expect(tally(await Promise.all(times(3, () => api.call('POST /auth/register', body))))).toEqual({
      ok: 1,
      email_taken: 2,
    });
  });

  test.each([
    [7, refusal('weak_password')],
    [8, { status: 201 }],
    [128, { status: 201 }],
    [129, refusal('weak_password')],
  ])('a password of %i code points gets %j', async (length, expected) => {
    expect(
      await api.call('POST /auth/register', registration({ password: '🩺'.repeat(length) })),
    ).toMatchObject(expected);
  });

  test('a password is normalised, never trimmed, and stored as Argon2id', async () => {
    const password = ' Übergabe ';
    const { id, email } = await api.register({ password });
    expect((await tryLogin(email, password.normalize('NFD'))).status).toBe(200);
    expect(await tryLogin(email, password.trim())).toMatchObject(refusal('invalid_credentials'));
    const [user] = await api.query('select password_hash from users where id = $1', [id]);
    expect(user.password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });

  test('an unknown email and a wrong password get the same answer', async () => {
    const { email } = await api.register();
    expect((await tryLogin('nobody@example.org', 'wrong')).text).toBe((await tryLogin(email, 'wrong')).text);
  });
});

test('changing the password needs the current one, and leaves only a fresh sign-in', async () => {
  const phone = await api.register();
  const tablet = await api.login(phone.email);
  const change = (currentPassword, newPassword) =>
    phone.call('POST /account/password', { currentPassword, newPassword });
  expect(await change('wrong', 'Nachtdienst')).toMatchObject(refusal('wrong_password'));
  expect(await change(PASSWORD, 'kurz')).toMatchObject(refusal('weak_password'));

  const fresh = deviceOf(api.apiUrl, await change(PASSWORD, 'Nachtdienst'));
  expect(await Promise.all([phone, tablet, fresh].map(api.workingTokens))).toEqual([0, 0, 2]);
  expect(await tryLogin(phone.email, PASSWORD)).toMatchObject(refusal('invalid_credentials'));
  expect((await tryLogin(phone.email, 'Nachtdienst')).status).toBe(200);
});

test("the export holds the account's profile, access and progress, and no secret", async () => {
  const { call, sync, email } = await api.register();
  await sync(oneOfEach());
  await call('POST /institution/redeem', await api.institution());
  const { body, text } = await call('GET /account/export');
  expect(body).toMatchObject(oneOfEach());
  expect(body).toMatchObject({ profile: { email }, entitlements: [{ institutionName: 'Klinikum Süd' }] });
  expect(text).not.toMatch(/argon2|hash|token/i);
});

describe('deleting the account', () => {
  async function rowsByTable() {
    // The count of attempts from a network address belongs to no account.
    await api.query(`delete from rate_limits where key like 'address:%'`);
    return api.dumpTables();
  }

  test('no table keeps a row of it, and neither its tokens nor its password work', async () => {
    const { code } = await api.institution();
    const before = await rowsByTable();
    const phone = await api.register();
    await phone.sync(oneOfEach());
    await phone.call('POST /institution/redeem', { code });
    await phone.call('POST /billing/receipts', { receipt: issueLocalReceipt('premium-1') });
    await phone.call('POST /account/password', { currentPassword: 'wrong', newPassword: PASSWORD });
    await tryLogin(phone.email, 'wrong');
    await api.mailedCode(phone.email);

    // A new table fails here until the account above has a row in it, or it is named as holding none.
    const during = await rowsByTable();
    const untouched = Object.keys(before).filter((table) => during[table].length === before[table].length);
    expect(untouched.sort()).toEqual(['clips', 'content_units', 'institutions']);

    expect((await phone.call('DELETE /account')).status).toBe(204);
    expect(await rowsByTable()).toEqual(before);
    expect(await api.workingTokens(phone)).toBe(0);
    expect(await tryLogin(phone.email, PASSWORD)).toMatchObject(refusal('invalid_credentials'));
  });

  test('syncs that race the deletion neither fail nor leave a row', async () => {
    for (const { id, call } of await Promise.all(times(5, () => api.register()))) {
      const request = (step) =>
        step === 4 ? call('DELETE /account') : call('PUT /sync', { cardStates: [card(`card${step}`)] });
      for (const { status } of await Promise.all(times(9, request)))
        expect([200, 204, 401]).toContain(status);
      expect(JSON.stringify(await api.dumpTables())).not.toContain(id);
    }
  });
});
