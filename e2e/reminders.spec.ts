import { SWITCHES } from '../dev/switches';
import { expect, test } from './support/fixtures';

const REMINDER_SWITCH = 'Tägliche Erinnerung';

/** An `expectedTime` of null means that no reminder is scheduled. */
async function expectScheduledTime(phone, expectedTime) {
  const readTime = async () => JSON.parse(await phone.getDevSwitch(SWITCHES.reminder))?.time ?? null;
  await expect.poll(readTime).toBe(expectedTime);
}

let account;

test.beforeEach(async ({ app, signInNewAccount }) => {
  account = await signInNewAccount();
  await app.openSettings();
});

test('the reminder is opt-in and scheduled only while its switch is on', async ({ app, phone }) => {
  await expect(app.getSwitch(REMINDER_SWITCH)).not.toBeChecked();
  expect(await phone.getDevSwitch(SWITCHES.notifications), 'permission state before the opt-in').toBeNull();

  await app.getSwitch(REMINDER_SWITCH).click();
  await expectScheduledTime(phone, '19:00');
  await expect(app.getSwitch(REMINDER_SWITCH)).toBeChecked();
  await app.getSwitch(REMINDER_SWITCH).click();
  await expectScheduledTime(phone, null);
});

test('changing the time reschedules the reminder', async ({ app, phone }) => {
  await app.getSwitch(REMINDER_SWITCH).click();
  await app.tapRows('19:00 Uhr');
  await app.submitForm({ 'Uhrzeit der Erinnerung': '05:45' }, 'Übernehmen');
  await expect(app.getRow('05:45 Uhr')).toBeVisible();
  await expectScheduledTime(phone, '05:45');
});

test('the reminder is scheduled only while its account is signed in', async ({ app, phone }) => {
  await app.getSwitch(REMINDER_SWITCH).click();
  await expectScheduledTime(phone, '19:00');
  await app.tapButton('Zurück');

  await app.signOut();
  await expectScheduledTime(phone, null);
  await app.signIn(account);
  await expectScheduledTime(phone, '19:00');
});

test('a denied permission leaves the reminder off and links to the system settings', async ({
  app,
  phone,
}) => {
  await phone.setDevSwitch(SWITCHES.notifications, 'denied');
  await app.getSwitch(REMINDER_SWITCH).click();

  await expect(app.getAlert('Mitteilungen sind nicht erlaubt')).toBeVisible();
  await expect(app.getSwitch(REMINDER_SWITCH)).not.toBeChecked();
  await expectScheduledTime(phone, null);
  await app.tapButton('Systemeinstellungen öffnen');
  await phone.expectSystemSettingsOpened();
});
