import { statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  audioKeysOf,
  evaluate,
  goodReplyOf,
  READ_AND_PICK,
  reduceRound,
  scoreTranscript,
  simulationResultSchema,
  startDialogueRound,
  transcriptOf,
} from '@stationsklar/core';
import { expect, test } from 'vitest';
import { audioDirOf, clipFileOf } from '../speech/clips';
import { flattenCourse } from './flatten-course';
import { readDraft } from './load-course';

const CONTENT_DIR = fileURLToPath(new URL('../../../../../content', import.meta.url));
const NOW = new Date('2027-01-07T08:00:00Z');

const { course, faults } = await readDraft(CONTENT_DIR);
const content = flattenCourse(course);
const between = (min, max) => expect.toSatisfy((count) => count >= min && count <= max);
const turnCounts = (dialogues) => dialogues.map(({ turns }) => turns.length);

function playedWell(dialogue) {
  const type = dialogue.kind === 'guided' ? 'conversation' : 'simulation';
  return dialogue.turns.reduce(
    (round, turn, step) =>
      reduceRound(
        round,
        { type: 'answered', step, answer: { choice: goodReplyOf(turn).id, right: true } },
        type,
        NOW,
      ),
    startDialogueRound('round', dialogue, READ_AND_PICK, NOW),
  );
}

test('has no fault, and one free module for each situation', () => {
  expect(faults).toEqual([]);
  const free = course.modules.filter(({ isPremium }) => !isPremium);
  expect(free.map(({ situation }) => situation)).toEqual(['orientation', 'admission', 'handover']);
});

test('has 12 full modules', () => {
  const sizes = course.modules.map(({ content: { flashcards, collocations, registerPairs, dialogues } }) => ({
    cards: flashcards.length,
    collocations: collocations.length,
    pairs: registerPairs.length,
    pairsToPatient: registerPairs.filter(({ direction }) => direction === 'toPatient').length,
    turns: turnCounts(dialogues),
  }));
  const full = {
    cards: 60,
    collocations: 20,
    pairs: 12,
    pairsToPatient: 6,
    turns: Array(3).fill(between(8, 12)),
  };
  expect(sizes).toEqual(Array(12).fill(full));
});

test('has the short case and 12 full ones', () => {
  const sizes = course.cases.map(({ parts }) => ({
    turns: turnCounts(parts),
    seconds: parts.map(({ timeLimitSec }) => timeLimitSec),
  }));
  const full = { turns: [between(16, 20), between(14, 18)], seconds: [1200, 1200] };
  expect(sizes).toEqual([{ turns: [5, 5], seconds: [300, 300] }, ...Array(12).fill(full)]);
});

test.each(content.dialogues)('$id scores 100 % with all good replies', (dialogue) => {
  const round = playedWell(dialogue);
  expect(round.finishedAt).toBe(NOW.toISOString());
  expect(scoreTranscript(transcriptOf(dialogue, round))).toEqual({
    scores: { content: 100, register: 100, clarity: 100 },
    overallPct: 100,
  });
});

test('gives results that the server accepts', () => {
  const results = course.cases.flatMap(({ parts }) => parts.map((part) => evaluate(part, playedWell(part))));
  expect(simulationResultSchema.array().parse(results)).toEqual(results);
});

test('has a clip with sound for every key, within 60 MB', () => {
  const sizes = audioKeysOf(content).map(
    (key) => statSync(join(audioDirOf(CONTENT_DIR), clipFileOf(key))).size,
  );
  expect(Math.min(...sizes)).toBeGreaterThan(1000);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(60_000_000);
});
