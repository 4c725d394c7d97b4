import { isDatabaseOutage } from '../db/errors';
import { rootCause } from '../failures';

/** Runs an entry point. A failure prints its cause without a stack, and sets the exit code. */
export async function runCommand(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}

function explain(error: unknown): string {
  const cause = rootCause(error);
  if (cause.code === 'EADDRINUSE' && 'port' in cause)
    return `Port ${String(cause.port)} is taken by another program.`;
  if (isDatabaseOutage(cause))
    return `PostgreSQL cannot be reached (${cause.message}). Start it, or set DATABASE_URL.`;
  return cause.message;
}

/** Keeps listening after the first signal, because npm and tsx pass Ctrl-C on a second time. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
