// Mock of expo-audio. The platform differences follow the library's Swift and Kotlin sources.
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const SESSION_DEACTIVATION_DELAY_MS = 100;
export const LOAD_DURATION_MS = 20;
const CLIP_DURATION_MS = 1000;
export const CORRUPT_URI = 'corrupt.mp3';
export const STALLED_URI = 'stalled.mp3';

function createInitialState() {
  return {
    mode: {},
    players: [],
    playbacks: [] as { uri: string; rate: number }[],
    recordingUris: new Set<string>(),
    isRecording: false,
    isInPhoneCall: false,
    requestPermission: async () => true,
  };
}

export const audioDevice = createInitialState();
export const resetAudioDevice = () => Object.assign(audioDevice, createInitialState());

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

export async function requestRecordingPermissionsAsync() {
  return { granted: await audioDevice.requestPermission() };
}

export async function setAudioModeAsync(mode) {
  audioDevice.mode = mode;
  if (IS_IOS && !mode.allowsRecording) audioDevice.isRecording = false;
}

export function createAudioPlayer(_source, { keepAudioSessionActive = false } = {}) {
  const listeners = new Set<(status) => void>();
  const sound = { uri: '', rate: 1 };
  let loadTimer;
  let finishTimer;

  // A native event is a snapshot that reaches JavaScript asynchronously.
  function emitStatus(overrides = {}) {
    const { isLoaded, playing } = player;
    const status = { isLoaded, playing, didJustFinish: false, error: null, ...overrides };
    setTimeout(() => listeners.forEach((listener) => listener(status)));
  }

  function finishLoading() {
    player.isLoaded = sound.uri !== CORRUPT_URI;
    emitStatus(player.isLoaded ? {} : { error: 'Source error' });
  }

  function finishPlayback() {
    player.playing = false;
    emitStatus({ didJustFinish: true });
  }

  const player = {
    isLoaded: false,
    playing: false,
    addListener(_eventName, listener) {
      listeners.add(listener);
    },
    replace({ uri }) {
      clearTimeout(loadTimer);
      sound.uri = uri;
      player.isLoaded = false;
      if (uri !== STALLED_URI) loadTimer = setTimeout(finishLoading, LOAD_DURATION_MS);
    },
    setPlaybackRate(rate) {
      sound.rate = rate;
    },
    play() {
      if (IS_IOS && audioDevice.isInPhoneCall) throw new Error('Session activation failed');
      player.playing = true;
      audioDevice.playbacks.push({ ...sound });
      emitStatus();
      finishTimer = setTimeout(finishPlayback, CLIP_DURATION_MS);
    },
    pause() {
      clearTimeout(finishTimer);
      player.playing = false;
      emitStatus();
      if (IS_IOS && !keepAudioSessionActive) {
        setTimeout(() => (audioDevice.isRecording = false), SESSION_DEACTIVATION_DELAY_MS);
      }
    },
  };
  audioDevice.players.push(player);
  return player;
}

let recordingCount = 0;

function createRecordingUri() {
  recordingCount += 1;
  return `file:///cache/recording-${recordingCount}.m4a`;
}

function createIosRecorder() {
  const recorder = {
    uri: createRecordingUri(),
    async prepareToRecordAsync(options) {
      if (audioDevice.isInPhoneCall) throw new Error('Failed to configure audio session');
      if (options) recorder.uri = createRecordingUri();
      audioDevice.recordingUris.add(recorder.uri);
    },
    record() {
      if (!audioDevice.mode.allowsRecording) throw new Error('allowsRecording is false');
      audioDevice.isRecording = true;
    },
    async stop() {
      audioDevice.isRecording = false;
    },
  };
  return recorder;
}

function createAndroidRecorder() {
  let isPrepared = false;
  const recorder = {
    uri: '',
    async prepareToRecordAsync() {
      if (isPrepared) throw new Error('AudioRecorder is already prepared');
      isPrepared = true;
      recorder.uri = createRecordingUri();
      audioDevice.recordingUris.add(recorder.uri);
    },
    record() {
      if (audioDevice.isInPhoneCall) throw new Error('MediaRecorder.start failed');
      audioDevice.isRecording = true;
    },
    async stop() {
      isPrepared = false;
      audioDevice.isRecording = false;
    },
  };
  return recorder;
}

/** Like a released native shared object, the recorder throws on any access after its component unmounts. */
export function useAudioRecorder() {
  const createRecorder = IS_IOS ? createIosRecorder : createAndroidRecorder;
  const [{ proxy, revoke }] = useState(() => Proxy.revocable(createRecorder(), {}));
  useEffect(() => revoke, [revoke]);
  return proxy;
}
