import { useNavigation } from '@react-navigation/native';
import { READ_AND_PICK } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateView } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { openActivities } from '../course/catalog';
import { isDone } from '../course/completion';
import { useCourse } from '../course/course-context';
import { placeInRound } from '../course/labels';
import { MODE_OPTIONS } from '../dialogue/mode-options';
import { useAllRecords } from '../records/use-records';
import { shadowingIdOf } from './shadowing-id';

export function SpeakingScreen(): ReactElement {
  const navigation = useNavigation();
  const records = useAllRecords();
  const conversations = openActivities(useCourse(), 'conversation');
  const finishedConversations = conversations.filter((conversation) => isDone(conversation, records));
  // A conversation with an unfinished round resumes in that round's mode, so it cannot take another one.
  const startableConversations = conversations.filter(
    ({ id }) => records.activityProgress[id]?.completed ?? true,
  );
  const nextConversation =
    startableConversations.find((conversation) => !isDone(conversation, records)) ??
    startableConversations[0];

  return (
    <Screen header={<TopBar title="Sprechen" />}>
      {nextConversation && (
        <Section title="Ein Gespräch wie in der Prüfung">
          {MODE_OPTIONS.map(({ flag, ...rowProps }) => (
            <ListRow
              key={flag}
              {...rowProps}
              onPress={() =>
                navigation.navigate('Conversation', {
                  activityId: nextConversation.id,
                  initialMode: { ...READ_AND_PICK, [flag]: true },
                })
              }
            />
          ))}
        </Section>
      )}
      {finishedConversations.length === 0 ? (
        <StateView
          pose="waving"
          title="Noch keine Sätze zum Nachsprechen"
          text="Führen Sie ein Gespräch zu Ende. Danach üben Sie hier seine besten Antworten."
        >
          <Button
            label="Gespräch auswählen"
            onPress={() => navigation.navigate('Exercises', { type: 'conversation' })}
          />
        </StateView>
      ) : (
        <Section title="Nachsprechen">
          {finishedConversations.map(({ id, title, picture, itemIds }) => {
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
