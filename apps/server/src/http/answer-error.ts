import { ERROR_STATUS, MAX_BODY_BYTES } from '@stationsklar/core';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseOutage, isForeignKeyViolation } from '../db/errors';
import { Refusal, rootCause } from '../failures';

/** How Express, its body parser and its file sender report a faulty request. */
const faultyRequestSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  message: z.string(),
});

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const fault = faultyRequestSchema.safeParse(error).data;
  if (fault?.status === 413)
    return new Refusal('too_large', `A body may have ${MAX_BODY_BYTES} bytes at most.`);
  if (fault?.status === 404) return new Refusal('not_found', 'The file is missing.');
  if (fault?.type === 'entity.parse.failed')
    return new Refusal('invalid_request', 'The body is not a valid JSON object.');
  if (fault) return new Refusal('invalid_request', fault.message);
  // Accounts are the only parent rows that can vanish while a request runs.
  if (isForeignKeyViolation(error)) return new Refusal('unauthorized', 'The account has been deleted.');
  if (isDatabaseOutage(error)) return new Refusal('unavailable', 'The database cannot be reached.');
  return new Refusal('internal', 'The server failed to answer.');
}

export const answerError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { code, message, details } = asRefusal(error);
  const status = ERROR_STATUS[code];
  // An imported clip without its file is the operator's to fix: MEDIA_DIR is wrong or incomplete.
  const isFileMissing = rootCause(error).code === 'ENOENT';
  if (status >= 500 || isFileMissing) response.locals.failure = error;
  if (details.retryAfterSec) response.set('Retry-After', String(details.retryAfterSec));
  // A clip that failed late has set its own type and lifetime.
  response.status(status).type('json').set('Cache-Control', 'no-store').json({ error: { code, message } });
};
