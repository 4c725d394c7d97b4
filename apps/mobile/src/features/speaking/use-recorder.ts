import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '../../services/services';
import { MAX_SPEAKING_MS } from '../rounds/round-session';

const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

export type RecorderStatus = 'idle' | 'starting' | 'recording' | 'denied' | 'failed';

export interface Recorder {
  status: RecorderStatus;
  /** Requests the microphone permission on first use. Neither `start` nor `stop` rejects. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

type RecordingHandler = (uri: string) => void;

export function useRecorder(onRecorded: RecordingHandler): Recorder {
  const { player, files } = useServices();
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<RecorderStatus>('idle');
  // Set before the permission request, so that a recording can be cancelled while the request is pending.
  const activeSession = useRef<{ isPrepared: boolean } | null>(null);

  async function startSession(): Promise<void> {
    if (activeSession.current) return;
    const session = { isPrepared: false };
    activeSession.current = session;
    setStatus('starting');
    player.stop();
    try {
      const { granted } = await requestRecordingPermissionsAsync();
      if (activeSession.current !== session) return;
      if (!granted) {
        activeSession.current = null;
        return setStatus('denied');
      }
      await player.setRecordingAllowed(true);
      // Without the options argument, iOS overwrites the file of the previous recording.
      await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
      session.isPrepared = true;
      nativeRecorder.record();
      if (activeSession.current === session) setStatus('recording');
      else await stopNativeRecorder(files.removeRecording);
    } catch {
      activeSession.current = null;
      setStatus('failed');
      // On Android a prepared recorder rejects every further `prepareToRecordAsync` until it is stopped.
      const cleanup = session.isPrepared
        ? stopNativeRecorder(files.removeRecording)
        : player.setRecordingAllowed(false);
      await cleanup.catch(() => undefined);
    }
  }

  async function stopNativeRecorder(handleRecording: RecordingHandler): Promise<void> {
    try {
      await nativeRecorder.stop();
      if (nativeRecorder.uri) handleRecording(nativeRecorder.uri);
    } finally {
      await player.setRecordingAllowed(false);
    }
  }

  async function endSession(handleRecording: RecordingHandler): Promise<void> {
    const session = activeSession.current;
    if (!session) return;
    activeSession.current = null;
    setStatus('idle');
    if (session.isPrepared) await stopNativeRecorder(handleRecording).catch(() => setStatus('failed'));
  }

  const handleTimeout = useEffectEvent(() => void endSession(onRecorded));
  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(handleTimeout, MAX_SPEAKING_MS);
    return () => clearTimeout(timer);
  }, [status]);

  // A layout effect is cleaned up before expo-audio releases the recorder, so `uri` is still readable.
  const handleUnmount = useEffectEvent(() => {
    const uri = activeSession.current?.isPrepared ? nativeRecorder.uri : null;
    void endSession(files.removeRecording).then(() => uri && files.removeRecording(uri));
  });
  useLayoutEffect(() => () => handleUnmount(), []);

  return { status, start: startSession, stop: () => endSession(onRecorded) };
}
