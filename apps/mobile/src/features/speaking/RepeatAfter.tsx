import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Panel } from '../../components/Panel';
import { Spacer } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useClip, useSound } from '../audio/use-sound';
import { MicrophoneNote } from './MicrophoneNote';
import { OwnRecording } from './OwnRecording';
import { RecordButton } from './RecordButton';
import { useRecorder } from './use-recorder';
import { useRecordings } from './use-recordings';

export interface Sentence {
  text: string;
  audioKey: string | null;
}

/** Hear a sentence, say it, and hear both in turn. */
export function RepeatAfter({ sentence: { text, audioKey } }: { sentence: Sentence }): ReactElement {
  const model = useClip(audioKey, 'preferred');
  const recordings = useRecordings();
  const { status, start, stop } = useRecorder((recorded) => recordings.keep(text, recorded));
  const uri = recordings.uris[text];
  const own = useSound(uri);
  const isLive = status === 'recording';
  const isMuted = model.isUnavailable || isLive;

  async function compare(): Promise<void> {
    if ((await model.play()) === 'finished') await own.play();
  }

  return (
    <>
      <Card tone="brand">
        <Text variant="subheading">{text}</Text>
        <Columns minWidth={120}>
          <Button
            kind="secondary"
            icon="volume-high"
            label="Normal"
            disabled={isMuted}
            onPress={() => void model.play('normal')}
          />
          <Button
            kind="secondary"
            icon="hourglass-outline"
            label="Langsam"
            disabled={isMuted}
            onPress={() => void model.play('slow')}
          />
        </Columns>
        {uri !== undefined && !isLive && (
          <>
            <OwnRecording uri={uri} />
            <Button
              kind="secondary"
              icon="repeat"
              label="Beide nacheinander"
              disabled={isMuted}
              onPress={() => void compare()}
            />
          </>
        )}
      </Card>
      <Spacer />
      <RecordButton
        label={isLive ? 'Aufnahme beenden' : 'Aufnehmen'}
        isLive={isLive}
        onPress={() => void (isLive ? stop() : start())}
      />
      <MicrophoneNote status={status} />
    </>
  );
}

export function RepeatAfterPanel({
  sentence,
  onClose,
}: {
  sentence: Sentence;
  onClose: () => void;
}): ReactElement {
  return (
    <Panel title="Nachsprechen" onClose={onClose}>
      <RepeatAfter sentence={sentence} />
    </Panel>
  );
}
