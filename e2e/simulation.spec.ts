import { goodReplyOf } from '@stationsklar/core';
import { createUniformScore, expectEvaluation, readRemainingSeconds } from './support/assertions';
import { findWeakReply, shortCase } from './support/course';
import { expect, test } from './support/fixtures';

const [{ id: dialogueId, turns, timeLimitSec, scenario, tasks }] = shortCase.parts;

test('acceptance 7: five good replies score 100 % on each criterion, with the disclaimer', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount({ premium: true });
  await app.startSimulation(shortCase);
  await app.answerSimulationTurns(turns);
  await expectEvaluation(app, createUniformScore(100));
  await expect(app.getHeading(/auf gutem Weg/)).toBeVisible();
});

for (const { answerCount, expectedPercent } of [
  { answerCount: 3, expectedPercent: 60 },
  { answerCount: 2, expectedPercent: 40 },
]) {
  test(`acceptance 8: a timeout after ${answerCount} of 5 turns scores the rest 0 and opens the evaluation`, async ({
    app,
    phone,
    signInNewAccount,
  }) => {
    const account = await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase);
    await app.answerSimulationTurns(turns.slice(0, answerCount));
    await expect(app.getText(turns[answerCount].partnerLine)).toBeVisible();
    await phone.advanceClock({ seconds: timeLimitSec });

    const expectedScore = createUniformScore(expectedPercent);
    await expectEvaluation(app, expectedScore);
    await expect(app.getHeading('Üben Sie weiter')).toBeVisible();
    await expect(app.getAlert(`Für ${5 - answerCount} Schritte gibt es deshalb 0 Punkte`)).toBeVisible();
    await app.tapButton('Im Verlauf speichern');
    const expectedTurns = turns.map((_, index) => ({
      chosen: index < answerCount ? { quality: 'good' } : null,
    }));
    await account.expectServerState({
      simulationResults: [{ ...expectedScore, durationSec: timeLimitSec, turns: expectedTurns }],
    });
  });
}

test('the briefing has the scenario, the tasks and a sound check', async ({
  app,
  audioSpy,
  signInNewAccount,
}) => {
  await signInNewAccount({ premium: true });
  await app.openTab('Prüfung');
  await app.tapRows(shortCase.title);
  for (const text of [scenario, ...tasks]) await expect(app.getText(text)).toBeVisible();
  await app.tapButton('Ton prüfen');
  await audioSpy.expectPlayed(turns[0].audioKey);
});

test('no text, style, sound or vibration reveals the quality of a reply', async ({
  app,
  page,
  audioSpy,
  signInNewAccount,
}) => {
  const vibrations = [];
  await page.exposeFunction('reportVibration', (pattern) => vibrations.push(pattern));
  await page.addInitScript(() => {
    navigator.vibrate = (pattern) => globalThis.reportVibration(pattern);
  });
  const weakReply = findWeakReply(turns[0]);
  const goodReply = goodReplyOf(turns[1]);
  await signInNewAccount({ premium: true });
  await app.startSimulation(shortCase);
  await audioSpy.expectPlayed(turns[0].audioKey);
  await app.selectChoice(weakReply.text);
  await audioSpy.expectPlayed(turns[1].audioKey);
  await app.selectChoice(goodReply.text);
  await audioSpy.expectPlayed(turns[2].audioKey);

  const readBubbleMarkup = ({ text }) =>
    app.getText(text).evaluate((element) => element.parentElement.outerHTML.replace(/>[^<]+</g, '><'));
  expect(await readBubbleMarkup(weakReply)).toBe(await readBubbleMarkup(goodReply));
  const feedbackTexts = [
    weakReply.tip,
    goodReply.tip,
    weakReply.reaction,
    goodReplyOf(turns[0]).text,
    /^(Gut|Akzeptabel|Unklar)$/,
  ];
  for (const text of feedbackTexts.filter(Boolean)) await expect(app.getText(text)).toBeHidden();
  expect(audioSpy.playbacks).toHaveLength(3);
  expect(vibrations).toEqual([]);
});

test.describe('a running attempt', () => {
  async function reopenAfter({ app, page, phone }, seconds) {
    await page.goto('about:blank');
    await phone.advanceClock({ seconds });
    await app.launch();
    await app.tapButton('Weiterlernen');
  }

  test.beforeEach(async ({ app, signInNewAccount }) => {
    await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase);
    await app.answerSimulationTurns(turns.slice(0, 1));
    await expect(app.getText('Teil 1 · Schritt 2 von 5')).toBeVisible();
  });

  test('resumes after a restart with the elapsed time deducted', async ({ app, page, phone }) => {
    const secondsBeforeRestart = await readRemainingSeconds(app);
    await reopenAfter({ app, page, phone }, 60);
    await expect(app.getText('Teil 1 · Schritt 2 von 5')).toBeVisible();
    expect(await readRemainingSeconds(app)).toBeLessThanOrEqual(secondsBeforeRestart - 60);
  });

  test('times out while the app is closed', async ({ app, page, phone }) => {
    await reopenAfter({ app, page, phone }, timeLimitSec);
    await expectEvaluation(app, createUniformScore(20));
  });

  test('shows the case card on request', async ({ app }) => {
    await app.tapButton('Fall');
    await expect(app.getDialog('Der Fall').getText(scenario)).toBeVisible();
  });

  test('asks for confirmation before closing', async ({ app }) => {
    await app.tapButton('Schließen');
    await expect(app.getText(/^Die Zeit läuft weiter/)).toBeVisible();
    await app.tapButton('Weitermachen');
    await app.answerSimulationTurns([turns[1]]);
    await expect(app.getText('Teil 1 · Schritt 3 von 5')).toBeVisible();
  });
});

test.describe('an unsaved result', () => {
  let account;

  test.beforeEach(async ({ app, signInNewAccount }) => {
    account = await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase);
    await app.answerSimulationTurns(turns);
    await expect(app.getButton('Im Verlauf speichern')).toBeVisible();
  });

  test('is restored after a restart', async ({ app }) => {
    await app.launch();
    await expect(app.getText('Auswertung wartet')).toBeVisible();
    await app.tapButton('Weiterlernen');
    await expectEvaluation(app, createUniformScore(100));
  });

  test('is saved once on a double tap', async ({ app }) => {
    await app.getButton('Im Verlauf speichern').dblclick();
    await expect(app.getAlert('Im Verlauf gespeichert.')).toBeVisible();
    await account.expectServerState({
      simulationResults: [{ dialogueId, ...createUniformScore(100) }],
      activityProgress: [{ completed: true }],
    });
  });

  test('can be discarded on closing', async ({ app }) => {
    await app.tapButton('Schließen');
    await app.getDialog('Ergebnis speichern?').tapButton('Verwerfen');
    await expect(app.getHeading('Prüfung')).toBeVisible();
    await account.expectServerState({ simulationResults: [], activityProgress: [{ completed: true }] });
  });
});
