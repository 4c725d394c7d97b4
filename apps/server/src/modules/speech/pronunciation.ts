import { z } from 'zod';

export const pronunciationSchema = z.strictObject({ words: z.record(z.string(), z.string()).default({}) });
export type Pronunciation = z.infer<typeof pronunciationSchema>;

export function createPronouncer({ words }: Pronunciation): (text: string) => string {
  const spoken = new Map(Object.entries(words));
  return (text) => text.replace(/\p{L}+/gu, (word) => spoken.get(word) ?? word);
}
