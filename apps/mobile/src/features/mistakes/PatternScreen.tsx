import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { resultTurnOf, type Fault } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MarkedText } from '../../components/MarkedText';
import { Picture } from '../../components/Picture';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Hero } from '../../components/StateView';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { packsOfItems } from '../course/catalog';
import type { Content } from '../course/content';
import { ContentGate } from '../course/ContentGate';
import { useCourse } from '../course/course-context';
import { TurnReview } from '../evaluation/TurnReview';
import { useRecords } from '../records/use-records';
import { FAULT_ADVICE } from './faults';

type Params = { fault: Fault; itemIds: string[] };

export function PatternScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const packs = packsOfItems(useCourse(), route.params.itemIds);
  return (
    <ContentGate packs={packs}>{(content) => <Pattern {...route.params} content={content} />}</ContentGate>
  );
}

function Pattern({ fault, itemIds, content }: Params & { content: Content }): ReactElement {
  const navigation = useNavigation();
  const itemResults = useRecords((state) => state.itemResults);
  const example = itemIds.map((id) => content.items.get(id)).find((item) => item?.kind === 'turn');
  const { title, rule } = FAULT_ADVICE[fault];
  return (
    <Screen
      header={<TopBar />}
      footer={
        <Button
          label="Gezielt üben"
          onPress={() => navigation.dispatch(StackActions.replace('Mistakes', { itemIds }))}
        />
      }
    >
      <Hero
        pose="thinking"
        title={title}
        text={`Das kam in ${itemIds.length} Ihrer letzten Antworten vor.`}
      />
      <Card tone="blue">
        <Row top>
          <Picture name="light-bulb" size={32} />
          <Stack grow gap="none">
            <Text variant="overline" ink="blue">
              Faustregel
            </Text>
            <MarkedText>{rule}</MarkedText>
          </Stack>
        </Row>
      </Card>
      {example && (
        <Section title="Ein Beispiel von Ihnen">
          <TurnReview
            step={example.dialogue.turns.indexOf(example.turn) + 1}
            turn={resultTurnOf(example.turn, itemResults[example.turn.id])}
            picture={example.dialogue.speaker.picture}
          />
        </Section>
      )}
    </Screen>
  );
}
