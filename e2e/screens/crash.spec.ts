import { conversation, freeModule } from '../support/course';
import { expect } from '../support/fixtures';
import { test } from './audit-screen';

const CRASH_TITLE = 'Hier ist etwas schiefgegangen';

// Answers one turn, then opens the glossary, which throws during its render because it normalizes text.
test.beforeEach(async ({ app, page, phone, signInNewAccount }) => {
  await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await app.answerConversationTurns(conversation.turns.slice(0, 1));
  await app.leaveModule();
  await app.openTab('Üben');
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- fault injection, limited to this test's page
    String.prototype.normalize = () => {
      throw new Error('Injected render error');
    };
  });
  await app.tapRows('Wörterbuch');
  await expect(app.getHeading(CRASH_TITLE)).toBeVisible();
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining('Injected render error')]);
});

test('the error boundary passes the audit', async ({ app, auditScreen }) => {
  await auditScreen('crash', app.getHeading(CRASH_TITLE));
});

test('an unfinished conversation resumes after a render error', async ({ app }) => {
  await app.tapButton('Zurück');
  await app.openTab('Start');
  await app.tapButton('Weiterlernen');
  await expect(app.getText(conversation.turns[1].partnerLine)).toBeVisible();
});
