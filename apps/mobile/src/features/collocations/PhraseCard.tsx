import type { Collocation } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { MarkedText } from '../../components/MarkedText';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PlayButton } from '../audio/PlayButton';
import type { Autoplay } from '../audio/use-sound';

export function PhraseCard({
  collocation,
  autoplay,
}: {
  collocation: Collocation;
  autoplay?: Autoplay;
}): ReactElement {
  return (
    <Card tone="brand">
      <Row>
        <Stack grow gap="none">
          <Text variant="subheading" ink="brand">
            {collocation.phrase}
          </Text>
          <MarkedText mark={collocation.participle}>{collocation.example}</MarkedText>
        </Stack>
        <PlayButton audioKey={collocation.phraseAudioKey} autoplay={autoplay} onTint />
      </Row>
    </Card>
  );
}
