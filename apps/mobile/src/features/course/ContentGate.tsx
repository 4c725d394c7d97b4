import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Failure } from '../../lib/failure';
import { useLearner } from '../learner/learner-context';
import { isOpen, type Pack } from './catalog';
import { loadContent, type Content } from './content';
import { useCourse } from './course-context';
import { PendingView } from './PendingView';

/** Loads the packs once for the life of the screen. So a running round outlasts an edit and a lapsed licence. */
export function useContent(wanted: readonly Pack[]): UseQueryResult<Content> {
  const { texts } = useLearner().library;
  const course = useCourse();
  const [packs] = useState(wanted);
  return useQuery({
    queryKey: ['content', useId()],
    queryFn: () => {
      const open = packs.filter((pack) => isOpen(course, pack));
      if (open.length === 0 && packs.length > 0) throw new Failure('locked');
      return loadContent(texts, open);
    },
  });
}

interface Props {
  packs: readonly Pack[];
  children: (content: Content) => ReactElement;
}

export function ContentGate({ packs, children }: Props): ReactElement {
  const query = useContent(packs);
  if (query.data) return children(query.data);
  return (
    <Screen header={<TopBar closes />}>
      <PendingView query={query} />
    </Screen>
  );
}
