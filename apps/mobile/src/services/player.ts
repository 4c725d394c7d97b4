import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createStore, type StoreApi } from 'zustand';

const LOAD_TIMEOUT_MS = 5000;

export type PlaybackEnd = 'finished' | 'stopped' | 'failed';

export interface Sound {
  uri: string;
  rate: number;
  /** Id of the control that started the playback. */
  owner: string;
}

export interface Player {
  nowPlaying: StoreApi<Sound | null>;
  /** Stops the current playback first. Resolves when `sound` has ended. */
  play(sound: Sound): Promise<PlaybackEnd>;
  stop(): void;
  /** iOS lowers the playback volume while recording is allowed, so allow it only for the duration of a recording. */
  setRecordingAllowed(isAllowed: boolean): Promise<void>;
}

interface Playback {
  rate: number;
  hasStarted: boolean;
  loadTimer: ReturnType<typeof setTimeout>;
  resolve(reason: PlaybackEnd): void;
}

/** Reuses one native player for every sound, because Android stops playing after about 40 instances. */
export function createPlayer(): Player {
  const nowPlaying = createStore<Sound | null>(() => null);
  let nativePlayer: AudioPlayer | undefined;
  let playback: Playback | undefined;
  let allowsRecording = false;

  function applyAudioMode(): Promise<void> {
    // With `duckOthers`, an interruption halves the player's volume and does not always restore it.
    return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix', allowsRecording });
  }

  function getNativePlayer(): AudioPlayer {
    if (!nativePlayer) {
      void applyAudioMode();
      // By default iOS deactivates the audio session 100 ms after a pause, even if a recording has just started.
      nativePlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
      nativePlayer.addListener('playbackStatusUpdate', handleStatusUpdate);
    }
    return nativePlayer;
  }

  function handleStatusUpdate({ error, didJustFinish, playing }: AudioStatus): void {
    if (!playback) {
      // expo-audio resumes an interrupted sound even if it was stopped during the interruption.
      if (playing) getNativePlayer().pause();
    } else if (error) {
      endPlayback('failed');
    } else if (didJustFinish) {
      // Until this playback has started, the event belongs to the previous sound.
      if (playback.hasStarted) endPlayback('finished');
    } else if (!playback.hasStarted && getNativePlayer().isLoaded) {
      startPlayback(playback);
    }
  }

  function startPlayback(loadedPlayback: Playback): void {
    loadedPlayback.hasStarted = true;
    clearTimeout(loadedPlayback.loadTimer);
    getNativePlayer().setPlaybackRate(loadedPlayback.rate, 'high');
    try {
      getNativePlayer().play();
    } catch {
      // iOS throws during a phone call. 'failed' would make the caller delete a valid file.
      endPlayback('stopped');
    }
  }

  function endPlayback(reason: PlaybackEnd): void {
    if (!playback) return;
    const { loadTimer, resolve } = playback;
    playback = undefined;
    clearTimeout(loadTimer);
    getNativePlayer().pause();
    nowPlaying.setState(null, true);
    resolve(reason);
  }

  function playSound(sound: Sound): Promise<PlaybackEnd> {
    endPlayback('stopped');
    return new Promise((resolve) => {
      const loadTimer = setTimeout(() => endPlayback('failed'), LOAD_TIMEOUT_MS);
      playback = { rate: sound.rate, hasStarted: false, loadTimer, resolve };
      getNativePlayer().replace({ uri: sound.uri });
      nowPlaying.setState(sound, true);
    });
  }

  return {
    nowPlaying,
    play: playSound,
    stop: () => endPlayback('stopped'),
    setRecordingAllowed(isAllowed) {
      allowsRecording = isAllowed;
      return applyAudioMode();
    },
  };
}
