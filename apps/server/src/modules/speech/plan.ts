import { existsSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { clipFileOf, type Clip } from './clips';

/** An MP3 without audio frames still has about 200 bytes of headers; the shortest word takes over 2,000. */
export const MIN_CLIP_BYTES = 1000;

export interface AudioPlan {
  /** One clip for each key whose file is absent or smaller than `MIN_CLIP_BYTES`. */
  missing: Clip[];
  /** The names of the MP3 files that no key refers to. */
  unused: string[];
}

export async function planAudio(audioDir: string, clips: readonly Clip[]): Promise<AudioPlan> {
  const fileNames = new Set(existsSync(audioDir) ? await readdir(audioDir) : []);
  const clipsByFileName = new Map(clips.map((clip) => [clipFileOf(clip.key), clip]));
  const hasAudio = (fileName: string): boolean =>
    fileNames.has(fileName) && statSync(join(audioDir, fileName)).size >= MIN_CLIP_BYTES;
  return {
    missing: [...clipsByFileName].filter(([fileName]) => !hasAudio(fileName)).map(([, clip]) => clip),
    unused: [...fileNames].filter((fileName) => fileName.endsWith('.mp3') && !clipsByFileName.has(fileName)),
  };
}
