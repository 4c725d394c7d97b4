import { expect, test } from './support/fixtures';

test('acceptance 3: Onboarding rejects yesterday, and a date 30 days ahead shows "30 Tage"', async ({
  app,
  server,
}) => {
  const account = await server.createAccount({ preferences: { onboarded: false } });
  await app.launch();
  await app.tapButton('Anmelden');
  await app.submitLogin(account);
  await app.getByRole('radio', /^B1/).click();
  const submitDate = (date) => app.submitForm({ 'Prüfungsdatum (freiwillig)': date }, 'Los geht’s');

  await submitDate('16.03.2027');
  await expect(app.getAlert('Das Datum liegt in der Vergangenheit.')).toBeVisible();
  // The interval includes the start of daylight saving time.
  await submitDate('16.04.2027');
  await expect(app.getText('30 Tage')).toBeVisible();
  await account.expectServerState({ profile: { examDate: '2027-04-16', level: 'B1', onboarded: true } });
});

test('a past exam date prompts for a new one', async ({ app, signInNewAccount }) => {
  await signInNewAccount({ preferences: { examDate: '2027-03-01' } });
  await app.tapRows('Prüfung vorbei – neues Datum?');
  await app.tapButton('Kalender öffnen');
  await app.submitForm({ 'Tag der Prüfung': '2027-03-20' }, 'Übernehmen');
  await expect(app.getField('Prüfungsdatum')).toHaveValue('20.03.2027');
  await app.tapButton('Speichern');
  await expect(app.getText('3 Tage')).toBeVisible();
});

test('the exam date can be cleared', async ({ app, signInNewAccount }) => {
  const account = await signInNewAccount({ preferences: { examDate: '2027-03-20' } });
  await app.openTab('Profil');
  await app.tapRows('20. März 2027');
  await app.tapButton('Datum entfernen');
  await expect(app.getRow('Noch kein Datum')).toBeVisible();
  await account.expectServerState({ profile: { examDate: null } });
});
