import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { audioDevice } from '../../../test/native/expo-audio';
import {
  expectPlayback,
  launchSignedInApp,
  openActivity,
  pressButton,
  pressControl,
} from '../../../test/rendered-app';

beforeEach(async () => {
  await launchSignedInApp();
  await openActivity('Die Begrüßung');
});

test("plays the partner's line", async () => {
  await pressButton('Gespräch starten');
  await expectPlayback('/free.talk.1.line.mp3');
});

test('shows the tip and the better reply after an unclear reply', async () => {
  await pressButton('Gespräch starten');
  await pressButton('Unklare Antwort 1');
  expect(await screen.findByText('Tipp zu Unklare Antwort 1')).toBeOnTheScreen();
  expect(screen.getByText('Gute Antwort 1')).toBeOnTheScreen();
});

test('ends on a summary that counts the best replies', async () => {
  await pressButton('Gespräch starten');
  await pressButton('Unklare Antwort 1');
  await pressButton('Weiter');
  await pressButton('Gute Antwort 2');
  await pressButton('Weiter');
  expect(
    await screen.findByText('In 1 von 2 Schritten haben Sie die beste Antwort gefunden.'),
  ).toBeOnTheScreen();
});

describe('with "Erst sprechen" enabled', () => {
  beforeEach(async () => {
    await pressControl('switch', 'Erst sprechen');
    await pressButton('Gespräch starten');
    await pressButton('Jetzt sprechen');
  });

  test('hides the replies while recording', () => {
    expect(audioDevice.isRecording).toBe(true);
    expect(screen.queryByText('Gute Antwort 1')).toBeNull();
  });

  test('plays the recording back', async () => {
    await pressButton('Fertig gesprochen');
    await pressButton('Gute Antwort 1');
    await pressButton('Ihre Aufnahme anhören');
    const [recordingUri] = audioDevice.recordingUris;
    await expectPlayback(recordingUri);
  });
});
