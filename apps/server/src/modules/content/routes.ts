import { gunzipSync } from 'node:zlib';
import { Router, type Request, type Response } from 'express';
import type { Context } from '../../context';
import { authenticate } from '../accounts/authenticate';
import { listSummaries, openClip, openUnit, type PackedUnit } from './library';

export function contentRoutes(context: Context): Router {
  const { db, mediaDir } = context;
  return Router()
    .get('/modules', async (request, response) => {
      await authenticate(context, request);
      response.json({ modules: await listSummaries(db, 'module') });
    })
    .get('/modules/:id/content', async (request, response) => {
      const caller = await authenticate(context, request);
      sendUnit(request, response, await openUnit(db, caller, 'module', request.params.id));
    })
    .get('/exams', async (request, response) => {
      await authenticate(context, request);
      response.json({ exams: await listSummaries(db, 'exam') });
    })
    .get('/exams/:id', async (request, response) => {
      const caller = await authenticate(context, request);
      sendUnit(request, response, await openUnit(db, caller, 'exam', request.params.id));
    })
    .get('/media/:audioKey', async (request, response) => {
      const caller = await authenticate(context, request);
      const { fileName } = await openClip(db, caller, request.params.audioKey);
      response.set('Cache-Control', 'private, max-age=31536000, immutable').sendFile(fileName, { root: mediaDir });
    });
}

function sendUnit(request: Request, response: Response, { version, gzippedJson }: PackedUnit): void {
  const etag = `"${version}"`;
  response.set({ ETag: etag, 'Cache-Control': 'private, no-cache', Vary: 'Accept-Encoding' });
  // Not `request.fresh`: that ignores the ETag beside "Cache-Control: no-cache", which fetch always adds to it.
  if (request.get('If-None-Match')?.includes(etag)) response.status(304).end();
  else if (request.acceptsEncodings('gzip')) response.type('json').set('Content-Encoding', 'gzip').send(gzippedJson);
  else response.type('json').send(gunzipSync(gzippedJson));
}
