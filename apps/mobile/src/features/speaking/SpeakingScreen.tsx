import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateView } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { openActivities } from '../course/catalog';
import { isDone } from '../course/completion';
import { useCourse } from '../course/course-context';
import { placeInRound } from '../course/labels';
import { useAllRecords } from '../records/use-records';
import { shadowingIdOf } from './shadowing-id';

export function SpeakingScreen(): ReactElement {
  const navigation = useNavigation();
  const records = useAllRecords();
  const finished = openActivities(useCourse(), 'conversation').filter((conversation) =>
    isDone(conversation, records),
  );
  return (
    <Screen
      header={<TopBar title="Sprechen" />}
      footer={
        <Button
          label="Gespräch auswählen"
          onPress={() => navigation.navigate('Exercises', { type: 'conversation' })}
        />
      }
    >
      <Notice
        kind="info"
        text="Die echte Prüfung ist mündlich. Schalten Sie vor einem Gespräch „Erst sprechen“ oder „Nur hören“ ein."
      />
      {finished.length === 0 ? (
        <StateView
          pose="waving"
          title="Noch keine Sätze zum Nachsprechen"
          text="Führen Sie ein Gespräch zu Ende. Danach üben Sie hier seine besten Antworten."
        />
      ) : (
        <Section title="Nachsprechen">
          {finished.map(({ id, title, picture, itemIds }) => {
            const progress = records.activityProgress[shadowingIdOf(id)];
            return (
              <ListRow
                key={id}
                picture={picture ?? 'microphone'}
                tone="blue"
                title={title}
                detail={placeInRound(progress) ?? `${itemIds.length} Sätze`}
                status={progress?.completed ? 'done' : 'open'}
                onPress={() => navigation.navigate('Shadowing', { activityId: id })}
              />
            );
          })}
        </Section>
      )}
    </Screen>
  );
}
