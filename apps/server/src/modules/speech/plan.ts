import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { clipFileOf, type Clip } from './clips';

export interface AudioPlan {
  /** One clip for each key that has no file. */
  missing: Clip[];
  /** The names of the MP3 files that no key stands for. */
  unused: string[];
}

export async function planAudio(audioDir: string, clips: readonly Clip[]): Promise<AudioPlan> {
  const present = new Set(existsSync(audioDir) ? await readdir(audioDir) : []);
  const wanted = new Map(clips.map((clip) => [clipFileOf(clip.key), clip]));
  return {
    missing: [...wanted].filter(([name]) => !present.has(name)).map(([, clip]) => clip),
    unused: [...present].filter((name) => name.endsWith('.mp3') && !wanted.has(name)),
  };
}
