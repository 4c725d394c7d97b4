import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { runCommand, untilStopped } from '@stationsklar/server/cli/run-command';
import { listen } from '@stationsklar/server/http/listen';
import express from 'express';
import { startBackend } from './server/backend';
import { databaseUrlOf } from './server/postgres';
import { TEST_CODES, TEST_LOGINS, TEST_PASSWORD } from './test-accounts';

const PORTS = { api: 4000, inbox: 4001, app: 8081 };

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This machine has no network address that a phone could reach.');
  return found.address;
}

async function requireFreePorts(host: string): Promise<void> {
  for (const port of Object.values(PORTS)) {
    const probe = await listen(express(), port, host);
    await probe.close();
  }
}

function startExpo(apiUrl: string, lan: boolean): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = ['start', '--port', String(PORTS.app), lan ? '--lan' : '--localhost'];
  return spawn(process.execPath, ['--dns-result-order=ipv4first', cli, ...args], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  const origin = `http://${lan ? lanAddress() : host}`;
  const apiUrl = `${origin}:${PORTS.api}`;
  await requireFreePorts(host);

  const stopped = untilStopped();
  const backend = await startBackend({
    databaseUrl: process.env.DATABASE_URL || databaseUrlOf('stationsklar_dev'),
    host,
    port: PORTS.api,
    inboxPort: PORTS.inbox,
    onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}`),
  });
  console.log(`
  App      ${origin}:${PORTS.app}
  API      ${apiUrl}
  Inbox    ${backend.inboxUrl}
  Logins   ${TEST_LOGINS.free.email} (free), ${TEST_LOGINS.premium.email} (premium),
           ${TEST_LOGINS.history.email} (premium, six weeks of history)
  Password ${TEST_PASSWORD}
  Codes    ${TEST_CODES.valid} (valid), ${TEST_CODES.expired} (expired), ${TEST_CODES.full} (full)
`);

  const expo = startExpo(apiUrl, lan);
  const expoEnded = once(expo, 'exit');
  const expoFailed = await Promise.race([stopped, expoEnded.then(([code]) => Boolean(code))]);
  expo.kill();
  await Promise.all([expoEnded, backend.stop()]);
  if (expoFailed) process.exitCode = 1;
});
