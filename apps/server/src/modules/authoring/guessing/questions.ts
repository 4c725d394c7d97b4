import { sidesOf, type Dialogue, type RegisterPair } from '@stationsklar/core';
import { wordsOf } from '../words';

/** A text as someone sees it who does not understand it. */
export interface Surface {
  text: string;
  words: string[];
  /** The words in lower case. */
  vocabulary: ReadonlySet<string>;
}

export interface Question {
  /** Lets a writer find the item. */
  label: string;
  choices: (Surface & { right: boolean; trigrams: ReadonlySet<string> })[];
  /** The partner's line, or the statement that a register pair shows. */
  prompt: Surface;
  task: Surface;
  caseCard: Surface;
}

function surfaceOf(text: string): Surface {
  const words = wordsOf(text);
  return { text, words, vocabulary: new Set(words.map((word) => word.toLowerCase())) };
}

function choiceOf(text: string, right: boolean): Question['choices'][number] {
  const lower = text.toLowerCase();
  const trigrams = new Set<string>();
  for (let end = 3; end <= lower.length; end += 1) trigrams.add(lower.slice(end - 3, end));
  return { ...surfaceOf(text), right, trigrams };
}

export function* turnQuestions(dialogues: readonly Dialogue[]): Generator<Question> {
  for (const { id, scenario, tasks, facts, turns } of dialogues) {
    const caseCard = surfaceOf([scenario, ...facts.map(({ label, text }) => `${label} ${text}`)].join(' '));
    for (const [index, { topic, task, partnerLine, options }] of turns.entries()) {
      yield {
        label: `${id}, turn ${index + 1} (${topic})`,
        choices: options.map(({ text, quality }) => choiceOf(text, quality === 'good')),
        prompt: surfaceOf(partnerLine),
        task: surfaceOf(task ?? tasks.join(' ')),
        caseCard,
      };
    }
  }
}

export function* pairQuestions(pairs: readonly RegisterPair[]): Generator<Question> {
  const nothing = surfaceOf('');
  for (const pair of pairs) {
    const { prompt, answer } = sidesOf(pair);
    yield {
      label: `${pair.moduleId}, "${answer}"`,
      choices: [answer, ...pair.distractors].map((text) => choiceOf(text, text === answer)),
      prompt: surfaceOf(prompt),
      task: nothing,
      caseCard: nothing,
    };
  }
}
