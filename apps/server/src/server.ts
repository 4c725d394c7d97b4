import { MAX_BODY_BYTES } from '@stationsklar/core';
import compression from 'compression';
import { sql } from 'drizzle-orm';
import express, { json, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { createContext, type Context, type Services } from './context';
import { Refusal } from './failures';
import { answerError } from './http/answer-error';
import { listen, type Listener } from './http/listen';
import { logRequests } from './http/log-requests';
import { accessRoutes } from './modules/access/routes';
import { accountRoutes } from './modules/accounts/routes';
import { contentRoutes } from './modules/content/routes';
import { syncRoutes } from './modules/sync/routes';

export interface Server {
  context: Context;
  listen(port: number, host: string): Promise<Listener>;
}

/** `middleware` runs before every route. The caller migrates the database first and closes it last. */
export async function createServer(services: Services, middleware: RequestHandler[] = []): Promise<Server> {
  const context = await createContext(services);
  const app = createApp(context, middleware);
  return {
    context,
    async listen(port, host) {
      const { url, close } = await listen(app, port, host);
      return { url, close: () => close().then(context.background.settled) };
    },
  };
}

const uncached: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(context: Context, middleware: RequestHandler[] = []): Express {
  return (
    express()
      .disable('etag')
      .set('trust proxy', context.trustProxy ?? 0)
      .use(logRequests(context.logger), helmet(), uncached, ...middleware)
      // A smaller answer fits into TCP's first flight, so compressing it would save no wait.
      .use(compression({ threshold: '8kb' }), json({ limit: MAX_BODY_BYTES }))
      .use(syncRoutes(context), contentRoutes(context), accountRoutes(context), accessRoutes(context))
      .get('/health', async (_request, response) => {
        await context.db.execute(sql`select 1`);
        response.json({ status: 'ok' });
      })
      .use(() => {
        throw new Refusal('not_found', 'There is no such route.');
      })
      .use(answerError)
  );
}
