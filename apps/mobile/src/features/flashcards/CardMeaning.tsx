import type { Flashcard } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { MarkedText } from '../../components/MarkedText';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PlayButton } from '../audio/PlayButton';

/** `inert` is for a side that is turned away. */
export function CardMeaning({ card, inert }: { card: Flashcard; inert?: boolean }): ReactElement {
  return (
    <>
      <Stack gap="xs">
        <Text>{card.definition}</Text>
        {card.plural !== null && <Text variant="small" ink="muted">{`Plural: die ${card.plural}`}</Text>}
      </Stack>
      <Stack gap="xs">
        <Text variant="overline" ink="muted">
          Man sagt auch
        </Text>
        <Row wrap gap="sm">
          {card.synonyms.map((synonym) => (
            <Chip key={synonym} label={synonym} tone="amber" />
          ))}
        </Row>
      </Stack>
      <Card tone="brand">
        <Row>
          <Stack grow gap="none">
            <Text variant="overline" ink="brand">
              Auf Station
            </Text>
            <MarkedText mark={card.term}>{card.example}</MarkedText>
          </Stack>
          <PlayButton audioKey={card.exampleAudioKey} label="Beispiel anhören" onTint inert={inert} />
        </Row>
      </Card>
    </>
  );
}
