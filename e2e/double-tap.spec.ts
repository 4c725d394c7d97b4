import type { Locator } from '@playwright/test';
import { goodReplyOf } from '@stationsklar/core';
import { conversation, freeModule, shortCase } from './support/course';
import { expect, test } from './support/fixtures';

const [{ turns: simulationTurns }] = shortCase.parts;

/**
 * Taps the position of `target` twice. The page clock is paused, so the interval is 150 ms on any machine.
 * If the first tap replaces `target` asynchronously, the second tap waits for `replacement`.
 */
async function doubleTap(target: Locator, replacement?: Locator) {
  const page = target.page();
  await target.click({ trial: true });
  // `pauseAt` only accepts a time in the future.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
  const { x, y, width, height } = await target.boundingBox();
  const tapTarget = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);
  await tapTarget();
  await replacement?.waitFor();
  await page.clock.runFor(150);
  await tapTarget();
  await page.clock.resume();
}

const expectUnanswered = (app, turn) => expect(app.getButton(goodReplyOf(turn).text)).toBeEnabled();

test.describe('a double tap in a conversation', () => {
  test('on a reply answers once and leaves the feedback open', async ({ app, signInNewAccount }) => {
    const account = await signInNewAccount();
    await app.startConversation(freeModule, conversation);
    await doubleTap(app.getChoices().last());
    await account.expectServerState({ activityProgress: [{ position: 1 }] });
    await expect(app.getButton('Weiter')).toBeEnabled();
  });

  test('on "Weiter" does not answer the next turn', async ({ app, signInNewAccount }) => {
    await signInNewAccount();
    await app.startConversation(freeModule, conversation);
    await app.getChoices().last().click();
    await doubleTap(app.getButton('Weiter'));
    await expectUnanswered(app, conversation.turns[1]);
  });
});

test.describe('a double tap in a simulation', () => {
  test('on the start button does not answer the first turn', async ({ app, signInNewAccount }) => {
    await signInNewAccount({ premium: true });
    await app.openTab('Prüfung');
    await app.tapRows(shortCase.title);
    await doubleTap(app.getButton('Simulation starten'));
    await expectUnanswered(app, simulationTurns[0]);
  });

  test('on a reply does not answer the next turn', async ({ app, signInNewAccount }) => {
    await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase);
    await doubleTap(app.getChoices().last());
    await expectUnanswered(app, simulationTurns[1]);
  });

  test('on "Jetzt sprechen" does not end the spoken answer', async ({ app, signInNewAccount }) => {
    await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase, 'Erst sprechen');
    await doubleTap(app.getButton('Jetzt sprechen'), app.getButton('Fertig gesprochen'));
    await expect(app.getButton('Fertig gesprochen')).toBeEnabled();
  });

  test('on "Fertig gesprochen" does not select a reply', async ({ app, signInNewAccount }) => {
    await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase, 'Erst sprechen');
    await app.tapButton('Jetzt sprechen');
    await doubleTap(app.getButton('Fertig gesprochen'), app.getChoices().last());
    await expectUnanswered(app, simulationTurns[0]);
  });
});

test.describe('a double tap on a flashcard', () => {
  test.beforeEach(async ({ app, signInNewAccount }) => {
    await signInNewAccount();
    await app.tapRows(freeModule.title, 'Karteikarten');
  });

  test('on "Umdrehen" does not rate the card', async ({ app }) => {
    await doubleTap(app.getButton('Umdrehen'));
    await expect(app.getRow('Gut')).toBeEnabled();
    await expect(app.getText('1/10')).toBeVisible();
  });

  test('on a rating does not flip the next card', async ({ app }) => {
    await app.tapButton('Umdrehen');
    await doubleTap(app.getRow('Schwer'));
    await expect(app.getText('2/10')).toBeVisible();
    await expect(app.getButton('Umdrehen')).toBeEnabled();
  });
});
