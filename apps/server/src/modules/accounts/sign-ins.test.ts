import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { minutesLater, startApi } from '../../../test/api';
import { clientOf, deviceOf, refusal, times } from '../../../test/client';
import { replacePassword } from './accounts';
import { openSignIn } from './sign-ins';
import { getUser } from './users';

const api = await startApi();

const DAY = 24 * 60;
const tryRefresh = ({ refreshToken }) => api.call('POST /auth/refresh', { refreshToken });
const refresh = async (device) => deviceOf(api.apiUrl, await tryRefresh(device));

test('an access token lasts 15 minutes', async () => {
  const { call } = await api.register();
  api.setClock(minutesLater(14.99));
  expect((await call('GET /modules')).status).toBe(200);
  api.setClock(minutesLater(15));
  expect(await call('GET /modules')).toMatchObject(refusal('unauthorized'));
});

test('only an access token that this server signed is taken', async () => {
  const { accessToken, refreshToken } = await api.register();
  const claims = decodeJwt(accessToken);
  const foreign = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32, 1));
  for (const token of [foreign, new UnsecuredJWT(claims).encode(), refreshToken]) {
    expect(await clientOf(api.apiUrl, token)('GET /modules')).toMatchObject(refusal('unauthorized'));
  }
});

test('a refresh token is stored hashed, and stops once its successor is used', async () => {
  const first = await api.register();
  const second = await refresh(first);
  const third = await refresh(second);
  expect(await tryRefresh(first)).toMatchObject(refusal('unauthorized'));
  const stored = JSON.stringify(await api.dumpTables());
  for (const { refreshToken } of [first, second, third]) expect(stored).not.toContain(refreshToken);
  expect(await api.workingTokens(third)).toBe(2);
});

test('a lost answer signs nobody out, even if she retries 30 days later', async () => {
  const phone = await api.register();
  await refresh(phone);
  api.setClock(minutesLater(30 * DAY));
  expect(await api.workingTokens(await refresh(phone))).toBe(2);
});

test('repeats of a refresh agree, so it does not matter which answer the app keeps', async () => {
  const phone = await api.register();
  const answers = await Promise.all(times(5, () => refresh(phone)));
  expect(new Set(answers.map(({ refreshToken }) => refreshToken)).size).toBe(1);
});

test('a sign-in ends after 365 days without use', async () => {
  const idle = await api.register();
  const used = await api.login(idle.email);
  api.setClock(minutesLater(364 * DAY));
  const refreshed = await refresh(used);
  api.setClock(minutesLater(365 * DAY));
  expect(await tryRefresh(idle)).toMatchObject(refusal('unauthorized'));
  expect((await tryRefresh(refreshed)).status).toBe(200);
});

test('logout ends that sign-in at once and no other, also after a lost refresh answer', async () => {
  const phone = await api.register();
  const tablet = await api.login(phone.email);
  const lost = await refresh(phone);
  const logout = () => api.call('POST /auth/logout', { refreshToken: phone.refreshToken });
  expect([(await logout()).status, (await logout()).status]).toEqual([204, 204]);
  expect(await Promise.all([phone, lost, tablet].map(api.workingTokens))).toEqual([0, 0, 2]);
});

test('a password that was replaced while it was being checked opens no sign-in', async () => {
  const checked = await getUser(api.db, (await api.register()).id);
  await replacePassword(api.context, checked, 'Nachtdienst');
  await expect(openSignIn(api.context, checked)).rejects.toMatchObject({ code: 'unauthorized' });
});
