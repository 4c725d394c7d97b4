import {
  criteriaSchema,
  dialogueSchema,
  faultSchema,
  PERSON_PICTURES,
  totalPoints,
  type Dialogue,
  type Quality,
} from '@stationsklar/core';
import { z } from 'zod';
import { hasDoubles, listOf, rules, slug, spokenText, text, textUpTo, type Breach } from './fields';

/** A saved round holds no more steps. */
const MAX_TURNS = 60;
const POINTS = { ok: { min: 3, max: 5 }, unclear: { min: 0, max: 2 } };

const replyFields = { id: slug, text: spokenText, tip: text };

const weakReply = z
  .strictObject({
    ...replyFields,
    quality: z.enum(['ok', 'unclear']),
    criteria: criteriaSchema.strict(),
    fault: faultSchema,
    mark: text,
    reaction: spokenText.optional(),
  })
  .superRefine(
    rules((reply) => {
      const sum = totalPoints(reply.criteria);
      const { min, max } = POINTS[reply.quality];
      return [
        (sum < min || sum > max) && [
          'criteria',
          `add up to ${sum}; "${reply.quality}" needs ${min} to ${max}`,
        ],
        !reply.text.includes(reply.mark) && ['mark', `"${reply.mark}" is not in the text`],
      ];
    }),
  );

const replySource = z.discriminatedUnion(
  'quality',
  [z.strictObject({ ...replyFields, quality: z.literal('good') }), weakReply],
  'must be good, ok or unclear',
);
export type ReplySource = z.infer<typeof replySource>;

function optionBreaches(options: ReplySource[], qualities: Quality[], guided: boolean): Breach[] {
  const given = options.map((reply) => reply.quality);
  return [
    given.sort().join() !== qualities.join() && ['options', `must be, in any order: ${qualities.join(', ')}`],
    ...(['id', 'text', 'tip'] as const).map(
      (key): Breach =>
        hasDoubles(options.map((reply) => reply[key])) && ['options', `two have the same ${key}`],
    ),
    ...options.map((reply): Breach => {
      const needed = guided && reply.quality === 'unclear';
      const cause = needed ? 'needs a reaction' : 'only an unclear reply in a conversation has a reaction';
      return 'reaction' in reply !== needed && [reply.id, cause];
    }),
  ];
}

const turnFields = { id: slug, topic: text, partnerLine: spokenText, options: z.array(replySource) };

const guidedTurn = z
  .strictObject({ ...turnFields, task: text })
  .superRefine(rules(({ options }) => optionBreaches(options, ['good', 'ok', 'unclear'], true)));

const examTurn = z
  .strictObject(turnFields)
  .superRefine(rules(({ options }) => optionBreaches(options, ['good', 'ok', 'unclear', 'unclear'], false)));
export type TurnSource = z.infer<typeof examTurn> & { task?: string };

export const personPicture = z.enum(PERSON_PICTURES);

const speaker = z
  .strictObject({
    name: text,
    role: text,
    picture: personPicture,
    voice: dialogueSchema.shape.speaker.shape.voice,
  })
  .superRefine(
    rules(({ picture, voice }) => [
      !picture.split('-').includes(voice) && ['voice', `does not match the picture "${picture}"`],
    ]),
  );

const facts = z.array(z.strictObject({ label: text, text }));

export const conversationSource = z.strictObject({
  id: slug,
  title: textUpTo(34),
  partner: dialogueSchema.shape.partner,
  speaker,
  scenario: text,
  facts: facts.default([]),
  turns: listOf(guidedTurn, 1, MAX_TURNS),
});

export const examPartSource = z.strictObject({
  id: z.string(),
  title: textUpTo(32),
  speaker,
  timeLimitSec: z.int().min(1).max(3600),
  scenario: text,
  tasks: z.array(text).min(1, 'is empty'),
  facts: facts.min(1, 'is empty'),
  turns: listOf(examTurn, 1, MAX_TURNS),
});

/** A conversation or an exam part, completed with what its place in the folder says about it. */
export interface DialogueSource extends Omit<Dialogue, 'revision' | 'turns'> {
  turns: TurnSource[];
}
