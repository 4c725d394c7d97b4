import { fileURLToPath } from 'node:url';
import { dayOf, evaluate, READ_AND_PICK, startDialogueRound, startRound } from '@stationsklar/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { readDraft } from '../../../../server/src/modules/authoring/load-course';
import { draftUnits } from '../../../../server/src/modules/content/units';
import { times } from '../../../../server/test/client';
import { createChoice, DAY_MS, openRecords } from '../../../test/learning';
import { roundSaved } from '../rounds/round-session';
import { cardRated, itemAnswered, roundCounted } from './changes';
import { listQueuedChanges } from './records-state';
import { fileTranscript } from './transcripts';

const DAY_COUNT = 730;
const SIMULATIONS_PER_DAY = 5;
const MAX_ROUND_LENGTH = 24;
const CHOICE_ID = '1x2y3z4';
const SETUP_TIMEOUT_MS = 180_000;

const { course } = await readDraft(fileURLToPath(new URL('../../../../../content', import.meta.url)));
const exams = course.cases.flatMap(({ parts }) => parts);
const activities = draftUnits(course).flatMap(
  ({ summary }) => summary.activities ?? { ...summary, type: 'simulation' },
);

const padToUuidLength = (index) => String(index).padStart(36, '0');

/** Builds the largest records: every item is answered, incorrectly the first time, and the round stays open. */
function createActivityChanges(records, { id, type, itemIds }, now) {
  const isRepeat = id in records.state.getState().activityProgress;
  const round = {
    ...startRound(padToUuidLength(0), itemIds.slice(0, MAX_ROUND_LENGTH), now),
    answers: itemIds.slice(1, MAX_ROUND_LENGTH).map(() => ({ choice: CHOICE_ID, right: false })),
  };
  return [
    roundSaved(records, { activityId: id, activityType: type }, round),
    roundCounted(records, dayOf(now)),
    ...itemIds.map((itemId) =>
      type === 'flashcards'
        ? cardRated(records, itemId, 'good', dayOf(now))
        : itemAnswered(records, itemId, createChoice(CHOICE_ID, isRepeat), dayOf(now)),
    ),
  ];
}

function createResult(resultIndex, now) {
  const exam = exams[resultIndex % exams.length];
  const round = startDialogueRound(padToUuidLength(resultIndex), exam, READ_AND_PICK, now);
  const answers = exam.turns.map(({ options }) => ({ choice: options[0].id, right: true }));
  return evaluate(exam, { ...round, answers, finishedAt: round.deadline });
}

/** Returns an object that holds the peak UTF-8 sizes, keys included, over all later writes to `storage`. */
function trackPeakSizes(storage) {
  const peak = { entryBytes: 0, totalBytes: 0 };
  const bytesByKey = new Map();
  const { setItem } = storage;
  storage.setItem = (key, value) => {
    bytesByKey.set(key, Buffer.byteLength(key) + Buffer.byteLength(value));
    peak.entryBytes = Math.max(peak.entryBytes, bytesByKey.get(key));
    peak.totalBytes = Math.max(
      peak.totalBytes,
      [...bytesByKey.values()].reduce((sum, bytes) => sum + bytes),
    );
    return setItem(key, value);
  };
  return peak;
}

async function simulateDailyUse(isSyncedDaily) {
  let now = new Date('2027-01-07T12:00:00Z');
  const { records, data, storage, getState, reopen } = await openRecords(() => now);
  const peak = trackPeakSizes(storage);
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    now = new Date(now.getTime() + DAY_MS);
    const results = times(SIMULATIONS_PER_DAY, (index) =>
      createResult(dayIndex * SIMULATIONS_PER_DAY + index, now),
    );
    const resultChanges = await Promise.all(results.map((result) => fileTranscript(data, result)));
    const activity = activities[dayIndex % activities.length];
    records.commit([...createActivityChanges(records, activity, now), ...resultChanges]);
    await records.save();
    if (isSyncedDaily) {
      const sent = listQueuedChanges(getState());
      records.applyResponse({ sent, received: sent });
    }
  }
  await records.save();
  return { peak, storedState: (await reopen()).getState() };
}

describe.each([
  ['synced daily', true],
  ['never synced', false],
])('two years of daily use, %s', (_label, isSyncedDaily) => {
  let peak, storedState;
  beforeAll(async () => {
    ({ peak, storedState } = await simulateDailyUse(isSyncedDaily));
  }, SETUP_TIMEOUT_MS);

  test('keep each AsyncStorage entry under 1 MB', async ({ annotate }) => {
    await annotate(`Largest entry: ${peak.entryBytes} bytes`);
    expect(peak.entryBytes).toBeLessThan(1_000_000);
  });

  test('keep all AsyncStorage entries under 3 MB', async ({ annotate }) => {
    await annotate(`All entries: ${peak.totalBytes} bytes`);
    expect(peak.totalBytes).toBeLessThan(3_000_000);
  });

  test('evict no record', () => {
    const { cardStates, itemResults, simulationResults, streak } = storedState;
    const itemCount = activities.flatMap(({ itemIds }) => itemIds).length;
    expect(Object.keys({ ...cardStates, ...itemResults })).toHaveLength(itemCount);
    expect(Object.keys(simulationResults)).toHaveLength(DAY_COUNT * SIMULATIONS_PER_DAY);
    expect(Object.keys(streak)).toHaveLength(DAY_COUNT);
  });
});
