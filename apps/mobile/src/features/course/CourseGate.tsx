import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { useLearner } from '../learner/learner-context';
import { useActiveEntitlement } from '../records/use-records';
import { CourseContext } from './course-context';
import { PendingView } from './PendingView';

/** Provides the course. Only an account's first start on a device has to wait for it. */
export function CourseGate({ children }: { children: ReactNode }): ReactElement {
  const catalog = useStore(useLearner().library.catalog);
  const hasPremium = useActiveEntitlement() !== undefined;
  const course = useMemo(() => catalog && { ...catalog, hasPremium }, [catalog, hasPremium]);
  return course ? <CourseContext value={course}>{children}</CourseContext> : <FirstFetch />;
}

function FirstFetch(): ReactElement {
  const query = useQuery({ queryKey: ['catalog'], queryFn: useLearner().library.refresh });
  return (
    <Screen>
      <PendingView query={query} />
    </Screen>
  );
}
