export function wordsOf(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether `part` stands in `text` as whole words, whatever the case and punctuation. */
export function holdsWords(text: string, part: string): boolean {
  const spaced = (value: string): string => ` ${wordsOf(value.toLowerCase()).join(' ')} `;
  return spaced(text).includes(spaced(part));
}

/** Finds a noun in any case or number: "Zugänge" holds "Zugang", and "Thromben" holds "Thrombus". */
export function holdsNoun(text: string, noun: string): boolean {
  const plain = (value: string): string => value.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  const head = plain(wordsOf(noun).at(-1) ?? noun);
  return plain(text).includes(head.slice(0, Math.max(3, head.length - 2)));
}
