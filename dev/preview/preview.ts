import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { promisify } from 'node:util';
import { listen, type Listener } from '@stationsklar/server/http/listen';
import express from 'express';

/** The same in every build, so that Metro's cache stays right. The browser maps it to a backend's port. */
export const PREVIEW_API_URL = 'http://api.localhost';

/** Exports the optimised web build of the dev app. */
export function buildPreview(outputDirectory: string): Promise<void> {
  return exportApp(dirname(import.meta.dirname), 'web', outputDirectory);
}

/** Runs `expo export` on the Expo project in `projectDirectory`, with `PREVIEW_API_URL` as its API URL. */
export async function exportApp(
  projectDirectory: string,
  platform: 'web' | 'android',
  outputDirectory: string,
): Promise<void> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = ['export', '--platform', platform, '--output-dir', resolve(outputDirectory)];
  await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: PREVIEW_API_URL },
  });
}

export function servePreview(dir: string): Promise<Listener> {
  return listen(express().use(express.static(dir)), 0, '127.0.0.1');
}
