import type { Quality, Turn } from '@stationsklar/core';
import { loadCourse } from '@stationsklar/server/modules/authoring/load-course';
import { CONTENT_DIR } from '../../dev/server/backend';

// Tests look every text up here and quote none, so that editing the course breaks no test.
export const contentDir = process.env.CONTENT_DIR || CONTENT_DIR;
export const course = await loadCourse(contentDir);

export const freeModules = course.modules.filter(({ isPremium }) => !isPremium);
export const [freeModule] = freeModules;
export const lockedModule = course.modules.find(({ isPremium }) => isPremium);
export const [conversation] = freeModule.content.dialogues;

/** Both of its parts have five turns. */
export const shortCase = course.cases.find(({ parts }) => parts.every(({ turns }) => turns.length === 5));
export const fullCase = course.cases.find((examCase) => examCase !== shortCase);

export const replyOf = (turn: Turn, quality: Quality) =>
  turn.options.find((reply) => reply.quality === quality);
export const weakReplyOf = (turn: Turn) => replyOf(turn, 'unclear') ?? replyOf(turn, 'ok');
