import { SWITCHES } from '../../dev/switches';
import { conversation, freeModule } from '../support/course';
import { test } from './audit-screen';

test.beforeEach(({ signInNewAccount }) => signInNewAccount({ preferences: { examDate: '2027-01-04' } }));

test('Home offline with a past exam date passes the audit', async ({ app, phone, auditScreen }) => {
  await phone.setAirplaneMode(true);
  await auditScreen('home-offline-exam-over', app.getText('Offline'));
});

test('an exercise that is not downloaded passes the audit', async ({ app, phone, auditScreen }) => {
  await phone.setAirplaneMode(true);
  await app.tapRows(freeModule.title, conversation.title);
  await auditScreen('not-downloaded', app.getHeading('Noch nicht heruntergeladen'));
});

test('a denied notification permission passes the audit', async ({ app, phone, auditScreen }) => {
  await phone.setDevSwitch(SWITCHES.notifications, 'denied');
  await app.openSettings();
  await app.getSwitch('Tägliche Erinnerung').click();
  await auditScreen('reminder-denied', app.getButton('Systemeinstellungen öffnen'));
});

test('the sign-out warning about unsynced records passes the audit', async ({ app, phone, auditScreen }) => {
  await phone.setAirplaneMode(true);
  await app.openSettings();
  await app.getSwitch('Automatisch abspielen').click();
  await app.tapButton('Zurück');
  await app.tapButton('Abmelden');
  await auditScreen('sign-out-unsynced', app.getButton('Trotzdem abmelden'));
});

test('a failed storage write passes the audit', async ({ app, page, auditScreen }) => {
  await app.openSettings();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await app.getSwitch('Automatisch abspielen').click();
  await auditScreen('save-failed', app.getButton('Noch einmal speichern'));
});

test('a corrupt journal passes the audit', async ({ app, page, auditScreen }) => {
  await page.addInitScript(() => {
    const journalKey = Object.keys(localStorage).find((key) => key.endsWith('/journal'));
    localStorage.setItem(journalKey, '{');
  });
  await app.launch();
  await auditScreen('unreadable-data', app.getButton('Vom Server wiederherstellen'));
});
