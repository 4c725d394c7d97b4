import { expect, test } from 'vitest';
import { measureStandard } from './standard';

const REPLIES = ['Der Verband ist trocken.', 'Die Wunde heilt heute langsam.', 'Morgen kommt Besuch.'];
const POINTS = [2, 1, 0].map((points) => ({ content: points, register: points, clarity: points }));
const NOTHING = { flashcards: [], collocations: [], registerPairs: [], dialogues: [] };

/** Each reply is the right one equally often, so only what `tell` adds to it can give it away. */
const choices = (count, tell) =>
  Array.from({ length: count }, (_, turn) =>
    REPLIES.map((_, place) => REPLIES[(turn + place) % 3]).map((text, place) => (place ? text : tell(text))),
  );

function dialogues(tell, { kind = 'guided', count = 120, points = POINTS, fault = 'tone' } = {}) {
  const turns = choices(count, tell).map((texts) => ({
    topic: 'Wunde',
    task: 'Nennen Sie Uhrzeiten.',
    partnerLine: 'Mein Knie brennt.',
    options: texts.map((text, place) => ({
      text,
      quality: place ? 'unclear' : 'good',
      fault: place ? fault : null,
      criteria: points[place],
    })),
  }));
  const facts = [{ label: 'Allergie', text: 'Jod' }];
  return { ...NOTHING, dialogues: [{ id: 'wunde', kind, scenario: '', tasks: [], facts, turns }] };
}

const same = (text) => text;
const ruleIn = (content, name) => measureStandard(content).groups[0].rules.find(({ rule }) => rule === name);

test('finds every rule at chance when nothing tells', () => {
  const { groups, misses } = measureStandard(dialogues(same));
  expect(groups).toMatchObject([{ name: 'Conversations', count: 120, chancePct: 33.3 }]);
  expect(groups[0].rules.filter(({ lead }) => lead !== 0)).toEqual([]);
  expect(misses).toEqual([]);
});

test.each([
  ['most characters', 'Mehr steht später im Bericht.'],
  ['most polite words', 'Danke.'],
  ['most empathy words', 'Tut mir leid.'],
  ['most figures', 'Um 8.'],
  ['most question marks', 'Passt das?'],
  ['most hedges', 'Ungefähr.'],
  ['most negations', 'Kein Fieber.'],
  ['most sentences', 'So.'],
  ['most words shared with the other choices', REPLIES.join(' ')],
  ['most trigram likeness to the other choices', REPLIES.join(' ')],
  ['most words shared with the partner line or statement', 'Knie.'],
  ['most words shared with the task', 'Uhrzeiten.'],
  ['most words shared with the case card', 'Jod.'],
])('"%s" finds a planted tell', (rule, addition) => {
  const content = dialogues((text) => `${text} ${addition}`);
  expect(ruleIn(content, rule).lead).toBe(66.7);
  expect(ruleIn(content, rule).items).toContain('wunde, turn 7 (Wunde)');
  expect(measureStandard(content).misses).toContain(
    `Conversations: ${rule} is more than 10 points from chance`,
  );
});

test('counts a rule that avoids the right choice as a miss too', () => {
  const content = dialogues((text) => `Danke. ${text}`, { kind: 'exam1' });
  expect(ruleIn(content, 'fewest polite words').lead).toBe(-33.3);
  expect(measureStandard(content).misses).toContainEqual(
    expect.stringMatching(/^Simulations: fewest polite/),
  );
});

test('shares a pick between choices that tie', () => {
  const pair = {
    direction: 'toPatient',
    patientText: 'Um 8.',
    technicalText: '',
    distractors: ['Um 9.', 'Nie.'],
  };
  expect(ruleIn({ ...NOTHING, registerPairs: [pair] }, 'most figures').lead).toBe(16.7);
});

test('does not judge so few items that luck would decide', () => {
  expect(measureStandard(dialogues((text) => `Danke. ${text}`, { count: 30 })).misses).toEqual([]);
});

test('limits what random tapping scores in the simulations', () => {
  expect(measureStandard(dialogues(same, { kind: 'exam1' }))).toMatchObject({ tappingPct: 50, misses: [] });
  const generous = dialogues(same, { kind: 'exam1', points: [POINTS[0], POINTS[1], POINTS[1]] });
  expect(measureStandard(generous).misses).toEqual(['Random tapping scores more than 60 %']);
});

test('limits the share of grammar faults', () => {
  expect(measureStandard(dialogues(same, { fault: 'grammar' })).misses).toEqual([
    expect.stringContaining('grammar'),
  ]);
});
