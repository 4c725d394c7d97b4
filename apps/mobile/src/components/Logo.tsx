import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { ARTWORK } from '../theme';
import { BUBBLE_PATH, PULSE_PATH, PULSE_WIDTH } from '../theme/mark';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function Logo(): ReactElement {
  return (
    <Stack centered>
      <Row gap="sm">
        <Svg aria-hidden width={46} height={46} viewBox="0 0 100 100">
          <Path d={BUBBLE_PATH} fill={ARTWORK.green} />
          <Path
            d={PULSE_PATH}
            fill="none"
            stroke={ARTWORK.white}
            strokeWidth={PULSE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <Text variant="title" ink="brand">
          Stationsklar
        </Text>
      </Row>
    </Stack>
  );
}
