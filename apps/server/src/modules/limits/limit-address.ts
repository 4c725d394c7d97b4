import type { RequestHandler } from 'express';
import type { Context } from '../../context';

export function limitAddress({ attempts }: Context): RequestHandler {
  return async (request, _response, next) => {
    await attempts.count('address', request.ip ?? '');
    next();
  };
}
