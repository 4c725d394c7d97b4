import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { CourseError, loadCourse, readDraft } from './load-course';
import {
  CARDS,
  edited,
  MODULE,
  PAIRS,
  PART_1,
  PART_2,
  SAMPLE,
  SECOND_CARDS,
  SECOND_MODULE,
  TALK,
  VERBS,
  writePlaceholderClips,
  writeSample,
} from './test/sample-course';

async function faultsOf(dir) {
  const error = await loadCourse(dir).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(CourseError);
  return error.faults;
}

const fault = (file, item, cause) => ({ file, item, cause: expect.stringContaining(cause) });

// prettier-ignore
test.each([
  // file, passage, replacement, item, cause
  [MODULE, 'id: aufnahme', 'id: anders', 'id', 'name of its directory'],
  [MODULE, 'clipboard', 'rocket', 'picture', '"rocket" is none of'],
  [MODULE, 'Sie nehmen auf.', 'x'.repeat(111), 'summary', 'longer than 110'],
  [MODULE, 'order: 3', 'order: "3"', 'order', 'without quotes'],
  [MODULE, 'order: 3', 'order: 3.5', 'order', 'whole number'],
  [CARDS, 'plural:', 'plurale:', 'oedem', 'unknown key "plurale"'],
  [CARDS, 'id: oedem', 'id: Ödem', 'Ödem › id', 'a-z, 0-9 and hyphen'],
  [CARDS, 'id: oedem\n  ', '', 'no. 1 › id', 'is missing'],
  [CARDS, 'term: Ödem', 'term: das Ödem', 'oedem › term', 'without its article'],
  [CARDS, '  article: das\n', '', 'oedem › article', 'is missing'],
  [CARDS, 'Flüssigkeit', 'Ein Ödem', 'oedem › definition', 'holds the term'],
  [CARDS, 'hat Ödeme', 'hat Wasser', 'oedem › example', 'lacks the term'],
  [CARDS, '[Schwellung]', '[]', 'oedem › synonyms', '1 to 3'],
  [CARDS, 'Flüssigkeit', 'Kurz: Flüssigkeit', 'line 5', 'needs quotes'],
  [CARDS, 'Sie hat', 'Bett #2 hat', 'line 7', 'cuts the text short'],
  [CARDS, '[Schwellung]', '[*Schwellung*]', 'line 6', 'needs quotes'],
  [CARDS, 'plural:', 'term:', 'line 4', 'stands twice'],
  [VERBS, 'einen Zugang legen', 'einen Zugang anlegen', 'zugang-legen › phrase', 'must end with "legen"'],
  [VERBS, 'einen Zugang legen', 'eine Sonde legen', 'zugang-legen › phrase', 'lacks the noun'],
  [VERBS, 'für eine Infusion', 'Man legt ihn.', 'zugang-legen › cue', 'gives the verb away'],
  [VERBS, 'participle: gelegt', 'participle: gelegen', 'zugang-legen › participle', 'not in the example'],
  [VERBS, 'den Puls messen', 'den Puls zählen', 'zugang-legen › distractors › no. 2 › phrase', 'must end with'],
  [VERBS, /.*messen.*\n/, '', 'zugang-legen › distractors', 'exactly 3'],
  [VERBS, /messen/g, 'legen', 'zugang-legen › distractors', 'repeat the right verb'],
  [VERBS, 'den Puls messen', 'den Zugang messen', 'zugang-legen', '"messen" is taught as right'],
  [PAIRS, 'Dysurie', 'Dysphagie', 'schlucken › distractors', 'must differ'],
  [PAIRS, 'toTechnical', 'toTeam', 'schlucken › direction', 'none of toPatient, toTechnical'],
  [TALK, 'voice: woman', 'voice: man', 'speaker › voice', 'does not match the picture'],
  [TALK, /.*task:.*\n/, '', 'beginn › task', 'is missing'],
  [TALK, ' Eine klare Frage.', '', 'beginn › a › tip', 'is empty'],
  [TALK, 'Eine klare Frage.', 'x'.repeat(601), 'beginn › a › tip', 'longer than 600'],
  [TALK, 'Ich kriege', 'x'.repeat(190), 'beginn › partnerLine', 'longer than 190'],
  [TALK, 'quality: good', 'quality: gut', 'beginn › a › quality', 'good, ok or unclear'],
  [TALK, 'quality: good', 'quality: good\n        mark: das', 'beginn › a', 'unknown key "mark"'],
  [TALK, /.*fault: tone\n/, '', 'beginn › b › fault', 'is missing'],
  [TALK, 'mark: haben wir', 'mark: wir haben', 'beginn › b › mark', '"wir haben" is not in the text'],
  [TALK, 'mark: haben wir', 'mark: 12', 'beginn › b › mark', 'put it in quotes'],
  [TALK, 'register: 1, clarity: 1', 'register: 2, clarity: 2', 'beginn › b › criteria', '"ok" needs 3 to 5'],
  [TALK, 'register: 0', 'register: 2', 'beginn › c › criteria', '"unclear" needs 0 to 2'],
  [TALK, /.*reaction:.*\n/, '', 'beginn › c', 'needs a reaction'],
  [TALK, 'id: b\n', 'id: a\n', 'beginn › options', 'the same id'],
  [TALK, / {6}- id: c[^]*/, '', 'beginn › options', 'good, ok, unclear'],
  [PART_1, 'id: sturz-1', 'id: sturz-eins', 'id', 'must be "sturz-1"'],
  [PART_1, /.*id: d.*\n/, '', 'seite › options', 'good, ok, unclear, unclear'],
  [PART_1, 'mark: sonst', 'mark: sonst, reaction: Wie?', 'seite › d', 'only an unclear reply in a conversation'],
  [PART_2, 'fault: vague', 'fault: jargon', 'seite › d', 'only towards patients'],
].map(([file, passage, replacement, item, cause]) => ({ file, passage, replacement, item, cause })))(
  'names $item: $cause',
  async ({ file, passage, replacement, item, cause }) => {
    const dir = await writeSample(edited(file, passage, replacement));
    expect(await faultsOf(dir)).toEqual([fault(file, item, cause)]);
  },
);

