import { TEST_PASSWORD } from '../../dev/test-accounts';
import { test } from './audit-screen';

test.beforeEach(({ app }) => app.launch());

test('Welcome passes the audit', async ({ app, auditScreen }) => {
  await auditScreen('welcome', app.getButton('Konto erstellen'));
});

test('registration with validation errors passes the audit', async ({ app, auditScreen }) => {
  await app.tapButton('Konto erstellen');
  await app.submitForm({ 'E-Mail-Adresse': 'maria@', Passwort: 'kurz' }, 'Konto erstellen');
  await auditScreen('register-errors', app.getAlert('8 Zeichen'));
});

test('sign-in with an unreachable API passes the audit', async ({ app, phone, auditScreen }) => {
  await app.tapButton('Anmelden');
  await phone.blockApi('auth/login');
  await app.submitLogin({ email: 'maria@example.org', password: TEST_PASSWORD });
  await auditScreen('sign-in-unreachable', app.getAlert('nicht erreichbar'));
});

test('the password reset passes the audit', async ({ app, auditScreen }) => {
  await app.tapButton('Anmelden');
  await app.tapButton('Passwort vergessen?');
  await auditScreen('reset', app.getButton('Code senden'));
  await app.submitForm({ 'E-Mail-Adresse': 'maria@example.org' }, 'Code senden');
  await auditScreen('reset-code', app.getButton('Passwort speichern'));
});
