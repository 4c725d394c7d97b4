import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** The route's pattern stands for the address, so nothing that a caller sent reaches the log. */
function summary(request: Request, response: Response, ms: number): object {
  const route = request.route as { path: string } | undefined;
  return { method: request.method, route: route?.path, status: response.statusCode, ms };
}

interface Timing {
  responseTime: number;
}

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    genReqId(_request, response) {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    customSuccessObject: (request, response, { responseTime }: Timing) =>
      summary(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }: Timing) =>
      summary(request, response, responseTime),
  });
}
