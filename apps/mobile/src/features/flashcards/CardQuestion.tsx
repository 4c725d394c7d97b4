import { termWithArticle, type Flashcard } from '@stationsklar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PictureTile } from '../../components/Picture';
import { Footer, Scroller } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { motionMs } from '../../theme';
import { SoundButton } from '../audio/PlayButton';
import { useClip } from '../audio/use-sound';
import { useCourse } from '../course/course-context';
import { QuestionTitle } from '../rounds/QuestionTitle';
import type { Run } from '../rounds/use-run';
import { CardMeaning } from './CardMeaning';
import { TurningCard } from './TurningCard';
import { RatingButtons } from './RatingButtons';

/** A longer word is set smaller, so that it fits a narrow phone in one piece. */
const LONG_WORD = /\S{18}/;

export function CardQuestion({ card, run }: { card: Flashcard; run: Run }): ReactElement {
  const module = useCourse().modules.find(({ id }) => id === card.moduleId);
  const term = useClip(card.audioKey, 'preferred');
  const [flips, setFlips] = useState(0);
  const [settledFlips, setSettledFlips] = useState(0);
  const showsBack = flips % 2 === 1;

  // Until the card has half turned, a second tap does not turn it back.
  useEffect(() => {
    const timer = setTimeout(() => setSettledFlips(flips), motionMs.flip / 2);
    return () => clearTimeout(timer);
  }, [flips]);
  const flip = (): void => setFlips(settledFlips + 1);

  const front = (
    <Stack centered gap="xl">
      {module && <PictureTile name={module.picture} tone="blue" size={72} />}
      <Stack centered gap="none">
        {card.article && (
          <Text variant="heading" ink="blue">
            {card.article}
          </Text>
        )}
        <Text variant={LONG_WORD.test(card.term) ? 'subheading' : 'title'} centered>
          {card.term}
        </Text>
      </Stack>
      <SoundButton sound={term} large inert={showsBack} />
    </Stack>
  );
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
