import { describe, expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { audioDevice } from '../../../test/native/expo-audio';
import { createPlayer } from '../../services/player';
import { ServicesContext } from '../../services/services';
import { useRecorder } from './use-recorder';

const MICROPHONE_RELEASED = { isRecording: false, mode: { allowsRecording: false } };
const SOUND = { uri: 'a.mp3', rate: 1, owner: 'button' };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderRecorder() {
  const recordedUris = [];
  const player = createPlayer();
  const files = { removeRecording: (uri) => audioDevice.recordingUris.delete(uri) };
  const { result, unmount } = renderHook(() => useRecorder((uri) => recordedUris.push(uri)), {
    wrapper: ({ children }) => <ServicesContext value={{ player, files }}>{children}</ServicesContext>,
  });
  const startRecording = () => act(() => result.current.start());
  const stopRecording = () => act(() => result.current.stop());
  return { recordedUris, player, result, unmount, startRecording, stopRecording };
}

test('writes each recording to its own file', async () => {
  const { startRecording, stopRecording, recordedUris } = renderRecorder();
  await startRecording();
  await stopRecording();
  await startRecording();
  await stopRecording();
  expect(new Set(recordedUris).size).toBe(2);
});

test('releases the microphone on stop', async () => {
  const { startRecording, stopRecording } = renderRecorder();
  await startRecording();
  await stopRecording();
  expect(audioDevice).toMatchObject(MICROPHONE_RELEASED);
});

test('stops after 60 seconds', async () => {
  const { startRecording, recordedUris } = renderRecorder();
  await startRecording();
  await advanceTime(59_999);
  expect(recordedUris).toHaveLength(0);
  await advanceTime(1);
  expect(recordedUris).toHaveLength(1);
});

test('keeps recording after it has stopped a playing sound', async () => {
  const { startRecording, player } = renderRecorder();
  const playback = player.play(SOUND);
  await advanceTime(100);
  await startRecording();
  await advanceTime(1000);
  expect(await playback).toBe('stopped');
  expect(audioDevice.isRecording).toBe(true);
});

describe('with the permission denied', () => {
  test('reports "denied" without recording', async () => {
    const { startRecording, result } = renderRecorder();
    audioDevice.requestPermission = async () => false;
    await startRecording();
    expect(result.current.status).toBe('denied');
    expect(audioDevice.recordingUris.size).toBe(0);
  });

  test('records once the permission is granted', async () => {
    const { startRecording, result } = renderRecorder();
    audioDevice.requestPermission = async () => false;
    await startRecording();
    audioDevice.requestPermission = async () => true;
    await startRecording();
    expect(result.current.status).toBe('recording');
  });
});

describe('during a phone call', () => {
  async function startDuringPhoneCall() {
    const recorder = renderRecorder();
    audioDevice.isInPhoneCall = true;
    await recorder.startRecording();
    return recorder;
  }

  test('reports "failed"', async () => {
    const { result } = await startDuringPhoneCall();
    expect(result.current.status).toBe('failed');
  });

  test('restores the playback audio mode', async () => {
    await startDuringPhoneCall();
    expect(audioDevice).toMatchObject(MICROPHONE_RELEASED);
  });

  test('records once the call has ended', async () => {
    const { startRecording, result } = await startDuringPhoneCall();
    audioDevice.isInPhoneCall = false;
    await startRecording();
    expect(result.current.status).toBe('recording');
  });
});

describe('on unmount', () => {
  test('discards the running recording', async () => {
    const { startRecording, unmount, recordedUris } = renderRecorder();
    await startRecording();
    unmount();
    await advanceTime(0);
    expect(recordedUris).toEqual([]);
    expect(audioDevice.recordingUris.size).toBe(0);
  });

  test('releases the microphone', async () => {
    const { startRecording, unmount } = renderRecorder();
    await startRecording();
    unmount();
    await advanceTime(0);
    expect(audioDevice).toMatchObject(MICROPHONE_RELEASED);
  });

  test('cancels a start that is waiting for the permission', async () => {
    const { result, unmount } = renderRecorder();
    audioDevice.requestPermission = () => new Promise((resolve) => setTimeout(resolve, 1000, true));
    act(() => void result.current.start());
    unmount();
    await advanceTime(1000);
    expect(audioDevice.isRecording).toBe(false);
    expect(audioDevice.mode).toEqual({});
  });
});
