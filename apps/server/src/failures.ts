import type { ErrorCode } from '@stationsklar/core';

/** A refusal whose message is meant for the caller: the app, or the operator at the command line. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { retryAfterSec?: number; cause?: unknown } = {},
  ) {
    super(message, details);
  }
}

/** The error at the bottom. Drizzle wraps it in one whose message holds the query's parameters. */
export function rootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause instanceof Error ? rootCause(cause) : error;
}
