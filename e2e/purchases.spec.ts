import { issueLocalReceipt, LOCAL_PRODUCTS } from '../dev/local-store';
import { SWITCHES } from '../dev/switches';
import { TEST_CODES } from '../dev/test-accounts';
import { expectLocked, expectUnlocked } from './support/assertions';
import { course, shortCase } from './support/course';
import { expect, test } from './support/fixtures';
import { START_TIME } from './support/server';

const BUY_BUTTON = /^Für .* kaufen$/;
const RESTORE_BUTTON = 'Käufe wiederherstellen';
const SUCCESS_HEADING = 'Premium ist aktiv!';
const OFFLINE_MESSAGE = 'Offline – bitte später erneut';

let account;

async function openPaywall(app) {
  await app.openTab('Prüfung');
  await app.tapRows(shortCase.title);
  await expect(app.getButton(BUY_BUTTON)).toBeVisible();
}

async function expectNoAccess(app) {
  await app.tapButton('Schließen');
  await expectLocked(app, shortCase.title);
  await account.expectServerState({ entitlements: [] });
}

test.beforeEach(async ({ app, signInNewAccount }) => {
  account = await signInNewAccount();
  await openPaywall(app);
});

test('the paywall counts the premium content of the course', async ({ app }) => {
  const premiumModuleCount = course.modules.filter(({ isPremium }) => isPremium).length;
  await expect(app.getText(`${course.cases.length * 2} Simulationen`)).toBeVisible();
  await expect(app.getText(`${premiumModuleCount} weitere Module`)).toBeVisible();
});

test.describe('a purchase', () => {
  test('unlocks premium for the term of the selected product', async ({ app }) => {
    await app.getByRole('radio', /^3 Monate/).click();
    await app.tapButton(BUY_BUTTON);
    await app.tapContinue();
    await expectUnlocked(app, shortCase.title);
    await app.openTab('Profil');
    await expect(app.getText('Von Ihnen gekauft, bis 17. Juni 2027')).toBeVisible();
    await account.expectServerState({
      entitlements: [{ source: 'store', productId: 'premium-3', active: true }],
    });
  });

  test('that fails shows an error and grants no access', async ({ app, phone }) => {
    await phone.setDevSwitch(SWITCHES.store, 'refuse');
    await app.tapButton(BUY_BUTTON);
    await expect(app.getAlert('nicht geklappt')).toBeVisible();
    await expectNoAccess(app);
  });

  test('that is cancelled shows no error and grants no access', async ({ app, page, phone }) => {
    await phone.setDevSwitch(SWITCHES.store, 'cancel');
    // A purchase starts with this request and has ended when the button is enabled again.
    const entitlementsResponse = page.waitForResponse('**/entitlements');
    await app.tapButton(BUY_BUTTON);
    await entitlementsResponse;
    await expect(app.getButton(BUY_BUTTON)).toBeEnabled();
    await expect(app.getByRole('alert')).toHaveCount(0);
    await expectNoAccess(app);
  });

  test('that is delayed grants access only after the store completes it', async ({ app, phone }) => {
    await phone.setDevSwitch(SWITCHES.store, 'delay');
    await app.tapButton(BUY_BUTTON);
    await expect(app.getAlert('Ihre Zahlung wird noch geprüft')).toBeVisible();
    await account.expectServerState({ entitlements: [] });

    await phone.setDevSwitch(SWITCHES.store, '');
    await phone.emitForegroundEvent();
    await expect(app.getHeading(SUCCESS_HEADING)).toBeVisible();
  });

  test('whose receipt upload failed is sent again after a restart', async ({ app, phone }) => {
    await phone.blockApi('billing/receipts');
    await app.tapButton(BUY_BUTTON);
    await expect(app.getAlert('Ihr Kauf ist gespeichert')).toBeVisible();

    await phone.restoreApi();
    await app.launch();
    await app.openTab('Prüfung');
    await expectUnlocked(app, shortCase.title);
  });
});

test.describe('Restore', () => {
  test('unlocks premium with a purchase that the server has not received', async ({ app, phone }) => {
    const [{ id: productId }] = LOCAL_PRODUCTS;
    const purchase = { productId, receipt: issueLocalReceipt(productId, START_TIME) };
    await phone.setDevSwitch(SWITCHES.purchases, JSON.stringify([purchase]));
    await app.tapButton(RESTORE_BUTTON);
    await expect(app.getHeading(SUCCESS_HEADING)).toBeVisible();
    await account.expectServerState({ entitlements: [{ productId, active: true }] });
  });

  test('reports that the store has no purchase', async ({ app }) => {
    await app.tapButton(RESTORE_BUTTON);
    await expect(app.getAlert('keinen gültigen Kauf gefunden')).toBeVisible();
  });

  test('rejects the purchase of another account', async ({ app, phone, signInNewAccount }) => {
    await app.tapButton(BUY_BUTTON);
    await app.tapContinue();
    await app.signOut();

    phone.allowHttpStatus(409);
    account = await signInNewAccount();
    await openPaywall(app);
    await app.tapButton(RESTORE_BUTTON);
    await expect(app.getAlert('Dieser Kauf gehört zu einem anderen Konto.')).toBeVisible();
    await expectNoAccess(app);
  });
});

test.describe('in airplane mode', () => {
  test.beforeEach(({ phone }) => phone.setAirplaneMode(true));

  test('buying shows the offline message and does not reach the store', async ({ app, phone }) => {
    await app.tapButton(BUY_BUTTON);
    await expect(app.getAlert(OFFLINE_MESSAGE)).toBeVisible();
    expect(await phone.getDevSwitch(SWITCHES.purchases)).toBeNull();
  });

  test('redeeming a code shows the offline message', async ({ app }) => {
    await app.redeemCode(TEST_CODES.valid);
    await expect(app.getAlert(OFFLINE_MESSAGE)).toBeVisible();
  });
});
