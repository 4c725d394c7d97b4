import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createStore, type StoreApi } from 'zustand';

const LOAD_TIMEOUT_MS = 5000;

export type PlaybackEnd = 'finished' | 'stopped' | 'failed';

export interface Sound {
  uri: string;
  rate: number;
  /** Names the control that started it. */
  owner: string;
}

export interface Player {
  nowPlaying: StoreApi<Sound | null>;
  /** Stops whatever is playing first. Resolves when this sound has ended. */
  play(sound: Sound): Promise<PlaybackEnd>;
  stop(): void;
}

/** While recording is allowed, an iPhone plays more quietly, so it is allowed only during a take. */
export function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers', allowsRecording });
}

/** One native player serves every sound, because Android stops playing after some forty. */
export function createPlayer(): Player {
  const nowPlaying = createStore<Sound | null>(() => null);
  let native: AudioPlayer | undefined;
  let endCurrent: ((end: PlaybackEnd) => void) | undefined;

  const stop = (): void => endCurrent?.('stopped');

  const play = (sound: Sound): Promise<PlaybackEnd> =>
    new Promise((resolve) => {
      stop();
      if (!native) void setAudioMode(false);
      const player = (native ??= createAudioPlayer());
      let hasStarted = false;

      const end = (reason: PlaybackEnd): void => {
        endCurrent = undefined;
        clearTimeout(loadTimer);
        subscription.remove();
        player.pause();
        nowPlaying.setState(null, true);
        resolve(reason);
      };
      const onStatus = ({ error, isLoaded, didJustFinish }: AudioStatus): void => {
        if (error) return end('failed');
        // Before the start, a finish can only be the last word of the previous sound.
        if (didJustFinish) return hasStarted ? end('finished') : undefined;
        if (hasStarted || !isLoaded) return;
        hasStarted = true;
        clearTimeout(loadTimer);
        player.setPlaybackRate(sound.rate, 'high');
        player.play();
      };

      const loadTimer = setTimeout(() => end('failed'), LOAD_TIMEOUT_MS);
      const subscription = player.addListener('playbackStatusUpdate', onStatus);
      endCurrent = end;
      player.replace({ uri: sound.uri });
      nowPlaying.setState(sound, true);
    });

  return { nowPlaying, play, stop };
}
