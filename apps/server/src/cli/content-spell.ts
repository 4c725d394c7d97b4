import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { contentCommand } from '../modules/authoring/content-command';
import { refuseFaults } from '../modules/authoring/faults';
import { readDraft } from '../modules/authoring/load-course';
import { vocabularyOf } from '../modules/authoring/spelling';
import { wordsOf } from '../modules/authoring/words';
import { runProgram } from '../modules/speech/run-program';
import { runCommand } from './run-command';

async function spell({ dir }: { dir: string }): Promise<void> {
  const { course, faults } = await readDraft(dir);
  refuseFaults(faults);
  const accepted = new Set(wordsOf((await readFile(join(dir, 'accepted-words.txt'), 'utf8')).normalize()));
  const vocabulary = vocabularyOf(course);
  const words = [...vocabulary.keys()].filter((word) => !accepted.has(word));
  const unknown = await runProgram('hunspell', ['-l', '-d', 'de_DE_frami,de_med'], words.join('\n'));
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
