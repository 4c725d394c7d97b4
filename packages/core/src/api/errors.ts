import { z } from 'zod';

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  weak_password: 400,
  invalid_reset_code: 400,
  invalid_receipt: 400,
  invalid_credentials: 401,
  /** The access or refresh token is missing, expired or revoked. */
  unauthorized: 401,
  /** The current password, asked for again while signed in. */
  wrong_password: 403,
  locked: 403,
  not_found: 404,
  purchases_unavailable: 404,
  email_taken: 409,
  receipt_used: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  // Institution codes
  unknown: 404,
  expired: 410,
  no_seats: 409,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});
