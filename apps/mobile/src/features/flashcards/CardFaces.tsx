import { termWithArticle, type Flashcard } from '@stationsklar/core';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Text } from '../../components/Text';
import { CardFront } from './CardFront';
import { CardMeaning } from './CardMeaning';
import { TurningCard } from './TurningCard';

interface Props {
  card: Flashcard;
  flipCount: number;
  onFlip: () => void;
}

/** Memoised, so that a rating does not re-render the card just before the next one replaces it. */
export const CardFaces = memo(function CardFaces({ card, flipCount, onFlip }: Props): ReactElement {
  const showsBack = flipCount % 2 === 1;
  // The back is invisible during the first half of the rotation, so the rotation does not wait for it.
  const isBackMounted = useDeferredValue(flipCount > 0);

  const front = <CardFront card={card} inert={showsBack} />;
  const back = isBackMounted && (
    <>
      <Text variant="heading" ink="blue">
        {termWithArticle(card)}
      </Text>
      <CardMeaning card={card} inert={!showsBack} />
    </>
  );
  return <TurningCard showsBack={showsBack} onFlip={onFlip} front={front} back={back} />;
});
