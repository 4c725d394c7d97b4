import { startRound, takeRound, type Round } from '@stationsklar/core';
import { randomUUID } from 'expo-crypto';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { packsOfItems } from '../course/catalog';
import type { Content, Item } from '../course/content';
import { ContentGate } from '../course/ContentGate';
import { useCourse } from '../course/course-context';
import { useKeptOffline } from '../downloads/use-download';
import { useLearner } from '../learner/learner-context';
import type { Records } from '../records/records-state';
import { ExerciseFrame } from './ExerciseFrame';
import { savedRound, type ActivityRef } from './round-session';
import { useRun, type Run } from './use-run';

export interface DrillEnd {
  run: Run;
  content: Content;
  /** Starts another round. It is missing when nothing is left to ask. */
  onAgain?: () => void;
}

export interface DrillProps {
  activity: ActivityRef;
  /** The items that a new round may ask, most urgent first. */
  candidates: (records: Records, seed: string) => string[];
  /** Puts the items of a new round in their order. */
  arrange?: (itemIds: string[]) => string[];
  /** Leaves a saved round aside. */
  startsAfresh?: boolean;
  /** Whether a saved round may still ask an item. */
  stillAsks?: (itemId: string, records: Records) => boolean;
  question: (item: Item, run: Run) => ReactNode;
  summary: (end: DrillEnd) => ReactElement;
  /** Shown when there is nothing to ask. */
  empty: ReactNode;
}

/** Runs any exercise that asks items one by one: it resumes or starts a round, frames each step and ends on the summary. */
export function Drill(props: DrillProps): ReactElement {
  const { records } = useLearner();
  const course = useCourse();
  const [saved] = useState(() =>
    props.startsAfresh ? null : savedRound(records, props.activity.activityId),
  );
  // A module's own drill keeps the module offline; a mixed one fetches only the clips that it plays.
  useKeptOffline([course.activities.get(props.activity.activityId)?.pack.id ?? []].flat());
  const packs = packsOfItems(course, [
    ...(saved?.itemIds ?? []),
    ...props.candidates(records.state.getState(), ''),
  ]);
  return (
    <ContentGate packs={packs}>
      {(content) => <Rounds {...props} content={content} saved={saved} />}
    </ContentGate>
  );
}

function Rounds({ saved, ...props }: DrillProps & { content: Content; saved: Round | null }): ReactElement {
  const { candidates, arrange = (itemIds) => itemIds, content, empty } = props;
  const { state } = useLearner().records;
  const newRound = (): Round => {
    const id = randomUUID();
    const available = candidates(state.getState(), id).filter((itemId) => content.items.has(itemId));
    return startRound(id, arrange(takeRound(available)), new Date());
  };
  const [round, setRound] = useState(() => saved ?? newRound());
  if (round.itemIds.length === 0) return <Screen header={<TopBar closes />}>{empty}</Screen>;
  return <Steps key={round.id} {...props} initial={round} onAgain={() => setRound(newRound())} />;
}

function Steps(props: DrillProps & { content: Content; initial: Round; onAgain: () => void }): ReactElement {
  const {
    activity,
    candidates,
    stillAsks = () => true,
    question,
    summary,
    content,
    initial,
    onAgain,
  } = props;
  const { state } = useLearner().records;
  const [skipped] = useState(() =>
    initial.itemIds
      .slice(initial.answers.length)
      .filter((id) => !content.items.has(id) || !stillAsks(id, state.getState())),
  );
  const run = useRun(activity, initial, skipped);
  const item = content.items.get(run.itemId ?? '');
  if (!item) {
    const hasMore = candidates(state.getState(), '').some((id) => content.items.has(id));
    return summary({ run, content, onAgain: hasMore ? onAgain : undefined });
  }
  return (
    <ExerciseFrame run={run}>
      <Fragment key={run.step}>{question(item, run)}</Fragment>
    </ExerciseFrame>
  );
}
