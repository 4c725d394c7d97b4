import { z } from 'zod';
import { dialogueSchema, examKindSchema, type Dialogue } from './dialogue';
import { collocationSchema, flashcardSchema, registerPairSchema } from './drills';
import { idSchema } from './ids';

export const situationSchema = z.enum(['orientation', 'admission', 'handover']);
export type Situation = z.infer<typeof situationSchema>;

/** Item ids are opaque, so listing them for locked content gives none of its text away. */
const activitySummarySchema = z.object({
  /** `<module id>.<type>` for a drill, the dialogue's id for a conversation. */
  id: idSchema,
  type: z.enum(['flashcards', 'collocations', 'register', 'conversation']),
  title: z.string(),
  /** The speaker of a conversation. */
  picture: z.string().nullable(),
  itemIds: z.array(idSchema),
});
export type ActivitySummary = z.infer<typeof activitySummarySchema>;

const downloadable = {
  /** The ETag of the content, without its quotes. */
  contentVersion: z.string(),
  audioBytes: z.int(),
};

const moduleSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  situation: situationSchema,
  order: z.int(),
  isPremium: z.boolean(),
  picture: z.string(),
  summary: z.string(),
  activities: z.array(activitySummarySchema),
  ...downloadable,
});
export type ModuleSummary = z.infer<typeof moduleSummarySchema>;

const examSummarySchema = z.object({
  /** The dialogue's id. */
  id: idSchema,
  kind: examKindSchema,
  title: z.string(),
  timeLimitSec: z.int(),
  itemIds: z.array(idSchema),
  caseId: idSchema,
  caseTitle: z.string(),
  patient: z.object({ name: z.string(), age: z.int(), place: z.string(), picture: z.string() }),
  ...downloadable,
});
export type ExamSummary = z.infer<typeof examSummarySchema>;

/** `GET /modules`, by situation and then by `order`. */
export const moduleListSchema = z.object({ modules: z.array(moduleSummarySchema) });

/** `GET /exams`, by case and then by part. `GET /exams/:id` answers with one dialogue. */
export const examListSchema = z.object({ exams: z.array(examSummarySchema) });

/** `GET /modules/:id/content` */
export const moduleContentSchema = z.object({
  flashcards: z.array(flashcardSchema),
  collocations: z.array(collocationSchema),
  registerPairs: z.array(registerPairSchema),
  dialogues: z.array(dialogueSchema),
});
export type ModuleContent = z.infer<typeof moduleContentSchema>;

/** Lets an exam's dialogue be handled like the content of a module. */
export function contentOfDialogue(dialogue: Dialogue): ModuleContent {
  return { flashcards: [], collocations: [], registerPairs: [], dialogues: [dialogue] };
}

/** Every clip of the content, once, with each dialogue's in the order in which they are heard. */
export function audioKeysOf({ dialogues, collocations, flashcards }: ModuleContent): string[] {
  const keys = [
    ...dialogues
      .flatMap((dialogue) => dialogue.turns)
      .flatMap((turn) => [turn.audioKey, ...turn.options.flatMap((reply) => [reply.audioKey, reply.reactionAudioKey])]),
    ...collocations.map((collocation) => collocation.phraseAudioKey),
    ...flashcards.flatMap((card) => [card.audioKey, card.exampleAudioKey]),
  ];
  return [...new Set(keys.filter((key) => key !== null))];
}
