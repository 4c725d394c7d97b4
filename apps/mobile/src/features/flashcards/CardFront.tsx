import type { Flashcard } from '@stationsklar/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../components/Chip';
import { PictureTile } from '../../components/Picture';
import { Spacer, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRoom } from '../../lib/use-room';
import { typography, type TextVariant } from '../../theme';
import { PlayButton } from '../audio/PlayButton';
import { useCourse } from '../course/course-context';
import { useLearner } from '../learner/learner-context';

const MARGINS = 72;
/** The width of a wide letter of heavy Nunito, as a share of the type size. */
const LETTER_WIDTH = 0.6;

/** The largest type in which the term's longest word stays in one piece. */
function variantFor(term: string, room: number): TextVariant {
  const letters = Math.max(...term.split(/[ -]/).map((word) => word.length));
  const sizes: TextVariant[] = ['display', 'title', 'heading'];
  return (
    sizes.find((variant) => letters * typography[variant].fontSize * LETTER_WIDTH <= room) ?? 'subheading'
  );
}

export function CardFront({ card, inert }: { card: Flashcard; inert: boolean }): ReactElement {
  const { records } = useLearner();
  const { width, fontScale } = useWindowDimensions();
  const isAmple = useRoom() === 'ample';
  const module = useCourse().modules.find(({ id }) => id === card.moduleId);
  const [isNew] = useState(() => !(card.id in records.state.getState().cardStates));
  return (
    <>
      <Stack centered>
        {isNew ? (
          <Chip label="Neue Karte" icon="sparkles" tone="violet" />
        ) : (
          <Chip label="Wiederholung" icon="repeat" tone="blue" />
        )}
      </Stack>
      <Spacer />
      <Stack centered gap="xl">
        {module && isAmple && <PictureTile name={module.picture} tone="amber" size={96} round />}
        <Stack centered gap="none">
          {card.article && (
            <Text variant="heading" ink="blue">
              {card.article}
            </Text>
          )}
          <Text variant={variantFor(card.term, (width - MARGINS) / fontScale)} centered>
            {card.term}
          </Text>
        </Stack>
        <PlayButton audioKey={card.audioKey} autoplay="preferred" large inert={inert} />
      </Stack>
      <Spacer />
      <Text variant="caption" ink="muted" centered>
        Tippen oder wischen Sie für die Lösung.
      </Text>
    </>
  );
}
