import { descending } from '@stationsklar/core';
import type { Question } from './questions';
import { SIGNS } from './signs';

export interface RuleFigure {
  rule: string;
  /** How often the rule finds the right choice, in points above or below chance. */
  lead: number;
  /** The items that pull the figure in the direction of its lead. */
  items: string[];
}

export interface GuessingFigures {
  count: number;
  chancePct: number;
  /** The furthest from chance first. */
  rules: RuleFigure[];
}

const EXTREMES = { most: Math.max, fewest: Math.min };

/** Sums of fractions differ in their last bits with the order of adding. */
const isTie = (a: number, b: number): boolean => Math.abs(a - b) < 1e-9;

/** Picks by the most and by the fewest of each sign. Choices that tie share the pick. */
export function tryRules(questions: Iterable<Question>): GuessingFigures {
  const trials = Object.entries(SIGNS).map(([name, sign]) => ({
    sign,
    tallies: Object.entries(EXTREMES).map(([word, extreme]) => ({
      rule: `${word} ${name}`,
      extreme,
      gain: 0,
      won: [] as string[],
      lost: [] as string[],
    })),
  }));
  let count = 0;
  let chance = 0;
  for (const question of questions) {
    const { choices, label } = question;
    count += 1;
    chance += 1 / choices.length;
    for (const { sign, tallies } of trials) {
      const measured = choices.map((choice) => ({ right: choice.right, value: sign(choice, question) }));
      for (const tally of tallies) {
        const target = tally.extreme(...measured.map(({ value }) => value));
        const picked = measured.filter(({ value }) => isTie(value, target));
        const gain = Number(picked.some(({ right }) => right)) / picked.length - 1 / choices.length;
        tally.gain += gain;
        if (gain !== 0) (gain > 0 ? tally.won : tally.lost).push(label);
      }
    }
  }
  const percent = (total: number): number => Math.round((1000 * total) / Math.max(1, count)) / 10;
  const rules = trials
    .flatMap(({ tallies }) => tallies)
    .map(({ rule, gain, won, lost }) => ({ rule, lead: percent(gain), items: gain > 0 ? won : lost }));
  return { count, chancePct: percent(chance), rules: rules.sort(descending(({ lead }) => Math.abs(lead))) };
}
