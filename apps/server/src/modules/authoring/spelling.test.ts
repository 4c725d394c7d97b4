import { expect, test } from 'vitest';
import { readDraft } from './load-course';
import { vocabularyOf } from './spelling';
import { SAMPLE, TALK, writeSample } from './test/sample-course';

test('collects what learners read, but no id, label or deliberate mistake', async () => {
  const talk = SAMPLE[TALK].replaceAll('haben wir', 'gemesst').replace('fault: tone', 'fault: grammar');
  const vocabulary = vocabularyOf((await readDraft(await writeSample({ [TALK]: talk }))).course);
  expect(vocabulary.get('Fachwort')).toBe('Sie kennt das Fachwort nicht.');
  expect(vocabulary.get('Anamnese')).toBe('die Anamnese erheben');
  expect(['gemesst', 'atemnot', 'unclear', 'woman'].filter((word) => vocabulary.has(word))).toEqual([]);
});
