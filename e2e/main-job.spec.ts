import { goodReplyOf, scoreTurns } from '@stationsklar/core';
import { registration } from '../apps/server/test/client';
import { createUniformScore, expectEvaluation } from './support/assertions';
import { conversation, findWeakReply, freeModule, fullCase } from './support/course';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });
test.slow();

test('a new user registers and finishes a conversation with sound', async ({ app, audioSpy }) => {
  await app.registerAccount(registration());
  await app.getByRole('radio', /^B2/).click();
  await app.tapButton('Los geht’s');

  await app.startConversation(freeModule, conversation);
  for (const turn of conversation.turns) {
    await expect(app.getText(turn.partnerLine)).toBeInViewport();
    await audioSpy.expectPlayed(turn.audioKey);
    await app.answerConversationTurns([turn]);
  }
  await expect(app.getHeading('Gespräch geschafft!')).toBeVisible();
  await expect(app.getByRole('group', `Gut: ${conversation.turns.length}`)).toBeVisible();

  await app.tapButton('Fertig');
  await expect(app.getRow(conversation.title).getByRole('img', { name: 'Geschafft' })).toBeVisible();
  await app.tapButton('Zurück');
  await expect(app.getByRole('img', 'Tagesziel: 1 von 3')).toBeVisible();
  await expect(app.getButton('1 Tag in Folge')).toBeVisible();
});

test('a premium user finishes Part 1 and Part 2 of a case and reads both evaluations', async ({
  app,
  signInNewAccount,
}) => {
  const [admission, handover] = fullCase.parts;
  const missedTurn = admission.turns[1];
  const selectReply = (turn) => (turn === missedTurn ? findWeakReply(turn) : goodReplyOf(turn));
  const admissionScore = scoreTurns(admission.turns.map((turn) => selectReply(turn).criteria));
  await signInNewAccount({ premium: true });

  await test.step('Part 1', async () => {
    await app.startSimulation(fullCase);
    await app.answerSimulationTurns(admission.turns, selectReply);
    await expectEvaluation(app, admissionScore);
    await expect(app.getText(findWeakReply(missedTurn).tip)).toBeVisible();
    await expect(app.getText(goodReplyOf(missedTurn).text)).toBeVisible();
    await app.tapRows('Weiter mit Teil 2');
    await app.getDialog('Ergebnis speichern?').tapButton('Speichern');
  });

  await test.step('Part 2', async () => {
    await expect(app.getHeading(handover.title)).toBeVisible();
    await app.tapButton('Simulation starten');
    await app.answerSimulationTurns(handover.turns);
    await expectEvaluation(app, createUniformScore(100), 2);
    await app.tapButton('Im Verlauf speichern');
    await expect(app.getAlert('Im Verlauf gespeichert.')).toBeVisible();
    await app.tapButton('Schließen');
  });

  await test.step('History', async () => {
    await app.openTab('Fortschritt');
    await expect(app.getRow(admission.title)).toContainText(`${admissionScore.overallPct} %`);
    await expect(app.getRow(handover.title)).toContainText('100 %');
  });
});
