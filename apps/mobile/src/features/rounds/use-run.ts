import { seedOfStep, type Answer, type Choice, type Round } from '@stationsklar/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useLearner } from '../learner/learner-context';
import { itemAnswered } from '../records/changes';
import { createRoundSession, type ActivityRef, type RoundSession, type RoundState } from './round-session';

/** A round as a screen sees it. */
export interface Run extends RoundState, Omit<RoundSession, 'state' | 'next'> {
  /** `undefined` once the round is over. */
  itemId: string | undefined;
  /** The answer to the step on screen, once it is given. */
  answer: Answer | undefined;
  seed: string;
  /** Answers with a choice and keeps its item result. */
  choose(choice: Choice): boolean;
  next(): void;
}

/** `skipped` are items of the round that can no longer be asked. */
export function useRun(activity: ActivityRef, initial: Round, skipped: readonly string[] = []): Run {
  const { records } = useLearner();
  const [{ state, ...session }] = useState(() => {
    const opened = createRoundSession(records, activity, initial, () => new Date());
    if (skipped.length > 0) opened.dispatch({ type: 'itemsRemoved', itemIds: skipped });
    return opened;
  });
  const current = useStore(state);
  const { round, step } = current;
  const answer = round.answers[step];
  return {
    ...current,
    ...session,
    answer,
    itemId: round.finishedAt && !answer ? undefined : round.itemIds[step],
    seed: seedOfStep(round, step),
    choose: (choice) =>
      session.submit({ choice: choice.id, right: choice.right }, (itemId, today) =>
        itemAnswered(records, itemId, choice, today),
      ),
    next: () => void session.next(),
  };
}
