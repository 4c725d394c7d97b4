import { z } from 'zod';
import { criteriaSchema, examKindSchema, faultSchema, qualitySchema } from '../content/dialogue';
import { idSchema } from '../content/ids';
import { daySchema, instantSchema } from '../time/days';

const textSchema = z.string().max(600);
const countSchema = z.int().min(0).max(100_000);
const percentSchema = z.number().min(0).max(100);
const MAX_STEPS = 60;

export const cardStateSchema = z.object({
  cardId: idSchema,
  ease: z.number().min(1.3).max(2.5),
  intervalDays: z.int().min(0).max(365),
  dueAt: daySchema,
  lapses: countSchema,
  updatedAt: instantSchema,
});
export type CardState = z.infer<typeof cardStateSchema>;

const roundSchema = z.object({
  /** Seeds the shuffling, and becomes the id of a simulation's result. */
  id: idSchema,
  /** Frozen at the start; a missed drill item is appended once. */
  itemIds: z.array(idSchema).max(MAX_STEPS),
  /** `answers[i]` answers `itemIds[i]`. */
  answers: z.array(z.object({ choice: textSchema, right: z.boolean() })).max(MAX_STEPS),
  startedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
  deadline: instantSchema.nullable(),
  /** The revision of the dialogue that the round plays. */
  revision: idSchema.nullable(),
  speakFirst: z.boolean(),
  listenOnly: z.boolean(),
});
export type Round = z.infer<typeof roundSchema>;
export type Answer = Round['answers'][number];

export const activityProgressSchema = z.object({
  activityId: idSchema,
  activityType: z.enum([
    'flashcards',
    'collocations',
    'register',
    'conversation',
    'simulation',
    'mistakes',
    'shadowing',
  ]),
  position: countSchema,
  completed: z.boolean(),
  round: roundSchema.nullable().default(null),
  updatedAt: instantSchema,
});
export type ActivityProgress = z.infer<typeof activityProgressSchema>;
export type ActivityType = ActivityProgress['activityType'];

export const itemResultSchema = z.object({
  itemId: idSchema,
  choice: textSchema,
  fault: faultSchema.nullable(),
  lastMissedOn: daySchema.nullable(),
  /** The days with a right answer since the last miss. Two retire a mistake, so no more are kept. */
  rightOn: z.array(daySchema).max(2),
  updatedAt: instantSchema,
});
export type ItemResult = z.infer<typeof itemResultSchema>;

const resultTurnSchema = z.object({
  turnId: idSchema,
  topic: textSchema,
  partnerLine: textSchema,
  audioKey: idSchema,
  /** `null` when the time ran out first. */
  chosen: z
    .object({
      text: textSchema,
      quality: qualitySchema,
      criteria: criteriaSchema,
      tip: textSchema,
      mark: textSchema.nullable(),
    })
    .nullable(),
  best: z.object({ text: textSchema, audioKey: idSchema.nullable() }),
});
export type ResultTurn = z.infer<typeof resultTurnSchema>;

export const resultSummarySchema = z.object({
  id: idSchema,
  dialogueId: idSchema,
  kind: examKindSchema.default('exam1'),
  title: textSchema.default('Simulation'),
  picture: idSchema.default('stethoscope'),
  scores: z.object({ content: percentSchema, register: percentSchema, clarity: percentSchema }),
  overallPct: percentSchema.int(),
  durationSec: countSchema,
  spoken: z.boolean().default(false),
  createdAt: instantSchema,
});
export type ResultSummary = z.infer<typeof resultSummarySchema>;

/** A result copies its turns, so that it reads the same after the course is edited. */
export const simulationResultSchema = resultSummarySchema.extend({
  turns: z.array(resultTurnSchema).max(MAX_STEPS).default([]),
});
export type SimulationResult = z.infer<typeof simulationResultSchema>;

export const activeDaySchema = z.object({ day: daySchema, rounds: countSchema.min(1) });
export type ActiveDay = z.infer<typeof activeDaySchema>;

export const DAILY_GOALS = [1, 3, 5] as const;

/** The part of the profile that the learner edits. */
export const preferencesSchema = z.object({
  level: z.enum(['B1', 'B2']),
  examDate: daySchema.nullable().default(null),
  reminderTime: z.iso.time({ precision: -1 }).nullable().default(null),
  dailyGoal: z.literal(DAILY_GOALS).default(3),
  autoplay: z.boolean().default(true),
  /** `null` follows the level. */
  audioSpeed: z.enum(['slow', 'normal']).nullable().default(null),
  onboarded: z.boolean().default(true),
  updatedAt: instantSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type AudioSpeed = NonNullable<Preferences['audioSpeed']>;

/** Stamped at the epoch, so that any choice of the learner's wins over it. */
export const INITIAL_PREFERENCES: Preferences = preferencesSchema.parse({
  level: 'B1',
  onboarded: false,
  updatedAt: '1970-01-01T00:00:00Z',
});

export function audioSpeedOf({ audioSpeed, level }: Preferences): AudioSpeed {
  return audioSpeed ?? (level === 'B1' ? 'slow' : 'normal');
}
