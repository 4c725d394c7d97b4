import type { StaticScreenProps } from '@react-navigation/native';
import { goodReplyOf, type Dialogue, type Turn } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Screen';
import { counted } from '../../lib/german';
import { useCourse } from '../course/course-context';
import { RemovedView } from '../course/RemovedScreen';
import { PartnerBubble } from '../dialogue/Bubbles';
import { Drill } from '../rounds/Drill';
import { FollowingScroller, ScrollAnchor } from '../rounds/FollowingScroller';
import { QuestionTitle } from '../rounds/QuestionTitle';
import { RoundSummary } from '../rounds/RoundSummary';
import type { Run } from '../rounds/use-run';
import { RepeatAfter } from './RepeatAfter';
import { shadowingIdOf } from './shadowing-id';

export function ShadowingScreen({ route }: StaticScreenProps<{ activityId: string }>): ReactElement {
  const { activityId } = route.params;
  const turnIds = useCourse().activities.get(activityId)?.itemIds ?? [];
  return (
    <Drill
      activity={{ activityId: shadowingIdOf(activityId), activityType: 'shadowing' }}
      candidates={() => turnIds}
      question={(item, run) => item.kind === 'turn' && <Sentence {...item} run={run} />}
      summary={({ run, onAgain }) => (
        <RoundSummary
          run={run}
          title="Runde geschafft!"
          text={`Sie haben ${counted(run.round.answers.length, 'Satz', 'Sätze')} für Ihre nächste Schicht geübt.`}
          stats={[]}
          offer={onAgain && { label: 'Noch einmal', onPress: onAgain }}
        />
      )}
      empty={<RemovedView />}
    />
  );
}

function Sentence({ dialogue, turn, run }: { dialogue: Dialogue; turn: Turn; run: Run }): ReactElement {
  return (
    <>
      <FollowingScroller>
        <QuestionTitle run={run} title="Sprechen Sie nach" />
        <PartnerBubble speaker={dialogue.speaker} text={turn.partnerLine} audioKey={turn.audioKey} />
        <ScrollAnchor />
        <RepeatAfter sentence={goodReplyOf(turn)} />
      </FollowingScroller>
      <Footer>
        <Button
          label="Weiter"
          inert={!run.isSettled}
          onPress={() => run.submit({ choice: 'spoken', right: true }) && run.next()}
        />
      </Footer>
    </>
  );
}
