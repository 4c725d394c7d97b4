import { conversation, freeModule } from './support/course';
import { rateCards } from './support/drills';
import { expect, test } from './support/fixtures';

test('acceptance 2: a new account has a streak of 0, no "Weiterlernen" and empty states', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await expect(app.getButton('0 Tage in Folge')).toHaveText('0');
  await expect(app.getButton('Jetzt starten')).toBeVisible();
  await expect(app.getText(/Weiterlernen/)).toBeHidden();

  await app.openTab('Fortschritt');
  const expectedTexts = [
    'Noch keine Ergebnisse',
    /^Noch kein Lerntag/,
    'Noch nichts gespeichert',
    'Noch kein Muster',
    'Noch keine Karten gelernt',
    'Noch kein Modul begonnen',
    /dienen nur zur Orientierung/,
  ];
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
});

test('with nothing to resume, Home proposes the next step with its reason', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await expect(app.getText(`Damit beginnt das Modul „${freeModule.title}“.`)).toBeVisible();
  await app.tapButton('Jetzt starten');
  await expect(app.getHeading(conversation.title)).toBeVisible();
});

test('with an exam date, Home shows the daily pace that completes the unlocked modules', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount({ preferences: { examDate: '2028-03-01' } });
  await expect(app.getText(/^Mit 1 Übung am Tag schaffen Sie alle freien Module/)).toBeVisible();
});

test('"Weiterlernen" opens the most recently answered round', async ({ app, signInNewAccount }) => {
  await signInNewAccount();
  await app.startConversation(freeModule, conversation);
  await app.answerConversationTurns(conversation.turns.slice(0, 1));
  await app.tapButton('Schließen');
  await app.tapRows('Karteikarten');
  await rateCards(app, ['Gut']);
  await app.tapButton('Schließen');
  await app.tapRows('Nomen und Verb');
  await expect(app.getChoices()).toHaveCount(4);
  await app.leaveModule();

  await expect(app.getText('Karte 2 von 10')).toBeVisible();
  await app.tapButton('Weiterlernen');
  await expect(app.getButton('Umdrehen')).toBeVisible();
});

test('Home updates on a date change without a restart', async ({ app, phone, signInNewAccount }) => {
  await signInNewAccount({
    records: ['2027-03-16', '2027-03-17'].map((day) => ({
      collection: 'streak',
      record: { day, rounds: 2 },
    })),
    preferences: { examDate: '2027-03-18' },
  });
  const expectedByDay = [
    { countdown: '1 Tag', roundCount: 2, streak: 2 },
    { countdown: 'Heute', roundCount: 0, streak: 2 },
    { countdown: 'Prüfung vorbei – neues Datum?', roundCount: 0, streak: 0 },
  ];
  for (const { countdown, roundCount, streak } of expectedByDay) {
    await expect(app.getText(countdown)).toBeVisible();
    await expect(app.getByRole('img', `Tagesziel: ${roundCount} von 3`)).toBeVisible();
    await expect(app.getButton(`${streak} Tage in Folge`)).toBeVisible();
    await phone.advanceClock({ days: 1 });
  }
});
