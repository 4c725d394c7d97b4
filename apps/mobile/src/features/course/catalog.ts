import {
  examListSchema,
  moduleListSchema,
  type ActivitySummary,
  type ExamSummary,
  type ModuleSummary,
} from '@stationsklar/core';
import type { z } from 'zod';

export const listingSchema = moduleListSchema.extend(examListSchema.shape);
export type Listing = z.infer<typeof listingSchema>;

/** What is downloaded and locked as one: a module, or one part of an exam case. */
export interface Pack extends Pick<
  ModuleSummary,
  'id' | 'title' | 'isPremium' | 'contentVersion' | 'audioBytes'
> {
  kind: 'module' | 'exam';
}

export interface Activity extends Omit<ActivitySummary, 'type'> {
  type: ActivitySummary['type'] | 'simulation';
  pack: Pack;
}

export interface CourseModule extends Omit<ModuleSummary, 'activities'> {
  pack: Pack;
  activities: Activity[];
}

export interface Exam extends ExamSummary, Activity {}

export interface ExamCase {
  id: string;
  title: string;
  patient: ExamSummary['patient'];
  parts: Exam[];
}

/** The course's table of contents, locked parts included. */
export interface Catalog {
  modules: CourseModule[];
  exams: Exam[];
  cases: ExamCase[];
  packs: Pack[];
  activities: ReadonlyMap<string, Activity>;
  activityOfItem: ReadonlyMap<string, Activity>;
}

function packOf(
  kind: Pack['kind'],
  { id, title, contentVersion, audioBytes }: ModuleSummary | ExamSummary,
  isPremium: boolean,
): Pack {
  return { kind, id, title, contentVersion, audioBytes, isPremium };
}

export function catalogOf(listing: Listing): Catalog {
  const modules = listing.modules.map((module) => {
    const pack = packOf('module', module, module.isPremium);
    return { ...module, pack, activities: module.activities.map((activity) => ({ ...activity, pack })) };
  });
  const exams = listing.exams.map((exam): Exam => ({
    ...exam,
    type: 'simulation',
    picture: exam.patient.picture,
    pack: packOf('exam', exam, true),
  }));
  const activities = [...modules.flatMap((module) => module.activities), ...exams];
  return {
    modules,
    exams,
    cases: exams
      .filter((exam) => exam.kind === 'exam1')
      .map(({ caseId, caseTitle, patient }) => ({
        id: caseId,
        title: caseTitle,
        patient,
        parts: exams.filter((exam) => exam.caseId === caseId),
      })),
    packs: [...modules, ...exams].map(({ pack }) => pack),
    activities: new Map(activities.map((activity) => [activity.id, activity])),
    activityOfItem: new Map(
      activities.flatMap((activity) => activity.itemIds.map((id) => [id, activity] as const)),
    ),
  };
}

/** The catalog as one learner may use it. */
export interface Course extends Catalog {
  hasPremium: boolean;
}

export function isOpen({ hasPremium }: Course, pack: Pack): boolean {
  return hasPremium || !pack.isPremium;
}

export function openActivities(course: Course, type: Activity['type']): Activity[] {
  return [...course.activities.values()].filter(
    (activity) => activity.type === type && isOpen(course, activity.pack),
  );
}

export function openItemIds(course: Course, type: Activity['type']): string[] {
  return openActivities(course, type).flatMap((activity) => activity.itemIds);
}

export function packsOfItems({ activityOfItem }: Catalog, itemIds: readonly string[]): Pack[] {
  return [...new Set(itemIds.flatMap((id) => activityOfItem.get(id)?.pack ?? []))];
}
