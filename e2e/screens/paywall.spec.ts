import { TEST_CODES } from '../../dev/test-accounts';
import { lockedModule } from '../support/course';
import { test } from './audit-screen';

test.beforeEach(async ({ app, signInNewAccount }) => {
  await signInNewAccount();
  await app.tapRows(lockedModule.title);
});

test('a locked module and its paywall pass the audit', async ({ app, auditScreen }) => {
  await auditScreen('paywall', app.getButton(/kaufen$/));
  await app.tapButton('Schließen');
  await auditScreen('module-locked', app.getByRole('img', 'Gesperrt'));
});

test('the paywall with an expired code passes the audit', async ({ app, phone, auditScreen }) => {
  phone.allowHttpStatus(410);
  await app.redeemCode(TEST_CODES.expired);
  await auditScreen('paywall-expired-code', app.getAlert('abgelaufen'));
});

test('the paywall after a valid code passes the audit', async ({ app, auditScreen }) => {
  await app.redeemCode(TEST_CODES.valid);
  await auditScreen('paywall-unlocked', app.getHeading('Premium ist aktiv!'));
});
