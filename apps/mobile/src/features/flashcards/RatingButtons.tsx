import { RATINGS, reschedule, type Rating } from '@stationsklar/core';
import { selectionAsync } from 'expo-haptics';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { inDays } from '../../lib/german';
import { useSettled } from '../../lib/use-settled';
import { useToday } from '../../lib/use-today';
import { space, type Tone } from '../../theme';
import { useLearner } from '../learner/learner-context';
import { cardRated } from '../records/changes';
import type { Run } from '../rounds/use-run';

export const RATING_LOOKS: Record<Rating, { label: string; icon: IconName; tone: Tone }> = {
  again: { label: 'Nochmal', icon: 'refresh-circle', tone: 'red' },
  hard: { label: 'Schwer', icon: 'alert-circle', tone: 'amber' },
  good: { label: 'Gut', icon: 'checkmark-circle', tone: 'brand' },
};

interface Props {
  cardId: string;
  submitAnswer: Run['submit'];
  onRated: () => void;
}

export const RatingButtons = memo(function RatingButtons({
  cardId,
  submitAnswer,
  onRated,
}: Props): ReactElement {
  const { records } = useLearner();
  const today = useToday();
  // The ratings appear where "Umdrehen" stood.
  const isSettled = useSettled();
  const [schedule] = useState(() => records.state.getState().cardStates[cardId]);

  function rateCard(rating: Rating): void {
    const answer = { choice: rating, right: rating !== 'again' };
    if (!submitAnswer(answer, (id, day) => cardRated(records, id, rating, day))) return;
    void selectionAsync();
    onRated();
  }

  return (
    <Columns minWidth={84}>
      {RATINGS.map((rating) => {
        const { label, tone } = RATING_LOOKS[rating];
        return (
          <TouchableCard
            key={rating}
            tone={tone}
            disabled={!isSettled}
            onPress={() => rateCard(rating)}
            style={styles.button}
          >
            <Text variant="strong" ink={tone}>
              {label}
            </Text>
            <Text variant="caption" ink={tone}>
              {inDays(reschedule(schedule, rating, today).intervalDays)}
            </Text>
          </TouchableCard>
        );
      })}
    </Columns>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 0, paddingHorizontal: space.xs, paddingVertical: space.xs },
});
