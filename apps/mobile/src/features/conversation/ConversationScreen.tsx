import type { StaticScreenProps } from '@react-navigation/native';
import type { RoundMode } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { minutesFor } from '../course/labels';
import { DialogueFlow, type DialogueRoundProps } from '../dialogue/DialogueFlow';
import { DialogueIntro, type IntroProps } from '../dialogue/DialogueIntro';
import { DialogueStep } from '../dialogue/DialogueStep';
import { ExerciseFrame } from '../rounds/ExerciseFrame';
import { useRun } from '../rounds/use-run';
import { useRecordings } from '../speaking/use-recordings';
import { ConversationSummary } from './ConversationSummary';

export function ConversationScreen({
  route,
}: StaticScreenProps<{ activityId: string; initialMode?: RoundMode }>): ReactElement {
  const { activityId, initialMode } = route.params;
  return (
    <DialogueFlow dialogueId={activityId} initialMode={initialMode} Intro={Scenario} Running={Conversation} />
  );
}

function Scenario(props: IntroProps): ReactElement {
  const steps = props.dialogue.turns.length;
  return (
    <DialogueIntro
      {...props}
      overline={`Gespräch · ${props.pack.title}`}
      chips={[
        { label: `ca. ${minutesFor('conversation', steps)} Min.`, icon: 'time', tone: 'blue' },
        { label: `${steps} Schritte`, icon: 'chatbubbles', tone: 'violet' },
        { label: 'Mit Tipps', tone: 'brand' },
      ]}
      startLabel="Gespräch starten"
    />
  );
}

function Conversation({ dialogue, initial }: DialogueRoundProps): ReactElement {
  const run = useRun({ activityId: dialogue.id, activityType: 'conversation' }, initial);
  const recordings = useRecordings();
  const turn = dialogue.turns.find(({ id }) => id === run.itemId);
  if (!turn) return <ConversationSummary dialogue={dialogue} run={run} recordings={recordings} />;
  return (
    <ExerciseFrame run={run}>
      <DialogueStep setting="guided" dialogue={dialogue} turn={turn} run={run} recordings={recordings} />
    </ExerciseFrame>
  );
}
