import {
  dayOf,
  reduceRound,
  type ActivityProgress,
  type Answer,
  type Change,
  type Day,
  type Round,
  type RoundEvent,
} from '@stationsklar/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DOUBLE_TAP_MS } from '../../lib/use-settled';
import { activityMoved, roundCounted } from '../records/changes';
import type { RecordStore } from '../records/record-store';

export const MAX_SPEAKING_MS = 60_000;

export type ActivityRef = Pick<ActivityProgress, 'activityId' | 'activityType'>;

export interface RoundState {
  round: Round;
  /** The step on screen. It stays on an answered one until `next`. */
  step: number;
  /** False for the first moment of a step, so that the second half of a double tap cannot answer it. */
  isSettled: boolean;
  /** Set while the learner answers aloud, when the clock stands still. */
  speakingSince: Date | null;
}

/** One running round of any exercise. It saves every answer together with the position. */
export interface RoundSession {
  state: StoreApi<RoundState>;
  /** Returns false if the step takes no answer, or no more. `effect` gives what the answer does to the item. */
  submit(answer: Answer, effect?: (itemId: string, today: Day) => Change): boolean;
  next(): Promise<void>;
  dispatch(event: RoundEvent): void;
  setSpeaking(isSpeaking: boolean): void;
}

export function savedRound(records: RecordStore, activityId: string): Round | null {
  const progress = records.state.getState().activityProgress[activityId];
  return progress && !progress.completed ? progress.round : null;
}

export function roundClosed(records: RecordStore, activity: ActivityRef, round: Round): Change {
  return activityMoved(records, {
    ...activity,
    position: round.answers.length,
    completed: true,
    round: null,
  });
}

export function createRoundSession(
  records: RecordStore,
  activity: ActivityRef,
  initial: Round,
  now: () => Date,
): RoundSession {
  const state = createStore<RoundState>(() => ({
    round: initial,
    step: initial.answers.length,
    isSettled: true,
    speakingSince: null,
  }));

  function applyEvent(event: RoundEvent, effect?: Parameters<RoundSession['submit']>[1]): boolean {
    const before = state.getState().round;
    const round = reduceRound(before, event, activity.activityType, now());
    if (round === before) return false;

    // An attempt that timed out while the app was closed counts for the day of its deadline.
    const finishedOn = round.finishedAt && dayOf(new Date(round.finishedAt));
    const answeredId =
      round.answers.length > before.answers.length ? round.itemIds[before.answers.length] : undefined;
    // A finished simulation stays open until its result is saved or discarded, so that it survives a kill.
    const isClosed = round.finishedAt !== null && activity.activityType !== 'simulation';
    records.commit([
      ...(answeredId && effect ? [effect(answeredId, dayOf(now()))] : []),
      isClosed ? roundClosed(records, activity, round) : roundSaved(records, activity, round),
      ...(finishedOn && round.answers.length > 0 ? [roundCounted(records, finishedOn)] : []),
    ]);
    state.setState({ round, ...(answeredId === undefined && { step: round.answers.length }) });
    return answeredId !== undefined;
  }

  return {
    state,
    dispatch: (event) => void applyEvent(event),
    submit(answer, effect) {
      const { step, isSettled } = state.getState();
      return isSettled && applyEvent({ type: 'answered', step, answer }, effect);
    },
    async next() {
      await records.save();
      const { round, step } = state.getState();
      if (step === round.answers.length) return;
      state.setState({ step: round.answers.length, isSettled: false });
      setTimeout(() => state.setState({ isSettled: true }), DOUBLE_TAP_MS);
    },
    setSpeaking(isSpeaking) {
      const { speakingSince } = state.getState();
      if (speakingSince)
        applyEvent({
          type: 'spoke',
          ms: Math.min(now().getTime() - speakingSince.getTime(), MAX_SPEAKING_MS),
        });
      else applyEvent({ type: 'clockChecked' });
      state.setState({ speakingSince: isSpeaking ? now() : null });
    },
  };
}

export function roundSaved(records: RecordStore, activity: ActivityRef, round: Round): Change {
  return activityMoved(records, { ...activity, position: round.answers.length, completed: false, round });
}
