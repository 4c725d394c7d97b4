import { posix } from 'node:path';
import { situationSchema, SUBJECT_PICTURES } from '@stationsklar/core';
import { z } from 'zod';
import type { ContentDirectory, Located } from './content-directory';
import { conversationSource, examPartSource, personPicture, type DialogueSource } from './dialogues';
import {
  cardSource,
  collocationSource,
  pairSource,
  type CardSource,
  type CollocationSource,
  type PairSource,
} from './drills';
import { slug, text, textUpTo } from './fields';

const moduleHead = z.strictObject({
  id: slug,
  title: text,
  situation: situationSchema,
  order: z.int32().min(0),
  picture: z.enum(SUBJECT_PICTURES),
  summary: textUpTo(110),
});

const caseHead = z.strictObject({
  id: slug,
  order: z.int32().min(0),
  title: textUpTo(30),
  patient: z.strictObject({ name: text, age: z.int().min(0).max(120), place: text, picture: personPicture }),
});

export interface ModuleSource {
  head: Located<z.infer<typeof moduleHead>> | undefined;
  cards: Located<CardSource>[];
  collocations: Located<CollocationSource>[];
  pairs: Located<PairSource>[];
  dialogues: Located<DialogueSource>[];
}

export interface CaseSource {
  head: Located<z.infer<typeof caseHead>> | undefined;
  dialogues: Located<DialogueSource>[];
}

/** What the files say. Whatever has a fault is left out. */
export interface Sources {
  modules: ModuleSource[];
  cases: CaseSource[];
}

const ROOT_ENTRIES = [
  'modules',
  'exams',
  'audio',
  'recordings',
  'voices.yaml',
  'pronunciation.yaml',
  'accepted-words.txt',
];
const MODULE_FILES = [
  'module.yaml',
  'flashcards.yaml',
  'collocations.yaml',
  'register.yaml',
  'conversations',
];
const CASE_FILES = ['case.yaml', 'part1.yaml', 'part2.yaml'];
const EXAM_PARTS = [
  { number: 1, kind: 'exam1', partner: 'patient' },
  { number: 2, kind: 'exam2', partner: 'colleague' },
] as const;

export async function readSources(directory: ContentDirectory): Promise<Sources> {
  const sources: Sources = { modules: [], cases: [] };
  await reportUnknownEntries(directory, '', ROOT_ENTRIES);
  for (const id of await directory.list('modules')) sources.modules.push(await readModule(directory, id));
  for (const id of await directory.list('exams')) sources.cases.push(await readCase(directory, id));
  if (sources.modules.length === 0) directory.fault('modules', '', `no module found in ${directory.dir}`);
  return sources;
}

async function readModule(directory: ContentDirectory, moduleId: string): Promise<ModuleSource> {
  const path = `modules/${moduleId}`;
  const known = directory.faults.length;
  const head = await readHead(directory, path, MODULE_FILES, moduleHead);
  const cards = await directory.readItems(`${path}/flashcards.yaml`, cardSource);
  const collocations = await directory.readItems(`${path}/collocations.yaml`, collocationSource);
  const pairs = await directory.readItems(`${path}/register.yaml`, pairSource);
  const dialogues: Located<DialogueSource>[] = [];
  for (const name of await directory.list(`${path}/conversations`)) {
    const file = `${path}/conversations/${name}`;
    const source = await directory.read(file, conversationSource);
    if (source)
      dialogues.push({
        ...source,
        file,
        moduleId,
        caseId: null,
        kind: 'guided',
        tasks: [],
        timeLimitSec: null,
      });
  }
  const isEmpty = [cards, collocations, pairs, dialogues].every((items) => items.length === 0);
  if (isEmpty && directory.faults.length === known)
    directory.fault(`${path}/module.yaml`, moduleId, 'has no activity');
  return { head, cards, collocations, pairs, dialogues };
}

async function readCase(directory: ContentDirectory, caseId: string): Promise<CaseSource> {
  const path = `exams/${caseId}`;
  const head = await readHead(directory, path, CASE_FILES, caseHead);
  const dialogues: Located<DialogueSource>[] = [];
  for (const { number, kind, partner } of EXAM_PARTS) {
    const file = `${path}/part${number}.yaml`;
    const source = await directory.read(file, examPartSource);
    if (!source) continue;
    if (source.id !== `${caseId}-${number}`) directory.fault(file, 'id', `must be "${caseId}-${number}"`);
    dialogues.push({ ...source, file, moduleId: null, caseId, kind, partner });
  }
  return { head, dialogues };
}

/** A misspelt file or directory would otherwise be left out of the course without an error. */
async function reportUnknownEntries(
  directory: ContentDirectory,
  path: string,
  expectedNames: string[],
): Promise<void> {
  for (const name of await directory.list(path)) {
    if (!expectedNames.includes(name))
      directory.fault(posix.join(path, name), '', `is none of ${expectedNames.join(', ')}`);
  }
}

/** Reads the first of `files`, and reports each entry of `path` that is not in `files`. */
async function readHead<T extends { id: string }>(
  directory: ContentDirectory,
  path: string,
  files: string[],
  schema: z.ZodType<T>,
): Promise<Located<T> | undefined> {
  await reportUnknownEntries(directory, path, files);
  const file = `${path}/${files[0]}`;
  const head = await directory.read(file, schema);
  if (head && !path.endsWith(`/${head.id}`)) directory.fault(file, 'id', 'must be the name of its directory');
  return head && { ...head, file };
}
