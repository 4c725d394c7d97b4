import type { ResultTurn } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { MarkedText } from '../../components/MarkedText';
import { PictureTile } from '../../components/Picture';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LearnerBubble } from '../dialogue/Bubbles';
import { REPLY_VERDICTS } from '../rounds/verdicts';
import { ModelReply } from '../speaking/ModelReply';

const UNANSWERED = { label: 'Keine Antwort', icon: 'time', tone: 'neutral' } as const;

interface Props {
  step: number;
  turn: ResultTurn;
  /** The partner's picture. */
  picture: string;
  recording?: string;
}

export function TurnReview({
  step,
  turn: { topic, partnerLine, chosen, best },
  picture,
  recording,
}: Props): ReactElement {
  const { label, icon, tone } = chosen ? REPLY_VERDICTS[chosen.quality] : UNANSWERED;
  const isGood = chosen?.quality === 'good';
  const advice = chosen ? 'So ist es besser' : 'So können Sie antworten';
  return (
    <Card>
      <Row wrap spread gap="xs">
        <Text variant="overline" ink="muted">{`Schritt ${step} · ${topic}`}</Text>
        <Chip label={label} icon={icon} tone={tone} />
      </Row>
      <Row gap="sm" top>
        <PictureTile name={picture} tone="amber" size={32} round />
        <Text variant="small" ink="muted">{`„${partnerLine}“`}</Text>
      </Row>
      {chosen && !isGood && (
        <>
          <LearnerBubble text={chosen.text} mark={chosen.mark} />
          <MarkedText>{chosen.tip}</MarkedText>
        </>
      )}
      <ModelReply sentence={best} overline={isGood ? 'Ihre Antwort' : advice} recording={recording} />
    </Card>
  );
}
