import { describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { notificationDevice } from '../../../test/native/expo-notifications';
import { keychain } from '../../../test/native/expo-secure-store';
import {
  CREDENTIALS,
  fillField,
  launchSignedInApp,
  openSettings,
  pressButton,
  pressControl,
  submitSignIn,
} from '../../../test/rendered-app';

describe('account deletion', () => {
  async function submitDeletion(email = CREDENTIALS.email) {
    await pressButton('Konto löschen');
    await fillField('E-Mail-Adresse zur Bestätigung', email);
    await pressButton('Konto endgültig löschen');
  }

  test("rejects an email that is not the account's", async () => {
    await launchSignedInApp();
    await openSettings();
    await submitDeletion('other@example.test');
    expect(await screen.findByText('Das ist nicht die E-Mail-Adresse dieses Kontos.')).toBeOnTheScreen();
  });

  test('returns to Welcome with a confirmation', async () => {
    await launchSignedInApp();
    await openSettings();
    await submitDeletion();
    expect(await screen.findByText('Ihr Konto und Ihre Daten sind gelöscht.')).toBeOnTheScreen();
  });

  test('makes a later sign-in fail', async () => {
    await launchSignedInApp();
    await openSettings();
    await submitDeletion();
    await submitSignIn();
    expect(await screen.findByText('Die E-Mail-Adresse oder das Passwort stimmt nicht.')).toBeOnTheScreen();
  });

  test('clears storage, files, keychain and scheduled notifications', async () => {
    const { services } = await launchSignedInApp();
    const stores = [
      services.storage.entries,
      services.files.entries,
      keychain,
      notificationDevice.scheduledRequests,
    ];
    const getEntryCounts = () => stores.map((store) => store.size);
    await openSettings();
    await pressControl('switch', 'Tägliche Erinnerung');
    await screen.findByText('19:00 Uhr');
    expect(getEntryCounts()).not.toContain(0);

    await submitDeletion();
    await waitFor(() => expect(getEntryCounts()).toEqual([0, 0, 0, 0]));
  });
});

test("the data export shares the server's response as a JSON file", async () => {
  const { services } = await launchSignedInApp();
  await openSettings();
  await pressButton('Daten exportieren');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  const content = await services.files.readText(uri.replace('file:///', ''));
  expect(JSON.parse(content)).toMatchObject({ profile: { email: CREDENTIALS.email } });
});
