import type { ModuleContent } from '@stationsklar/core';
import type { Course, CourseModule } from './course';

export interface FlatCourse extends ModuleContent {
  modules: Omit<CourseModule, 'content'>[];
}

/** One list for each kind of item, with the simulations after the conversations. */
export function flattenCourse({ modules, cases }: Course): FlatCourse {
  const parted = modules.map(({ content, ...head }) => ({ head, ...content }));
  return {
    modules: parted.map((module) => module.head),
    flashcards: parted.flatMap((module) => module.flashcards),
    collocations: parted.flatMap((module) => module.collocations),
    registerPairs: parted.flatMap((module) => module.registerPairs),
    dialogues: [...parted.flatMap((module) => module.dialogues), ...cases.flatMap(({ parts }) => parts)],
  };
}
