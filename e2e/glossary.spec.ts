import { termWithArticle } from '@stationsklar/core';
import { freeModules } from './support/course';
import { expect, test } from './support/fixtures';
import { createDueCardRecord } from './support/records';

const cards = freeModules.flatMap(({ content }) => content.flashcards);
const collocations = freeModules.flatMap(({ content }) => content.collocations);

async function openGlossary(app) {
  await app.openTab('Üben');
  await app.tapRows('Wörterbuch');
}

const searchGlossary = (app, query) => app.getField('Wort suchen').fill(query);

test('it contains the terms and collocations of the unlocked modules only', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await openGlossary(app);
  const expectedCount = cards.length + collocations.length;
  await expect(app.getField('Wort suchen')).toHaveAttribute('placeholder', `${expectedCount} Einträge`);
  await searchGlossary(app, collocations[0].phrase);
  await app.tapRows(collocations[0].phrase);
  await expect(app.getText(collocations[0].example)).toBeVisible();
});

test('search matches any letter case, both umlaut transliterations and a synonym', async ({
  app,
  signInNewAccount,
}) => {
  const card = cards.find(({ term }) => term.includes('ä'));
  const queries = [
    card.term.toUpperCase(),
    card.term.replace('ä', 'ae'),
    card.term.replace('ä', 'a'),
    card.synonyms[0],
  ];
  await signInNewAccount();
  await openGlossary(app);
  for (const query of queries) {
    await searchGlossary(app, 'xqx');
    await expect(app.getHeading('Nichts gefunden')).toBeVisible();
    await searchGlossary(app, query);
    await expect(app.getRow(termWithArticle(card))).toBeVisible();
  }
});

test('an entry opens its definition with audio', async ({ app, audioSpy, signInNewAccount }) => {
  const [card] = cards;
  await signInNewAccount();
  await openGlossary(app);
  await searchGlossary(app, card.term);
  await app.tapRows(termWithArticle(card));
  await expect(app.getText(card.definition)).toBeVisible();
  await app.tapButton('Anhören');
  await audioSpy.expectPlayed(card.audioKey);
});

test('each entry shows its learning state', async ({ app, signInNewAccount }) => {
  await signInNewAccount({ records: [createDueCardRecord(cards[0], 8), createDueCardRecord(cards[1], 3)] });
  await openGlossary(app);
  for (const [index, expectedState] of ['Sicher', 'In Arbeit', 'Neu'].entries()) {
    await searchGlossary(app, cards[index].term);
    await expect(app.getRow(termWithArticle(cards[index]))).toContainText(expectedState);
  }
});
