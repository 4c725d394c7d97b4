import type { Dialogue, Turn } from '@stationsklar/core';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChipButton } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRoom } from '../../lib/use-room';
import { space } from '../../theme';
import { EXAM_PARTS } from '../course/labels';
import { CaseCard } from './CaseCard';

/** The task of a guided turn or the place in an exam, with the case card one tap away. */
export const StepHeading = memo(function StepHeading({
  dialogue,
  turn,
}: {
  dialogue: Dialogue;
  turn: Turn;
}): ReactElement {
  const { kind, turns, title } = dialogue;
  const room = useRoom();
  const [showsCase, setShowsCase] = useState(false);
  const overline =
    kind === 'guided'
      ? 'Ihre Aufgabe'
      : `${EXAM_PARTS[kind].name} · Schritt ${turns.indexOf(turn) + 1} von ${turns.length}`;
  const row = (
    <Row gap="sm">
      {kind === 'guided' && room === 'ample' && <Picture name="bullseye" size={28} />}
      <Stack grow gap="none">
        <Text variant="overline" ink="muted">
          {overline}
        </Text>
        <Text level={1} variant={kind === 'guided' ? 'label' : 'strong'}>
          {turn.task ?? title}
        </Text>
      </Stack>
      <ChipButton label="Fall" icon="document-text" tone="violet" onPress={() => setShowsCase(true)} />
    </Row>
  );
  return (
    <>
      {kind === 'guided' ? <Card style={styles.task}>{row}</Card> : row}
      {showsCase && (
        <Panel title="Der Fall" onClose={() => setShowsCase(false)}>
          <CaseCard dialogue={dialogue} />
        </Panel>
      )}
    </>
  );
});

const styles = StyleSheet.create({ task: { paddingVertical: space.xs, paddingHorizontal: space.md } });
