import type { ErrorCode } from '@stationsklar/core';
import type { Request } from 'express';
import type { z } from 'zod';
import { Refusal } from '../failures';

export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** `ruleCodes` gives a field its own error code for when it has the right type but breaks its rule. */
export function parseBody<T>(
  request: Request,
  schema: z.ZodType<T>,
  ruleCodes: Partial<Record<keyof T, ErrorCode>> = {},
): T {
  if (request.body === undefined)
    throw new Refusal('invalid_request', 'Send a body of type application/json.');
  const result = schema.safeParse(request.body);
  if (result.success) return result.data;
  const [first] = result.error.issues;
  const ruleCode = first?.code === 'custom' ? ruleCodes[first.path[0] as keyof T] : undefined;
  throw new Refusal(ruleCode ?? 'invalid_request', describeIssues(result.error));
}
