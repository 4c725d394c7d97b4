import type { Page, Route } from '@playwright/test';
import { PREVIEW_API_URL } from '../../dev/preview/preview';
import type { Server } from './server';

export type Phone = Awaited<ReturnType<typeof setUpPhone>>;

/** What surrounds the app: its clock, its network and its console. */
export async function setUpPhone(page: Page, server: Server) {
  const context = page.context();
  const errors: string[] = [];
  const causedFailures: string[] = [];
  const isCaused = (text: string) =>
    text.startsWith('Failed to load resource') && causedFailures.some((cause) => text.includes(cause));
  page.on('pageerror', (error) => errors.push(error.stack || String(error)));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isCaused(message.text()))
      errors.push(`${message.text()} (${message.location().url})`);
  });
  await context.clock.setSystemTime(server.now());

  /** Announces that the test makes the server answer with this status, which the browser logs as an error. */
  const allowStatus = (...statuses: number[]) =>
    causedFailures.push(...statuses.map((status) => `status of ${status}`));
  const intercept = (path: string, handle: (route: Route) => unknown) =>
    context.route(`${PREVIEW_API_URL}/${path}`, handle);

  return {
    errors,
    allowStatus,
    intercept,

    setAirplaneMode(isOn: boolean) {
      causedFailures.push('ERR_INTERNET_DISCONNECTED');
      return context.setOffline(isOn);
    },
    /** Unlike airplane mode, it lets the browser load the app again. */
    cutOffApi(path = '**') {
      causedFailures.push('ERR_CONNECTION_REFUSED');
      return intercept(path, (route) => route.abort('connectionrefused'));
    },
    loseClip(audioKey: string) {
      allowStatus(404);
      return intercept(`media/${audioKey}`, (route) =>
        route.continue({ url: `${PREVIEW_API_URL}/media/lost` }),
      );
    },
    restoreApi: () => context.unrouteAll({ behavior: 'wait' }),

    /** Moves the phone's and the server's clock on together. */
    async letTimePass({ days = 0, seconds = 0 }) {
      server.setClock(new Date(server.now().getTime() + (days * 86_400 + seconds) * 1000));
      await context.clock.setSystemTime(server.now());
      // The access token expires on the way.
      if (days > 0 || seconds > 600) allowStatus(401);
    },
    bringAppToFront: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

    /** For the keys in dev/switches.ts. */
    setSwitch: (key: string, value: string) =>
      page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value }),
    readSwitch: (key: string) => page.evaluate((name) => localStorage.getItem(name), key),
  };
}
