import { CRITERIA, MAX_POINTS, totalPoints, type Dialogue, type ModuleContent } from '@stationsklar/core';
import { pairQuestions, turnQuestions } from './questions';
import { tryRules, type GuessingFigures } from './rules';
import { mean } from './signs';

export const MAX_LEAD = 10;
export const MAX_TAPPING_PCT = 60;
const MAX_GRAMMAR_PCT = 100 / 7;
/** With fewer items, luck alone carries some of the many rules past the limit. */
export const MIN_ITEMS = 100;

export interface Standard {
  groups: (GuessingFigures & { name: string })[];
  /** What random tapping scores on average over the simulations. */
  tappingPct: number;
  /** The share of weak replies whose fault is grammar. */
  grammarPct: number;
  /** Each way in which the course misses the standard. */
  misses: string[];
}

export function measureStandard({ dialogues, registerPairs }: ModuleContent): Standard {
  const conversations = dialogues.filter(({ kind }) => kind === 'guided');
  const simulations = dialogues.filter(({ kind }) => kind !== 'guided');
  const groups = [
    { name: 'Conversations', ...tryRules(turnQuestions(conversations)) },
    { name: 'Simulations', ...tryRules(turnQuestions(simulations)) },
    { name: 'Register pairs', ...tryRules(pairQuestions(registerPairs)) },
  ].filter(({ count }) => count > 0);
  const tappingPct = mean(simulations.map(tappingPctOf));
  const faults = dialogues.flatMap(({ turns }) =>
    turns.flatMap(({ options }) => options.flatMap(({ fault }) => fault ?? [])),
  );
  const grammarPct = 100 * mean(faults.map((fault) => Number(fault === 'grammar')));

  const misses = groups
    .filter(({ count }) => count >= MIN_ITEMS)
    .flatMap(({ name, rules }) =>
      rules
        .filter(({ lead }) => Math.abs(lead) > MAX_LEAD)
        .map(({ rule }) => `${name}: ${rule} is more than ${MAX_LEAD} points from chance`),
    );
  if (tappingPct > MAX_TAPPING_PCT) misses.push(`Random tapping scores more than ${MAX_TAPPING_PCT} %`);
  if (faults.length >= MIN_ITEMS && grammarPct > MAX_GRAMMAR_PCT)
    misses.push('More than one weak reply in seven has a grammar fault');
  return { groups, tappingPct, grammarPct, misses };
}

function tappingPctOf({ turns }: Dialogue): number {
  const points = mean(turns.map(({ options }) => mean(options.map(({ criteria }) => totalPoints(criteria)))));
  return (100 * points) / (MAX_POINTS * CRITERIA.length);
}
