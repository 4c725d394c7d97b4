import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  launchApp,
  launchSignedInApp,
  openActivity,
  openTab,
  pressButton,
  startSimulation,
} from '../test/rendered-app';
import * as standingModule from './features/progress/standing';
import * as rootModule from './navigation/Root';

test.each([
  ['Üben', 'Sprechen'],
  ['Üben', 'Wörterbuch'],
  ['Üben', 'Gespräche'],
  ['Prüfung', 'So läuft die echte Prüfung'],
  ['Profil', 'Offline lernen'],
  ['Profil', 'Über Stationsklar'],
])('the tab "%s" opens the screen "%s"', async (tabName, screenTitle) => {
  await launchSignedInApp();
  await openTab(tabName);
  await pressButton(screenTitle);
  expect(await screen.findByRole('heading', { name: screenTitle })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('returns from another tab to Home', async () => {
      await launchSignedInApp();
      await openTab('Profil');
      await pressBackButton();
      expect(screen.getByRole('tab', { name: 'Start' })).toBeSelected();
    });

    test('closes the paywall', async () => {
      await launchSignedInApp();
      await pressButton('Der Nachtdienst');
      await screen.findByText('Stationsklar Premium');
      await pressBackButton();
      expect(screen.queryByText('Stationsklar Premium')).toBeNull();
    });

    test('asks for confirmation during a simulation', async () => {
      await launchSignedInApp({ hasPremium: true });
      await startSimulation();
      await pressBackButton();
      expect(await screen.findByText(/Die Zeit läuft weiter/)).toBeOnTheScreen();
    });
  });
}

describe('a render error', () => {
  let throwingSpy;

  function injectRenderError(module, functionName) {
    throwingSpy = jest.spyOn(module, functionName).mockImplementation(() => {
      throw new Error('Injected render error');
    });
  }

  async function waitForErrorFallback() {
    await screen.findByText('Hier ist etwas schiefgegangen');
    // React logs every error that a boundary catches.
    expect(String(jest.mocked(console.error).mock.calls)).toContain('Injected render error');
    jest.mocked(console.error).mockClear();
  }

  async function crashProgressTab() {
    await launchSignedInApp();
    injectRenderError(standingModule, 'standingOf');
    await openTab('Fortschritt');
    await waitForErrorFallback();
  }

  afterEach(() => throwingSpy.mockRestore());

  test('in one tab leaves the other tabs usable', async () => {
    await crashProgressTab();
    await openTab('Start');
    expect(await screen.findByText('Der erste Tag')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await crashProgressTab();
    throwingSpy.mockRestore();
    await pressButton('Noch einmal versuchen');
    expect(await screen.findByText('Noch keine Ergebnisse')).toBeOnTheScreen();
  });

  test('at launch hides the splash screen', async () => {
    injectRenderError(rootModule, 'Root');
    await launchApp();
    await waitForErrorFallback();
    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('a failed storage write', () => {
  const FAILURE_NOTICE = /Ihr Lernstand ist noch nicht gespeichert/;

  async function answerWithFullDisk({ storage }) {
    await openActivity('Nomen und Verb');
    const setItemSpy = jest
      .spyOn(storage, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));
    await pressButton('messen');
    await screen.findByText(FAILURE_NOTICE);
    setItemSpy.mockRestore();
  }

  test('shows a notice until a retry succeeds', async () => {
    const { services } = await launchSignedInApp();
    await answerWithFullDisk(services);
    await pressButton('Noch einmal speichern');
    expect(screen.queryByText(FAILURE_NOTICE)).toBeNull();
  });

  test('keeps the answer for the retry', async () => {
    const { services, restartApp } = await launchSignedInApp();
    await answerWithFullDisk(services);
    await pressButton('Noch einmal speichern');
    await restartApp();
    expect(await screen.findByLabelText('Tagesziel: 1 von 3')).toBeOnTheScreen();
  });
});
