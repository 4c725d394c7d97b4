import { TEST_LOGINS } from '../dev/test-accounts';
import { expectEvaluation } from './support/assertions';
import { freeModule } from './support/course';
import { expect, test } from './support/fixtures';
import { createDueCardRecord, createSimulationResults } from './support/records';

test('the test login with six weeks of history leaves no empty state in Fortschritt', async ({ app }) => {
  await app.signIn(TEST_LOGINS.history);
  await app.openTab('Fortschritt');
  await expect(app.getByRole('group', 'Tage in Folge: 9')).toBeVisible();
  await expect(app.getButton('Alle 14 Ergebnisse')).toBeVisible();
  await expect(app.getByRole('progressbar', freeModule.title)).toBeVisible();
  await expect(app.getText(/^Noch (kein|nichts)/)).toHaveCount(0);
});

test('the calendar shows the active days with the current and the longest streak', async ({
  app,
  signInNewAccount,
}) => {
  const activeDays = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-15', '2027-03-16'];
  await signInNewAccount({
    records: activeDays.map((day) => ({ collection: 'streak', record: { day, rounds: 1 } })),
  });
  await app.openTab('Fortschritt');
  await expect(app.getByRole('img', /: gelernt$/)).toHaveCount(activeDays.length);
  await expect(app.getByRole('img', 'Dienstag, 16. März: gelernt')).toBeVisible();
  await expect(app.getText('Serie: 2 Tage')).toBeVisible();
  await expect(app.getText('Rekord: 3 Tage')).toBeVisible();
});

test('a card counts as mastered from an interval of 8 days', async ({ app, signInNewAccount }) => {
  const [firstCard, secondCard] = freeModule.content.flashcards;
  await signInNewAccount({
    records: [createDueCardRecord(firstCard, 8), createDueCardRecord(secondCard, 7)],
  });
  await app.openTab('Fortschritt');
  await expect(app.getText('1 von 2 Karten sicher')).toBeVisible();
});

test('the trend chart shows the scores of the selected part against the 70 % line', async ({
  app,
  signInNewAccount,
}) => {
  const { records, results } = createSimulationResults(6);
  await signInNewAccount({ premium: true, records });
  await app.openTab('Fortschritt');
  for (const partNumber of [1, 2]) {
    const partResults = results.filter(({ kind }) => kind === `exam${partNumber}`);
    const expectedScores = partResults.map(({ overallPct }) => `${overallPct} %`).join(', ');
    await app.getByRole('radio', new RegExp(`^Teil ${partNumber}`)).click();
    await expect(app.getByRole('img', `Ihre letzten Ergebnisse: ${expectedScores}`)).toContainText('70 %');
  }
});

test('History lists all results, newest first', async ({ app, signInNewAccount }) => {
  const { records, results } = createSimulationResults(6);
  await signInNewAccount({ premium: true, records });
  await app.openTab('Fortschritt');
  await app.tapButton('Alle 6 Ergebnisse');
  await expect(app.getRow(/^Teil \d ·/)).toContainText(results.map(({ title }) => title).reverse());
});

test('a result synced from another device reopens its complete evaluation', async ({
  app,
  signInNewAccount,
}) => {
  const { records, results } = createSimulationResults(1);
  const [result] = results;
  await signInNewAccount({ premium: true, records });
  await app.openTab('Fortschritt');
  await app.tapRows(result.title);
  await expectEvaluation(app, result);

  await app.tapButton('Gespräch lesen');
  const transcript = app.getDialog('Das ganze Gespräch');
  for (const { chosen } of result.turns) await expect(transcript.getText(chosen.text)).toBeVisible();
});
