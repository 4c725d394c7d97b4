import { createContext } from 'react';
import { useProvided } from '../../lib/use-provided';
import type { Learner } from './open-learner';

export const LearnerContext = createContext<Learner | null>(null);

export function useLearner(): Learner {
  return useProvided(LearnerContext, 'learner');
}
