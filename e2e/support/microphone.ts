import type { Page } from '@playwright/test';

export type Microphone = Awaited<ReturnType<typeof setUpMicrophone>>;

/** Observes and controls Chromium's fake microphone, which emits a tone while a stream is open. */
export async function setUpMicrophone(page: Page) {
  await page.addInitScript(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function (...args) {
      globalThis.lastRecorder = this;
      return start.apply(this, args);
    };
  });

  return {
    /** Waits until the active recorder has received 500 ms of audio. */
    waitForInput: () =>
      page.waitForFunction(() => {
        const { state, stream } = globalThis.lastRecorder ?? {};
        return state === 'recording' && stream.getAudioTracks()[0].stats.deliveredFramesDuration > 500;
      }),
    isStreamActive: () => page.evaluate(() => globalThis.lastRecorder.stream.active),
    /** Chromium's fake prompt always grants access, so this overrides the page's API. Call it before `launch`. */
    denyPermission: () =>
      page.addInitScript(() => {
        navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
        navigator.mediaDevices.getUserMedia = () =>
          Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
      }),
  };
}
