import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { audioDevice, CORRUPT_URI, LOAD_DURATION_MS, STALLED_URI } from '../../test/native/expo-audio';
import { createPlayer } from './player';

const createSound = (uri, rate = 1) => ({ uri, rate, owner: 'button' });
const waitForLoad = () => jest.advanceTimersByTimeAsync(2 * LOAD_DURATION_MS);

async function waitForEnd(playback) {
  await jest.runAllTimersAsync();
  return playback;
}

test('plays a sound at its rate', async () => {
  await waitForEnd(createPlayer().play(createSound('a.mp3', 0.85)));
  expect(audioDevice.playbacks).toEqual([{ uri: 'a.mp3', rate: 0.85 }]);
});

test('reuses one native player', async () => {
  const player = createPlayer();
  await waitForEnd(player.play(createSound('a.mp3')));
  await waitForEnd(player.play(createSound('a.mp3')));
  expect(audioDevice.playbacks).toHaveLength(2);
  expect(audioDevice.players).toHaveLength(1);
});

test('enables playback in silent mode', async () => {
  await waitForEnd(createPlayer().play(createSound('a.mp3')));
  expect(audioDevice.mode).toEqual({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'doNotMix',
  });
});

test('keeps recording allowed when the first sound plays', async () => {
  const player = createPlayer();
  await player.setRecordingAllowed(true);
  await waitForEnd(player.play(createSound('a.mp3')));
  expect(audioDevice.mode.allowsRecording).toBe(true);
});

test('exposes the sound in nowPlaying until it ends', async () => {
  const player = createPlayer();
  const playback = player.play(createSound('a.mp3'));
  expect(player.nowPlaying.getState()).toEqual(createSound('a.mp3'));
  await waitForEnd(playback);
  expect(player.nowPlaying.getState()).toBeNull();
});

test('stops the current sound when another one starts', async () => {
  const player = createPlayer();
  const firstPlayback = player.play(createSound('a.mp3'));
  await waitForLoad();
  void player.play(createSound('b.mp3'));
  expect(await firstPlayback).toBe('stopped');
});

test.each([
  ['b.mp3', 'finished'],
  [CORRUPT_URI, 'failed'],
  [STALLED_URI, 'failed'],
])('ends %s as "%s" despite stale events of the previous sound', async (uri, expectedEnd) => {
  const player = createPlayer();
  void player.play(createSound('a.mp3'));
  await waitForLoad();
  expect(await waitForEnd(player.play(createSound(uri)))).toBe(expectedEnd);
});

test('does not start a sound that was stopped while loading', async () => {
  const player = createPlayer();
  const playback = player.play(createSound('a.mp3'));
  player.stop();
  await waitForEnd(playback);
  expect(audioDevice.playbacks).toEqual([]);
});

test('pauses a stopped sound that the native player resumes after an interruption', async () => {
  const player = createPlayer();
  void player.play(createSound('a.mp3'));
  await waitForLoad();
  player.stop();
  const [nativePlayer] = audioDevice.players;
  nativePlayer.play();
  await jest.advanceTimersByTimeAsync(1);
  expect(nativePlayer.playing).toBe(false);
});

test('does not report a failure during a phone call', async () => {
  audioDevice.isInPhoneCall = true;
  const end = await waitForEnd(createPlayer().play(createSound('a.mp3')));
  expect(end).toBe(Platform.OS === 'ios' ? 'stopped' : 'finished');
});
