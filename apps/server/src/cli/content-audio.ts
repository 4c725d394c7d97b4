import { availableParallelism } from 'node:os';
import { contentCommand } from '../modules/authoring/content-command';
import { refuseFaults } from '../modules/authoring/faults';
import { readDraft } from '../modules/authoring/load-course';
import { audioDirOf, type Clip } from '../modules/speech/clips';
import { renderClip } from '../modules/speech/render-clip';
import { updateAudio } from '../modules/speech/update-audio';
import { runCommand } from './run-command';

const PROGRESS_STEP = 50;

function showProgress({ source, text }: Clip, done: number, total: number): void {
  if ('path' in source) console.log(`Took ${source.path} for „${text}“`);
  if (done === 1 || done === total || done % PROGRESS_STEP === 0) console.log(`${done} of ${total}`);
}

async function renderAudio({ dir, only }: { dir: string; only?: string[] }): Promise<void> {
  const { clips, faults } = await readDraft(dir, only);
  refuseFaults(faults);
  const { rendered, removed, failures } = await updateAudio({
    audioDir: audioDirOf(dir),
    clips,
    render: renderClip,
    jobs: Math.max(1, availableParallelism() - 1),
    prune: !only,
    onRendered: showProgress,
  });
  console.log(`Clips rendered: ${rendered}, removed: ${removed}.`);
  refuseFaults(
    failures.map(({ clip: { file, item, part }, cause }) => ({
      file,
      item,
      cause: `the ${part} was not rendered (see docs/audio.md). ${cause}`,
    })),
  );
}

const command = contentCommand(
  'content:audio',
  'Renders the missing clips and removes the unused ones.',
).option('--only <id...>', 'render just these modules and cases, and remove nothing');
await runCommand(() => command.action(renderAudio).parseAsync());
