import { isRepeat } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Run } from './use-run';

export function QuestionTitle({ run, title }: { run: Run; title: string }): ReactElement {
  return (
    <Row wrap spread gap="xs">
      <Text level={1} variant="heading">
        {title}
      </Text>
      {isRepeat(run.round, run.step) && <Chip label="Zweiter Versuch" icon="refresh" tone="orange" />}
    </Row>
  );
}
