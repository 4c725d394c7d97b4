import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { draftUnits } from '../src/modules/content/units';

/** Every text of a module or case names its owner, so that a leak of locked text can be searched for. */
export const textOf = (owner) => `Wortlaut aus ${owner}`;

/** Spoken in free and in locked content alike. */
export const SHARED_CLIP = 'clip-shared';

export const soundOf = (audioKey) => `sound of ${audioKey}`;

function dialogue(owner, id, fields) {
  const text = textOf(owner);
  const reply = (quality, points) => ({
    id: quality,
    text,
    quality,
    criteria: { content: points, register: points, clarity: points },
    tip: text,
    fault: null,
    mark: null,
    audioKey: quality === 'good' ? SHARED_CLIP : null,
    reaction: null,
    reactionAudioKey: null,
  });
  return {
    id,
    moduleId: null,
    caseId: null,
    partner: 'patient',
    revision: 'r1',
    title: 'Gespräch',
    speaker: { name: 'Frau Weber', role: 'Patientin', picture: 'old-woman-light', voice: 'woman' },
    scenario: text,
    tasks: [text],
    facts: [],
    timeLimitSec: null,
    turns: [
      {
        id: `${id}.1`,
        topic: text,
        task: null,
        partnerLine: text,
        audioKey: `clip-${id}`,
        options: [reply('good', 2), reply('unclear', 0)],
      },
    ],
    ...fields,
  };
}

function courseModule(id, order) {
  const text = textOf(id);
  const item = (name) => ({ id: `${id}.${name}`, moduleId: id });
  return {
    id,
    title: `Modul ${order}`,
    situation: 'orientation',
    order,
    isPremium: order > 1,
    picture: 'hospital',
    summary: 'Überblick',
    content: {
      flashcards: [
        {
          ...item('card'),
          term: text,
          article: null,
          plural: null,
          definition: text,
          synonyms: [],
          example: text,
          audioKey: `clip-${id}.card`,
          exampleAudioKey: SHARED_CLIP,
        },
      ],
      collocations: [
        {
          ...item('verb'),
          noun: text,
          correctVerb: 'messen',
          distractors: ['legen', 'ziehen', 'geben'],
          distractorPhrases: {},
          phrase: text,
          cue: text,
          example: text,
          participle: 'gemessen',
          phraseAudioKey: SHARED_CLIP,
        },
      ],
      registerPairs: [
        {
          ...item('pair'),
          direction: 'toPatient',
          patientText: text,
          technicalText: text,
          distractors: [`${text} (falsch 1)`, `${text} (falsch 2)`],
          keyTerms: [],
        },
      ],
      dialogues: [dialogue(id, `${id}.talk`, { kind: 'guided', moduleId: id })],
    },
  };
}

/** One free module, one locked module and one exam case. */
export function smallCourse() {
  const part = (kind) => dialogue('fall', `fall.${kind}`, { kind, caseId: 'fall', timeLimitSec: 300 });
  const patient = { name: 'Frau Weber', age: 81, place: 'Station 3', picture: 'old-woman-light' };
  return {
    modules: [courseModule('frei', 1), courseModule('bezahlt', 2)],
    cases: [{ id: 'fall', order: 1, title: 'Sturz', patient, parts: [part('exam1'), part('exam2')] }],
  };
}

export async function writeClips(contentDir, course) {
  await mkdir(join(contentDir, 'audio'), { recursive: true });
  for (const key of draftUnits(course).flatMap((unit) => unit.audioKeys)) {
    await writeFile(join(contentDir, 'audio', `${key}.mp3`), soundOf(key));
  }
}
