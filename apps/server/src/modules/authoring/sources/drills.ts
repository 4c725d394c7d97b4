import { flashcardSchema, registerPairSchema } from '@stationsklar/core';
import { z } from 'zod';
import { holdsNoun, holdsWords } from '../words';
import { hasDoubles, listOf, rules, slug, spokenText, text } from './fields';

const withoutArticle = spokenText.refine(
  (value) => !/^(der|die|das) /i.test(value),
  'must stand without its article',
);

export const cardSource = z
  .strictObject({
    id: slug,
    term: withoutArticle,
    article: flashcardSchema.shape.article.default(null),
    plural: withoutArticle.nullable().default(null),
    definition: text,
    synonyms: listOf(text, 1, 3),
    example: spokenText,
  })
  .superRefine(
    rules(({ term, article, plural, definition, synonyms, example }) => [
      plural !== null && article === null && ['article', 'is missing, though the term has a plural'],
      holdsWords(definition, term) && ['definition', 'holds the term itself'],
      hasDoubles([term, ...synonyms]) && ['synonyms', 'repeat the term or each other'],
      article !== null &&
        ![term, plural ?? term].some((form) => holdsNoun(example, form)) && ['example', 'lacks the term'],
    ]),
  );
export type CardSource = z.infer<typeof cardSource>;

const distractorSource = z
  .strictObject({ verb: text, phrase: text })
  .superRefine(
    rules(({ verb, phrase }) => [!phrase.endsWith(` ${verb}`) && ['phrase', `must end with "${verb}"`]]),
  );

function formsOf(verb: string): string[] {
  const stem = verb.replace(/e?n$/, '');
  return [verb, ...['', 'e', 't', 'et', 'st', 'ung'].map((ending) => stem + ending)];
}

export const collocationSource = z
  .strictObject({
    id: slug,
    noun: withoutArticle,
    correctVerb: text,
    phrase: spokenText,
    cue: text,
    example: text,
    participle: text,
    distractors: listOf(distractorSource, 3),
  })
  .superRefine(
    rules(({ noun, correctVerb, phrase, cue, example, participle, distractors }) => {
      const cueTells = [...formsOf(correctVerb), participle].some((form) => holdsWords(cue, form));
      const verbs = [correctVerb, ...distractors.map(({ verb }) => verb)];
      return [
        !phrase.endsWith(` ${correctVerb}`) && ['phrase', `must end with "${correctVerb}"`],
        !holdsNoun(phrase, noun) && ['phrase', `lacks the noun "${noun}"`],
        cueTells && ['cue', 'gives the verb away'],
        !example.includes(participle) && ['participle', `"${participle}" is not in the example`],
        hasDoubles(verbs) && ['distractors', 'repeat the right verb or each other'],
      ];
    }),
  );
export type CollocationSource = z.infer<typeof collocationSource>;

export const pairSource = z
  .strictObject({
    id: slug,
    direction: registerPairSchema.shape.direction,
    patientText: text,
    technicalText: text,
    distractors: listOf(text, 2),
    keyTerms: listOf(z.strictObject({ lay: text, tech: text }), 1, 3),
  })
  .superRefine(
    rules(({ patientText, technicalText, distractors }) => {
      const statements = [patientText, technicalText, ...distractors];
      return [hasDoubles(statements) && ['distractors', 'all four statements must differ']];
    }),
  );
export type PairSource = z.infer<typeof pairSource>;
