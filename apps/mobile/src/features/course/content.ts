import type { Collocation, Dialogue, Flashcard, ModuleContent, RegisterPair, Turn } from '@stationsklar/core';
import type { Pack } from './catalog';
import type { PackTexts } from './pack-texts';

export type Item =
  | { kind: 'card'; card: Flashcard }
  | { kind: 'collocation'; collocation: Collocation }
  | { kind: 'pair'; pair: RegisterPair }
  | { kind: 'turn'; turn: Turn; dialogue: Dialogue };

/** The texts of some packs, by id. */
export interface Content {
  items: ReadonlyMap<string, Item>;
  dialogues: ReadonlyMap<string, Dialogue>;
  /** The packs that are neither stored nor within reach. */
  missing: Pack[];
}

function itemsOf({
  flashcards,
  collocations,
  registerPairs,
  dialogues,
}: ModuleContent): (readonly [string, Item])[] {
  return [
    ...flashcards.map((card) => [card.id, { kind: 'card', card }] as const),
    ...collocations.map((collocation) => [collocation.id, { kind: 'collocation', collocation }] as const),
    ...registerPairs.map((pair) => [pair.id, { kind: 'pair', pair }] as const),
    ...dialogues.flatMap((dialogue) =>
      dialogue.turns.map((turn) => [turn.id, { kind: 'turn', turn, dialogue }] as const),
    ),
  ];
}

/** Makes do with the packs that can be had, and rejects only if none can. */
export async function loadContent(texts: PackTexts, packs: readonly Pack[]): Promise<Content> {
  const outcomes = await Promise.allSettled(packs.map(texts.load));
  const loaded = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : []));
  if (loaded.length === 0 && outcomes[0]?.status === 'rejected') throw outcomes[0].reason;
  return {
    items: new Map(loaded.flatMap(itemsOf)),
    dialogues: new Map(
      loaded.flatMap(({ dialogues }) => dialogues).map((dialogue) => [dialogue.id, dialogue]),
    ),
    missing: packs.filter((_, index) => outcomes[index]?.status === 'rejected'),
  };
}
