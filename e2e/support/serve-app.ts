import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview, servePreview } from '../../dev/preview/preview';

/** Serves a build of this run's own, or the finished one that PREVIEW_DIR names. */
export default async function serveApp() {
  const ownDir = await mkdtemp(join(tmpdir(), 'stationsklar-preview-'));
  if (!process.env.PREVIEW_DIR) await buildPreview(ownDir);
  const preview = await servePreview(process.env.PREVIEW_DIR || ownDir);
  process.env.PREVIEW_URL = preview.url;
  return () => Promise.all([preview.close(), rm(ownDir, { recursive: true })]);
}
