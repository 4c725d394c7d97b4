import { idsOf, sampleDialogue } from '../../../packages/core/test/samples';

const DOWNLOAD = { contentVersion: 'v1', audioBytes: 100_000 };

export const sampleCard = (id, term, synonyms, fields = {}) => ({
  id,
  moduleId: 'free',
  term,
  article: 'die',
  plural: null,
  definition: `Erklärung zu ${term}`,
  synonyms,
  example: `Beispiel zu ${term}`,
  audioKey: `${id}.term`,
  exampleAudioKey: `${id}.example`,
  ...fields,
});

function moduleContent(moduleId) {
  return {
    flashcards: [
      sampleCard(`${moduleId}.card.1`, 'Dyspnoe', ['Atemnot'], { moduleId }),
      sampleCard(`${moduleId}.card.2`, 'Ödem', ['dicke Füße'], { moduleId, article: 'das', plural: 'Ödeme' }),
    ],
    collocations: [
      {
        id: `${moduleId}.verb.1`,
        moduleId,
        noun: 'Blutdruck',
        correctVerb: 'messen',
        distractors: ['legen', 'ziehen', 'geben'],
        distractorPhrases: { legen: 'einen Zugang legen', ziehen: 'Fäden ziehen', geben: 'Sauerstoff geben' },
        phrase: 'den Blutdruck messen',
        cue: 'Mit der Manschette',
        example: 'Ich habe den Blutdruck gemessen.',
        participle: 'gemessen',
        phraseAudioKey: `${moduleId}.verb.1.phrase`,
      },
    ],
    registerPairs: [
      {
        id: `${moduleId}.pair.1`,
        moduleId,
        direction: 'toTechnical',
        patientText: 'Mir ist schlecht.',
        technicalText: 'Sie klagt über Nausea.',
        distractors: ['Sie klagt über Vertigo.', 'Sie klagt über Pruritus.'],
        keyTerms: [{ lay: 'schlecht', tech: 'Nausea' }],
      },
    ],
    dialogues: [sampleDialogue(`${moduleId}.talk`, 2, { moduleId, title: 'Die Begrüßung' })],
  };
}

export const CONTENT = { free: moduleContent('free'), paid: moduleContent('paid') };

export const EXAMS = ['exam1', 'exam2'].map((kind) =>
  sampleDialogue(`case.${kind}`, 5, { kind, caseId: 'case', title: 'Nach dem Sturz', timeLimitSec: 300 }),
);

function moduleSummary(id, title, order) {
  const { flashcards, collocations, registerPairs, dialogues } = CONTENT[id];
  const activity = (name, type, title, items) => ({
    id: `${id}.${name}`,
    type,
    title,
    picture: null,
    itemIds: items.map((item) => item.id),
  });
  return {
    id,
    title,
    order,
    situation: 'orientation',
    isPremium: order > 1,
    picture: 'hospital',
    summary: 'Sie lernen die Station kennen.',
    activities: [
      activity('flashcards', 'flashcards', 'Karteikarten', flashcards),
      activity('collocations', 'collocations', 'Nomen und Verb', collocations),
      activity('register', 'register', 'Fachsprache und Alltagssprache', registerPairs),
      activity('talk', 'conversation', dialogues[0].title, dialogues[0].turns),
    ],
    ...DOWNLOAD,
  };
}

/** One free module, one locked module and one exam case. */
export const LISTING = {
  modules: [moduleSummary('free', 'Der erste Tag', 1), moduleSummary('paid', 'Der Nachtdienst', 2)],
  exams: EXAMS.map(({ id, kind, title, timeLimitSec, caseId, turns }) => ({
    id,
    kind,
    title,
    timeLimitSec,
    caseId,
    itemIds: idsOf(turns.length, id),
    caseTitle: 'Sturz im Bad',
    patient: { name: 'Frau Weber', age: 81, place: 'Station 3', picture: 'old-woman-light' },
    ...DOWNLOAD,
  })),
};
