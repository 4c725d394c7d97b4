import { gzipSync } from 'node:zlib';
import { audioKeysOf, contentOfDialogue, examKindSchema, type ActivitySummary, type Dialogue, type ExamSummary, type ModuleContent, type ModuleSummary } from '@stationsklar/core';
import { z } from 'zod';
import type { ContentUnit } from '../../db/schema/content';
import { sha256 } from '../../secrets';
import type { Course, CourseModule, ExamCase } from '../authoring/course';

type Measures = 'contentVersion' | 'audioBytes';

export interface UnitDraft extends Pick<ContentUnit, 'kind' | 'isPremium'> {
  summary: Omit<ModuleSummary, Measures> | Omit<ExamSummary, Measures>;
  body: ModuleContent | Dialogue;
  audioKeys: string[];
}

export function draftUnits({ modules, cases }: Course): UnitDraft[] {
  return [...modules.map(draftModule), ...cases.flatMap(draftExams)];
}

export function finishUnit({ summary, body, audioKeys, ...unit }: UnitDraft, position: number, clipBytes: ReadonlyMap<string, number>): ContentUnit {
  const json = JSON.stringify(body);
  const version = sha256(json).slice(0, 20);
  const audioBytes = audioKeys.reduce((sum, key) => sum + (clipBytes.get(key) ?? 0), 0);
  return {
    ...unit,
    id: summary.id,
    position,
    version,
    summary: { ...summary, contentVersion: version, audioBytes },
    gzippedJson: gzipSync(json, { level: 9 }),
  };
}

const idsOf = (items: { id: string }[]): string[] => items.map((item) => item.id);

function draftModule({ id, title, situation, order, isPremium, picture, summary, content }: CourseModule): UnitDraft {
  return {
    kind: 'module',
    isPremium,
    summary: { id, title, situation, order, isPremium, picture, summary, activities: activitiesOf(id, content) },
    body: content,
    audioKeys: audioKeysOf(content),
  };
}

function activitiesOf(moduleId: string, content: ModuleContent): ActivitySummary[] {
  const drill = (type: ActivitySummary['type'], title: string, items: { id: string }[]): ActivitySummary => ({
    id: `${moduleId}.${type}`, type, title, picture: null, itemIds: idsOf(items),
  });
  const conversation = ({ id, title, speaker, turns }: Dialogue): ActivitySummary => ({
    id, type: 'conversation', title, picture: speaker.picture, itemIds: idsOf(turns),
  });
  return [
    drill('flashcards', 'Karteikarten', content.flashcards),
    drill('collocations', 'Nomen und Verb', content.collocations),
    drill('register', 'Fachsprache und Alltagssprache', content.registerPairs),
    ...content.dialogues.map(conversation),
  ].filter((activity) => activity.itemIds.length > 0);
}

function draftExams({ id: caseId, title: caseTitle, patient, parts }: ExamCase): UnitDraft[] {
  return parts.map((part) => ({
    kind: 'exam',
    isPremium: true,
    summary: {
      id: part.id,
      kind: examKindSchema.parse(part.kind),
      title: part.title,
      timeLimitSec: z.int().parse(part.timeLimitSec),
      itemIds: idsOf(part.turns),
      caseId,
      caseTitle,
      patient,
    },
    body: part,
    audioKeys: audioKeysOf(contentOfDialogue(part)),
  }));
}
