import { test as base, expect } from '@playwright/test';
import { chromiumOptions } from '../../dev/preview/chromium';
import { App } from './app';
import { installAudioSpy, type AudioSpy } from './audio-spy';
import { setUpMicrophone, type Microphone } from './microphone';
import { setUpPhone, type Phone } from './phone';
import { startServer, type Server } from './server';

interface Fixtures {
  app: App;
  phone: Phone;
  audioSpy: AudioSpy;
  microphone: Microphone;
  /** Creates an account (free unless `premium` is set), signs in and waits for Home. */
  signInNewAccount: Server['createAccount'];
}

const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context would preload these address bar popups, at about 1 s of CPU time per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the entries that affect contexts, navigation and input.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'PaintHolding',
];

function createLaunchOptions(apiUrl: string) {
  const { executablePath, args } = chromiumOptions(apiUrl);
  return { executablePath, args: [...args, `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`] };
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // Playwright parses this destructuring pattern to find the fixture's dependencies.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  launchOptions: [({ server }, provide) => provide(createLaunchOptions(server.apiUrl)), { scope: 'worker' }],
  baseURL: process.env.PREVIEW_URL,

  phone: [
    async ({ page, server }, provide) => {
      await server.resetState();
      const phone = await setUpPhone(page, server);
      await provide(phone);
      expect(phone.errors, 'uncaught exceptions and console errors').toEqual([]);
    },
    { auto: true },
  ],
  audioSpy: async ({ page }, provide) => provide(await installAudioSpy(page)),
  microphone: async ({ page }, provide) => provide(await setUpMicrophone(page)),
  app: ({ page }, provide) => provide(new App(page)),
  signInNewAccount: ({ app, server }, provide) =>
    provide(async (options) => {
      const account = await server.createAccount(options);
      await app.signIn(account);
      return account;
    }),
});

export { expect };
