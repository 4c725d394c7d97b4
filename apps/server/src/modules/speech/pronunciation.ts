import { descending } from '@stationsklar/core';
import { z } from 'zod';
import { speakFigures } from './figures';
import { phonemeTag, unknownSymbols } from './pico-phonemes';
import type { Engine } from './voices';

const ipaSchema = z
  .string()
  .min(1)
  .refine((ipa) => unknownSymbols(ipa).length === 0, {
    error: ({ input }) => `"${unknownSymbols(String(input)).join('')}" is no German sound in IPA`,
  });

/** `pronunciation.yaml` */
export const pronunciationSchema = z.strictObject({
  /** Abbreviations and signs, each with the words that it is read as. */
  words: z.record(z.string().min(1), z.string()).default({}),
  /** Words that Pico's spelling rules get wrong, in IPA. */
  sounds: z.record(z.string(), ipaSchema).default({}),
});
export type Pronunciation = z.infer<typeof pronunciationSchema>;

/** Turns a text of the course into what an engine is given. */
export type Pronouncer = (text: string, engine: Engine) => string;

export function createPronouncer({ words, sounds }: Pronunciation): Pronouncer {
  const expand = expanderOf(words);
  const exact = Object.entries(sounds).map(([word, ipa]) => [word, phonemeTag(ipa)] as const);
  // Case counts only where the list has both, as with "weg" and "Weg".
  const tags = new Map([...exact.map(([word, tag]) => [word.toLowerCase(), tag] as const), ...exact]);
  return (text, engine) => {
    const spoken = speakFigures(expand(text))
      .replace(/(?<!\p{L})\p{Lu}{2,}(?!\p{L})/gu, (acronym) => [...acronym].join(' '))
      // Engines take brackets for markup, and Pico stumbles over hyphens.
      .replace(/[<>[\]\s-]+/g, ' ')
      .trim();
    if (engine !== 'pico') return spoken;
    // Pico would read "Puls 96." as an ordinal.
    return spoken
      .replace(/(?<=\d)\./g, ' .')
      .replace(/\p{L}+/gu, (word) => tags.get(word) ?? tags.get(word.toLowerCase()) ?? word);
  };
}

/** An entry matches as a whole word, also straight after a figure: "5mg" is "5 Milligramm". */
function expanderOf(words: Pronunciation['words']): (text: string) => string {
  const entries = Object.keys(words)
    .sort(descending(({ length }) => length))
    .map((written) => written.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&'));
  const pattern = new RegExp(`(?<!\\p{L})(?:${[...entries, '(?!)'].join('|')})(?!\\p{L})`, 'gu');
  return (text) =>
    text
      .replace(/\s/g, ' ')
      .replace(pattern, (written) => ` ${words[written]}`)
      .replace(/ +/g, ' ');
}
