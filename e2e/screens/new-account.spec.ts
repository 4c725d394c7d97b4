import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/test-accounts';
import { test } from './audit-screen';

test('onboarding passes the audit', async ({ app, auditScreen }) => {
  await app.registerAccount({ email: `${randomUUID()}@example.org`, password: TEST_PASSWORD });
  await auditScreen('onboarding', app.getButton('Los geht’s'));
  await app.tapButton('Kalender öffnen');
  await auditScreen('date-picker', app.getButton('Übernehmen'));
});

test('the tabs of a new account pass the audit', async ({ app, signInNewAccount, auditScreen }) => {
  await signInNewAccount();
  await auditScreen('home-empty', app.getButton('Jetzt starten'));
  await app.openTab('Prüfung');
  await auditScreen('exams-locked', app.getByRole('img', 'Gesperrt'));
  await app.openTab('Fortschritt');
  await auditScreen('progress-empty', app.getText('Noch keine Ergebnisse'));
  await app.openTab('Profil');
  await auditScreen('profile-free', app.getText('Kostenloser Zugang'));
});

test('exercises without items pass the audit', async ({ app, signInNewAccount, auditScreen }) => {
  await signInNewAccount();
  await app.tapRows('heute fällig');
  await auditScreen('cards-none-due', app.getButton('Karten durchsehen'));
  await app.tapButton('Schließen');
  await app.tapRows('gezielt üben');
  await auditScreen('mistakes-none', app.getHeading('Keine offenen Fehler'));
  await app.tapButton('Schließen');
  await app.openTab('Üben');
  await app.tapRows('Sprechen');
  await auditScreen('speaking-empty', app.getHeading('Noch keine Sätze zum Nachsprechen'));
});
