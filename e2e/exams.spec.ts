import { course } from './support/course';
import { expect, test } from './support/fixtures';
import { createSimulationResults } from './support/records';

const examCount = course.cases.length * 2;

test('each part of a case shows its best score and attempt count', async ({ app, signInNewAccount }) => {
  const { records, results } = createSimulationResults(examCount + 1);
  await signInNewAccount({ premium: true, records });
  await app.openTab('Prüfung');
  const firstCase = app.getRow(course.cases[0].title);
  const expectedBest = Math.max(results[0].overallPct, results.at(-1).overallPct);
  await expect(firstCase).toContainText(`Bestwert ${expectedBest} %`);
  await expect(firstCase).toContainText('2 Versuche');

  await app.getByRole('radio', /^Teil 2/).click();
  await expect(firstCase).toContainText(`Bestwert ${results[1].overallPct} %`);
  await expect(firstCase).toContainText('1 Versuch');
});

test('"Zufälligen Fall ziehen" selects an unplayed case', async ({ app, signInNewAccount }) => {
  await signInNewAccount({ premium: true, records: createSimulationResults(examCount - 2).records });
  await app.openTab('Prüfung');
  await expect(app.getRow('1 Versuch')).toHaveCount(course.cases.length - 1);
  await app.tapButton('Zufälligen Fall ziehen');
  await expect(app.getHeading(course.cases.at(-1).parts[0].title)).toBeVisible();
});

test('the exam guide lists the steps and stock phrases of both parts', async ({ app, signInNewAccount }) => {
  await signInNewAccount();
  await app.openTab('Prüfung');
  await app.tapRows('So läuft die echte Prüfung');
  await expect(app.getText('Das Aufnahmegespräch')).toBeVisible();
  await expect(app.getText('„Was führt Sie zu uns?“')).toBeVisible();
  await expect(app.getText('Die Übergabe nach ISBAR')).toBeVisible();
  await expect(app.getText(/^[ISBAR] wie /)).toHaveText([/^I/, /^S/, /^B/, /^A/, /^R/]);
});
