import { evaluate, READ_AND_PICK, startDialogueRound, startRound } from '@stationsklar/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { times } from '../../../../server/test/client';
import { createExam, DAY_MS, MINUTE_MS, openRecords, readAllRecords } from '../../../test/learning';
import { DOUBLE_TAP_MS } from '../../lib/use-settled';
import { answeredCount } from '../course/completion';
import { cardRated } from '../records/changes';
import { discardAttempt, saveAttempt, simulationRef, startAttempt } from '../simulation/attempts';
import { createRoundSession, savedRound } from './round-session';

const CORRECT_ANSWER = { choice: 'good', right: true };
const WRONG_ANSWER = { choice: 'again', right: false };
const now = () => new Date();

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(2027, 0, 7, 23, 50) });
});
afterEach(() => {
  vi.useRealTimers();
});

function openSession(learner, activity, round = savedRound(learner.records, activity.activityId)) {
  const session = createRoundSession(learner.records, activity, round, now);
  const submitAnswer = (answer = CORRECT_ANSWER) =>
    session.submit(answer, (id, today) => cardRated(learner.records, id, 'good', today));
  return {
    ...learner,
    session,
    submitAnswer,
    getRound: () => session.state.getState().round,
    getStep: () => session.state.getState().step,
    async answerSteps(stepCount, answer?) {
      for (let step = 0; step < stepCount; step += 1) {
        submitAnswer(answer);
        await session.next();
        vi.advanceTimersByTime(DOUBLE_TAP_MS);
      }
    },
    restartApp: async () => openSession(await learner.reopen(), activity),
  };
}

describe('a drill', () => {
  const ACTIVITY = { activityId: 'cards', activityType: 'flashcards' };
  const itemIds = times(10, (index) => `card${index + 1}`);
  const startDrill = async (learner?) =>
    openSession(learner ?? (await openRecords(now)), ACTIVITY, startRound('seed', itemIds, now()));

  test('has no progress record before the first answer', async () => {
    expect((await startDrill()).getState().activityProgress).toEqual({});
  });

  test('persists card, position and queue in one write', async () => {
    const drill = await startDrill();
    const setItem = vi.spyOn(drill.storage, 'setItem');
    await drill.answerSteps(1);
    expect(setItem).toHaveBeenCalledOnce();
    expect((await drill.reopen()).getState()).toMatchObject({
      cardStates: { card1: { dueAt: '2027-01-08' } },
      activityProgress: { cards: { position: 1, completed: false } },
      queue: ['cardStates/card1', 'activityProgress/cards'],
    });
  });

  test('applies an answer synchronously', async () => {
    const drill = await startDrill();
    drill.submitAnswer();
    expect(drill.getRound().answers).toEqual([CORRECT_ANSWER]);
  });

  test('advances only after the answer is written', async () => {
    const drill = await startDrill();
    drill.storage.setItem = () => new Promise((resolve) => setTimeout(resolve, 100));
    drill.submitAnswer();
    drill.session.next();
    await vi.advanceTimersByTimeAsync(99);
    expect(drill.getStep()).toBe(0);
    await vi.advanceTimersByTimeAsync(1);
    expect(drill.getStep()).toBe(1);
  });

  test('resumes at card 7 with the same seed and items after a restart', async () => {
    const drill = await startDrill();
    await drill.answerSteps(6);
    const { session } = await drill.restartApp();
    expect(session.state.getState()).toMatchObject({ step: 6, round: { id: 'seed', itemIds } });
  });

  test('ignores a second answer to the same step', async () => {
    const drill = await startDrill();
    drill.submitAnswer();
    expect(drill.submitAnswer()).toBe(false);
    expect(Object.values(drill.getState().cardStates)).toMatchObject([{ intervalDays: 1 }]);
  });

  test('ignores an answer within DOUBLE_TAP_MS of advancing', async () => {
    const drill = await startDrill();
    drill.submitAnswer();
    await drill.session.next();
    expect(drill.submitAnswer()).toBe(false);
  });

  test('repeats a missed item once', async () => {
    const drill = await startDrill();
    await drill.answerSteps(9);
    await drill.answerSteps(3, WRONG_ANSWER);
    expect(drill.getRound().itemIds).toEqual([...itemIds, 'card10']);
  });

  test('counts once, for the local day on which it finishes', async () => {
    const drill = await startDrill();
    await drill.answerSteps(9);
    vi.advanceTimersByTime(10 * MINUTE_MS);
    await drill.answerSteps(2);
    expect(Object.values(drill.getState().streak)).toEqual([{ day: '2027-01-08', rounds: 1 }]);
  });

  test('leaves no saved round when finished', async () => {
    const drill = await startDrill();
    await drill.answerSteps(10);
    expect(savedRound(drill.records, 'cards')).toBeNull();
  });

  async function startReplay() {
    const drill = await startDrill();
    await drill.answerSteps(10);
    const replay = await startDrill(drill);
    await replay.answerSteps(1);
    return replay;
  }

  test('resumes a replay after a restart', async () => {
    const replay = await startReplay();
    expect((await replay.restartApp()).getStep()).toBe(1);
  });

  test('keeps its answered count during a replay', async () => {
    const replay = await startReplay();
    expect(answeredCount({ itemIds }, replay.getState())).toBe(10);
  });

  test('continues at the next remaining item after items are removed', async () => {
    const drill = await startDrill();
    await drill.answerSteps(3);
    drill.session.dispatch({ type: 'itemsRemoved', itemIds: ['card2', 'card4'] });
    expect(drill.getRound().itemIds[drill.getStep()]).toBe('card5');
  });
});

