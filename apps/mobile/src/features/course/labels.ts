import type { ActivityProgress, ActivityType, ExamKind, Situation } from '@stationsklar/core';
import type { RowStatus } from '../../components/ListRow';
import type { PictureName } from '../../components/Picture';
import type { Tone } from '../../theme';

export const SITUATIONS: Record<Situation, { title: string; tone: Tone }> = {
  orientation: { title: 'Orientierung', tone: 'amber' },
  admission: { title: 'Aufnahmegespräch', tone: 'blue' },
  handover: { title: 'Übergabe', tone: 'violet' },
};

interface ExerciseLook {
  title: string;
  /** What one step is called, as in "Karte 7 von 10". */
  step: string;
  picture: PictureName;
  tone: Tone;
}

export const EXERCISES: Record<ActivityType, ExerciseLook> = {
  flashcards: { title: 'Karteikarten', step: 'Karte', picture: 'card-index-dividers', tone: 'blue' },
  collocations: { title: 'Nomen und Verb', step: 'Aufgabe', picture: 'puzzle-piece', tone: 'violet' },
  register: {
    title: 'Fachsprache und Alltagssprache',
    step: 'Aufgabe',
    picture: 'counterclockwise-arrows-button',
    tone: 'amber',
  },
  conversation: { title: 'Gespräche', step: 'Schritt', picture: 'speech-balloon', tone: 'brand' },
  simulation: { title: 'Simulation', step: 'Schritt', picture: 'graduation-cap', tone: 'amber' },
  mistakes: { title: 'Fehler üben', step: 'Aufgabe', picture: 'bullseye', tone: 'red' },
  shadowing: { title: 'Nachsprechen', step: 'Satz', picture: 'microphone', tone: 'blue' },
};

export const EXAM_PARTS: Record<ExamKind, { name: string; title: string }> = {
  exam1: { name: 'Teil 1', title: 'Patientengespräch' },
  exam2: { name: 'Teil 2', title: 'Kollegengespräch' },
};

const SECONDS_PER_ITEM: Partial<Record<ActivityType, number>> = {
  flashcards: 12,
  collocations: 15,
  register: 25,
};
const SECONDS_PER_TURN = 40;

/** A rough reading and answering time. */
export function minutesFor(type: ActivityType, itemCount: number): number {
  return Math.ceil((itemCount * (SECONDS_PER_ITEM[type] ?? SECONDS_PER_TURN)) / 60);
}

/** "Karte 7 von 10" for an open round, and nothing for any other. */
export function placeInRound(progress: ActivityProgress | undefined): string | undefined {
  if (!progress?.round || progress.completed) return undefined;
  const { finishedAt, itemIds } = progress.round;
  return finishedAt
    ? 'Auswertung wartet'
    : `${EXERCISES[progress.activityType].step} ${progress.position + 1} von ${itemIds.length}`;
}

export function statusOf(isUnlocked: boolean, isDone: boolean): RowStatus {
  if (!isUnlocked) return 'locked';
  return isDone ? 'done' : 'open';
}
