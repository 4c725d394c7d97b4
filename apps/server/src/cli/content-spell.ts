import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { contentCommand } from '../modules/authoring/content-command';
import { refuseFaults } from '../modules/authoring/faults';
import { readDraft } from '../modules/authoring/load-course';
import { vocabularyOf } from '../modules/authoring/spelling';
import { wordsOf } from '../modules/authoring/words';
import { runCommand } from './run-command';

async function spell({ dir }: { dir: string }): Promise<void> {
  const { course, faults } = await readDraft(dir);
  refuseFaults(faults);
  const accepted = new Set(wordsOf((await readFile(join(dir, 'accepted-words.txt'), 'utf8')).normalize()));
  const vocabulary = vocabularyOf(course);
  const unknown = execFileSync('hunspell', ['-l', '-i', 'utf-8', '-d', 'de_DE_frami,de_med'], {
    input: [...vocabulary.keys()].filter((word) => !accepted.has(word)).join('\n'),
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  refuseFaults(
    wordsOf(unknown).map((word) => ({
      file: '',
      item: word,
      cause: `unknown word in „${vocabulary.get(word)}“`,
    })),
  );
  console.log(`All ${vocabulary.size} words are known.`);
}

const command = contentCommand(
  'content:spell',
  'Lists the words that neither hunspell nor accepted-words.txt knows.',
);
await runCommand(() => command.action(spell).parseAsync());
