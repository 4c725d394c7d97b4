import { firstAnswers, RATINGS, termWithArticle, type Flashcard, type Rating } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { counted } from '../../lib/german';
import { PlayButton } from '../audio/PlayButton';
import type { DrillEnd } from '../rounds/Drill';
import { RoundSummary } from '../rounds/RoundSummary';
import { RATING_LOOKS } from './RatingButtons';

export function CardSummary({ run, content, onAgain }: DrillEnd): ReactElement {
  const answers = firstAnswers(run.round);
  const getCardIds = (rating: Rating): string[] =>
    answers.filter(({ choice }) => choice === rating).map(({ itemId }) => itemId);
  return (
    <RoundSummary
      run={run}
      title="Runde geschafft!"
      text={`Sie haben ${counted(answers.length, 'Karte', 'Karten')} geübt.`}
      stats={RATINGS.map((rating) => ({ ...RATING_LOOKS[rating], value: getCardIds(rating).length }))}
      offer={onAgain && { label: 'Neue Runde', onPress: onAgain }}
    >
      <Section title="Die Wörter dieser Runde">
        <Card>
          {RATINGS.flatMap((rating) =>
            getCardIds(rating).map((cardId) => {
              const item = content.items.get(cardId);
              return item?.kind === 'card' && <RatedCardRow key={cardId} card={item.card} rating={rating} />;
            }),
          )}
        </Card>
      </Section>
    </RoundSummary>
  );
}

function RatedCardRow({ card, rating }: { card: Flashcard; rating: Rating }): ReactElement {
  const { label, icon, tone } = RATING_LOOKS[rating];
  return (
    <Row>
      <Stack accessible role="img" aria-label={label}>
        <Icon name={icon} ink={tone} size={24} />
      </Stack>
      <Stack grow gap="none">
        <Text variant="strong">{termWithArticle(card)}</Text>
        <Text variant="small" ink="muted">
          {card.synonyms[0]}
        </Text>
      </Stack>
      <PlayButton audioKey={card.audioKey} />
    </Row>
  );
}
