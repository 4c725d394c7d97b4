import { CRITERIA, type Score } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { percent } from '../../lib/german';
import { CRITERION_LOOKS } from '../dialogue/criteria';

export function CriteriaBars({ scores }: Pick<Score, 'scores'>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack gap="sm">
      {CRITERIA.map((criterion) => {
        const { name, tone } = CRITERION_LOOKS[criterion];
        return (
          <Row key={criterion} wrap gap="none">
            <Text variant="label" style={{ minWidth: 100 * fontScale }}>
              {name}
            </Text>
            <Row gap="sm" style={styles.measure}>
              <Stack grow>
                <ProgressBar fraction={scores[criterion] / 100} label={name} tone={tone} />
              </Stack>
              <Text variant="label" style={[styles.figure, { minWidth: 46 * fontScale }]}>
                {percent(Math.round(scores[criterion]))}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  measure: { flexGrow: 1, flexBasis: 140 },
  figure: { textAlign: 'right' },
});
