import { moduleContentSchema } from '@stationsklar/core';
import { expect, test } from 'vitest';
import { recordingNameOf } from '../speech/clips';
import { loadCourse, readDraft } from './load-course';
import {
  CARDS,
  edited,
  SAMPLE,
  SECOND_MODULE,
  TALK,
  writePlaceholderClips,
  writeSample,
} from './test/sample-course';

const load = async (changes?) => loadCourse(await writePlaceholderClips(await writeSample(changes)));
const conversationOf = async (changes?) => (await load(changes)).modules[0].content.dialogues[0];

test('gives the content in the shape of the API, with opaque ids that never change', async () => {
  const { modules, cases } = await load();
  const { content } = modules[0];
  expect(moduleContentSchema.parse(content)).toEqual(content);
  expect(content).toMatchObject({
    flashcards: [{ id: 'card-453981c14f', moduleId: 'aufnahme' }],
    collocations: [{ id: 'verb-1773447f03', distractorPhrases: { messen: 'den Puls messen' } }],
    registerPairs: [{ id: 'pair-b145da61d1' }],
    dialogues: [{ id: 'atemnot', kind: 'guided', turns: [{ id: 'turn-27a62dbd53' }] }],
  });
  expect(content.dialogues[0].turns[0].options).toMatchObject([
    { id: 'a', criteria: { content: 2, register: 2, clarity: 2 }, audioKey: expect.any(String) },
    { id: 'b', audioKey: null, reactionAudioKey: null },
    { id: 'c', audioKey: null, reactionAudioKey: expect.any(String) },
  ]);
  expect(cases[0].parts).toMatchObject([
    { id: 'sturz-1', caseId: 'sturz', moduleId: null, kind: 'exam1', partner: 'patient', timeLimitSec: 300 },
    { id: 'sturz-2', kind: 'exam2', partner: 'colleague' },
  ]);
});

test.each([
  ['order: 4', 'order: 5', 'aufnahme free, wunden locked'],
  ['order: 4', 'order: 2', 'wunden free, aufnahme locked'],
  ['admission', 'orientation', 'wunden free, aufnahme free'],
])('frees the lowest order of each situation (%s to %s)', async (passage, replacement, expected) => {
  const { modules } = await load(edited(SECOND_MODULE, passage, replacement));
  expect(modules.map(({ id, isPremium }) => `${id} ${isPremium ? 'locked' : 'free'}`).join(', ')).toBe(
    expected,
  );
});

test('orders conversations by the number in their file name', async () => {
  const named = (id) => edited(TALK, 'id: atemnot', `id: ${id}`)[TALK];
  const { modules } = await load({
    'modules/aufnahme/conversations/10-a.yaml': named('zehn'),
    'modules/aufnahme/conversations/2-b.yaml': named('zwei'),
    'modules/aufnahme/conversations/.DS_Store': '',
  });
  expect(modules[0].content.dialogues.map(({ id }) => id)).toEqual(['atemnot', 'zwei', 'zehn']);
});

test.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['decomposed umlauts', (text) => text.normalize('NFD')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['spaces at line ends', (text) => text.replaceAll('\n', '  \n')],
])('reads files saved with %s the same', async (_, save) => {
  const saved = Object.fromEntries(Object.entries(SAMPLE).map(([file, text]) => [file, save(text)]));
  expect(await load(saved)).toEqual(await load());
});

test.each([
  ['Ich kriege', 'Ich bekomme', true],
  ['ist das so', 'geht das so', true],
  ['content: 1', 'content: 2', true],
  ['id: beginn', 'id: anfang', true],
  ['Eine klare Frage.', 'Gut gefragt.', false],
  ['old-woman-light, voice: woman', 'old-man-light, voice: man', false],
])('changing "%s" to "%s" restarts a running round: %s', async (passage, replacement, restarts) => {
  const [before, after] = [await conversationOf(), await conversationOf(edited(TALK, passage, replacement))];
  expect(after.revision !== before.revision).toBe(restarts);
});

async function rekeyed(changes, base = {}) {
  const before = (await readDraft(await writeSample(base))).clips;
  const after = (await readDraft(await writeSample(changes))).clips;
  return after.filter(({ key }, index) => key !== before[index].key).map(recordingNameOf);
}

test.each([
  ['a spoken text', edited(CARDS, 'beiden', 'den'), ['oedem.example']],
  ['a silent text', edited(CARDS, 'Flüssigkeit', 'Wasser'), []],
  ['a pronunciation', { 'pronunciation.yaml': 'sounds: { Ödem: øˈdeːm }' }, ['oedem.term']],
  ['a voice', edited('voices.yaml', '0.7', '0.6'), ['sturz-1.seite.line', 'sturz-2.seite.line']],
  ['a recording', { 'recordings/Atemnot.beginn.reply.M4A': 'sound' }, ['atemnot.beginn.reply']],
])('%s changes the keys of its own clips and no other', async (_, changes, names) => {
  expect(await rekeyed(changes)).toEqual(names);
});

test('a new take of a recording changes its key', async () => {
  const take = (sound) => ({ 'recordings/oedem.term.wav': sound });
  expect(await rekeyed(take('second'), take('first'))).toEqual(['oedem.term']);
});

test('another engine changes every key but those of recordings', async () => {
  const recorded = { 'recordings/oedem.term.wav': 'sound' };
  const names = await rekeyed(
    { ...recorded, ...edited('voices.yaml', 'engine: pico', 'engine: piper') },
    recorded,
  );
  expect(names).toHaveLength(11);
  expect(names).not.toContain('oedem.term');
});
