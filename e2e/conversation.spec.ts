import { goodReplyOf } from '@stationsklar/core';
import { conversation, findReply, findWeakReply, freeModule } from './support/course';
import { expect, test } from './support/fixtures';

const { turns } = conversation;

test('acceptance 6: an unclear reply gets immediate feedback with a tip', async ({
  app,
  phone,
  audioSpy,
  signInNewAccount,
}) => {
  const unclearReplies = turns.map((turn) => findReply(turn, 'unclear'));
  const turnIndex = unclearReplies.findIndex((reply) => reply?.reaction && reply.mark);
  const reply = unclearReplies[turnIndex];
  await signInNewAccount();
  await app.openAndWaitForDownload(freeModule);
  await app.tapRows(conversation.title);
  await app.tapButton('Gespräch starten');
  await app.answerConversationTurns(turns.slice(0, turnIndex));

  // All later requests stay pending, which proves that the feedback does not wait for the server.
  await phone.interceptApi('**', () => undefined);
  await app.selectChoice(reply.text);

  await expect(app.getHeading('Unklar')).toBeInViewport();
  await expect(app.getText(reply.tip)).toBeInViewport();
  await expect(app.getText(`Klarheit ${reply.criteria.clarity}/2`)).toBeVisible();
  await expect(app.getText(reply.mark)).toHaveCSS('text-decoration-line', 'underline');
  await expect(app.getText(goodReplyOf(turns[turnIndex]).text)).toBeVisible();
  await expect(app.getText(reply.reaction)).toBeVisible();
  await audioSpy.expectPlayed(reply.reactionAudioKey);
});

test('a conversation resumes after a restart with the same chat and choice order', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await app.answerConversationTurns(turns.slice(0, 2), findWeakReply);
  await expect(app.getChoices()).toHaveCount(turns[2].options.length);
  const expectedChoices = await app.getChoices().allTextContents();

  await app.launch();
  await expect(app.getText(`Schritt 3 von ${turns.length}`)).toBeVisible();
  await app.tapButton('Weiterlernen');
  await expect(app.getText(findWeakReply(turns[0]).text)).toBeVisible();
  await expect(app.getText(turns[2].partnerLine)).toBeInViewport();
  await expect(app.getChoices()).toHaveText(expectedChoices);
});

test('an unfinished conversation restarts with a notice after a content update', async ({
  app,
  page,
  server,
  signInNewAccount,
}) => {
  const partnerLine = 'Guten Morgen, heute beginnen wir anders.';
  await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await app.answerConversationTurns(turns.slice(0, 1));

  await server.replaceDialogue({
    ...conversation,
    revision: 'edited',
    turns: turns.with(0, { ...turns[0], partnerLine }),
  });
  const contentResponse = page.waitForResponse(`**/modules/${freeModule.id}/content`);
  await app.launch();
  await contentResponse;
  await app.openAndWaitForDownload(freeModule);
  await app.tapRows(conversation.title);

  await expect(app.getText(/^Wir haben dieses Gespräch überarbeitet/)).toBeVisible();
  await app.tapButton('Gespräch starten');
  await expect(app.getText(`1/${turns.length}`)).toBeVisible();
  await expect(app.getText(partnerLine)).toBeVisible();
});
