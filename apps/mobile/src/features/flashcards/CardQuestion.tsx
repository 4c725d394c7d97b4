import { termWithArticle, type Flashcard } from '@stationsklar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Footer, Scroller } from '../../components/Screen';
import { Text } from '../../components/Text';
import { motionMs } from '../../theme';
import { QuestionTitle } from '../rounds/QuestionTitle';
import type { Run } from '../rounds/use-run';
import { CardFront } from './CardFront';
import { CardMeaning } from './CardMeaning';
import { TurningCard } from './TurningCard';
import { RatingButtons } from './RatingButtons';

export function CardQuestion({ card, run }: { card: Flashcard; run: Run }): ReactElement {
  const [flips, setFlips] = useState(0);
  const [settledFlips, setSettledFlips] = useState(0);
  const showsBack = flips % 2 === 1;

  // Until the card has half turned, a second tap does not turn it back.
  useEffect(() => {
    const timer = setTimeout(() => setSettledFlips(flips), motionMs.flip / 2);
    return () => clearTimeout(timer);
  }, [flips]);
  const flip = (): void => setFlips(settledFlips + 1);

  const front = <CardFront card={card} inert={showsBack} />;
  const back = flips > 0 && (
    <>
      <Text variant="heading" ink="blue">
        {termWithArticle(card)}
      </Text>
      <CardMeaning card={card} inert={!showsBack} />
    </>
  );

  return (
    <>
      <Scroller>
        <QuestionTitle run={run} title={flips > 0 ? 'Haben Sie es gewusst?' : 'Was bedeutet das?'} />
        <TurningCard showsBack={showsBack} onFlip={flip} front={front} back={back} />
      </Scroller>
      <Footer>
        {flips > 0 ? (
          <RatingButtons cardId={card.id} run={run} />
        ) : (
          <Button label="Umdrehen" icon="sync" inert={!run.isSettled} onPress={flip} />
        )}
      </Footer>
    </>
  );
}
