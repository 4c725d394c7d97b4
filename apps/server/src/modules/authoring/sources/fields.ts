import { z } from 'zod';

/** A result copies lines and tips, and core's sync records take no longer text. */
const MAX_TEXT = 600;

export const textUpTo = (max: number): z.ZodString =>
  z.string().trim().min(1, 'is empty').max(max, `is longer than ${max} characters`);

export const text = textUpTo(MAX_TEXT);
export const spokenText = textUpTo(190);

export const slug = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,31}$/, 'must be at most 32 of the characters a-z, 0-9 and hyphen');

export function listOf<T extends z.ZodType>(item: T, min: number, max = min): z.ZodArray<T> {
  const cause = `needs ${min === max ? `exactly ${min}` : `${min} to ${max}`} entries`;
  return z.array(item).min(min, cause).max(max, cause);
}

export function hasDoubles(values: readonly string[]): boolean {
  return new Set(values.map((value) => value.toLowerCase())).size < values.length;
}

/** The key at fault and the cause, or `false` where the rule holds. */
export type Breach = [key: string, cause: string] | false;

/** Turns rules that span several keys of one item into a refinement. */
export function rules<T>(breachesOf: (item: T) => Breach[]): (item: T, context: z.RefinementCtx) => void {
  return (item, context) => {
    for (const breach of breachesOf(item)) {
      if (breach) context.addIssue({ code: 'custom', path: [breach[0]], message: breach[1] });
    }
  };
}
