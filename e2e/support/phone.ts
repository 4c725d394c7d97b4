import { expect, type Locator, type Page, type Route } from '@playwright/test';
import { PREVIEW_API_URL } from '../../dev/preview/preview';
import type { Server } from './server';

/** Runs in the page, where file paths are the keys of idb-keyval's object store. */
function listFilePaths() {
  return new Promise<string[]>((resolve) => {
    const openRequest = indexedDB.open('keyval-store');
    openRequest.onsuccess = () => {
      const keysRequest = openRequest.result.transaction('keyval').objectStore('keyval').getAllKeys();
      keysRequest.onsuccess = () => resolve(keysRequest.result.map(String));
    };
  });
}

export type Phone = Awaited<ReturnType<typeof setUpPhone>>;

/** Controls the app's environment (clock, network, storage) and collects its errors. */
export async function setUpPhone(page: Page, server: Server) {
  const context = page.context();
  const errors: string[] = [];
  const allowedLoadErrors: string[] = [];
  const isAllowedLoadError = (text: string) =>
    text.startsWith('Failed to load resource') && allowedLoadErrors.some((cause) => text.includes(cause));
  page.on('pageerror', (error) => errors.push(error.stack || String(error)));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isAllowedLoadError(message.text()))
      errors.push(`${message.text()} (${message.location().url})`);
  });
  const alertMessages: string[] = [];
  page.on('dialog', (dialog) => {
    alertMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await context.clock.setSystemTime(server.getTime());

  const emitForegroundEvent = () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  /** Chromium logs each HTTP error response, which fails the test unless its status is allowed here. */
  const allowHttpStatus = (...statuses: number[]) =>
    allowedLoadErrors.push(...statuses.map((status) => `status of ${status}`));
  const interceptApi = (pathGlob: string, handleRoute: (route: Route) => unknown) =>
    context.route(`${PREVIEW_API_URL}/${pathGlob}`, handleRoute);

  return {
    errors,
    allowHttpStatus,
    interceptApi,
    emitForegroundEvent,

    setAirplaneMode(isEnabled: boolean) {
      allowedLoadErrors.push('ERR_INTERNET_DISCONNECTED');
      return context.setOffline(isEnabled);
    },
    /** Refuses connections to the API only, so unlike in airplane mode the page can be reloaded. */
    blockApi(pathGlob = '**') {
      allowedLoadErrors.push('ERR_CONNECTION_REFUSED');
      return interceptApi(pathGlob, (route) => route.abort('connectionrefused'));
    },
    /** Makes the server respond with 404 to requests for the clip `audioKey`. */
    failClipRequests(audioKey: string) {
      allowHttpStatus(404);
      return interceptApi(`media/${audioKey}`, (route) =>
        route.continue({ url: `${PREVIEW_API_URL}/media/missing` }),
      );
    },
    /** Removes all request interceptors. */
    restoreApi: () => context.unrouteAll({ behavior: 'wait' }),

    /** Advances the browser's and the server's clock by the same duration. */
    async advanceClock({ days = 0, seconds = 0 }) {
      // After a day the access token has expired and the app returns from the background.
      if (days > 0) allowHttpStatus(401);
      server.advanceClock((days * 86_400 + seconds) * 1000);
      await context.clock.setSystemTime(server.getTime());
      if (days > 0) await emitForegroundEvent();
    },

    /** Drags a touch point 150 px to the left from the centre of `target`. */
    async swipeLeft(target: Locator) {
      await target.click({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      const devTools = await context.newCDPSession(page);
      await devTools.send('Input.synthesizeScrollGesture', {
        x: x + width / 2,
        y: y + height / 2,
        xDistance: -150,
        gestureSourceType: 'touch',
      });
    },

    expectSystemSettingsOpened: () =>
      expect.poll(() => alertMessages).toEqual([expect.stringContaining('Systemeinstellungen')]),

    /** Clears all storage and the HTTP cache, which is equivalent to a new phone. */
    async clearAppData() {
      const { origin } = new URL(page.url());
      await page.goto('about:blank');
      const devTools = await context.newCDPSession(page);
      await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
      await devTools.send('Network.clearBrowserCache');
    },
    async countStoredClips() {
      const paths = await page.evaluate(listFilePaths);
      return paths.filter((path) => path.endsWith('.mp3')).length;
    },

    /** `key` is one of `SWITCHES` in dev/switches.ts. */
    setDevSwitch: (key: string, value: string) =>
      page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value }),
    getDevSwitch: (key: string) => page.evaluate((name) => localStorage.getItem(name), key),
  };
}
