import type { Files } from '@stationsklar/mobile/src/services/storage';
import { del, delMany, get, keys, set } from 'idb-keyval';

const uris = new Map<string, string>();

function forgetUri(path: string): void {
  URL.revokeObjectURL(uris.get(path) ?? '');
  uris.delete(path);
}

function issueUri(path: string, content: BlobPart): string {
  const uri = URL.createObjectURL(new Blob([content]));
  uris.set(path, uri);
  return uri;
}

const pathsIn = async (folder: string): Promise<string[]> =>
  (await keys<string>()).filter((path) => path.startsWith(`${folder}/`));

/** Files in IndexedDB. */
export const browserFiles: Files = {
  readText: async (path) => (await get<string>(path)) ?? null,
  async write(path, content) {
    await set(path, content);
    forgetUri(path);
    return issueUri(path, content);
  },
  async uriOf(path) {
    const known = uris.get(path);
    if (known) return known;
    const content = await get<BlobPart>(path);
    return content === undefined ? null : issueUri(path, content);
  },
  namesIn: async (folder) => (await pathsIn(folder)).map((path) => path.slice(folder.length + 1)),
  async remove(path) {
    forgetUri(path);
    await del(path);
  },
  async removeDirectory(folder) {
    const paths = await pathsIn(folder);
    paths.forEach(forgetUri);
    await delMany(paths);
  },
  removeRecording: (uri) => URL.revokeObjectURL(uri),
  // A browser's recordings live in memory and end with the page.
  removeAllRecordings: () => undefined,
};
