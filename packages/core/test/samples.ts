import type { Dialogue, Turn } from '../src';

export const START = new Date('2027-01-07T10:00:00Z');
export const after = (seconds: number) => new Date(START.getTime() + seconds * 1000);
export const idsOf = (count: number, prefix = 'item') =>
  Array.from({ length: count }, (_, index) => `${prefix}.${index + 1}`);

/** Each reply has its quality for an id. They are worth 6, 4 and 1 points. */
function sampleTurn(id: string, index: number): Turn {
  const step = index + 1;
  const reply = (quality, text, [content, register, clarity], fault) => ({
    id: quality,
    text: `${text} Antwort ${step}`,
    quality,
    criteria: { content, register, clarity },
    tip: `Tipp zu ${text} Antwort ${step}`,
    fault,
    mark: null,
    audioKey: fault ? null : `${id}.good`,
    reaction: null,
    reactionAudioKey: null,
  });
  return {
    id,
    topic: `Thema ${step}`,
    task: `Auftrag ${step}`,
    partnerLine: `Frage ${step}`,
    audioKey: `${id}.line`,
    options: [
      reply('good', 'Gute', [2, 2, 2], null),
      reply('ok', 'Knappe', [1, 2, 1], 'incomplete'),
      reply('unclear', 'Unklare', [1, 0, 0], 'jargon'),
    ],
  };
}

export function sampleDialogue(id: string, turnCount: number, fields: Partial<Dialogue> = {}): Dialogue {
  return {
    id,
    moduleId: null,
    caseId: null,
    kind: 'guided',
    partner: 'patient',
    revision: 'r1',
    title: 'Ein Gespräch',
    speaker: { name: 'Frau Weber', role: 'Patientin', picture: 'old-woman-light', voice: 'woman' },
    scenario: 'Frau Weber kommt auf Station.',
    tasks: ['Fragen Sie nach Schmerzen.'],
    facts: [],
    timeLimitSec: null,
    turns: idsOf(turnCount, id).map(sampleTurn),
    ...fields,
  };
}
