import { freeModule } from '../support/course';
import { rateCards } from '../support/drills';
import { expect } from '../support/fixtures';
import { test } from './audit-screen';

test.beforeEach(async ({ app, signInNewAccount }) => {
  await signInNewAccount();
  await app.tapRows(freeModule.title);
});

for (const { stateName, title } of [
  { stateName: 'collocation', title: 'Nomen und Verb' },
  { stateName: 'register-switch', title: 'Fachsprache und Alltagssprache' },
]) {
  test(`the ${stateName} drill passes the audit`, async ({ app, auditScreen }) => {
    await app.tapRows(title);
    await auditScreen(stateName, app.getChoices());
    await app.getChoices().first().click();
    await auditScreen(`${stateName}-feedback`, app.getButton('Weiter'));
  });
}

test('both sides of a flashcard pass the audit', async ({ app, auditScreen }) => {
  await app.tapRows('Karteikarten');
  await auditScreen('card-front', app.getButton('Umdrehen'));
  await app.tapButton('Umdrehen');
  await auditScreen('card-back', app.getRow('Gut'));
});

test('the summary of a round passes the audit', async ({ app, auditScreen }) => {
  await app.tapRows('Karteikarten');
  for (let cardNumber = 1; cardNumber <= 10; cardNumber += 1) {
    await expect(app.getText(`${cardNumber}/10`)).toBeVisible();
    await rateCards(app, ['Gut']);
  }
  await auditScreen('round-summary', app.getHeading('Runde geschafft!'));
});
