import { seedOfStep, type Answer, type Choice, type Round } from '@stationsklar/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useSettled } from '../../lib/use-settled';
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
  /** True during the pause between two steps. Unlike `!isSettled`, it is false when the round opens. */
  isBetweenSteps: boolean;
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
    // Created once, so that memoised components can take `next` as a prop.
    return { ...opened, next: () => void opened.next() };
  });
  const current = useStore(state);
  // The first step appears under the button that opened the round.
  const isMountSettled = useSettled();
  const { round, step } = current;
  const answer = round.answers[step];
  return {
    ...current,
    ...session,
    isSettled: isMountSettled && current.isSettled,
    isBetweenSteps: !current.isSettled,
    answer,
    itemId: round.finishedAt && !answer ? undefined : round.itemIds[step],
    seed: seedOfStep(round, step),
    choose: (choice) =>
      session.submit({ choice: choice.id, right: choice.right }, (itemId, today) =>
        itemAnswered(records, itemId, choice, today),
      ),
  };
}
