import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview, servePreview } from '../../dev/preview/preview';

/** Serves the existing build in PREVIEW_DIR or, if that is unset, a new build in a temporary directory. */
export default async function serveApp() {
  const tempDir = await mkdtemp(join(tmpdir(), 'stationsklar-preview-'));
  if (!process.env.PREVIEW_DIR) await buildPreview(tempDir);
  const preview = await servePreview(process.env.PREVIEW_DIR || tempDir);
  process.env.PREVIEW_URL = preview.url;
  return () => Promise.all([preview.close(), rm(tempDir, { recursive: true })]);
}
