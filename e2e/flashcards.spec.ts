import { includeRecords } from './support/assertions';
import { freeModule, freeModules } from './support/course';
import { findDisplayedCard, rateCards } from './support/drills';
import { expect, test } from './support/fixtures';
import { createDueCardRecord } from './support/records';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function openFirstCard({ app, signInNewAccount }) {
  const account = await signInNewAccount({ preferences: { autoplay: false } });
  await app.tapRows(freeModule.title, 'Karteikarten');
  return { account, card: await findDisplayedCard(app) };
}

test('acceptance 4: a new card rated "Gut" is due tomorrow, and its audio plays on tap', async ({
  app,
  audioSpy,
  signInNewAccount,
}) => {
  const { account, card } = await openFirstCard({ app, signInNewAccount });
  await app.tapButton('Anhören');
  await audioSpy.expectPlayed(card.audioKey);

  await rateCards(app, ['Gut']);
  await account.expectServerState({
    cardStates: [{ cardId: card.id, dueAt: '2027-03-18', intervalDays: 1, ease: 2.5, lapses: 0 }],
  });
  expect(audioSpy.playbacks).toHaveLength(1);
});

test('acceptance 9: after a restart at card 7, "Weiterlernen" reopens card 7', async ({
  app,
  signInNewAccount,
}) => {
  await openFirstCard({ app, signInNewAccount });
  await rateCards(app, ['Gut', 'Gut', 'Schwer', 'Gut', 'Gut', 'Gut']);
  await expect(app.getText('7/10')).toBeVisible();
  const expectedCard = await findDisplayedCard(app);

  await app.launch();
  await expect(app.getText('Karte 7 von 10')).toBeVisible();
  await app.tapButton('Weiterlernen');
  await expect(app.getText('7/10')).toBeVisible();
  expect(await findDisplayedCard(app)).toBe(expectedCard);
});

test('a tap flips the card to its definition, plural, synonyms and spoken example', async ({
  app,
  audioSpy,
  signInNewAccount,
}) => {
  const card = freeModule.content.flashcards.find(({ article, plural }) => article && plural);
  await signInNewAccount({ records: [createDueCardRecord(card, 1)], preferences: { autoplay: false } });
  await app.tapButton('1 Karte heute fällig');
  await app.getText(card.article).tap();

  const expectedTexts = [card.definition, `Plural: die ${card.plural}`, ...card.synonyms, card.example];
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
  await app.tapButton('Beispiel anhören');
  await audioSpy.expectPlayed(card.exampleAudioKey);
});

test('a swipe flips the card', async ({ app, phone, signInNewAccount }) => {
  const { card } = await openFirstCard({ app, signInNewAccount });
  await phone.swipeLeft(app.getText(card.term));
  await expect(app.getButton('Beispiel anhören')).toBeVisible();
  await expect(app.getButton('Anhören')).toBeHidden();
});

test.describe('the review of the due cards of all modules', () => {
  const dueCards = freeModules.map(({ content }) => content.flashcards[0]);
  const records = dueCards.map((card) => createDueCardRecord(card, 3));

  test('schedules each rating as its button states', async ({ app, signInNewAccount }) => {
    const account = await signInNewAccount({ records });
    await app.openTab('Üben');
    await app.tapButton('3 Karten heute fällig');
    await rateCards(app, ['Nochmal', 'Schwer']);
    await app.tapButton('Umdrehen');
    await expect(app.getButton('Nochmal heute')).toBeVisible();
    await expect(app.getButton('Schwer in 3 Tagen')).toBeVisible();
    await app.tapButton('Gut in 8 Tagen');

    await account.expectServerState({
      cardStates: includeRecords(
        { dueAt: '2027-03-17', lapses: 1 },
        { dueAt: '2027-03-20', ease: 2.35 },
        { dueAt: '2027-03-25', intervalDays: 8 },
      ),
    });
  });

  test('repeats a card rated "Nochmal" and counts only its first rating', async ({
    app,
    signInNewAccount,
  }) => {
    await signInNewAccount({ records });
    await app.tapButton('3 Karten heute fällig');
    const lapsedCard = await findDisplayedCard(app, dueCards);
    await rateCards(app, ['Nochmal', 'Schwer', 'Gut']);
    await expect(app.getText('Zweiter Versuch')).toBeVisible();
    expect(await findDisplayedCard(app, dueCards)).toBe(lapsedCard);
    await rateCards(app, ['Gut']);

    await expect(app.getText('Sie haben 3 Karten geübt.')).toBeVisible();
    for (const label of ['Nochmal: 1', 'Schwer: 1', 'Gut: 1'])
      await expect(app.getByRole('group', label)).toBeVisible();
  });

  test('shows the next due date when no card is left', async ({ app, signInNewAccount }) => {
    await signInNewAccount({ records: records.slice(0, 1) });
    await app.tapButton('1 Karte heute fällig');
    await rateCards(app, ['Gut']);
    await app.tapButton('Fertig');
    await app.tapButton('0 Karten heute fällig');
    await expect(app.getText(/^Die nächsten Karten kommen in 8 Tagen/)).toBeVisible();
  });
});
