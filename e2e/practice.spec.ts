import { expectLocked } from './support/assertions';
import { freeModule, freeModules, lockedModule } from './support/course';
import { findDisplayedCollocation } from './support/drills';
import { expect, test } from './support/fixtures';

test('Üben lists the exercises of one kind across all modules', async ({ app, signInNewAccount }) => {
  await signInNewAccount();
  await app.openTab('Üben');
  await app.tapRows('Nomen und Verb');
  await expectLocked(app, lockedModule.title);
  await app.tapRows(freeModule.title);
  await expect(app.getHeading('Welches Verb passt?')).toBeVisible();
});

test('the mixed collocation round selects from the unlocked modules only', async ({
  app,
  signInNewAccount,
}) => {
  const unlocked = freeModules.flatMap(({ content }) => content.collocations);
  const account = await signInNewAccount();
  await app.openTab('Üben');
  await app.tapRows('Nomen und Verb gemischt');
  const { correctVerb } = await findDisplayedCollocation(app, unlocked);
  await app.selectChoice(correctVerb);

  await account.expectServerState({ activityProgress: [{ position: 1 }] });
  const [{ round }] = (await account.sync()).activityProgress;
  expect(unlocked.filter(({ id }) => round.itemIds.includes(id))).toHaveLength(10);
});
