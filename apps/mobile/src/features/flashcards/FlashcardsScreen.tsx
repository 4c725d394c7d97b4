import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { daysBetween, reviewQueue } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StateView } from '../../components/StateView';
import { formatDay, inDays } from '../../lib/german';
import { useToday } from '../../lib/use-today';
import { useCourse } from '../course/course-context';
import type { Records } from '../records/records-state';
import { useRecords } from '../records/use-records';
import { Drill } from '../rounds/Drill';
import { drillScope, type DrillParams } from '../rounds/drill-scope';
import { CardQuestion } from './CardQuestion';
import { CardSummary } from './CardSummary';

export function FlashcardsScreen({ route }: StaticScreenProps<DrillParams>): ReactElement {
  const today = useToday();
  const course = useCourse();
  const { activity, itemIds, isMixed } = drillScope(course, 'flashcards', route.params);
  // New cards are met in their module; the mixed round only repeats.
  const ratable = ({ cardStates }: Records): string[] => {
    const { due, unseen } = reviewQueue(itemIds, cardStates, today);
    return isMixed ? due : [...due, ...unseen];
  };
  return (
    <Drill
      activity={activity}
      candidates={ratable}
      stillAsks={(cardId, { cardStates }) => (cardStates[cardId]?.dueAt ?? today) <= today}
      question={(item, run) => item.kind === 'card' && <CardQuestion card={item.card} run={run} />}
      summary={(end) => <CardSummary {...end} />}
      empty={<NothingDue cardIds={itemIds} moduleId={course.activities.get(activity.activityId)?.pack.id} />}
    />
  );
}

function NothingDue({ cardIds, moduleId }: { cardIds: string[]; moduleId?: string }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const nextDueAt = useRecords(({ cardStates }) => reviewQueue(cardIds, cardStates, today).nextDueAt);
  const text = nextDueAt
    ? `Die nächsten Karten kommen ${inDays(daysBetween(today, nextDueAt))}, am ${formatDay(nextDueAt, 'spoken')}.`
    : 'Lernen Sie zuerst neue Karten. Hier kommen sie dann zur richtigen Zeit zurück.';
  return (
    <StateView pose="resting" title="Heute ist keine Karte fällig" text={text}>
      {moduleId === undefined && (
        <Button
          label="Neue Karten lernen"
          onPress={() => navigation.navigate('Exercises', { type: 'flashcards' })}
        />
      )}
      <Button
        kind="secondary"
        label="Karten durchsehen"
        onPress={() => navigation.navigate('Glossary', { moduleId })}
      />
    </StateView>
  );
}
