import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forAll } from '../../test/properties';
import { sampleDialogue, START } from '../../test/samples';
import { replyChoices, seedOfStep, statementChoices, verbChoices } from './choices';
import { startRound } from './round';

const COLLOCATION = { correctVerb: 'messen', distractors: ['legen', 'ziehen', 'geben'] };
const PAIR = { patientText: 'Atemnot', technicalText: 'Dyspnoe', distractors: ['Apnoe', 'Husten'] };

test.each([
  ['Gute Antwort 1', replyChoices, sampleDialogue('talk', 1).turns[0]],
  ['messen', verbChoices, COLLOCATION],
  ['Dyspnoe', statementChoices, { ...PAIR, direction: 'toTechnical' }],
  ['Atemnot', statementChoices, { ...PAIR, direction: 'toPatient' }],
])('only "%s" is right, and each choice keeps its id wherever it stands', (answer, choicesOf, item) => {
  forAll([fc.string()], (seed) => {
    const choices = choicesOf(item, seed);
    expect(choices.filter(({ right }) => right)).toMatchObject([{ text: answer }]);
    expect(new Set(choices.map(({ id }) => id)).size).toBe(choices.length);
    expect(new Set(choices)).toEqual(new Set(choicesOf(item, 'another seed')));
  });
});

test('an item that comes back at a later step is shuffled anew', () => {
  const round = startRound('round', [], START);
  const places = Array.from({ length: 24 }, (_, step) =>
    verbChoices(COLLOCATION, seedOfStep(round, step)).findIndex(({ right }) => right),
  );
  expect(new Set(places)).toEqual(new Set([0, 1, 2, 3]));
});