test.each([
  [PART_2, null, '', 'is missing'],
  ['modules/wunden/flashcard.yaml', '[]', '', 'is none of module.yaml, flashcards.yaml'],
  [CARDS, Buffer.from(SAMPLE[CARDS], 'latin1'), '', 'UTF-8'],
  [CARDS, 'id: oedem', '', 'must be a list'],
  [CARDS, '', '', 'is empty'],
  [PAIRS, '', '', 'is empty'],
  ['pronunciation.yaml', 'sounds: { Team: tθm }', 'sounds › Team', '"θ" is no German sound'],
  ['recordings/oedem.term.ogg', 'sound', '', 'WAV, MP3 or M4A'],
  ['recordings/odem.term.wav', 'sound', 'odem.term', 'names no spoken text'],
])('names a fault of the whole file %s', async (file, data, item, cause) => {
  expect(await faultsOf(await writeSample({ [file]: data }))).toEqual([fault(file, item, cause)]);
});

test.each([
  ['term', edited(SECOND_CARDS, 'term: steril', 'term: ödem'), [CARDS, SECOND_CARDS]],
  ['id', edited(SECOND_CARDS, 'id: steril', 'id: oedem'), [CARDS, SECOND_CARDS]],
  ['id', edited(TALK, 'id: atemnot', 'id: sturz-1'), [TALK, PART_1]],
  ['id', edited(TALK, / {2}- id: beginn[^]*/, '$&$&'), [TALK, TALK]],
  ['order', edited(SECOND_MODULE, 'order: 4', 'order: 3'), [MODULE, SECOND_MODULE]],
  ['collocation', edited(VERBS, /- id: zugang-legen([^]*)/, '$&- id: nochmal$1'), [VERBS, VERBS]],
])('names both places of a doubled %s', async (what, changes, files) => {
  expect(await faultsOf(await writeSample(changes))).toEqual(
    files.map((file) => fault(file, expect.any(String), `the ${what} "`)),
  );
});

test('refuses a distractor that another module teaches as the answer', async () => {
  const taught = SAMPLE[VERBS].replaceAll('messen', 'zählen').replaceAll('legen', 'messen');
  const dir = await writeSample({ 'modules/wunden/collocations.yaml': taught });
  expect(await faultsOf(dir)).toEqual([
    fault(VERBS, 'zugang-legen', '"einen Zugang messen" in modules/wunden'),
  ]);
});

test('refuses a module with nothing to do, and a directory with no course', async () => {
  const dir = await writeSample({ [SECOND_CARDS]: null });
  expect(await faultsOf(dir)).toEqual([fault(SECOND_MODULE, 'wunden', 'has no activity')]);
  expect(await faultsOf(join(dir, 'elsewhere'))).toContainEqual(fault('modules', '', 'no module found'));
});

test('names a missing clip and an unused one', async () => {
  const dir = await writePlaceholderClips(await writeSample());
  const [card] = (await loadCourse(dir)).modules[0].content.flashcards;
  await rm(join(dir, 'audio', `${card.exampleAudioKey}.mp3`));
  await writeFile(join(dir, 'audio', 'old.mp3'), '');
  expect(await faultsOf(dir)).toEqual([
    fault(CARDS, 'oedem', 'the example has no clip'),
    fault('audio/old.mp3', '', 'is not used'),
  ]);
});

test('lists the faults of all files in one message', async () => {
  const dir = await writeSample({ ...edited(TALK, 'mark: Dyspnoe', 'mark: Apnoe'), [PART_2]: null });
  await expect(loadCourse(dir)).rejects.toThrow(
    `The course has 2 faults:\n  ${TALK}: beginn › c › mark: "Apnoe" is not in the text\n  ${PART_2}: is missing`,
  );
});

test('checks chosen directories alone, but still against the others', async () => {
  const dir = await writeSample({ ...edited(SECOND_CARDS, 'id: steril', 'id: oedem'), [TALK]: 'id: [' });
  const { course, faults } = await readDraft(dir, ['wunden', 'wunder']);
  expect(course).toMatchObject({ modules: [{ id: 'wunden', isPremium: true }], cases: [] });
  expect(faults).toEqual([
    fault('', 'wunder', 'neither a module nor a case'),
    fault(SECOND_CARDS, 'oedem', CARDS),
  ]);
});

test.each([
  ['exam', 'is none of modules, exams'],
  ['recording', 'is none of modules, exams'],
  ['modules/aufnahme/conversations/alt', 'must be a file'],
])('reports the unexpected directory %s', async (directory, cause) => {
  const contentDirectory = await writeSample({ [`${directory}/file.yaml`]: 'id: a' });
  expect(await faultsOf(contentDirectory)).toEqual([fault(directory, '', cause)]);
});
