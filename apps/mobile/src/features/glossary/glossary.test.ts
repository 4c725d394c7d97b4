import { expect, test } from 'vitest';
import { CONTENT, sampleCard } from '../../../test/memory-course';
import { glossaryOf, search } from './glossary';

const { flashcards, collocations, dialogues } = CONTENT.free;
const cards = [
  ...flashcards,
  sampleCard('a', 'Lungenödem', ['Wasser in der Lunge'], { article: 'das' }),
  sampleCard('b', 'Gastroenteritis', ['Magen-Darm-Infekt']),
  sampleCard('c', 'Zyanose', ['blaue Lippen']),
];
const entries = glossaryOf([
  ...cards.map((card) => ({ kind: 'card', card })),
  { kind: 'collocation', collocation: collocations[0] },
  { kind: 'turn', turn: dialogues[0].turns[0], dialogue: dialogues[0] },
]);
const found = (query) => search(entries, query).map(({ title }) => title);

test('terms and collocations stand in the order of the alphabet, without their articles and with Ö under O', () => {
  expect(found(' ')).toEqual([
    'den Blutdruck messen',
    'die Dyspnoe',
    'die Gastroenteritis',
    'das Lungenödem',
    'das Ödem',
    'die Zyanose',
  ]);
});

test.each(['Ödem', 'ÖDEM', 'oedem', 'odem', ' O\u0308dem '])(
  '%j finds "Ödem", ahead of its compounds',
  (query) => {
    expect(found(query)).toEqual(['das Ödem', 'das Lungenödem']);
  },
);

test.each([
  ['atemnot', 'die Dyspnoe'],
  ['dyspnoe', 'die Dyspnoe'],
  ['fuesse', 'das Ödem'],
  ['Ödeme', 'das Ödem'],
  ['magen darm', 'die Gastroenteritis'],
  ['enteritis', 'die Gastroenteritis'],
  ['messen blutdruck', 'den Blutdruck messen'],
])('%j finds %j', (query, title) => expect(found(query)).toEqual([title]));

test.each(['Fieber', '.*', '(', 'Ödem messen'])('%j finds nothing', (query) =>
  expect(found(query)).toEqual([]),
);
