import { beforeEach, expect, test } from 'vitest';
import { startApi } from '../../../test/api';
import { PASSWORD, refusal, tally, times } from '../../../test/client';

const api = await startApi();

const letWindowsPass = () => api.query('update rate_limits set expire = 0');
beforeEach(async () => void (await letWindowsPass()));

const guess = ({ call, email }, route) =>
  call(route, {
    email,
    code: '00000000',
    password: 'only a guess',
    currentPassword: 'only a guess',
    newPassword: PASSWORD,
    receipt: 'only a guess',
  });

test.each([
  ['POST /auth/login', 10, 15],
  ['POST /auth/reset', 5, 60],
  ['POST /auth/reset/confirm', 15, 15],
  ['POST /account/password', 10, 15],
  ['POST /institution/redeem', 10, 15],
  ['POST /billing/receipts', 60, 15],
])('%s takes %i attempts of one account in %i minutes', async (route, limit, minutes) => {
  const [anna, ben] = [await api.register(), await api.register()];
  const answers = await Promise.all(times(limit + 2, () => guess(anna, route)));
  expect(tally(answers).rate_limited).toBe(2);
  const retryAfterSec = Number(answers.find(({ status }) => status === 429).headers.get('Retry-After'));
  expect(Math.round(retryAfterSec / 60)).toBe(minutes);

  expect((await guess(ben, route)).status).not.toBe(429);
  await letWindowsPass();
  expect((await guess(anna, route)).status).not.toBe(429);
});

test('a sign-in clears earlier misses, and a reset lifts a block', async () => {
  const phone = await api.register();
  const { email } = phone;
  const miss = async (count) =>
    tally(await Promise.all(times(count, () => guess(phone, 'POST /auth/login'))));
  await miss(9);
  await api.login(email);
  expect(await miss(10)).toEqual({ invalid_credentials: 10 });
  expect(await api.call('POST /auth/login', { email, password: PASSWORD })).toMatchObject(
    refusal('rate_limited'),
  );

  await api.call('POST /auth/reset/confirm', {
    email,
    code: await api.mailedCode(email),
    password: PASSWORD,
  });
  expect((await api.login(email)).id).toBe(phone.id);
});

test('a class of 60 behind one address registers, signs in and redeems, each with a typo', async () => {
  const { code } = await api.institution({ seats: 60 });
  const join = async () => {
    const phone = await api.register();
    await guess(phone, 'POST /auth/login');
    await guess(phone, 'POST /institution/redeem');
    return (await api.login(phone.email)).call('POST /institution/redeem', { code });
  };
  expect(tally(await Promise.all(times(60, join)))).toEqual({ ok: 60 });
});

test('one address gets 600 attempts, whatever X-Forwarded-For claims', async () => {
  const attempt = (claimed) => api.call('POST /auth/login', {}, { 'X-Forwarded-For': claimed });
  await attempt('192.0.2.1');
  await api.query(`update rate_limits set points = 599 where key like 'address:%'`);
  expect(await attempt('192.0.2.2')).toMatchObject(refusal('invalid_request'));
  expect(await attempt('192.0.2.3')).toMatchObject(refusal('rate_limited'));
});
