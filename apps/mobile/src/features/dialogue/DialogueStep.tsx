import {
  chosenReply,
  goodReplyOf,
  replyChoices,
  type Dialogue,
  type Reply,
  type Turn,
} from '@stationsklar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { pageStyles } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Spacer } from '../../components/Stack';
import { useRoom } from '../../lib/use-room';
import { useSettled } from '../../lib/use-settled';
import { Choices } from '../rounds/Choices';
import { FollowingScroller } from '../rounds/FollowingScroller';
import type { Run } from '../rounds/use-run';
import { SpeakFirst } from '../speaking/SpeakFirst';
import type { Recordings } from '../speaking/use-recordings';
import { TypingBubble } from './Bubbles';
import { Exchange } from './Exchange';
import { ReplyFeedback } from './ReplyFeedback';
import { StepHeading } from './StepHeading';

interface Props {
  /**
   * `guided` judges every reply. `exam` judges none and moves on at once.
   * `excerpt` asks one turn, with the model dialogue up to it as its context.
   */
  setting: 'guided' | 'exam' | 'excerpt';
  dialogue: Dialogue;
  turn: Turn;
  run: Run;
  recordings?: Recordings;
}

/** The one engine of conversations, simulations and mistake practice: the chat so far, and the turn at hand. */
export function DialogueStep({ setting, dialogue, turn, run, recordings }: Props): ReactElement {
  const { round, step, isBetweenSteps } = run;
  const [spokenStep, setSpokenStep] = useState(-1);
  // After a spoken answer the choices appear under the record button.
  const areChoicesSettled = useSettled(spokenStep);
  const room = useRoom();
  const reply = chosenReply(turn, run.answer);
  const judged = setting === 'exam' ? undefined : reply;
  // On a small phone the feedback takes the heading's room, so that the answered line stays in view.
  const isHeadingPinned = room === 'ample' || (room === 'small' && !judged);
  const heading = <StepHeading dialogue={dialogue} turn={turn} />;

  function replyTo(asked: Turn, index: number): Reply | undefined {
    if (asked === turn) return reply;
    return setting === 'excerpt' ? goodReplyOf(asked) : chosenReply(asked, round.answers[index]);
  }

  const prompt =
    round.speakFirst && spokenStep !== step ? (
      <SpeakFirst
        run={run}
        onRecorded={(uri) => recordings?.keep(turn.id, uri)}
        onSpoken={() => setSpokenStep(step)}
      />
    ) : (
      <Section minor title="Was sagen Sie?">
        <Choices
          run={run}
          choices={replyChoices(turn, run.seed)}
          layout="sentences"
          inert={!areChoicesSettled}
          onChosen={setting === 'exam' ? run.next : undefined}
        />
      </Section>
    );

  return (
    <>
      {isHeadingPinned && <View style={pageStyles.pinned}>{heading}</View>}
      <FollowingScroller>
        {dialogue.turns
          .slice(0, dialogue.turns.indexOf(turn) + (isBetweenSteps ? 0 : 1))
          .map((asked, index) => (
            <Exchange
              key={asked.id}
              speaker={dialogue.speaker}
              turn={asked}
              reply={replyTo(asked, index)}
              isJudged={setting === 'guided' || (setting === 'excerpt' && asked === turn)}
              isCurrent={asked === turn}
              listenOnly={round.listenOnly}
            />
          ))}
        {isBetweenSteps && <TypingBubble speaker={dialogue.speaker} />}
        {!isBetweenSteps && !reply && (
          <>
            <Spacer />
            {!isHeadingPinned && heading}
            {prompt}
          </>
        )}
      </FollowingScroller>
      {judged && (
        <ReplyFeedback turn={turn} reply={judged} recording={recordings?.uris[turn.id]} onNext={run.next} />
      )}
    </>
  );
}
