import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { sha256 } from '../../secrets';

export interface StoredClip {
  audioKey: string;
  fileName: string;
  bytes: number;
}

const OPEN_FILES = 16;

/** Files are named by their bytes, so adding them never changes what a running server sends. */
export async function storeClips(mediaDir: string, audioDir: string, audioKeys: Iterable<string>): Promise<StoredClip[]> {
  await mkdir(mediaDir, { recursive: true });
  return pLimit(OPEN_FILES).map(audioKeys, async (audioKey) => {
    const sound = await readFile(join(audioDir, `${audioKey}.mp3`));
    const fileName = `${sha256(sound)}.mp3`;
    const path = join(mediaDir, fileName);
    if (!existsSync(path)) {
      const unfinished = join(mediaDir, `${audioKey}.part`);
      await writeFile(unfinished, sound);
      await rename(unfinished, path);
    }
    return { audioKey, fileName, bytes: sound.length };
  });
}

export async function removeFiles(mediaDir: string, fileNames: Iterable<string>): Promise<void> {
  await pLimit(OPEN_FILES).map(fileNames, (fileName) => rm(join(mediaDir, fileName), { force: true }));
}
