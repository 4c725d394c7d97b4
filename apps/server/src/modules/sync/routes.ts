import { Router } from 'express';
import type { Context } from '../../context';
import { parseBody } from '../../http/parse-body';
import { authenticate } from '../accounts/authenticate';
import { syncFrameSchema } from './batch';
import { sync } from './sync';

export function syncRoutes(context: Context): Router {
  return Router().put('/sync', async (request, response) => {
    const caller = await authenticate(context, request);
    response.json(await sync(context, caller, parseBody(request, syncFrameSchema)));
  });
}
