import { describe, expect, test, vi } from 'vitest';
import { PASSWORD, times } from '../../../../server/test/client';
import { memoryStore } from '../../../test/memory-storage';
import {
  createResponseGate,
  dropResponse,
  forwardRequest,
  interceptRoute,
  returnPortalPage,
  returnProxy401,
  returnServerError,
  truncateResponse,
} from '../../../test/networks';
import { failDiskAccess } from '../../../test/phone';
import { startServer } from '../../../test/server';
import { Failure } from '../../lib/failure';
import { createTokenManager } from './token-manager';

const server = await startServer();
const REFRESH_ROUTE = 'POST /auth/refresh';

/** Resolves with 'ok' or the failure code. */
function sendRequest({ learner }) {
  return learner.api({ path: 'entitlements', read: async () => 'ok' }).catch(({ code }) => code);
}

function changePassword({ learner, accounts }, currentPassword) {
  return learner.tokens.replaceTokens((token) =>
    accounts.changePassword(token, { currentPassword, newPassword: 'Spätdienst 14:00' }),
  );
}

async function registerWithExpiredToken() {
  const phone = await server.registerPhone();
  server.expireAccessTokens();
  return phone;
}

/** Asserts that the stored refresh token works after a restart. */
async function expectValidSession(phone) {
  phone.network = forwardRequest;
  server.expireAccessTokens();
  await phone.restart();
  expect(await sendRequest(phone)).toBe('ok');
}

test('five parallel 401s cause one refresh', async () => {
  const phone = await registerWithExpiredToken();
  expect(await Promise.all(times(5, () => sendRequest(phone)))).toEqual(times(5, () => 'ok'));
  expect(phone.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a 401 that arrives after the refresh causes no second refresh', async () => {
  const phone = await registerWithExpiredToken();
  const gate = createResponseGate();
  phone.network = gate.network;
  const delayedRequest = sendRequest(phone);
  await gate.reached;
  phone.network = forwardRequest;
  await sendRequest(phone);
  gate.open();
  expect(await delayedRequest).toBe('ok');
  expect(phone.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test.each(
  Object.entries({ dropResponse, truncateResponse, returnPortalPage, returnProxy401, returnServerError }),
)('the session survives a refresh that fails with %s', async (_name, network) => {
  const phone = await registerWithExpiredToken();
  phone.network = interceptRoute(REFRESH_ROUTE, network);
  expect(await Promise.all(times(5, () => sendRequest(phone)))).not.toContain('ok');
  await expectValidSession(phone);
});

test('the session survives a refresh whose tokens cannot be written', async () => {
  const phone = await registerWithExpiredToken();
  phone.diskHook = failDiskAccess('write', 'credentials');
  expect(await sendRequest(phone)).toBe('ok');
  await expectValidSession(phone);
});

describe('a password change', () => {
  test('succeeds with an expired access token', async () => {
    const phone = await registerWithExpiredToken();
    await changePassword(phone, PASSWORD);
    await expectValidSession(phone);
  });

  test('with a wrong password keeps the session', async () => {
    const phone = await server.registerPhone();
    await expect(changePassword(phone, 'falsch')).rejects.toMatchObject({ code: 'wrong_password' });
    await expectValidSession(phone);
  });
});

describe('a password change that overlaps a refresh', () => {
  const createSignIn = (token) => ({
    profile: { id: 'ana', email: 'ana@example.org' },
    accessToken: token,
    refreshToken: token,
  });
  const resolveLater = (value) => new Promise((resolve) => setTimeout(resolve, 100, value));

  function createManager(refresh) {
    const credentials = { userId: 'ana', email: 'ana@example.org', accessToken: 'old', refreshToken: 'old' };
    return createTokenManager(credentials, {
      accounts: { refresh },
      secrets: memoryStore(),
      onRejected: vi.fn(),
    });
  }

  async function rejectOldToken(accessToken) {
    if (accessToken === 'old') throw new Failure('unauthorized');
    return accessToken;
  }

  test('prevents a refresh with the revoked token', async () => {
    const refresh = vi.fn();
    const tokens = createManager(refresh);
    tokens.replaceTokens(() => resolveLater(createSignIn('replaced')));
    const request = tokens.sendRequest(rejectOldToken);
    await vi.advanceTimersByTimeAsync(100);
    expect(await request).toBe('replaced');
    expect(refresh).not.toHaveBeenCalled();
  });

  test('is not overwritten by the slower refresh response', async () => {
    const tokens = createManager(() => resolveLater(createSignIn('refreshed')));
    tokens.sendRequest(rejectOldToken);
    await vi.advanceTimersByTimeAsync(50);
    tokens.replaceTokens(async () => createSignIn('replaced'));
    await vi.advanceTimersByTimeAsync(50);
    expect(tokens.releaseTokens()).toBe('replaced');
  });
});
