import { errorBodySchema } from '@stationsklar/core';
import ky, { type Options } from 'ky';
import type { z } from 'zod';
import { Failure } from '../lib/failure';

const TIMEOUT_MS = 30_000;

export interface Call<T> {
  method?: 'get' | 'post' | 'put' | 'delete';
  path: string;
  json?: unknown;
  headers?: Record<string, string | undefined>;
  token?: string;
  timeoutMs?: number;
  /** Throws if the response is not the whole answer of our server. */
  read: (response: Response) => Promise<T>;
}

/** Rejects only with a `Failure`. */
export type Http = <T>(call: Call<T>) => Promise<T>;

export function jsonAs<T>(schema: z.ZodType<T>): Call<T>['read'] {
  return async (response) => schema.parse(await response.json());
}

/** For routes without a response body. Rejects the 200 of a captive portal or proxy. */
export async function expectNoContent(response: Response): Promise<void> {
  if (response.status !== 204) throw new Error(`Expected status 204, received ${response.status}`);
}

export function createHttp(apiUrl: string, fetch?: Options['fetch']): Http {
  // Callers retry by their own rules, so ky's retries and hooks, which misbehave on phones, stay off.
  const client = ky.create({ prefixUrl: apiUrl, retry: 0, timeout: false, throwHttpErrors: false, fetch });

  return async ({ method = 'get', path, json, headers, token, timeoutMs = TIMEOUT_MS, read }) => {
    try {
      const response = await client(path, {
        method,
        json,
        headers: { ...headers, authorization: token && `Bearer ${token}` },
        // Unlike ky's timeout, a signal also ends a body that stalls.
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status < 400) return await read(response);
      const { error } = errorBodySchema.parse(await response.json());
      throw new Failure(error.code, {
        retryAfterSec: Number(response.headers.get('retry-after')) || undefined,
      });
    } catch (cause) {
      throw cause instanceof Failure ? cause : new Failure('offline', { cause });
    }
  };
}
