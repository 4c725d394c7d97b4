import type { Dialogue, ExamSummary, ModuleContent, ModuleSummary } from '@stationsklar/core';

export interface CourseModule extends Omit<ModuleSummary, 'activities' | 'contentVersion' | 'audioBytes'> {
  content: ModuleContent;
}

export interface ExamCase {
  id: string;
  order: number;
  title: string;
  patient: ExamSummary['patient'];
  parts: [Dialogue, Dialogue];
}

/** The content folder once it is read: modules by situation and order, cases by order. */
export interface Course {
  modules: CourseModule[];
  cases: ExamCase[];
}
