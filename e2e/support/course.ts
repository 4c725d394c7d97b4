import type { Quality, Turn } from '@stationsklar/core';
import { loadCourse } from '@stationsklar/server/modules/authoring/load-course';
import { CONTENT_DIR } from '../../dev/server/backend';

// Tests read all course text from here, so a content edit needs no test change.
export const contentDir = process.env.CONTENT_DIR || CONTENT_DIR;
export const course = await loadCourse(contentDir);

export const freeModules = course.modules.filter(({ isPremium }) => !isPremium);
export const [freeModule] = freeModules;
export const lockedModule = course.modules.find(({ isPremium }) => isPremium);
export const [conversation] = freeModule.content.dialogues;

/** Both of its parts have five turns. */
export const shortCase = course.cases.find(({ parts }) => parts.every(({ turns }) => turns.length === 5));
export const fullCase = course.cases.find((examCase) => examCase !== shortCase);

export const findReply = (turn: Turn, quality: Quality) =>
  turn.options.find((reply) => reply.quality === quality);
export const findWeakReply = (turn: Turn) => findReply(turn, 'unclear') ?? findReply(turn, 'ok');
