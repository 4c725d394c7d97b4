import {
  ascending,
  MAX_POINTS,
  situationSchema,
  termWithArticle,
  type Dialogue,
  type ModuleContent,
  type Reply,
  type Turn,
} from '@stationsklar/core';
import type { Utterance } from '../speech/clips';
import { shortHash } from '../speech/short-hash';
import type { Course, ExamCase } from './course';
import type { Located } from './sources/content-directory';
import type { DialogueSource, ReplySource } from './sources/dialogues';
import type { CaseSource, ModuleSource, Sources } from './sources/read-sources';

type AudioKeyOf = (utterance: Utterance) => string;
type Say = (part: Utterance['part'], text: string) => string;

const FULL_POINTS = { content: MAX_POINTS, register: MAX_POINTS, clarity: MAX_POINTS };

/** The catalog lists the items of locked content, and a slug would give the term away. */
const opaqueId = (kind: 'card' | 'verb' | 'pair' | 'turn', slug: string): string =>
  `${kind}-${shortHash(slug, 10)}`;

export function buildCourse(sources: Sources, audioKeyOf: AudioKeyOf): Course {
  const heads = sources.modules.flatMap(({ head }) => head ?? []);
  const modules = sources.modules.flatMap((source) => {
    if (!source.head) return [];
    const { id, title, situation, order, picture, summary } = source.head;
    const isPremium = heads.some((other) => other.situation === situation && other.order < order);
    const content = buildContent(id, source, audioKeyOf);
    return [{ id, title, situation, order, isPremium, picture, summary, content }];
  });
  return {
    modules: modules
      .sort(ascending(({ order }) => order))
      .sort(ascending(({ situation }) => situationSchema.options.indexOf(situation))),
    cases: sources.cases
      .flatMap((source) => buildCase(source, audioKeyOf))
      .sort(ascending(({ order }) => order)),
  };
}

function buildCase({ head, dialogues }: CaseSource, audioKeyOf: AudioKeyOf): ExamCase[] {
  const [first, second] = dialogues.map((dialogue) => buildDialogue(dialogue, audioKeyOf));
  if (!head || !first || !second) return [];
  return [
    { id: head.id, order: head.order, title: head.title, patient: head.patient, parts: [first, second] },
  ];
}

function buildContent(moduleId: string, source: ModuleSource, audioKeyOf: AudioKeyOf): ModuleContent {
  return {
    flashcards: source.cards.map(({ file, id, ...card }) => ({
      id: opaqueId('card', id),
      moduleId,
      ...card,
      audioKey: audioKeyOf({ file, item: id, part: 'term', text: termWithArticle(card), role: 'nurse' }),
      exampleAudioKey: audioKeyOf({ file, item: id, part: 'example', text: card.example, role: 'nurse' }),
    })),
    collocations: source.collocations.map(({ file, id, distractors, ...collocation }) => ({
      id: opaqueId('verb', id),
      moduleId,
      ...collocation,
      distractors: distractors.map(({ verb }) => verb),
      distractorPhrases: Object.fromEntries(distractors.map(({ verb, phrase }) => [verb, phrase])),
      phraseAudioKey: audioKeyOf({ file, item: id, part: 'phrase', text: collocation.phrase, role: 'nurse' }),
    })),
    registerPairs: source.pairs.map(
      ({ id, direction, patientText, technicalText, distractors, keyTerms }) => ({
        id: opaqueId('pair', id),
        moduleId,
        direction,
        patientText,
        technicalText,
        distractors,
        keyTerms,
      }),
    ),
    dialogues: source.dialogues.map((dialogue) => buildDialogue(dialogue, audioKeyOf)),
  };
}

function buildDialogue({ file, ...dialogue }: Located<DialogueSource>, audioKeyOf: AudioKeyOf): Dialogue {
  const turns = dialogue.turns.map(({ id, topic, task = null, partnerLine, options }) => {
    const item = `${dialogue.id}.${id}`;
    const say: Say = (part, text) =>
      audioKeyOf({ file, item, part, text, role: part === 'reply' ? 'nurse' : dialogue.speaker.voice });
    return {
      id: opaqueId('turn', item),
      topic,
      task,
      partnerLine,
      audioKey: say('line', partnerLine),
      options: options.map((reply) => buildReply(reply, say)),
    };
  });
  return { ...dialogue, revision: revisionOf(turns), turns };
}

function buildReply(reply: ReplySource, say: Say): Reply {
  const blank = { fault: null, mark: null, audioKey: null, reaction: null, reactionAudioKey: null };
  return reply.quality === 'good'
    ? { ...blank, ...reply, criteria: FULL_POINTS, audioKey: say('reply', reply.text) }
    : { ...blank, ...reply, reactionAudioKey: reply.reaction ? say('reaction', reply.reaction) : null };
}

/** A reworded tip or a new voice leaves a running round alone. */
function revisionOf(turns: Turn[]): string {
  const played = turns.map(({ id, partnerLine, options }) => [
    id,
    partnerLine,
    options.map((reply) => [reply.id, reply.text, reply.criteria]),
  ]);
  return shortHash(JSON.stringify(played), 10);
}
