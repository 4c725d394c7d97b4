import type { Flashcard } from '@stationsklar/core';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Footer, Scroller } from '../../components/Screen';
import { motionMs } from '../../theme';
import { QuestionTitle } from '../rounds/QuestionTitle';
import type { Run } from '../rounds/use-run';
import { CardFaces } from './CardFaces';
import { RatingButtons } from './RatingButtons';

export function CardQuestion({ card, run }: { card: Flashcard; run: Run }): ReactElement {
  const [flipCount, setFlipCount] = useState(0);
  const [settledFlipCount, setSettledFlipCount] = useState(0);

  // A second tap during the first half of the rotation sets the same count, so it has no effect.
  useEffect(() => {
    const timer = setTimeout(() => setSettledFlipCount(flipCount), motionMs.flip / 2);
    return () => clearTimeout(timer);
  }, [flipCount]);
  const flipCard = useCallback(() => setFlipCount(settledFlipCount + 1), [settledFlipCount]);

  return (
    <>
      <Scroller>
        <QuestionTitle run={run} title={flipCount > 0 ? 'Haben Sie es gewusst?' : 'Was bedeutet das?'} />
        <CardFaces card={card} flipCount={flipCount} onFlip={flipCard} />
      </Scroller>
      <Footer>
        {flipCount > 0 ? (
          <RatingButtons cardId={card.id} submitAnswer={run.submit} onRated={run.next} />
        ) : (
          <Button label="Umdrehen" icon="sync" inert={!run.isSettled} onPress={flipCard} />
        )}
      </Footer>
    </>
  );
}
