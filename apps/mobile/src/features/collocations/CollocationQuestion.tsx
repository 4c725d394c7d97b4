import { verbChoices, type Collocation } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { MarkedText } from '../../components/MarkedText';
import { PictureTile } from '../../components/Picture';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRoom } from '../../lib/use-room';
import { space, themedStyles } from '../../theme';
import { Choices } from '../rounds/Choices';
import { FeedbackSheet } from '../rounds/FeedbackSheet';
import { FollowingScroller, ScrollAnchor } from '../rounds/FollowingScroller';
import { QuestionTitle } from '../rounds/QuestionTitle';
import type { Run } from '../rounds/use-run';
import { RIGHT, WRONG } from '../rounds/verdicts';
import { PhraseCard } from './PhraseCard';

export function CollocationQuestion({
  collocation,
  run,
}: {
  collocation: Collocation;
  run: Run;
}): ReactElement {
  const styles = useStyles();
  const room = useRoom();
  const { phrase, correctVerb, cue, distractorPhrases } = collocation;
  const choices = verbChoices(collocation, run.seed);
  const chosen = choices.find((choice) => choice.id === run.answer?.choice);
  const properUse = chosen && distractorPhrases[chosen.text];

  return (
    <>
      <FollowingScroller>
        <QuestionTitle run={run} title="Welches Verb passt?" />
        <Card style={styles.card}>
          {room === 'ample' && <PictureTile name="puzzle-piece" tone="violet" />}
          <Row wrap gap="sm" top style={styles.phrase}>
            <Text variant="title" centered>
              {phrase.slice(0, -correctVerb.length).trim()}
            </Text>
            <View style={[styles.gap, chosen && styles.filled]}>
              <Text variant="title" ink="brand" centered>
                {chosen ? correctVerb : '\u00A0'}
              </Text>
            </View>
          </Row>
          <Text variant="small" ink="muted" centered>
            {cue}
          </Text>
        </Card>
        {chosen && <ScrollAnchor />}
        <Choices run={run} choices={choices} layout="words" />
      </FollowingScroller>
      {chosen && (
        <FeedbackSheet verdict={chosen.right ? RIGHT : WRONG} onNext={run.next}>
          <PhraseCard collocation={collocation} autoplay="preferred" />
          {properUse !== undefined && (
            <MarkedText
              variant="small"
              ink="muted"
              mark={properUse}
            >{`„${chosen.text}“ gehört zu: ${properUse}`}</MarkedText>
          )}
        </FeedbackSheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { alignItems: 'center', gap: space.sm },
  phrase: { justifyContent: 'center', rowGap: 0, maxWidth: '100%' },
  gap: { minWidth: 84, maxWidth: '100%', borderBottomWidth: 3, borderColor: colors.outline },
  filled: { borderColor: colors.brand.text },
}));
