import type { RegisterPair } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme';

export function KeyTerms({ pair }: { pair: RegisterPair }): ReactElement {
  return (
    <Card tone="amber" style={styles.table}>
      <Row spread wrap gap="xs">
        <Text variant="overline" ink="amber">
          Alltagssprache
        </Text>
        <Text variant="overline" ink="amber">
          Fachsprache
        </Text>
      </Row>
      {pair.keyTerms.map(({ lay, tech }) => (
        <Row key={tech} gap="sm" spread>
          <Text style={styles.lay}>{lay}</Text>
          <Icon name="swap-horizontal" ink="amber" size={18} />
          <Text variant="strong" style={styles.technical}>
            {tech}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  lay: { flex: 1 },
  technical: { flex: 1, textAlign: 'right' },
});
