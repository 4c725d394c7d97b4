import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { audioDirOf, clipFileOf } from '@stationsklar/server/modules/speech/clips';
import { contentDir } from './course';

interface Playback {
  uri: string;
  contentBase64: string;
  rate: number;
  isRecording: boolean;
}

/** Runs in the page. Reports a playback on the `playing` event, that is, after successful decoding. */
function instrumentAudio() {
  const blobsByUri = new Map();
  globalThis.blobsByUri = blobsByUri;
  const { createObjectURL, revokeObjectURL } = URL;
  URL.revokeObjectURL = (uri) => {
    blobsByUri.delete(uri);
    revokeObjectURL(uri);
  };
  URL.createObjectURL = (blob) => {
    const uri = createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
  };

  function handlePlaying({ target: { src: uri, playbackRate: rate } }) {
    const blob = blobsByUri.get(uri);
    if (!blob) return;
    const reader = new FileReader();
    reader.onload = () =>
      globalThis.reportPlayback({
        uri,
        rate,
        contentBase64: String(reader.result).split('base64,')[1],
        isRecording: blob.type.includes('webm'),
      });
    reader.readAsDataURL(blob);
  }
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener('playing', handlePlaying, { once: true });
    return play.call(this);
  };
}

export type AudioSpy = Awaited<ReturnType<typeof installAudioSpy>>;

/** Logs the page's playbacks and identifies course clips by their content. */
export async function installAudioSpy(page: Page) {
  const playbacks: Playback[] = [];
  await page.exposeFunction('reportPlayback', (playback) => playbacks.push(playback));
  await page.addInitScript(instrumentAudio);

  function getPlaybackRates(audioKey: string) {
    const clipBase64 = readFileSync(join(audioDirOf(contentDir), clipFileOf(audioKey)), 'base64');
    return playbacks.filter(({ contentBase64 }) => contentBase64 === clipBase64).map(({ rate }) => rate);
  }

  return {
    playbacks,
    getRecordingPlaybacks: () => playbacks.filter(({ isRecording }) => isRecording),
    isSourceStored: ({ uri }: Playback) => page.evaluate((key) => globalThis.blobsByUri.has(key), uri),
    /** Waits until the clip `audioKey` has been played exactly once for each of `expectedRates`, in order. */
    expectPlayed: (audioKey: string, expectedRates = [1]) =>
      expect
        .poll(() => getPlaybackRates(audioKey), `playback rates of clip ${audioKey}`)
        .toEqual(expectedRates),
  };
}
