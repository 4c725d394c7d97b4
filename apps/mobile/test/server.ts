import { afterEach, beforeEach, vi } from 'vitest';
import { createLogger } from '../../server/src/logger';
import { startApi } from '../../server/test/api';
import { MINUTE_MS, readAllRecords } from './learning';
import { createPhone } from './phone';

/** Starts the real server for one test file. The app's timers fire only when a test advances them. */
export async function startServer() {
  const server = await startApi({ logger: createLogger('error'), attemptsPerAddress: 1_000_000 });
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  const advanceClock = (durationMs) => server.setClock(server.context.clock().getTime() + durationMs);
  const signInSecondPhone = (phone) => createPhone(server).signIn(phone.learner.email);
  return {
    ...server,
    advanceClock,
    expireAccessTokens: () => advanceClock(16 * MINUTE_MS),
    registerPhone: (billing?) => createPhone(server, billing).register(),
    signInSecondPhone,
    /** The server's copy of the account on `phone`, as a new device receives it. */
    fetchAllRecords: async (phone) => readAllRecords(await signInSecondPhone(phone)),
  };
}
