import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { goodReplyOf, inPracticeOrder } from '@stationsklar/core';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { StateView } from '../../components/StateView';
import { counted } from '../../lib/german';
import { useToday } from '../../lib/use-today';
import { CollocationQuestion } from '../collocations/CollocationQuestion';
import { PhraseCard } from '../collocations/PhraseCard';
import type { Item } from '../course/content';
import { useCourse } from '../course/course-context';
import { RemovedView } from '../course/RemovedScreen';
import { DialogueStep } from '../dialogue/DialogueStep';
import { useRecords } from '../records/use-records';
import { KeyTerms } from '../register-switch/KeyTerms';
import { RegisterQuestion } from '../register-switch/RegisterQuestion';
import { Drill } from '../rounds/Drill';
import { mixedActivityId } from '../rounds/drill-scope';
import { DrillSummary } from '../rounds/DrillSummary';
import type { Run } from '../rounds/use-run';
import { ModelReply } from '../speaking/ModelReply';
import { mistakesOf } from './mistakes';

/** With `itemIds` it practises just those: the weak turns of an evaluation, or one pattern. */
export function MistakesScreen({
  route,
}: StaticScreenProps<{ itemIds: string[] } | undefined>): ReactElement {
  const course = useCourse();
  const today = useToday();
  const chosenIds = route.params?.itemIds;
  return (
    <Drill
      activity={{ activityId: mixedActivityId('mistakes'), activityType: 'mistakes' }}
      startsAfresh={chosenIds !== undefined}
      candidates={(records, seed) =>
        chosenIds
          ? inPracticeOrder(chosenIds, records.itemResults, seed)
          : mistakesOf(course, records, today).due
      }
      // In the course's order, the context of one turn cannot give away the answer to a later question.
      arrange={(itemIds) => [...course.activityOfItem.keys()].filter((id) => itemIds.includes(id))}
      question={question}
      summary={(end) => <DrillSummary {...end} recap={recap} />}
      empty={chosenIds ? <RemovedView /> : <NoMistakes />}
    />
  );
}

function question(item: Item, run: Run): ReactNode {
  if (item.kind === 'turn')
    return <DialogueStep setting="excerpt" dialogue={item.dialogue} turn={item.turn} run={run} />;
  if (item.kind === 'pair') return <RegisterQuestion pair={item.pair} run={run} />;
  return item.kind === 'collocation' && <CollocationQuestion collocation={item.collocation} run={run} />;
}

function recap(item: Item): ReactNode {
  if (item.kind === 'turn')
    return <ModelReply sentence={goodReplyOf(item.turn)} overline={item.turn.topic} />;
  if (item.kind === 'pair') return <KeyTerms pair={item.pair} />;
  return item.kind === 'collocation' && <PhraseCard collocation={item.collocation} />;
}

function NoMistakes(): ReactElement {
  const course = useCourse();
  const today = useToday();
  const resting = useRecords((records) => mistakesOf(course, records, today).resting);
  const text =
    resting > 0
      ? `Morgen ${resting === 1 ? 'kommt' : 'kommen'} ${counted(resting, 'Aufgabe', 'Aufgaben')} noch einmal. Dann sitzt es.`
      : 'Was Sie falsch beantworten, kommt hier zurück – bis es an zwei Tagen richtig war.';
  return (
    <StateView
      pose="cheering"
      title={resting > 0 ? 'Für heute geschafft' : 'Keine offenen Fehler'}
      text={text}
    >
      <Button label="Zurück" onPress={useNavigation().goBack} />
    </StateView>
  );
}
