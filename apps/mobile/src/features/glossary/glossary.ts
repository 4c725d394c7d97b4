import { ascending, termWithArticle } from '@stationsklar/core';
import type { Item } from '../course/content';

export interface Entry {
  id: string;
  item: Extract<Item, { kind: 'card' | 'collocation' }>;
  title: string;
  detail: string;
  /** The term or the noun, folded. Entries are sorted by it. */
  headword: string;
  searchable: string;
}

/** Lower case, without accents or punctuation. */
function plain(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Makes "Ödem", "oedem" and "odem" the same, since many learners' keyboards have no umlauts. */
const fold = (text: string): string => plain(text).replace(/([aou])e/g, '$1');

/** Folding alone would take the "enteritis" out of "Gastroenteritis". */
const searchableOf = (text: string): string => `${fold(text)} ${plain(text)}`;

function entryOf(item: Item): Entry | [] {
  if (item.kind === 'card') {
    const { card } = item;
    const title = termWithArticle(card);
    const searchable = searchableOf([title, card.plural, ...card.synonyms].join(' '));
    return {
      id: card.id,
      item,
      title,
      detail: card.synonyms.join(', '),
      headword: fold(card.term),
      searchable,
    };
  }
  if (item.kind !== 'collocation') return [];
  const { id, phrase, cue, noun } = item.collocation;
  return { id, item, title: phrase, detail: cue, headword: fold(noun), searchable: searchableOf(phrase) };
}

export function glossaryOf(items: Iterable<Item>): Entry[] {
  return [...items].flatMap(entryOf).sort(ascending((entry) => entry.headword));
}

/** The entries that hold every word of the query, those that begin with one first. */
export function search(entries: readonly Entry[], query: string): readonly Entry[] {
  if (query.trim() === '') return entries;
  const words = fold(query).split(' ');
  const hits = entries.filter(({ searchable }) =>
    words.every((word) => word !== '' && searchable.includes(word)),
  );
  return hits.sort(ascending(({ headword }) => Number(!words.some((word) => headword.startsWith(word)))));
}
