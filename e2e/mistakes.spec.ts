import { goodReplyOf } from '@stationsklar/core';
import { includeRecords } from './support/assertions';
import { conversation, findWeakReply, freeModule, freeModules, shortCase } from './support/course';
import { answerCollocations, getWrongVerb } from './support/drills';
import { expect, test } from './support/fixtures';
import { createReplyRecord } from './support/records';
import { TODAY } from './support/server';

const [firstTurn, secondTurn] = conversation.turns;
const [{ turns: simulationTurns }] = shortCase.parts;
const createMistakeRecord = (turn) => createReplyRecord(turn, findWeakReply(turn));

test('a missed turn and a missed collocation return until answered correctly on two days', async ({
  app,
  phone,
  signInNewAccount,
}) => {
  const account = await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await app.answerConversationTurns([firstTurn], findWeakReply);
  await app.tapButton('Schließen');
  await app.tapRows('Nomen und Verb');
  const [collocation] = await answerCollocations(app, 1, getWrongVerb);
  await app.leaveModule();

  async function correctBothMistakes() {
    await app.tapRows('2 Fehler');
    expect(await answerCollocations(app, 1)).toEqual([collocation]);
    await app.answerConversationTurns([firstTurn]);
    await app.tapButton('Fertig');
  }

  await correctBothMistakes();
  await app.tapRows('0 Fehler');
  await expect(app.getText(/^Morgen kommen 2 Aufgaben/)).toBeVisible();
  await app.tapButton('Zurück');

  await phone.advanceClock({ days: 1 });
  await correctBothMistakes();

  await phone.advanceClock({ days: 1 });
  await app.launch();
  await app.tapRows('0 Fehler');
  await expect(app.getHeading('Keine offenen Fehler')).toBeVisible();
  const expectedHistory = { lastMissedOn: TODAY, rightOn: [TODAY, '2027-03-18'] };
  await account.expectServerState({
    itemResults: includeRecords(
      { itemId: firstTurn.id, ...expectedHistory },
      { itemId: collocation.id, ...expectedHistory },
    ),
  });
});

test('a missed turn is shown with the preceding turns as its context', async ({ app, signInNewAccount }) => {
  await signInNewAccount({ records: [createMistakeRecord(secondTurn)] });
  await app.openTab('Üben');
  await app.tapRows('1 Fehler');
  await expect(app.getText(firstTurn.partnerLine)).toBeVisible();
  await expect(app.getText(goodReplyOf(firstTurn).text)).toBeVisible();
  await expect(app.getText(secondTurn.partnerLine)).toBeInViewport();
});

test('the choices of a missed turn are reshuffled for each round', async ({ app, signInNewAccount }) => {
  async function readChoiceOrder() {
    await app.tapRows('1 Fehler');
    await expect(app.getChoices()).toHaveCount(firstTurn.options.length);
    const choices = await app.getChoices().allTextContents();
    await app.tapButton('Schließen');
    return choices;
  }

  await signInNewAccount({ records: [createMistakeRecord(firstTurn)] });
  const firstOrder = await readChoiceOrder();
  // Two shuffles can produce the same order, so this opens new rounds until one differs.
  await expect.poll(readChoiceOrder, { intervals: [0], timeout: 120_000 }).not.toEqual(firstOrder);
});

test('an evaluation opens a round with only its own weak turns', async ({ app, signInNewAccount }) => {
  const weakTurns = simulationTurns.slice(3);
  await signInNewAccount({ premium: true, records: [createMistakeRecord(firstTurn)] });
  await app.startSimulation(shortCase);
  await app.answerSimulationTurns(simulationTurns.slice(0, 3));
  await app.answerSimulationTurns(weakTurns, findWeakReply);

  await app.tapButton('Fehler üben');
  await app.answerConversationTurns(weakTurns);
  await expect(app.getText(/^2 von 2 /)).toBeVisible();
  await app.tapButton('Fertig');
  await expect(app.getText(findWeakReply(weakTurns[0]).text)).toBeVisible();
  await expect(app.getButton('Im Verlauf speichern')).toBeVisible();
});

test('a turn missed in a simulation is listed only after the attempt has ended', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount({ premium: true });
  await app.startSimulation(shortCase);
  await app.answerSimulationTurns(simulationTurns.slice(0, 1), findWeakReply);
  await app.tapButton('Schließen');
  await app.tapButton('Verlassen');
  await app.openTab('Start');
  await expect(app.getRow('0 Fehler')).toBeVisible();

  await app.tapButton('Weiterlernen');
  await app.answerSimulationTurns(simulationTurns.slice(1));
  await app.tapButton('Im Verlauf speichern');
  await expect(app.getAlert('Im Verlauf gespeichert.')).toBeVisible();
  await app.tapButton('Schließen');
  await expect(app.getRow('1 Fehler')).toBeVisible();
});

test.describe('the most frequent fault', () => {
  const PATTERN_TITLE = 'Oft fehlt eine Angabe';
  const findIncompleteReply = (turn) => turn.options.find(({ fault }) => fault === 'incomplete');
  const otherTurns = freeModules
    .flatMap(({ content }) => content.dialogues)
    .filter((dialogue) => dialogue !== conversation)
    .flatMap((dialogue) => dialogue.turns);
  const missedTurns = otherTurns.filter(findIncompleteReply).slice(0, 3);
  const correctTurns = otherTurns.filter((turn) => !missedTurns.includes(turn));

  /** Creates `replyCount` item results, of which three have the fault `incomplete`. */
  const createReplyRecords = (replyCount) =>
    [
      ...missedTurns.map((turn) => createReplyRecord(turn, findIncompleteReply(turn))),
      ...correctTurns.map((turn) => createReplyRecord(turn, goodReplyOf(turn))),
    ].slice(0, replyCount);

  test('is reported only from the twelfth reply', async ({ app, signInNewAccount }) => {
    await signInNewAccount({ records: createReplyRecords(11) });
    await expect(app.getRow('3 Fehler')).toBeVisible();
    await app.openTab('Fortschritt');
    await expect(app.getText('Noch kein Muster')).toBeVisible();

    await app.openTab('Start');
    await app.startConversation(freeModule, conversation);
    await app.answerConversationTurns([firstTurn]);
    await app.leaveModule();
    await app.openTab('Fortschritt');
    await expect(app.getRow(PATTERN_TITLE)).toBeVisible();
  });

  test('has a page with a rule, one of the user’s replies and a round on that fault', async ({
    app,
    signInNewAccount,
  }) => {
    await signInNewAccount({ records: createReplyRecords(12) });
    await app.openTab('Üben');
    await app.tapRows(PATTERN_TITLE);
    await expect(app.getText('Faustregel')).toBeVisible();
    const exampleTurn = await app.findDisplayedItem(missedTurns, (turn) => [findIncompleteReply(turn).text]);
    await expect(app.getText(goodReplyOf(exampleTurn).text)).toBeVisible();

    await app.tapButton('Gezielt üben');
    await app.answerConversationTurns(missedTurns);
    await expect(app.getText(/^3 von 3 /)).toBeVisible();
  });
});
