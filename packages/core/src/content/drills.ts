import { z } from 'zod';
import { idSchema } from './ids';

export const flashcardSchema = z.object({
  id: idSchema,
  moduleId: idSchema,
  term: z.string(),
  article: z.enum(['der', 'die', 'das']).nullable(),
  plural: z.string().nullable(),
  definition: z.string(),
  synonyms: z.array(z.string()),
  example: z.string(),
  audioKey: z.string(),
  exampleAudioKey: z.string(),
});
export type Flashcard = z.infer<typeof flashcardSchema>;

export const collocationSchema = z.object({
  id: idSchema,
  moduleId: idSchema,
  noun: z.string(),
  correctVerb: z.string(),
  distractors: z.array(z.string()).length(3),
  /** For each distractor, a phrase in which that verb does belong. */
  distractorPhrases: z.record(z.string(), z.string()),
  /** Ends with `correctVerb`. */
  phrase: z.string(),
  cue: z.string(),
  example: z.string(),
  /** The verb as it stands in `example`. */
  participle: z.string(),
  phraseAudioKey: z.string(),
});
export type Collocation = z.infer<typeof collocationSchema>;

export const registerPairSchema = z.object({
  id: idSchema,
  moduleId: idSchema,
  direction: z.enum(['toPatient', 'toTechnical']),
  patientText: z.string(),
  technicalText: z.string(),
  distractors: z.array(z.string()).length(2),
  keyTerms: z.array(z.object({ lay: z.string(), tech: z.string() })),
});
export type RegisterPair = z.infer<typeof registerPairSchema>;

export function termWithArticle({ article, term }: Pick<Flashcard, 'article' | 'term'>): string {
  return article ? `${article} ${term}` : term;
}

/** The statement that a pair shows, and the one that answers it. */
export function sidesOf(pair: RegisterPair): { prompt: string; answer: string } {
  return pair.direction === 'toTechnical'
    ? { prompt: pair.patientText, answer: pair.technicalText }
    : { prompt: pair.technicalText, answer: pair.patientText };
}
