import { ON_TRACK_PCT, type SimulationResult } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Ring } from '../../components/Ring';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCORE_DISCLAIMER } from '../../lib/disclaimer';
import { minutesAndSeconds, percent } from '../../lib/german';
import { useColors } from '../../theme';
import { CriteriaBars } from './CriteriaBars';
import { toneOfScore, useResults } from './results';

export function ScoreCard({ result }: { result: SimulationResult }): ReactElement {
  const colors = useColors();
  const { overallPct, durationSec, kind, createdAt, spoken } = result;
  const previous = useResults().find((other) => other.kind === kind && other.createdAt < createdAt);
  const tone = toneOfScore(overallPct);
  return (
    <Card>
      <Row wrap gap="lg">
        <Ring
          share={overallPct / 100}
          size={104}
          color={colors[tone].bar}
          trackColor={colors.border}
          label={`Gesamt: ${percent(overallPct)}`}
        >
          <Text variant="heading">{percent(overallPct)}</Text>
        </Ring>
        <Stack gap="xs" style={styles.verdict}>
          <Text level={2} variant="heading" ink={tone}>
            {overallPct >= ON_TRACK_PCT ? 'Sie sind auf gutem Weg' : 'Üben Sie weiter'}
          </Text>
          <Text variant="small" ink="muted">
            {`${minutesAndSeconds(durationSec)} Min.${previous ? ` · zuletzt ${percent(previous.overallPct)}` : ''}`}
          </Text>
          {spoken && <Chip label="Gesprochen" icon="mic" tone="violet" />}
        </Stack>
      </Row>
      <CriteriaBars scores={result.scores} />
      <Text variant="caption" ink="muted">
        {SCORE_DISCLAIMER}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, flexShrink: 1, flexBasis: 128, alignItems: 'flex-start' },
});
