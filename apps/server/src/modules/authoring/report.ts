import { descending, type Dialogue } from '@stationsklar/core';
import type { FlatCourse } from './flatten-course';
import type { RuleFigure } from './guessing/rules';
import { sum } from './guessing/signs';
import { MAX_LEAD, MAX_TAPPING_PCT, MIN_ITEMS, type Standard } from './guessing/standard';

/** Writers aim below this, which leaves room for later edits. */
const CLOSE_LEAD = 8;
const RULES_ALWAYS_SHOWN = 3;

export function countLines({
  modules,
  flashcards,
  collocations,
  registerPairs,
  dialogues,
}: FlatCourse): string[] {
  const withTurns = (list: Dialogue[]): string =>
    `${list.length} (${sum(list.map(({ turns }) => turns.length))} turns)`;
  const toPatient = registerPairs.filter(({ direction }) => direction === 'toPatient');
  return [
    `Modules: ${modules.length}`,
    `Conversations: ${withTurns(dialogues.filter(({ kind }) => kind === 'guided'))}`,
    `Simulations: ${withTurns(dialogues.filter(({ kind }) => kind !== 'guided'))}`,
    `Flashcards: ${flashcards.length}`,
    `Collocations: ${collocations.length}`,
    `Register pairs: ${registerPairs.length} (${toPatient.length} to the patient)`,
  ];
}

export function standardLines({ groups, tappingPct, grammarPct }: Standard, verbose: boolean): string[] {
  return [
    `Grammar faults: ${grammarPct.toFixed(1)} % of the weak replies (at most 1 in 7)`,
    `Random tapping in the simulations: ${tappingPct.toFixed(1)} % (at most ${MAX_TAPPING_PCT} %)`,
    ...groups.flatMap(({ name, count, chancePct, rules }) => {
      const telling = rules.filter(({ lead }) => Math.abs(lead) > CLOSE_LEAD);
      return [
        '',
        `${name}: ${count} items, chance ${chancePct.toFixed(1)} %. Of ${rules.length} rules, the furthest from it:`,
        ...rules.slice(0, Math.max(RULES_ALWAYS_SHOWN, telling.length)).map(ruleLine),
        ...(count < MIN_ITEMS ? [luckLine(count, chancePct)] : []),
        ...(verbose ? itemLines(telling) : []),
      ];
    }),
  ];
}

function ruleLine({ rule, lead }: RuleFigure): string {
  const distance = Math.abs(lead);
  const verdict = distance > MAX_LEAD ? 'OVER' : distance > CLOSE_LEAD ? 'close' : 'ok';
  return `  ${verdict.padEnd(5)} ${`${lead > 0 ? '+' : ''}${lead.toFixed(1)}`.padStart(5)}  ${rule}`;
}

function luckLine(count: number, chancePct: number): string {
  const twoDeviations = 2 * Math.sqrt((chancePct * (100 - chancePct)) / count);
  return `  Not judged below ${MIN_ITEMS} items: here luck alone moves a rule by up to ${twoDeviations.toFixed(0)} points.`;
}

/** The items behind the most rules come first, since rewriting those helps most. */
function itemLines(rules: RuleFigure[]): string[] {
  const rulesByItem = new Map<string, string[]>();
  for (const { rule, lead, items } of rules) {
    for (const item of items)
      rulesByItem.set(item, [...(rulesByItem.get(item) ?? []), `${lead > 0 ? '+' : '-'}${rule}`]);
  }
  const lines = [...rulesByItem]
    .sort(descending(([, names]) => names.length))
    .map(([item, names]) => `    ${item}: ${names.join('; ')}`);
  return lines.length > 0 ? ['  By item (+ picks the right choice, - picks a wrong one):', ...lines] : [];
}
