import { expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApp } from '../src/create-app';
import { deviceServices } from '../src/services/device/device-services';
import { createHttp } from '../src/services/http';
import { createPlayer } from '../src/services/player';
import { createMemoryServer } from './memory-server';
import { memoryFiles, memoryStore } from './memory-storage';
import { audioDevice } from './native/expo-audio';

export const CREDENTIALS = { email: 'maria@example.test', password: 'acht1234' };

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until the control is enabled, presses it and flushes the resulting updates. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime(0);
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const openTab = (name: string) => pressControl('tab', name);

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function emitForegroundEvent() {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') await act(async () => listener('active'));
  }
  await advanceTime(0);
}

export async function expectPlayback(uriPart: string) {
  await waitFor(() => expect(audioDevice.playbacks.at(-1)?.uri).toContain(uriPart));
}

/** Renders the whole app with empty storage. `restartApp` keeps only persisted state. */
export async function launchApp() {
  const server = createMemoryServer();
  const services = {
    ...deviceServices,
    http: createHttp('https://api.test', server.fetch),
    accounts: server.accounts,
    storage: memoryStore(),
    files: memoryFiles(),
    watchConnection: () => () => undefined,
    billing: null,
  };

  async function renderApp() {
    const App = createApp({ ...services, player: createPlayer() });
    render(<App />);
    await advanceTime(0);
  }

  async function restartApp() {
    screen.unmount();
    jest.clearAllTimers();
    await renderApp();
  }

  await renderApp();
  return { server, services, restartApp };
}

export async function submitSignIn({ email, password } = CREDENTIALS) {
  await pressButton('Anmelden');
  await fillField('E-Mail-Adresse', email);
  await fillField('Passwort', password);
  await pressButton('Anmelden');
}

export async function launchSignedInApp({ hasPremium = false } = {}) {
  const app = await launchApp();
  await app.server.addOnboardedUser(CREDENTIALS, { hasPremium });
  await submitSignIn();
  await screen.findByText('Der erste Tag');
  return app;
}

/** Opens an activity of the free module, starting on Home. */
export async function openActivity(title: string) {
  await pressButton('Der erste Tag');
  await pressButton(title);
}

export async function openSettings() {
  await openTab('Profil');
  await pressButton('Einstellungen');
}

export async function startSimulation() {
  await openTab('Prüfung');
  await pressButton('Sturz im Bad');
  await pressButton('Simulation starten');
}
