import { CRITERIA, goodReplyOf, MAX_POINTS, type Criteria, type Reply, type Turn } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { MarkedText } from '../../components/MarkedText';
import { Row } from '../../components/Stack';
import type { Tone } from '../../theme';
import { FeedbackSheet } from '../rounds/FeedbackSheet';
import { REPLY_VERDICTS } from '../rounds/verdicts';
import { ModelReply, RepeatAfterButton } from '../speaking/ModelReply';
import { CRITERION_LOOKS } from './criteria';

const TONE_BY_POINTS: Tone[] = ['red', 'amber', 'brand'];

export function PointChips({ criteria }: { criteria: Criteria }): ReactElement {
  return (
    <Row wrap gap="xs">
      {CRITERIA.map((criterion) => (
        <Chip
          key={criterion}
          label={`${CRITERION_LOOKS[criterion].name} ${criteria[criterion]}/${MAX_POINTS}`}
          tone={TONE_BY_POINTS[criteria[criterion]] ?? 'neutral'}
        />
      ))}
    </Row>
  );
}

interface Props {
  turn: Turn;
  reply: Reply;
  recording?: string;
  onNext: () => void;
}

export function ReplyFeedback({ turn, reply, recording, onNext }: Props): ReactElement {
  const best = goodReplyOf(turn);
  return (
    <FeedbackSheet
      verdict={REPLY_VERDICTS[reply.quality]}
      onNext={onNext}
      offer={<RepeatAfterButton sentence={best} kind="secondary" />}
    >
      <PointChips criteria={reply.criteria} />
      <MarkedText>{reply.tip}</MarkedText>
      <ModelReply
        sentence={best}
        overline={reply === best ? 'So klingt es' : 'So ist es besser'}
        recording={recording}
        withoutRepeat
      />
    </FeedbackSheet>
  );
}
