import {
  createInstitution,
  getInstitution,
  randomCode,
  updateInstitution,
} from '@stationsklar/server/modules/access/institutions';
import { TEST_CODES } from '../dev/test-accounts';
import { expectLocked, expectUnlocked } from './support/assertions';
import { lockedModule } from './support/course';
import { rateCards } from './support/drills';
import { expect, test } from './support/fixtures';
import { TODAY } from './support/server';

test('acceptance 10: an expired code shows an error, and a valid one unlocks the module', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  const account = await signInNewAccount();
  await expectLocked(app, lockedModule.title);
  await app.tapRows(lockedModule.title);
  phone.allowHttpStatus(410);
  await app.redeemCode(TEST_CODES.expired);
  await expect(app.getAlert('Die Lizenz für diesen Code ist abgelaufen')).toBeVisible();
  await account.expectServerState({ entitlements: [] });

  await app.redeemCode(TEST_CODES.valid);
  await expect(app.getHeading('Premium ist aktiv!')).toBeVisible();
  await app.tapContinue();
  const [{ title, scenario }] = lockedModule.content.dialogues;
  await expectUnlocked(app, title);
  await app.tapRows(title);
  await expect(app.getText(scenario)).toBeVisible();
  await account.expectServerState({ entitlements: [{ source: 'institution', active: true }] });
});

test.describe('the code field in Profil', () => {
  test.beforeEach(async ({ app, signInNewAccount }) => {
    await signInNewAccount();
    await app.openTab('Profil');
  });

  test('distinguishes an unknown code from one without free seats', async ({ app, phone }) => {
    phone.allowHttpStatus(404, 409);
    await app.redeemCode('ABCD1234');
    await expect(app.getAlert('Diesen Code kennen wir nicht')).toBeVisible();
    await app.redeemCode(TEST_CODES.full);
    await expect(app.getAlert('Alle Plätze für diesen Code sind vergeben')).toBeVisible();
  });

  test('ignores letter case, spaces and hyphens', async ({ app }) => {
    const code = TEST_CODES.valid.toLowerCase();
    await app.redeemCode(` ${code.slice(0, 4)}-${code.slice(4)}`);
    await expect(app.getText('Über Klinikum am Stadtpark, bis 16. März 2028')).toBeVisible();
  });
});

test.describe('an expired licence', () => {
  /** Unlocks `lockedModule` with a new licence that ends today, downloads it and returns the institution. */
  async function redeemExpiringLicence({ app, server }) {
    const code = randomCode();
    await createInstitution(server.db, { name: 'Klinikum Süd', code, seats: 1, licenceEnd: TODAY });
    await app.tapRows(lockedModule.title);
    await app.redeemCode(code);
    await app.tapContinue();
    await app.waitForDownload();
    return getInstitution(server.db, code);
  }

  test('locks downloaded content while offline', async ({ app, phone, server, signInNewAccount }) => {
    await signInNewAccount();
    await redeemExpiringLicence({ app, server });
    await app.tapButton('Zurück');

    await phone.blockApi();
    await phone.advanceClock({ days: 1 });
    await expectLocked(app, lockedModule.title);
    await app.openTab('Profil');
    await expect(app.getText(/^Premium ist abgelaufen/)).toBeVisible();
  });

  test('does not interrupt a running round', async ({ app, phone, server, signInNewAccount }) => {
    const account = await signInNewAccount();
    await redeemExpiringLicence({ app, server });
    await app.tapRows('Karteikarten');
    await expect(app.getText('1/10')).toBeVisible();

    await phone.advanceClock({ days: 1 });
    await rateCards(app, ['Gut']);
    await account.expectServerState({
      entitlements: [{ active: false }],
      activityProgress: [{ position: 1 }],
    });
    await rateCards(app, ['Gut']);
    await expect(app.getText('3/10')).toBeVisible();
  });

  test('keeps an unfinished round until the renewal', async ({ app, phone, server, signInNewAccount }) => {
    await signInNewAccount();
    const institution = await redeemExpiringLicence({ app, server });
    await app.tapRows('Karteikarten');
    await rateCards(app, ['Gut']);
    await app.leaveModule();

    await phone.advanceClock({ days: 1 });
    await expectLocked(app, lockedModule.title);
    await app.tapButton('Weiterlernen');
    await expect(app.getHeading('Stationsklar Premium')).toBeVisible();

    await updateInstitution(server.db, institution.id, { licenceEnd: '2027-12-31' });
    await app.launch();
    await expectUnlocked(app, lockedModule.title);
    await app.tapButton('Weiterlernen');
    await expect(app.getText('2/10')).toBeVisible();
  });
});
