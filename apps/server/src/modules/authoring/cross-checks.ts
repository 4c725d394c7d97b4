import type { CourseFault } from './faults';
import type { Located } from './sources/content-directory';
import type { DialogueSource } from './sources/dialogues';
import type { CollocationSource } from './sources/drills';
import type { Sources } from './sources/read-sources';
import { wordsOf } from './words';

type Item = Located<{ id: string }>;

/** The faults that no item shows by itself. */
export function crossFaults({ modules, cases }: Sources): CourseFault[] {
  const moduleHeads = modules.flatMap(({ head }) => head ?? []);
  const caseHeads = cases.flatMap(({ head }) => head ?? []);
  const cards = modules.flatMap((module) => module.cards);
  const collocations = modules.flatMap((module) => module.collocations);
  const pairs = modules.flatMap((module) => module.pairs);
  const dialogues = [...modules, ...cases].flatMap((directory) => directory.dialogues);
  const turnLists = dialogues.map(({ file, turns }) => turns.map(({ id }) => ({ file, id })));
  const idSpaces: Item[][] = [[...moduleHeads, ...dialogues], cards, collocations, pairs, ...turnLists];
  return [
    ...idSpaces.flatMap((items) => doubles(items, 'id', ({ id }) => id)),
    // The lowest order of a situation decides which module is free.
    ...doubles(moduleHeads, 'order', ({ situation, order }) => `${situation} ${order}`),
    ...doubles(caseHeads, 'order', ({ order }) => String(order)),
    ...doubles(cards, 'term', ({ term }) => term),
    ...doubles(collocations, 'collocation', ({ noun, correctVerb }) => `${noun} ${correctVerb}`),
    ...doubles(pairs, 'statement', ({ patientText }) => patientText),
    ...taughtDistractors(collocations),
    ...dialogues.flatMap(jargonToColleagues),
  ];
}

/** Both places get the fault, so that it shows whichever of their directories is checked. */
function doubles<T extends Item>(items: T[], what: string, valueOf: (item: T) => string): CourseFault[] {
  const firsts = new Map<string, T>();
  const fault = (item: T, other: T): CourseFault => ({
    file: item.file,
    item: item.id,
    cause: `the ${what} "${valueOf(item)}" is also in ${other.file} (${other.id})`,
  });
  return items.flatMap((item) => {
    const value = valueOf(item).toLowerCase();
    const first = firsts.get(value);
    if (!first) firsts.set(value, item);
    return first ? [fault(first, item), fault(item, first)] : [];
  });
}

/** The course teaches a pair as an item's answer, and also as the phrase in which a distractor belongs. */
function taughtDistractors(collocations: Located<CollocationSource>[]): CourseFault[] {
  const taught = new Map<string, string>();
  for (const { file, id, noun, correctVerb, phrase, distractors } of collocations) {
    taught.set(`${noun} ${correctVerb}`, `"${phrase}" in ${file} (${id})`);
    for (const other of distractors) {
      const nouns = wordsOf(other.phrase).filter((word) => /^\p{Lu}/u.test(word));
      taught.set(`${nouns.join('-')} ${other.verb}`, `"${other.phrase}" in ${file} (${id})`);
    }
  }
  return collocations.flatMap(({ file, id, noun, distractors }) =>
    distractors.flatMap(({ verb }) => {
      const place = taught.get(`${noun} ${verb}`);
      return place
        ? [{ file, item: id, cause: `the distractor "${verb}" is taught as right: ${place}` }]
        : [];
    }),
  );
}

function jargonToColleagues({ file, partner, turns }: Located<DialogueSource>): CourseFault[] {
  if (partner === 'patient') return [];
  return turns.flatMap((turn) =>
    turn.options
      .filter((reply) => reply.quality !== 'good' && reply.fault === 'jargon')
      .map(({ id }) => ({
        file,
        item: `${turn.id} › ${id}`,
        cause: 'jargon is a fault only towards patients',
      })),
  );
}
