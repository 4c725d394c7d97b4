import { isDatabaseOutage } from '../db/errors';
import { rootCause } from '../failures';

// SQLSTATE: unknown role, wrong password, unknown database.
const CONNECTION_REJECTED_CODES = ['28000', '28P01', '3D000'];

/** Runs an entry point. A failure prints its cause without a stack, and sets the exit code. */
export async function runCommand(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

export function describeError(error: unknown): string {
  const cause = rootCause(error);
  if (cause.code === 'EADDRINUSE' && 'port' in cause)
    return `Port ${String(cause.port)} is taken by another program.`;
  if (cause.syscall === 'listen') return `The server cannot listen on HOST and PORT (${cause.message}).`;
  if (CONNECTION_REJECTED_CODES.includes(cause.code ?? ''))
    return `PostgreSQL rejects DATABASE_URL (${cause.message}).`;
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
