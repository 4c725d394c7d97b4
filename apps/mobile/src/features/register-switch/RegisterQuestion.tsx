import { sidesOf, statementChoices, type RegisterPair } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PictureTile } from '../../components/Picture';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRoom } from '../../lib/use-room';
import { Choices } from '../rounds/Choices';
import { FeedbackSheet } from '../rounds/FeedbackSheet';
import { FollowingScroller, ScrollAnchor } from '../rounds/FollowingScroller';
import { QuestionTitle } from '../rounds/QuestionTitle';
import type { Run } from '../rounds/use-run';
import { RIGHT, WRONG } from '../rounds/verdicts';
import { KeyTerms } from './KeyTerms';

const PATIENT = {
  register: 'Alltagssprache',
  picture: 'older-person-light',
  addressed: 'Sie sprechen mit Patienten',
};
const TEAM = {
  register: 'Fachsprache',
  picture: 'woman-health-worker-medium',
  addressed: 'Sie sprechen mit dem Team',
};
const DIRECTIONS = {
  toTechnical: { from: PATIENT, to: TEAM, title: 'Wie sagen Sie das fachlich?' },
  toPatient: { from: TEAM, to: PATIENT, title: 'Wie sagen Sie das einfach?' },
};

export function RegisterQuestion({ pair, run }: { pair: RegisterPair; run: Run }): ReactElement {
  const { from, to, title } = DIRECTIONS[pair.direction];
  const sheetCoversChoices = useRoom() !== 'ample';
  return (
    <>
      <FollowingScroller>
        <QuestionTitle run={run} title={title} />
        <Card>
          <Row top>
            <PictureTile name={from.picture} tone="amber" size={44} round />
            <Stack grow gap="none">
              <Text variant="overline" ink="muted">
                {from.register}
              </Text>
              <Text variant="strong">{`„${sidesOf(pair).prompt}“`}</Text>
            </Stack>
          </Row>
        </Card>
        <Row gap="sm">
          <Icon name="return-down-forward" ink="brand" />
          <PictureTile name={to.picture} tone="brand" size={40} round />
          <Text variant="label" ink="brand">
            {to.addressed}
          </Text>
        </Row>
        {run.answer && <ScrollAnchor />}
        <Choices run={run} choices={statementChoices(pair, run.seed)} layout="sentences" />
      </FollowingScroller>
      {run.answer && (
        <FeedbackSheet verdict={run.answer.right ? RIGHT : WRONG} onNext={run.next}>
          {!run.answer.right && sheetCoversChoices && (
            <Card tone="brand">
              <Text variant="strong" ink="brand">{`Richtig ist: „${sidesOf(pair).answer}“`}</Text>
            </Card>
          )}
          <KeyTerms pair={pair} />
        </FeedbackSheet>
      )}
    </>
  );
}
