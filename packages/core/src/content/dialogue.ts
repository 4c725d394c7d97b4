import { z } from 'zod';
import { idSchema } from './ids';

export const CRITERIA = ['content', 'register', 'clarity'] as const;
export type Criterion = (typeof CRITERIA)[number];

export const MAX_POINTS = 2;
const points = z.int().min(0).max(MAX_POINTS);
export const criteriaSchema = z.object({ content: points, register: points, clarity: points });
export type Criteria = z.infer<typeof criteriaSchema>;

export const qualitySchema = z.enum(['good', 'ok', 'unclear']);
export type Quality = z.infer<typeof qualitySchema>;

export const faultSchema = z.enum(['jargon', 'vague', 'incomplete', 'misheard', 'tone', 'overload', 'grammar']);
export type Fault = z.infer<typeof faultSchema>;

const replySchema = z.object({
  /** Unique within its turn. */
  id: idSchema,
  text: z.string(),
  quality: qualitySchema,
  criteria: criteriaSchema,
  tip: z.string(),
  fault: faultSchema.nullable(),
  /** The words at fault, as they stand in `text`. */
  mark: z.string().nullable(),
  /** Only good replies are voiced. */
  audioKey: z.string().nullable(),
  reaction: z.string().nullable(),
  reactionAudioKey: z.string().nullable(),
});
export type Reply = z.infer<typeof replySchema>;

const turnSchema = z.object({
  id: idSchema,
  topic: z.string(),
  task: z.string().nullable(),
  partnerLine: z.string(),
  audioKey: z.string(),
  options: z.array(replySchema).min(2).max(4),
});
export type Turn = z.infer<typeof turnSchema>;

export const examKindSchema = z.enum(['exam1', 'exam2']);
export type ExamKind = z.infer<typeof examKindSchema>;

export const dialogueSchema = z.object({
  id: idSchema,
  moduleId: idSchema.nullable(),
  caseId: idSchema.nullable(),
  kind: z.enum(['guided', ...examKindSchema.options]),
  partner: z.enum(['patient', 'colleague']),
  /** Changes with the turns, their lines, replies or points; a round on another revision restarts. */
  revision: z.string(),
  title: z.string(),
  speaker: z.object({ name: z.string(), role: z.string(), picture: z.string(), voice: z.enum(['woman', 'man']) }),
  scenario: z.string(),
  tasks: z.array(z.string()),
  facts: z.array(z.object({ label: z.string(), text: z.string() })),
  timeLimitSec: z.int().positive().nullable(),
  turns: z.array(turnSchema).min(1),
});
export type Dialogue = z.infer<typeof dialogueSchema>;

export function goodReplyOf(turn: Turn): Reply {
  const good = turn.options.find((reply) => reply.quality === 'good');
  if (!good) throw new Error(`Turn ${turn.id} has no good reply`);
  return good;
}

export function totalPoints(criteria: Criteria): number {
  return criteria.content + criteria.register + criteria.clarity;
}
