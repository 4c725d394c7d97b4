import {
  dayOf,
  daysBetween,
  descending,
  DRILL_ROUND_SIZE,
  roundsFor,
  type ActivityProgress,
  type Day,
} from '@stationsklar/core';
import { counted } from '../../lib/german';
import { isOpen, type Activity, type Course } from '../course/catalog';
import { answeredCount, isDone, moduleShare } from '../course/completion';
import type { Destination } from '../course/use-open-activity';
import { dueCardCount } from '../flashcards/due-cards';
import { mistakesOf } from '../mistakes/mistakes';
import { preferencesOf } from '../records/changes';
import type { Records } from '../records/records-state';
import { mixedActivityId } from '../rounds/drill-scope';

const MISTAKES_WORTH_A_ROUND = 5;
const EXAM_IS_NEAR_DAYS = 14;

/** The round that "Weiterlernen" opens: the latest open one whose content still exists. */
export function roundToResume(course: Course, { activityProgress }: Records): ActivityProgress | undefined {
  const stillExists = ({ activityId, round }: ActivityProgress): boolean =>
    course.activities.has(activityId) ||
    !!round?.itemIds.slice(round.answers.length).some((id) => course.activityOfItem.has(id));
  return Object.values(activityProgress)
    .filter((progress) => !progress.completed)
    .sort(descending((progress) => progress.updatedAt))
    .find(stillExists);
}

export interface NextStep extends Destination {
  reason: string;
}

function createMixedStep(type: 'mistakes' | 'flashcards' | 'collocations', reason: string): NextStep {
  return { type, id: mixedActivityId(type), reason };
}

function hasSimulationOn(day: Day, course: Course, { activityProgress }: Records): boolean {
  return course.exams.some(({ id }) => {
    const progress = activityProgress[id];
    return progress !== undefined && dayOf(new Date(progress.updatedAt)) === day;
  });
}

/**
 * Reviews take priority over new material once enough items are due. Within `EXAM_IS_NEAR_DAYS` of the exam,
 * one simulation a day does too; more would keep cards and modules from ever being proposed.
 */
export function getNextStep(course: Course, records: Records, today: Day): NextStep {
  const mistakeCount = mistakesOf(course, records, today).due.length;
  const cardCount = dueCardCount(course, records, today);
  const { examDate } = preferencesOf(records);
  const isExamNear =
    examDate !== null && examDate >= today && daysBetween(today, examDate) <= EXAM_IS_NEAR_DAYS;
  const nextExam = course.exams.find((exam) => course.hasPremium && !isDone(exam, records));
  const mistakesStep = createMixedStep(
    'mistakes',
    `${counted(mistakeCount, 'Fehler wartet', 'Fehler warten')} auf einen neuen Versuch.`,
  );
  const cardsStep = createMixedStep(
    'flashcards',
    `${counted(cardCount, 'Karte ist', 'Karten sind')} heute fällig.`,
  );

  if (mistakeCount >= MISTAKES_WORTH_A_ROUND) return mistakesStep;
  if (nextExam && isExamNear && !hasSimulationOn(today, course, records))
    return { ...nextExam, reason: 'Ihre Prüfung ist bald. Üben Sie jetzt mit der Uhr.' };
  if (cardCount >= DRILL_ROUND_SIZE) return cardsStep;
  const lesson = nextLesson(course, records);
  if (lesson) return lesson;
  if (nextExam) return { ...nextExam, reason: 'Die Module sind geschafft. Dieser Fall fehlt Ihnen noch.' };
  if (mistakeCount > 0) return mistakesStep;
  if (cardCount > 0) return cardsStep;
  return createMixedStep('collocations', 'Alles erledigt. Eine gemischte Runde hält Ihr Wissen frisch.');
}

/** Stays in a module that is begun, and takes turns between its kinds of exercise. */
function nextLesson(course: Course, records: Records): NextStep | undefined {
  const unfinished = course.modules.filter(
    (module) => isOpen(course, module.pack) && moduleShare(module, records) < 1,
  );
  const begun = unfinished.find((module) => moduleShare(module, records) > 0);
  const module = begun ?? unfinished[0];
  const untouchedShare = (activity: Activity): number =>
    1 - answeredCount(activity, records) / activity.itemIds.length;
  const activity = begun
    ? [...begun.activities].sort(descending(untouchedShare))[0]
    : (module?.activities.find(({ type }) => type === 'conversation') ?? module?.activities[0]);
  if (!module || !activity) return undefined;
  return {
    ...activity,
    reason: begun
      ? `Damit kommen Sie in „${module.title}“ weiter.`
      : `Damit beginnt das Modul „${module.title}“.`,
  };
}

/** The rounds a day that finish all open content before the exam, or `null` with no date ahead or nothing left. */
export function dailyPace(course: Course, records: Records, today: Day): number | null {
  const { examDate } = preferencesOf(records);
  if (examDate === null || examDate <= today) return null;
  const roundsLeft = (activity: Activity): number => {
    const isOneRound = activity.type === 'conversation' || activity.type === 'simulation';
    const unanswered = activity.itemIds.length - answeredCount(activity, records);
    return isOneRound ? Math.min(unanswered, 1) : roundsFor(unanswered);
  };
  const total = [...course.activities.values()]
    .filter(({ pack }) => isOpen(course, pack))
    .reduce((sum, activity) => sum + roundsLeft(activity), 0);
  return total === 0 ? null : Math.ceil(total / daysBetween(today, examDate));
}
