import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { MAX_SPEAKING_MS } from '../rounds/round-session';
import type { Run } from '../rounds/use-run';
import { MicrophoneNote } from './MicrophoneNote';
import { RecordButton } from './RecordButton';
import { useRecorder } from './use-recorder';

interface Props {
  run: Run;
  onRecorded: (uri: string) => void;
  onSpoken: () => void;
}

/** Stands in for the choices until the learner has answered aloud, with or without a microphone. */
export function SpeakFirst({
  run: { speakingSince, setSpeaking },
  onRecorded,
  onSpoken,
}: Props): ReactElement {
  const recorder = useRecorder(onRecorded);
  const isLive = speakingSince !== null && recorder.status !== 'starting';

  function begin(): void {
    setSpeaking(true);
    void recorder.start();
  }
  const finish = (): void => void recorder.stop().then(onSpoken);

  const onLimit = useEffectEvent(finish);
  useEffect(() => {
    if (!speakingSince) return;
    const timer = setTimeout(onLimit, MAX_SPEAKING_MS);
    return () => clearTimeout(timer);
  }, [speakingSince]);
  useEffect(() => () => setSpeaking(false), [setSpeaking]);

  return (
    <Card>
      <Text variant="strong" centered>
        Antworten Sie zuerst laut mit Ihren eigenen Worten.
      </Text>
      <RecordButton
        label={isLive ? 'Fertig gesprochen' : 'Jetzt sprechen'}
        isLive={isLive}
        onPress={isLive ? finish : begin}
      />
      <MicrophoneNote status={recorder.status} />
    </Card>
  );
}
