import { goodReplyOf, type Dialogue, type Reply, type Turn } from '@stationsklar/core';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { ScrollAnchor } from '../rounds/FollowingScroller';
import { REPLY_VERDICTS } from '../rounds/verdicts';
import { LearnerBubble, PartnerBubble } from './Bubbles';

const SECOND_TRY = { label: 'Zweiter Versuch', icon: 'refresh-circle', tone: 'brand' } as const;

interface Props {
  speaker: Dialogue['speaker'];
  turn: Turn;
  reply: Reply | undefined;
  /** Shows how good the reply was, and how the partner took it. */
  isJudged: boolean;
  isCurrent: boolean;
  listenOnly: boolean;
}

/** One turn in the chat. */
export const Exchange = memo(function Exchange({
  speaker,
  turn,
  reply,
  isJudged,
  isCurrent,
  listenOnly,
}: Props): ReactElement {
  const judged = isJudged ? reply : undefined;
  // The learner's own line comes first; the partner reacts a frame later.
  const reacted = useDeferredValue(judged);
  const whenCurrent = listenOnly ? 'always' : 'preferred';
  const voice = { speaker, listenOnly, autoplay: isCurrent ? whenCurrent : 'never' } as const;
  return (
    <>
      {isCurrent && !reply && <ScrollAnchor />}
      <PartnerBubble {...voice} text={turn.partnerLine} audioKey={turn.audioKey} />
      {isCurrent && reply && <ScrollAnchor />}
      {reply && (
        <LearnerBubble
          text={reply.text}
          verdict={judged && REPLY_VERDICTS[judged.quality]}
          mark={judged?.mark}
        />
      )}
      {reacted?.reaction ? (
        <PartnerBubble {...voice} text={reacted.reaction} audioKey={reacted.reactionAudioKey} />
      ) : null}
      {judged?.quality === 'unclear' && !isCurrent && (
        <LearnerBubble text={goodReplyOf(turn).text} verdict={SECOND_TRY} />
      )}
    </>
  );
});
