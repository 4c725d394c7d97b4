import { inPracticeOrder } from '@stationsklar/core';
import type { ReactElement, ReactNode } from 'react';
import type { Item } from '../course/content';
import { useCourse } from '../course/course-context';
import { RemovedView } from '../course/RemovedScreen';
import { Drill, type DrillProps } from './Drill';
import { drillScope, type DrillParams, type DrillType } from './drill-scope';
import { DrillSummary } from './DrillSummary';

interface Props extends Pick<DrillProps, 'question'> {
  type: DrillType;
  params: DrillParams;
  recap: (item: Item) => ReactNode;
}

/** A drill whose items each have one right choice. */
export function ChoiceDrill({ type, params, question, recap }: Props): ReactElement {
  const { activity, itemIds } = drillScope(useCourse(), type, params);
  return (
    <Drill
      activity={activity}
      candidates={(records, seed) => inPracticeOrder(itemIds, records.itemResults, seed)}
      question={question}
      summary={(end) => <DrillSummary {...end} recap={recap} />}
      empty={<RemovedView />}
    />
  );
}
