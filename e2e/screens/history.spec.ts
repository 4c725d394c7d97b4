import { TEST_LOGINS } from '../../dev/test-accounts';
import { test } from './audit-screen';

// This login has six weeks of history, so every list and chart has data.
test.beforeEach(({ app }) => app.signIn(TEST_LOGINS.history));

test('Home passes the audit', async ({ app, auditScreen }) => {
  await auditScreen('home', app.getButton('Weiterlernen'));
  await app.tapButton(/in Folge$/);
  await auditScreen('streak', app.getButton('Voriger Monat'));
});

test('the Üben tab and its lists pass the audit', async ({ app, auditScreen }) => {
  await app.openTab('Üben');
  await auditScreen('practice', app.getHeading('Nach Art üben'));
  for (const { stateName, title } of [
    { stateName: 'speaking', title: 'Sprechen' },
    { stateName: 'all-conversations', title: 'Gespräche' },
    { stateName: 'all-cards', title: 'Karteikarten' },
  ]) {
    await app.tapRows(title);
    await auditScreen(stateName, app.getHeading(title));
    await app.tapButton('Zurück');
  }
});

test('mistake practice passes the audit', async ({ app, auditScreen }) => {
  await app.openTab('Üben');
  await app
    .getRow(/Antworten gezielt üben$/)
    .first()
    .click();
  await auditScreen('pattern', app.getText('Faustregel'));
  await app.tapButton('Gezielt üben');
  await auditScreen('mistake', app.getChoices());
});

test('the glossary passes the audit', async ({ app, auditScreen }) => {
  const matchingRows = app.getRow(/^die \S+prophylaxe$/);
  await app.openTab('Üben');
  await app.tapRows('Wörterbuch');
  await app.getField('Wort suchen').fill('xyz');
  await auditScreen('glossary-no-match', app.getHeading('Nichts gefunden'));
  await app.getField('Wort suchen').fill('prophylaxe');
  await auditScreen('glossary', matchingRows);
  await matchingRows.first().click();
  await auditScreen('glossary-entry', app.getHeading('Fachwort'));
});

test('the Prüfung tab and its guide pass the audit', async ({ app, auditScreen }) => {
  await app.openTab('Prüfung');
  await auditScreen('exams', app.getText(/^Bestwert/));
  await app.tapRows('So läuft die echte Prüfung');
  await auditScreen('exam-guide', app.getText('Drei Teile'));
});

test('the Fortschritt tab and History pass the audit', async ({ app, auditScreen }) => {
  await app.openTab('Fortschritt');
  await auditScreen('progress', app.getByRole('img', /^Ihre letzten Ergebnisse/));
  await app.tapButton(/^Alle \d+ Ergebnisse$/);
  await auditScreen('history', app.getButton('Zurück'));
  await app.getRow(/%$/).first().click();
  await auditScreen('saved-result', app.getButton('Simulation wiederholen'));
});

test('the Profil tab and its subscreens pass the audit', async ({ app, auditScreen }) => {
  await app.openTab('Profil');
  await auditScreen('profile', app.getText('Premium ist aktiv'));
  for (const { stateName, row, heading } of [
    { stateName: 'exam-date', row: 'Prüfungsdatum', heading: 'Wann ist Ihre Prüfung?' },
    { stateName: 'downloads', row: 'Offline lernen', heading: 'Offline lernen' },
    { stateName: 'about', row: 'Über Stationsklar', heading: 'Über Stationsklar' },
  ]) {
    await app.tapRows(row);
    await auditScreen(stateName, app.getHeading(heading));
    await app.tapButton('Zurück');
  }
});

test('the settings pass the audit', async ({ app, auditScreen }) => {
  await app.openSettings();
  await auditScreen('settings', app.getHeading('Einstellungen'));
  await app.tapRows('Passwort ändern');
  await auditScreen('change-password', app.getHeading('Passwort ändern'));
  await app.tapButton('Zurück');
  await app.tapRows('Konto löschen');
  await auditScreen('delete-account', app.getHeading('Konto löschen'));
});
