import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { setAudioMode } from '../../services/player';
import { useServices } from '../../services/services';
import { MAX_SPEAKING_MS } from '../rounds/round-session';

const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

export type RecorderStatus = 'idle' | 'starting' | 'recording' | 'refused' | 'failed';

export interface Recorder {
  status: RecorderStatus;
  /** Asks for the microphone at first use. Neither this nor `stop` rejects. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function useRecorder(onRecorded: (uri: string) => void): Recorder {
  const { player, files } = useServices();
  const recorder = useAudioRecorder(SPEECH);
  const [status, setStatus] = useState<RecorderStatus>('idle');
  // Set from the tap on, and cleared when the take is called off, also while the system still asks for permission.
  const take = useRef<{ isRunning: boolean } | null>(null);

  async function start(): Promise<void> {
    if (take.current) return;
    const own = { isRunning: false };
    take.current = own;
    setStatus('starting');
    player.stop();
    try {
      const { granted } = await requestRecordingPermissionsAsync();
      if (take.current !== own) return;
      if (!granted) {
        take.current = null;
        return setStatus('refused');
      }
      await setAudioMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
      own.isRunning = true;
      if (take.current === own) setStatus('recording');
      else await finish(files.removeRecording);
    } catch {
      take.current = null;
      setStatus('failed');
    }
  }

  async function finish(deliver: (uri: string) => void): Promise<void> {
    try {
      await recorder.stop();
      if (recorder.uri) deliver(recorder.uri);
    } finally {
      await setAudioMode(false);
    }
  }

  async function end(deliver: (uri: string) => void): Promise<void> {
    const ended = take.current;
    if (!ended) return;
    take.current = null;
    setStatus('idle');
    if (ended.isRunning) await finish(deliver).catch(() => setStatus('failed'));
  }

  const onLimit = useEffectEvent(() => void end(onRecorded));
  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(onLimit, MAX_SPEAKING_MS);
    return () => clearTimeout(timer);
  }, [status]);

  // A layout effect ends before expo-audio releases the recorder.
  const onLeave = useEffectEvent(() => {
    const uri = take.current?.isRunning ? recorder.uri : null;
    void end(files.removeRecording).then(() => uri && files.removeRecording(uri));
  });
  useLayoutEffect(() => () => onLeave(), []);

  return { status, start, stop: () => end(onRecorded) };
}
