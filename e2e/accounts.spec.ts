import { readFile } from 'node:fs/promises';
import { registration } from '../apps/server/test/client';
import { freeModule } from './support/course';
import { findDisplayedCard, rateCards } from './support/drills';
import { expect, test } from './support/fixtures';

test.describe('registration', () => {
  test('acceptance 1: a 7-character password is rejected inline, and an 8-character one opens Onboarding', async ({
    app,
    server,
  }) => {
    const { email } = registration();
    await app.registerAccount({ email, password: 'Pflege7' });
    await expect(app.getAlert('mindestens 8 Zeichen')).toBeVisible();
    expect(await server.requestLogin(email, 'Pflege7')).toMatchObject({ status: 401 });

    await app.submitForm({ Passwort: 'Pflege78' }, 'Konto erstellen');
    await expect(app.getHeading('Zwei Fragen zum Start')).toBeVisible();
    expect(await server.requestLogin(email, 'Pflege78')).toMatchObject({ status: 200 });
  });

  test('requires accepting the disclaimer', async ({ app }) => {
    const { email, password } = registration();
    await app.launch();
    await expect(app.getText(/ersetzt keinen Sprachkurs/)).toBeVisible();
    await app.tapButton('Konto erstellen');
    await app.submitForm({ 'E-Mail-Adresse': email, Passwort: password }, 'Konto erstellen');
    await expect(app.getAlert('Bitte bestätigen Sie diesen Hinweis.')).toBeVisible();
  });

  test('rejects a registered email in any letter case', async ({ app, server, phone }) => {
    const { email, password } = await server.createAccount();
    phone.allowHttpStatus(409);
    await app.registerAccount({ email: email.toUpperCase(), password });
    await expect(app.getAlert('gibt es schon ein Konto')).toBeVisible();
  });

  test('shows the retry hint when the request times out', async ({ app, phone }) => {
    await phone.interceptApi('auth/register', () => undefined);
    await app.registerAccount(registration());
    await expect(app.getAlert('versuchen Sie es noch einmal')).toBeVisible({ timeout: 60_000 });
  });

  test('keeps the form values for a retry when the server is unreachable', async ({ app, phone }) => {
    const login = registration();
    await phone.blockApi();
    await app.registerAccount(login);
    await expect(app.getAlert('Der Server ist nicht erreichbar')).toBeVisible();
    await expect(app.getField('E-Mail-Adresse')).toHaveValue(login.email);
    await expect(app.getField('Passwort')).toHaveValue(login.password);

    await phone.restoreApi();
    await app.tapButton('Konto erstellen');
    await expect(app.getHeading('Zwei Fragen zum Start')).toBeVisible();
  });
});

test('the data export contains the profile and the latest answer', async ({
  app,
  page,
  signInNewAccount,
}) => {
  const { email } = await signInNewAccount();
  await app.tapRows(freeModule.title, 'Karteikarten');
  const card = await findDisplayedCard(app);
  await rateCards(app, ['Gut']);
  await app.leaveModule();

  const downloadPromise = page.waitForEvent('download');
  await app.openSettings('Daten exportieren');
  const download = await downloadPromise;
  const exported = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exported).toMatchObject({ profile: { email }, cardStates: [{ cardId: card.id }] });
});

test.describe('account deletion', () => {
  const confirmDeletion = (app, email) =>
    app.submitForm({ 'E-Mail-Adresse zur Bestätigung': email }, 'Konto endgültig löschen');

  test('acceptance 12: returns to Welcome, and signing in again fails', async ({
    app,
    phone,
    signInNewAccount,
  }) => {
    const account = await signInNewAccount();
    await app.openSettings('Konto löschen');
    await expect(app.getText(/Ein Abo endet dadurch nicht/)).toBeVisible();
    await confirmDeletion(app, account.email);
    await expect(app.getButton('Konto erstellen')).toBeVisible();

    phone.allowHttpStatus(401);
    await app.tapButton('Anmelden');
    await app.submitLogin(account);
    await expect(app.getAlert('Die E-Mail-Adresse oder das Passwort stimmt nicht.')).toBeVisible();
  });

  test('rejects an email that differs from the account’s', async ({ app, signInNewAccount }) => {
    const account = await signInNewAccount();
    await app.openSettings('Konto löschen');
    await confirmDeletion(app, 'jemand@example.org');
    await expect(app.getAlert('nicht die E-Mail-Adresse dieses Kontos')).toBeVisible();
    expect(await account.call('GET /entitlements')).toMatchObject({ status: 200 });
  });

  test('clears the progress and the downloads on the device', async ({
    app,
    context,
    phone,
    signInNewAccount,
  }) => {
    const account = await signInNewAccount();
    await app.openAndWaitForDownload(freeModule);
    await app.tapRows('Karteikarten');
    await rateCards(app, ['Gut']);
    await app.leaveModule();
    await account.expectServerState({ cardStates: [{ intervalDays: 1 }] });

    await app.openSettings('Konto löschen');
    await confirmDeletion(app, account.email);
    await expect(app.getAlert('Ihr Konto und Ihre Daten sind gelöscht.')).toBeVisible();
    expect(await phone.countStoredClips()).toBe(0);
    expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain(account.id);
  });
});
