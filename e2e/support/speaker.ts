import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { contentDir } from './course';

interface Playback {
  uri: string;
  /** The sound's bytes. */
  base64: string;
  rate: number;
  isRecording: boolean;
}

/** Runs in the page. It reports a sound only once the browser has decoded it and is playing it. */
function reportPlaybacks() {
  const blobs = new Map();
  const { createObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const uri = createObjectURL(blob);
    blobs.set(uri, blob);
    return uri;
  };

  function report({ target: { src: uri, playbackRate: rate } }) {
    const blob = blobs.get(uri);
    if (!blob) return;
    const reader = new FileReader();
    reader.onload = () =>
      globalThis.notePlayback({
        uri,
        rate,
        base64: String(reader.result).split('base64,')[1],
        isRecording: blob.type.includes('webm'),
      });
    reader.readAsDataURL(blob);
  }
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener('playing', report, { once: true });
    return play.call(this);
  };
}

export type Speaker = Awaited<ReturnType<typeof listenTo>>;

/** Hears what the page really plays, and tells the clips apart by their bytes. */
export async function listenTo(page: Page) {
  const played: Playback[] = [];
  await page.exposeFunction('notePlayback', (playback) => played.push(playback));
  await page.addInitScript(reportPlaybacks);

  function playsOf(audioKey: string) {
    const clip = readFileSync(join(contentDir, 'audio', `${audioKey}.mp3`), 'base64');
    return played.filter(({ base64 }) => base64 === clip);
  }

  return {
    played,
    playsOf,
    recordings: () => played.filter(({ isRecording }) => isRecording),
    /** Waits until the clip has been played just so often, at these speeds. */
    expectPlayed: (audioKey: string, rates = [1]) =>
      expect.poll(() => playsOf(audioKey).map(({ rate }) => rate), `the plays of ${audioKey}`).toEqual(rates),
  };
}
