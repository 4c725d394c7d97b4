import { useNavigation } from '@react-navigation/native';
import type { FaultPattern } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { FAULT_ADVICE } from './faults';

export function PatternRow({ pattern: { fault, results } }: { pattern: FaultPattern }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      picture="light-bulb"
      tone="blue"
      title={FAULT_ADVICE[fault].title}
      detail={`${results.length} Antworten gezielt üben`}
      onPress={() =>
        navigation.navigate('Pattern', { fault, itemIds: results.map((result) => result.itemId) })
      }
    />
  );
}
