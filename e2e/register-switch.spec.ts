import { sidesOf } from '@stationsklar/core';
import { freeModule } from './support/course';
import { findDisplayedPair } from './support/drills';
import { expect, test } from './support/fixtures';

const ADDRESSEE_BY_DIRECTION = {
  toPatient: 'Sie sprechen mit Patienten',
  toTechnical: 'Sie sprechen mit dem Team',
};

test.beforeEach(async ({ app, signInNewAccount }) => {
  await signInNewAccount();
  await app.tapRows(freeModule.title, 'Fachsprache und Alltagssprache');
});

test('a round shows the addressee in both directions', async ({ app }) => {
  const seenDirections = new Set();
  while (seenDirections.size < 2) {
    const pair = await findDisplayedPair(app);
    seenDirections.add(pair.direction);
    await expect(app.getText(ADDRESSEE_BY_DIRECTION[pair.direction])).toBeVisible();
    await expect(app.getChoices()).toHaveCount(3);
    await app.selectChoice(sidesOf(pair).answer);
    await expect(app.getHeading('Richtig')).toBeVisible();
    await app.tapContinue();
  }
});

test('the feedback on a wrong answer shows the correct statement and the key terms', async ({ app }) => {
  const pair = await findDisplayedPair(app);
  await app.selectChoice(pair.distractors[0]);
  await expect(app.getHeading('Nicht ganz')).toBeVisible();
  await expect(app.getButton(`${sidesOf(pair).answer}: Richtig`)).toBeInViewport();
  for (const { lay, tech } of pair.keyTerms) {
    await expect(app.getText(lay)).toBeVisible();
    await expect(app.getText(tech)).toBeVisible();
  }
});

test('a wrong answer is added to "Fehler üben"', async ({ app }) => {
  const pair = await findDisplayedPair(app);
  await app.selectChoice(pair.distractors[0]);
  await app.leaveModule();
  await app.tapRows('1 Fehler');
  expect(await findDisplayedPair(app)).toBe(pair);
});
