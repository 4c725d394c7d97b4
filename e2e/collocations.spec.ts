import { freeModule } from './support/course';
import { answerCollocations, findDisplayedCollocation, getWrongVerb } from './support/drills';
import { expect, test } from './support/fixtures';

test('acceptance 5: a wrong verb is marked red, and the correct phrase is shown and played', async ({
  app,
  audioSpy,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await app.tapRows(freeModule.title, 'Nomen und Verb');
  const collocation = await findDisplayedCollocation(app);
  const wrongVerb = getWrongVerb(collocation);
  await expect(app.getChoices()).toHaveCount(4);
  await app.selectChoice(wrongVerb);

  const wrongChoice = app.getButton(`${wrongVerb}: Nicht ganz`);
  const borderColor = await wrongChoice.evaluate((element) => getComputedStyle(element).borderTopColor);
  const [red, green, blue] = borderColor.match(/\d+/g).map(Number);
  expect(red).toBeGreaterThan(2 * Math.max(green, blue));
  await expect(app.getButton(`${collocation.correctVerb}: Richtig`)).toBeVisible();
  await expect(app.getText(collocation.phrase)).toBeInViewport();
  await expect(app.getText(collocation.example)).toBeVisible();
  await expect(app.getText(collocation.distractorPhrases[wrongVerb])).toBeVisible();
  await audioSpy.expectPlayed(collocation.phraseAudioKey);
});

test('a round resumes after a restart with the same item and choice order', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await app.tapRows(freeModule.title, 'Nomen und Verb');
  await answerCollocations(app, 1);
  const expectedItem = await findDisplayedCollocation(app);
  const expectedVerbs = await app.getChoices().allTextContents();

  await app.launch();
  await app.tapButton('Weiterlernen');
  await expect(app.getText('2/10')).toBeVisible();
  expect(await findDisplayedCollocation(app)).toBe(expectedItem);
  await expect(app.getChoices()).toHaveText(expectedVerbs);
});

test('a missed item is repeated at the end of the round and stays a miss in the summary', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await app.tapRows(freeModule.title, 'Nomen und Verb');
  const [missed] = await answerCollocations(app, 1, getWrongVerb);
  const remaining = await answerCollocations(app, 10);

  expect(remaining.indexOf(missed)).toBe(9);
  await expect(app.getText(/^9 von 10 /)).toBeVisible();
  await expect(app.getText(missed.phrase)).toBeVisible();
});
