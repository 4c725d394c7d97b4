import type { Question } from './questions';

type Choice = Question['choices'][number];

/** Measures something about a choice that can be seen without understanding it. */
type Sign = (choice: Choice, question: Question) => number;

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);
export const mean = (values: readonly number[]): number => sum(values) / Math.max(1, values.length);

const matches =
  (pattern: RegExp): Sign =>
  ({ text }) =>
    text.match(pattern)?.length ?? 0;

/** Counts whole words and phrases; a `*` stands for any ending. */
const anyOf = (list: string): Sign =>
  matches(new RegExp(`(?:^|[ „])(?:${list.replaceAll('*', '[a-zäöüß]*')})(?![a-zäöüß])`, 'gi'));

function shared(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  let count = 0;
  for (const entry of first) if (second.has(entry)) count += 1;
  return count;
}

function likeness(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  const common = shared(first, second);
  return common / Math.max(1, first.size + second.size - common);
}

const againstOthers =
  (compare: (choice: Choice, other: Choice) => number): Sign =>
  (choice, { choices }) =>
    sum(choices.filter((other) => other !== choice).map((other) => compare(choice, other)));

const echoOf =
  (context: 'prompt' | 'task' | 'caseCard'): Sign =>
  ({ vocabulary }, question) =>
    shared(vocabulary, question[context].vocabulary);

export const SIGNS: Record<string, Sign> = {
  characters: ({ text }) => text.length,
  words: ({ words }) => words.length,
  'distance from the middle length': (choice, question) =>
    Math.abs(againstOthers((a, b) => Math.sign(a.text.length - b.text.length))(choice, question)),
  'letters in the longest word': ({ words }) => Math.max(0, ...words.map((word) => word.length)),
  'letters per word': ({ words }) => mean(words.map((word) => word.length)),
  'capitalised words': matches(/(?:^|[ „])[A-ZÄÖÜ]/g),

  sentences: matches(/(?<!Dr| [a-z])[.!?](?: [A-ZÄÖÜ]|$)/g),
  commas: matches(/, /g),
  'question marks': matches(/\?/g),
  'exclamation marks': matches(/!/g),
  'colons and dashes': matches(/[:;–] /g),
  figures: matches(/\d+(?:[,.:]\d+)?/g),

  'polite words': anyOf('bitte|dank*|gern*|entschuldig*|darf|dürfte|könnte*|würde*|möchte*'),
  'empathy words': anyOf(
    'leid|versteh*|verständlich|sorge*|angst|unangenehm|anstrengend|belast*|schlimm|glaube ich|freut|schön',
  ),
  hedges: anyOf(
    'etwas|bisschen|vielleicht|wohl|eigentlich|irgend*|ungefähr|etwa|ziemlich|eher|wahrscheinlich|mal',
  ),
  absolutes: anyOf('immer|nie|niemals|nur|alle*|jede*|ganz|völlig|sicher|bestimmt|unbedingt|sofort|genau'),
  negations: anyOf('nicht|nichts|kein*|nein|nie|niemand|ohne'),
  reasons: anyOf('weil|damit|deshalb|darum|deswegen|daher|wegen|sonst'),
  'orders ("müssen", "sollen")': anyOf('muss*|müss*|soll*'),
  'agreeing words': anyOf('ja|gut|okay|klar|verstanden|in ordnung|natürlich'),
  names: anyOf('herr|herrn|frau|dr|doktor'),
  '"und"': anyOf('und'),
  '"oder"': anyOf('oder'),
  '"aber"': anyOf('aber|doch|trotzdem'),
  '"wir"': anyOf('wir|uns|unser*'),
  '"ich"': anyOf('ich|mir|mich'),
  '"Sie"': matches(/\b(?:Sie|Ihnen|Ihr(?:e[mnrs]?)?)\b/g),

  'words shared with the other choices': againstOthers((a, b) => shared(a.vocabulary, b.vocabulary)),
  'word likeness to the other choices': againstOthers((a, b) => likeness(a.vocabulary, b.vocabulary)),
  'trigram likeness to the other choices': againstOthers((a, b) => likeness(a.trigrams, b.trigrams)),
  'choices with the same first word': againstOthers((a, b) => Number(a.words[0] === b.words[0])),
  'words shared with the partner line or statement': echoOf('prompt'),
  'words shared with the task': echoOf('task'),
  'words shared with the case card': echoOf('caseCard'),
};
