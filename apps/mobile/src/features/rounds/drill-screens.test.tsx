import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { resetAudioDevice } from '../../../test/native/expo-audio';
import { expectPlayback, launchSignedInApp, openActivity, pressButton } from '../../../test/rendered-app';

describe('collocations, after a wrong verb', () => {
  beforeEach(async () => {
    await launchSignedInApp();
    await openActivity('Nomen und Verb');
    await pressButton('legen');
  });

  test('mark the verb as wrong', () => {
    expect(screen.getByLabelText('legen: Nicht ganz')).toBeOnTheScreen();
  });

  test('show the correct phrase', async () => {
    expect(await screen.findByText('den Blutdruck messen')).toBeOnTheScreen();
  });

  test('play the correct phrase', async () => {
    await expectPlayback('/free.verb.1.phrase.mp3');
  });

  test('repeat the item before the summary', async () => {
    await pressButton('Weiter');
    await pressButton('messen');
    await pressButton('Weiter');
    expect(await screen.findByText('0 von 1 gleich beim ersten Versuch richtig.')).toBeOnTheScreen();
  });
});

test('the register switch shows the key terms after an answer', async () => {
  await launchSignedInApp();
  await openActivity('Fachsprache und Alltagssprache');
  await pressButton('Sie klagt über Nausea.');
  expect(await screen.findByText('Nausea')).toBeOnTheScreen();
});

describe('flashcards', () => {
  async function resumeOfflineAtSecondCard() {
    const { server, restartApp } = await launchSignedInApp();
    await openActivity('Karteikarten');
    await pressButton('Umdrehen');
    await pressButton('Gut');
    await screen.findByText('Ödem');
    server.isReachable = false;
    await restartApp();
    resetAudioDevice();
    await pressButton('Weiterlernen');
  }

  test('show the definition when flipped', async () => {
    await launchSignedInApp();
    await openActivity('Karteikarten');
    await pressButton('Umdrehen');
    expect(await screen.findByText('Erklärung zu Dyspnoe')).toBeOnTheScreen();
  });

  test('resume at the same card after an offline restart', async () => {
    await resumeOfflineAtSecondCard();
    expect(await screen.findByText('2/2')).toBeOnTheScreen();
  });

  test('play a cached clip offline', async () => {
    await resumeOfflineAtSecondCard();
    await screen.findByText('2/2');
    await expectPlayback('/free.card.2.term.mp3');
  });
});
