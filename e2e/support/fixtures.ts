import { test as base, expect } from '@playwright/test';
import { chromiumOptions } from '../../dev/preview/chromium';
import { App } from './app';
import { setUpPhone, type Phone } from './phone';
import { NOON, startServer, type Server } from './server';
import { listenTo, type Speaker } from './speaker';

interface Fixtures {
  app: App;
  phone: Phone;
  speaker: Speaker;
  /** Creates an account, free unless told otherwise, and signs it in as far as Home. */
  newLearner: Server['createAccount'];
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  launchOptions: [({ server }, provide) => provide(chromiumOptions(server.apiUrl)), { scope: 'worker' }],
  baseURL: process.env.PREVIEW_URL,

  phone: [
    async ({ page, server }, provide) => {
      server.setClock(NOON);
      const phone = await setUpPhone(page, server);
      await provide(phone);
      expect(phone.errors, 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],
  speaker: [async ({ page }, provide) => provide(await listenTo(page)), { auto: true }],
  app: ({ page }, provide) => provide(new App(page)),
  newLearner: ({ app, server }, provide) =>
    provide(async (options) => {
      const account = await server.createAccount(options);
      await app.signIn(account);
      return account;
    }),
});

export { expect };
