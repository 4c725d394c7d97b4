import { audioKeysOf } from '@stationsklar/core';
import { createUniformScore, expectEvaluation } from './support/assertions';
import { conversation, freeModule, freeModules, shortCase } from './support/course';
import { expect, test } from './support/fixtures';

const [firstTurn] = conversation.turns;
const audioKeys = audioKeysOf(freeModule.content);

async function openDownloads(app) {
  await app.openTab('Profil');
  await app.tapRows('Offline lernen');
}

test('"Alles herunterladen" makes all unlocked modules available offline', async ({
  app,
  phone,
  audioSpy,
  signInNewAccount,
}) => {
  const lastModule = freeModules.at(-1);
  const [dialogue] = lastModule.content.dialogues;
  const expectedKeys = new Set(freeModules.flatMap(({ content }) => audioKeysOf(content)));
  await signInNewAccount();
  await openDownloads(app);
  await expect(app.getText(/^Nicht geladen · \d+,\d\sMB$/)).toHaveCount(freeModules.length);
  await app.tapButton('Alles herunterladen');
  await expect(app.getText('Alles ist offline verfügbar')).toBeVisible({ timeout: 120_000 });
  await expect(app.getByRole('progressbar', 'Heruntergeladen')).toHaveAttribute('aria-valuenow', '100');
  expect(await phone.countStoredClips()).toBe(expectedKeys.size);

  await phone.blockApi();
  await app.launch();
  await app.startConversation(lastModule, dialogue);
  await audioSpy.expectPlayed(dialogue.turns[0].audioKey);
});

test('"Speicher freigeben" deletes the downloaded clips', async ({ app, phone, signInNewAccount }) => {
  await signInNewAccount({ premium: true });
  await openDownloads(app);
  await app.tapButton(`${shortCase.title} herunterladen`);
  await expect(app.getText(/^Offline verfügbar/)).toBeVisible();
  expect(await phone.countStoredClips()).toBeGreaterThan(0);

  await app.tapButton('Speicher freigeben');
  await expect(app.getText(/^Offline verfügbar/)).toBeHidden();
  await expect.poll(phone.countStoredClips).toBe(0);
});

test('a download interrupted by a captive portal resumes with only the missing clip', async ({
  app,
  page,
  phone,
  signInNewAccount,
}) => {
  const interceptedKey = audioKeys.at(-1);
  await phone.interceptApi(`media/${interceptedKey}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Klinik-WLAN</h1>' }),
  );
  await signInNewAccount();
  await openDownloads(app);
  await app.tapButton(`${freeModule.title} herunterladen`);
  await expect(app.getText(/^Unterbrochen/)).toBeVisible({ timeout: 60_000 });
  await expect.poll(phone.countStoredClips).toBe(audioKeys.length - 1);

  await page.goto('about:blank');
  await phone.restoreApi();
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));
  await app.launch();
  await expect.poll(phone.countStoredClips).toBe(audioKeys.length);
  expect(requestedPaths.filter((path) => path.startsWith('/media/'))).toEqual([`/media/${interceptedKey}`]);
});

test('a missing clip disables its button and leaves the conversation usable', async ({
  app,
  phone,
  audioSpy,
  signInNewAccount,
}) => {
  await phone.failClipRequests(firstTurn.audioKey);
  await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await expect(app.getButton('Ton nicht verfügbar')).toBeDisabled();
  await expect(app.getText(firstTurn.partnerLine)).toBeVisible();
  await app.answerConversationTurns([firstTurn]);
  await audioSpy.expectPlayed(conversation.turns[1].audioKey);
});

test('a clip that cannot be decoded disables its button', async ({ app, phone, signInNewAccount }) => {
  await phone.interceptApi(`media/${firstTurn.audioKey}`, (route) =>
    route.fulfill({ contentType: 'audio/mpeg', body: 'invalid MP3 data' }),
  );
  await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await expect(app.getButton('Ton nicht verfügbar')).toBeDisabled();
});

test('content that is not downloaded shows a notice until the device reconnects', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await phone.setAirplaneMode(true);
  await app.tapRows(freeModule.title, conversation.title);
  await expect(app.getHeading('Noch nicht heruntergeladen')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect(app.getButton('Gespräch starten')).toBeVisible();
});

test('the result of an offline simulation is stored on the device and synced later', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  const [part] = shortCase.parts;
  const account = await signInNewAccount({ premium: true });
  await app.openTab('Prüfung');
  await app.openAndWaitForDownload(shortCase);
  await phone.blockApi();
  await app.launch();
  await app.startSimulation(shortCase);
  await app.answerSimulationTurns(part.turns);
  await app.tapButton('Im Verlauf speichern');
  await expect(app.getAlert('Im Verlauf gespeichert.')).toBeVisible();

  await app.launch();
  await app.openTab('Fortschritt');
  await app.tapRows(part.title);
  await expectEvaluation(app, createUniformScore(100));

  await phone.restoreApi();
  await phone.emitForegroundEvent();
  await account.expectServerState({
    simulationResults: [{ turns: part.turns.map(({ id }) => ({ turnId: id })) }],
  });
});
