import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

export const ROOT = join(import.meta.dirname, '../../..');
export const BUILT_SERVER = join(ROOT, 'apps/server/dist/main.js');

export function run(program, args, options) {
  return new Promise((resolve) => {
    execFile(program, args, options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Runs one of the root's scripts, as an operator does. */
export function npmRun(script, args = [], settings = {}) {
  return run('npm', ['run', '-s', script, '--', ...args], {
    cwd: ROOT,
    env: { ...process.env, ...settings },
  });
}

/** Starts the built server on plain Node, for the length of one test. */
export async function startBuiltServer(options) {
  const child = spawn(process.execPath, [BUILT_SERVER], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  const lines = createInterface(child.stdout);
  const logged = (message) =>
    new Promise((resolve, reject) => {
      lines.on('line', (line) => JSON.parse(line).msg === message && resolve(JSON.parse(line)));
      lines.on('close', () => reject(new Error(`The server ended before it logged "${message}".`)));
    });
  const { url } = await logged('listening');
  return { url, child, logged, exitCode };
}
