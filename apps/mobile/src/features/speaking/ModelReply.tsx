import { useState, type ReactElement } from 'react';
import { Button, type ButtonKind } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PlayButton } from '../audio/PlayButton';
import { OwnRecording } from './OwnRecording';
import { RepeatAfterPanel, type Sentence } from './RepeatAfter';

export function RepeatAfterButton({
  sentence,
  kind,
}: {
  sentence: Sentence;
  kind: ButtonKind;
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind={kind} icon="mic" label="Nachsprechen" onPress={() => setOpen(true)} />
      {isOpen && <RepeatAfterPanel sentence={sentence} onClose={() => setOpen(false)} />}
    </>
  );
}

interface Props {
  sentence: Sentence;
  overline: string;
  /** What the learner said aloud at this turn. */
  recording?: string;
  /** For a place that has its own button for it. */
  withoutRepeat?: boolean;
}

/** A good reply, to hear and to say. */
export function ModelReply({ sentence, overline, recording, withoutRepeat }: Props): ReactElement {
  return (
    <Card tone="brand">
      <Stack gap="xs">
        <Row>
          <Stack grow gap="none">
            <Text variant="overline" ink="brand">
              {overline}
            </Text>
            <Text variant="strong">{sentence.text}</Text>
          </Stack>
          <PlayButton audioKey={sentence.audioKey} onTint />
        </Row>
        {recording !== undefined && <OwnRecording uri={recording} />}
        {!withoutRepeat && <RepeatAfterButton sentence={sentence} kind="quiet" />}
      </Stack>
    </Card>
  );
}
