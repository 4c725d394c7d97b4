import { includeRecords } from './support/assertions';
import { conversation, findWeakReply, freeModule } from './support/course';
import { rateCards } from './support/drills';
import { expect, test } from './support/fixtures';
import { TODAY } from './support/server';

const { turns } = conversation;
const NO_PROGRESS = { activityProgress: [], itemResults: [], cardStates: [] };
const FINISHED_CONVERSATION = {
  activityProgress: [{ activityId: conversation.id, completed: true }],
  itemResults: includeRecords(...turns.map(({ id }) => ({ itemId: id }))),
  streak: { current: 1, days: { [TODAY]: 1 } },
};
const ONE_RATED_CARD = { cardStates: [{ intervalDays: 1 }] };

async function finishConversation({ app, audioSpy }) {
  await app.startConversation(freeModule, conversation);
  await audioSpy.expectPlayed(turns[0].audioKey);
  await app.answerConversationTurns(turns);
  await app.tapButton('Fertig');
  await app.tapButton('Zurück');
}

/** Rates one card while the API is blocked, so that the rating stays in the sync queue. */
async function queueCardRating({ app, phone }) {
  await app.tapRows(freeModule.title, 'Karteikarten');
  await expect(app.getButton('Umdrehen')).toBeVisible();
  await phone.blockApi();
  await rateCards(app, ['Gut']);
  await app.leaveModule();
}

test('acceptance 11: an activity finished in airplane mode is saved, and syncs after reconnecting', async ({
  app,
  phone,
  audioSpy,
  signInNewAccount,
}) => {
  const account = await signInNewAccount();
  await app.openAndWaitForDownload(freeModule);
  await app.tapButton('Zurück');
  await phone.setAirplaneMode(true);
  await finishConversation({ app, audioSpy });
  await expect(app.getButton('1 Tag in Folge')).toBeVisible();
  await app.openTab('Profil');
  await expect(app.getText('Offline')).toBeVisible();
  await account.expectServerState(NO_PROGRESS);

  await phone.setAirplaneMode(false);
  await expect(app.getText('Alles gesichert')).toBeVisible();
  await account.expectServerState(FINISHED_CONVERSATION);
});

test('acceptance 11: offline progress is kept across restarts while the API is unreachable', async ({
  app,
  phone,
  audioSpy,
  signInNewAccount,
}) => {
  const account = await signInNewAccount();
  await app.openAndWaitForDownload(freeModule);
  await phone.blockApi();
  await app.launch();
  await finishConversation({ app, audioSpy });

  await app.launch();
  await expect(app.getButton('1 Tag in Folge')).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();
  await account.expectServerState(NO_PROGRESS);

  await phone.restoreApi();
  await account.expectServerState(FINISHED_CONVERSATION);
  await expect(app.getText('Offline')).toBeHidden();
});

test('the status shows "Wird gesichert" until the server has acknowledged a change', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  await signInNewAccount();
  let allowSync;
  const syncAllowed = new Promise((resolve) => {
    allowSync = resolve;
  });
  await phone.interceptApi('sync', (route) => syncAllowed.then(() => route.continue()));
  await app.openSettings();
  await app.getSwitch('Automatisch abspielen').click();
  await app.tapButton('Zurück');
  await expect(app.getText('Wird gesichert')).toBeVisible();

  allowSync();
  await expect(app.getText('Alles gesichert')).toBeVisible();
});

test('signing in on a new phone restores the progress, including "Weiterlernen"', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  const account = await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await app.answerConversationTurns(turns.slice(0, 2), findWeakReply);
  await account.expectServerState({ activityProgress: [{ position: 2 }] });

  await phone.clearAppData();
  await app.signIn(account);
  await expect(app.getRow('2 Fehler')).toBeVisible();
  await app.tapButton('Weiterlernen');
  await expect(app.getText(`3/${turns.length}`)).toBeVisible();
  await expect(app.getText(findWeakReply(turns[1]).text)).toBeVisible();
});

test('signing out flushes the sync queue first', async ({ app, phone, signInNewAccount }) => {
  const account = await signInNewAccount();
  await queueCardRating({ app, phone });
  await app.openTab('Profil');
  await phone.restoreApi();
  await app.signOut();
  expect(await account.sync()).toMatchObject(ONE_RATED_CARD);
});

test('signing out offline keeps the sync queue for that account only', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  const account = await signInNewAccount();
  await queueCardRating({ app, phone });
  await app.openTab('Profil');
  await app.tapButton('Abmelden');
  await app.getDialog('Noch nicht alles gesichert').tapButton('Trotzdem abmelden');
  await expect(app.getButton('Konto erstellen')).toBeVisible();
  await phone.restoreApi();

  const otherAccount = await signInNewAccount();
  await expect(app.getButton('Jetzt starten')).toBeVisible();
  await app.signOut();
  await otherAccount.expectServerState(NO_PROGRESS);
  await account.expectServerState(NO_PROGRESS);

  await app.signIn(account);
  await expect(app.getText('Karte 2 von 10')).toBeVisible();
  await account.expectServerState(ONE_RATED_CARD);
});

test('an expired session opens Sign in and keeps the sync queue', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  const account = await signInNewAccount();
  await queueCardRating({ app, phone });
  await phone.advanceClock({ days: 366 });
  await phone.restoreApi();
  await phone.emitForegroundEvent();

  await expect(app.getText(/^Ihre Anmeldung ist abgelaufen/)).toBeVisible();
  await app.submitLogin(account);
  await expect(app.getText('Karte 2 von 10')).toBeVisible();
  await account.expectServerState(ONE_RATED_CARD);
});
