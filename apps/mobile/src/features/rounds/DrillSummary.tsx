import { firstAnswers } from '@stationsklar/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Section } from '../../components/Section';
import type { Item } from '../course/content';
import type { DrillEnd } from './Drill';
import { RoundSummary } from './RoundSummary';
import { RIGHT, WRONG } from './verdicts';

/** The end of a round with right and wrong answers. `recap` shows a missed item's solution once more. */
export function DrillSummary({
  run,
  content,
  onAgain,
  recap,
}: DrillEnd & { recap: (item: Item) => ReactNode }): ReactElement {
  const answers = firstAnswers(run.round);
  const missed = answers.filter((answer) => !answer.right);
  const right = answers.length - missed.length;
  return (
    <RoundSummary
      run={run}
      title="Runde geschafft!"
      text={`${right} von ${answers.length} gleich beim ersten Versuch richtig.`}
      stats={[
        { ...RIGHT, value: right },
        { ...WRONG, value: missed.length },
      ]}
      offer={onAgain && { label: 'Neue Runde', onPress: onAgain }}
    >
      {missed.length > 0 && (
        <Section title="Zum Merken">
          {missed.map(({ itemId }) => {
            const item = content.items.get(itemId);
            return <Fragment key={itemId}>{item && recap(item)}</Fragment>;
          })}
        </Section>
      )}
    </RoundSummary>
  );
}
