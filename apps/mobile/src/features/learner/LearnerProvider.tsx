import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { onForeground } from '../../lib/foreground';
import { useServices } from '../../services/services';
import { SaveFailureNotice } from '../records/SaveFailureNotice';
import { LearnerContext } from './learner-context';
import type { Learner } from './open-learner';

/** Provides the learner and catches up at launch, in the foreground and when the connection returns. */
export function LearnerProvider({
  learner,
  children,
}: {
  learner: Learner;
  children: ReactNode;
}): ReactElement {
  const { watchConnection } = useServices();

  useEffect(() => {
    const { sync } = learner;
    const catchUp = (): void => void learner.catchUp();
    catchUp();
    const subscriptions = [
      onForeground(catchUp),
      // NetInfo is only a hint. A sync finds out whether the server can be reached.
      watchConnection((isOnline) => isOnline !== sync.isReachable.getState() && void sync.flush()),
      sync.isReachable.subscribe((isReachable) => isReachable && catchUp()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [learner, watchConnection]);

  return (
    <LearnerContext value={learner}>
      <QueryClientProvider client={learner.queries}>{children}</QueryClientProvider>
      <SaveFailureNotice />
    </LearnerContext>
  );
}
