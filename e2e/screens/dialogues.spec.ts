import { conversation, findWeakReply, freeModule, shortCase } from '../support/course';
import { test } from './audit-screen';

test.beforeEach(({ signInNewAccount }) => signInNewAccount({ premium: true }));

test('a guided conversation passes the audit', async ({ app, auditScreen }) => {
  const [firstTurn, secondTurn, ...remainingTurns] = conversation.turns;
  await app.openAndWaitForDownload(freeModule);
  await auditScreen('module', app.getHeading(freeModule.title));
  await app.tapRows(conversation.title);
  await auditScreen('scenario', app.getButton('Gespräch starten'));
  await app.tapButton('Gespräch starten');
  await app.answerConversationTurns([firstTurn]);
  await auditScreen('conversation', app.getChoices());
  await app.selectChoice(findWeakReply(secondTurn).text);
  await auditScreen('conversation-feedback', app.getButton('Weiter'));
  await app.tapContinue();
  await app.answerConversationTurns(remainingTurns);
  await auditScreen('conversation-summary', app.getHeading('Gespräch geschafft!'));
  await app.tapButton('Sätze üben');
  await auditScreen('shadowing', app.getHeading('Sprechen Sie nach'));
});

test('"Nachsprechen" with a recording passes the audit', async ({ app, auditScreen }) => {
  await app.startConversation(freeModule, conversation);
  await app.selectChoice(findWeakReply(conversation.turns[0]).text);
  await app.tapButton('Nachsprechen');
  await app.tapButton('Aufnehmen');
  await app.tapButton('Aufnahme beenden');
  await auditScreen('repeat-after', app.getButton('Beide nacheinander'));
});

test('a running simulation passes the audit', async ({ app, auditScreen }) => {
  const [firstTurn, secondTurn] = shortCase.parts[0].turns;
  await app.openTab('Prüfung');
  await app.openAndWaitForDownload(shortCase);
  await auditScreen('briefing', app.getButton('Simulation starten'));
  await app.tapButton('Simulation starten');
  await app.answerSimulationTurns([firstTurn]);
  await auditScreen('simulation', app.getText(secondTurn.partnerLine));
  await app.tapButton('Fall');
  await auditScreen('case-card', app.getHeading('Der Fall'));
  await app.getDialog('Der Fall').tapButton('Schließen');
  await app.tapButton('Schließen');
  await auditScreen('simulation-leave', app.getButton('Weitermachen'));
});

test('the evaluation passes the audit', async ({ app, auditScreen }) => {
  const [firstTurn, ...remainingTurns] = shortCase.parts[0].turns;
  await app.startSimulation(shortCase);
  await app.answerSimulationTurns([firstTurn], findWeakReply);
  await app.answerSimulationTurns(remainingTurns);
  await auditScreen('evaluation', app.getButton('Im Verlauf speichern'));
  await app.tapButton('Gespräch lesen');
  await auditScreen('transcript', app.getHeading('Das ganze Gespräch'));
  await app.getDialog('Das ganze Gespräch').tapButton('Schließen');
  await app.tapRows('Weiter mit Teil 2');
  await auditScreen('evaluation-leave', app.getButton('Verwerfen'));
});

test('"Erst sprechen" combined with "Nur hören" passes the audit', async ({ app, auditScreen }) => {
  await app.tapRows(freeModule.title, conversation.title);
  await app.getSwitch('Erst sprechen').click();
  await app.getSwitch('Nur hören').click();
  await app.tapButton('Gespräch starten');
  await auditScreen('speak-first-listen-only', app.getButton('Jetzt sprechen'));
});

test('a conversation opened from the Sprechen screen passes the audit', async ({ app, auditScreen }) => {
  await app.openTab('Üben');
  await app.tapRows('Sprechen', 'Erst sprechen');
  await auditScreen('scenario-speak-first', app.getButton('Gespräch starten'));
  await app.tapButton('Gespräch starten');
  await auditScreen('speak-first', app.getButton('Jetzt sprechen'));
});
