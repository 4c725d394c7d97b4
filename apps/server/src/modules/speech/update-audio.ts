import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { clipFileOf, type Clip } from './clips';
import { planAudio } from './plan';
import type { Renderer } from './render-clip';

export interface AudioJob {
  audioDir: string;
  clips: readonly Clip[];
  render: Renderer;
  /** How many clips are rendered at once. */
  jobs: number;
  /** Right only if `clips` are all the clips of the course. */
  prune: boolean;
  onRendered: (clip: Clip, done: number, total: number) => void;
}

export interface AudioOutcome {
  rendered: number;
  removed: number;
  failures: { clip: Clip; cause: string }[];
}

/** Renders what is missing and stops at the first failure. A clip gets its name only when it is whole. */
export async function updateAudio(job: AudioJob): Promise<AudioOutcome> {
  const { audioDir, clips, render, jobs, prune, onRendered } = job;
  const { missing, unused } = await planAudio(audioDir, clips);
  const workDir = join(audioDir, '.cache');
  await rm(workDir, { recursive: true, force: true });
  await mkdir(workDir, { recursive: true });

  let rendered = 0;
  const failures: AudioOutcome['failures'] = [];
  await pLimit(jobs).map(missing, async (clip) => {
    if (failures.length > 0) return;
    const name = clipFileOf(clip.key);
    try {
      await render(clip.source, join(workDir, name));
      await rename(join(workDir, name), join(audioDir, name));
      rendered += 1;
      onRendered(clip, rendered, missing.length);
    } catch (error) {
      failures.push({ clip, cause: String(error).trim() });
    }
  });
  await rm(workDir, { recursive: true });

  const obsolete = prune && failures.length === 0 ? unused : [];
  await Promise.all(obsolete.map((name) => rm(join(audioDir, name))));
  return { rendered, removed: obsolete.length, failures };
}
