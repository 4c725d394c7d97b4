import type { Reply } from '@stationsklar/core';
import type { Course } from './course';

const NOT_GERMAN =
  /^(id|kind|partner|picture|voice|quality|fault|direction|situation|revision)$|Id$|udioKey$/;

/** Every word that a learner can read, with a text in which it stands, but for the deliberate mistakes. */
export function vocabularyOf(course: Course): Map<string, string> {
  const vocabulary = new Map<string, string>();
  const collect = (parent: object): void => {
    const { fault, mark }: Partial<Reply> = parent;
    const mistake = fault === 'grammar' ? mark : null;
    for (const [key, value] of Object.entries(parent)) {
      if (value instanceof Object) collect(value);
      if (typeof value !== 'string' || NOT_GERMAN.test(key)) continue;
      for (const word of value.match(/\p{L}{2,}/gu) ?? [])
        if (!mistake?.includes(word)) vocabulary.set(word, value);
    }
  };
  collect(course);
  return vocabulary;
}
