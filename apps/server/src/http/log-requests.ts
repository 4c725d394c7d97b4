import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. The route's pattern stands for the address, so nothing that a caller sent is logged. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const reqId = randomUUID();
    const start = performance.now();
    response.setHeader('X-Request-Id', reqId).on('close', () => {
      const { failure } = response.locals;
      const line = {
        reqId,
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.headersSent ? response.statusCode : undefined,
        ms: Math.round(performance.now() - start),
      };
      if (failure) logger.error({ ...line, failure }, 'request failed');
      else logger.info(line, 'request');
    });
    next();
  };
}
