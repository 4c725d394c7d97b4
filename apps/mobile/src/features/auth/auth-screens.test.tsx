import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  CREDENTIALS,
  fillField,
  launchApp,
  launchSignedInApp,
  pressButton,
  pressControl,
  submitSignIn,
} from '../../../test/rendered-app';
import { DISCLAIMER } from '../../lib/disclaimer';
import { Failure } from '../../lib/failure';

async function submitRegistration({ password = CREDENTIALS.password, acceptsDisclaimer = true } = {}) {
  await pressButton('Konto erstellen');
  await fillField('E-Mail-Adresse', CREDENTIALS.email);
  await fillField('Passwort', password);
  if (acceptsDisclaimer) await pressControl('checkbox', /Ich habe verstanden/);
  await pressButton('Konto erstellen');
}

test('Welcome shows the disclaimer', async () => {
  await launchApp();
  expect(await screen.findByText(DISCLAIMER)).toBeOnTheScreen();
});

describe('Register', () => {
  test('rejects a password of 7 characters', async () => {
    await launchApp();
    await submitRegistration({ password: 'sieben7' });
    expect(await screen.findByText('Das Passwort braucht mindestens 8 Zeichen.')).toBeOnTheScreen();
  });

  test('requires the disclaimer to be accepted', async () => {
    await launchApp();
    await submitRegistration({ acceptsDisclaimer: false });
    expect(await screen.findByText('Bitte bestätigen Sie diesen Hinweis.')).toBeOnTheScreen();
  });

  test('rejects a registered email', async () => {
    const { server } = await launchApp();
    await server.addOnboardedUser(CREDENTIALS);
    await submitRegistration();
    expect(await screen.findByText('Für diese E-Mail-Adresse gibt es schon ein Konto.')).toBeOnTheScreen();
  });

  test('opens Onboarding on success', async () => {
    await launchApp();
    await submitRegistration();
    expect(await screen.findByLabelText('Prüfungsdatum (freiwillig)')).toBeOnTheScreen();
  });
});

describe('Onboarding', () => {
  async function registerWithExamDate(examDate) {
    await launchApp();
    await submitRegistration();
    await fillField('Prüfungsdatum (freiwillig)', examDate);
    await pressButton('Los geht’s');
  }

  test('rejects an exam date in the past', async () => {
    await registerWithExamDate('6.1.2027');
    expect(await screen.findByText('Das Datum liegt in der Vergangenheit.')).toBeOnTheScreen();
  });

  test('opens Home with the countdown to the exam date', async () => {
    await registerWithExamDate('6.2.2027');
    expect(await screen.findByText('30 Tage')).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  test('opens Home with valid credentials', async () => {
    const { server } = await launchApp();
    await server.addOnboardedUser(CREDENTIALS);
    await submitSignIn();
    expect(await screen.findByRole('tab', { name: 'Start', selected: true })).toBeOnTheScreen();
  });

  test('rejects a wrong password', async () => {
    const { server } = await launchApp();
    await server.addOnboardedUser(CREDENTIALS);
    await submitSignIn({ ...CREDENTIALS, password: 'falsch123' });
    expect(await screen.findByText('Die E-Mail-Adresse oder das Passwort stimmt nicht.')).toBeOnTheScreen();
  });

  test('keeps the input when the server is unreachable', async () => {
    const { server } = await launchApp();
    jest.spyOn(server.accounts, 'login').mockRejectedValue(new Failure('offline'));
    await submitSignIn();
    await screen.findByText(/Der Server ist nicht erreichbar/);
    expect(screen.getByLabelText('E-Mail-Adresse')).toHaveDisplayValue(CREDENTIALS.email);
    expect(screen.getByLabelText('Passwort')).toHaveDisplayValue(CREDENTIALS.password);
  });

  test('persists across an offline restart', async () => {
    const { server, restartApp } = await launchSignedInApp();
    server.isReachable = false;
    await restartApp();
    expect(await screen.findByText('Der erste Tag')).toBeOnTheScreen();
  });
});
