import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { edited, TALK, writePlaceholderClips, writeSample } from '../modules/authoring/test/sample-course';
import { runProgram } from '../modules/speech/run-program';

const run = (command, dir) =>
  runProgram(process.execPath, [
    '--import',
    'tsx',
    fileURLToPath(new URL(`content-${command}.ts`, import.meta.url)),
    '--dir',
    dir,
  ]);

test('content:check passes a small sound course', async () => {
  expect(await run('check', await writePlaceholderClips(await writeSample()))).toMatch(
    /Flashcards: 2\n[^]*No faults\./,
  );
});

test('content:check fails with the faults and no stack', async () => {
  await expect(
    run('check', await writeSample(edited(TALK, 'mark: Dyspnoe', 'mark: Apnoe'))),
  ).rejects.toMatchObject({
    message: `The course has 1 fault:\n  ${TALK}: beginn › c › mark: "Apnoe" is not in the text`,
  });
});

test('content:export prints one list for each kind of item, also before clips are rendered', async () => {
  const exported = JSON.parse(await run('export', await writeSample()));
  expect(Object.keys(exported)).toEqual([
    'modules',
    'flashcards',
    'collocations',
    'registerPairs',
    'dialogues',
  ]);
  expect(exported.modules[0]).not.toHaveProperty('content');
  expect(exported.dialogues.map(({ kind }) => kind)).toEqual(['guided', 'exam1', 'exam2']);
});