describe('a simulation', () => {
  const EXAM = createExam(5);
  const evaluateAttempt = (attempt) => evaluate(EXAM, attempt.getRound());
  const saveResult = (attempt) => saveAttempt(attempt, evaluateAttempt(attempt), attempt.getRound());
  const readStoredResults = async (attempt) =>
    (await readAllRecords({ learner: await attempt.reopen() })).simulationResults;

  async function startSimulation(answerCount) {
    const learner = await openRecords(now);
    startAttempt(learner, EXAM.id, startDialogueRound('attempt', EXAM, READ_AND_PICK, now()));
    await learner.records.save();
    const attempt = openSession(learner, simulationRef(EXAM.id));
    await attempt.answerSteps(answerCount);
    return attempt;
  }

  test.each([
    [-1, 60],
    [0, 40],
  ])('with turn 3 of 5 answered %i ms from the deadline scores %i', async (offsetMs, overallPct) => {
    const attempt = await startSimulation(2);
    vi.setSystemTime(Date.parse(attempt.getRound().deadline) + offsetMs);
    await attempt.answerSteps(2);
    expect(evaluateAttempt(attempt)).toMatchObject({ overallPct, durationSec: 300 });
  });

  async function restartAfterDeadline(answerCount) {
    const killedAttempt = await startSimulation(answerCount);
    vi.advanceTimersByTime(2 * DAY_MS);
    const attempt = await killedAttempt.restartApp();
    times(2, () => attempt.session.dispatch({ type: 'clockChecked' }));
    return attempt;
  }

  test('finishes at its deadline if it times out while the app is closed', async () => {
    const attempt = await restartAfterDeadline(0);
    expect(attempt.getRound().finishedAt).toBe(new Date(2027, 0, 7, 23, 55).toISOString());
  });

  test.each([
    [0, []],
    [2, [{ day: '2027-01-07', rounds: 1 }]],
  ])('that times out with %i answers yields the active days %j', async (answerCount, expectedDays) => {
    const attempt = await restartAfterDeadline(answerCount);
    expect(Object.values(attempt.getState().streak)).toEqual(expectedDays);
  });

  test.each([
    [20_000, 20_000],
    [90_000, 60_000],
  ])('after %i ms of speaking extends the deadline by %i ms', async (spokenMs, expectedMs) => {
    const attempt = await startSimulation(0);
    const { deadline } = attempt.getRound();
    attempt.session.setSpeaking(true);
    vi.advanceTimersByTime(spokenMs);
    attempt.session.setSpeaking(false);
    expect(Date.parse(attempt.getRound().deadline) - Date.parse(deadline)).toBe(expectedMs);
  });

  test('that is finished but unsaved survives a restart', async () => {
    const attempt = await startSimulation(5);
    expect((await attempt.restartApp()).getRound()).toEqual(attempt.getRound());
  });

  test('stores one result for two concurrent saves', async () => {
    const attempt = await startSimulation(5);
    await Promise.all([saveResult(attempt), saveResult(attempt)]);
    expect(await readStoredResults(attempt)).toEqual({ attempt: evaluateAttempt(attempt) });
  });

  test('does not overwrite its saved result', async () => {
    const attempt = await startSimulation(5);
    await saveResult(attempt);
    await saveAttempt(attempt, { ...evaluateAttempt(attempt), overallPct: 0, turns: [] }, attempt.getRound());
    expect(await readStoredResults(attempt)).toEqual({ attempt: evaluateAttempt(attempt) });
  });

  test.each([
    ['files', 'write'],
    ['storage', 'setItem'],
  ])('can be saved again after %s.%s rejected the save', async (storeName, method) => {
    const attempt = await startSimulation(5);
    const writeSpy = vi.spyOn(attempt[storeName], method).mockRejectedValue(new Error('ENOSPC'));
    await expect(saveResult(attempt)).rejects.toThrow();
    writeSpy.mockRestore();
    await saveResult(attempt);
    expect(await readStoredResults(attempt)).toEqual({ attempt: evaluateAttempt(attempt) });
  });

  const discardResult = (attempt) => discardAttempt(attempt, EXAM.id, attempt.getRound());

  test.each(Object.entries({ saveResult, discardResult }))('is closed by %s', async (_name, closeAttempt) => {
    const attempt = await startSimulation(5);
    await closeAttempt(attempt);
    expect(savedRound(attempt.records, EXAM.id)).toBeNull();
  });

  test('keeps only its active day when discarded', async () => {
    const attempt = await startSimulation(5);
    discardResult(attempt);
    expect(attempt.getState().simulationResults).toEqual({});
    expect(attempt.getState().streak['2027-01-07'].rounds).toBe(1);
  });
});
