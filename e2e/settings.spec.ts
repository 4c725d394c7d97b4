import { conversation, freeModule } from './support/course';
import { expect, test } from './support/fixtures';

test('changed settings are persisted on the device and on the server', async ({ app, signInNewAccount }) => {
  const account = await signInNewAccount();
  const radioButtons = ['5 Übungen', /^B1/, 'Normal'].map((name) => app.getByRole('radio', name));
  await app.openSettings();
  for (const radioButton of radioButtons) await radioButton.click();
  await app.getSwitch('Automatisch abspielen').click();
  await expect(app.getSwitch('Automatisch abspielen')).not.toBeChecked();

  await app.launch();
  await expect(app.getByRole('img', 'Tagesziel: 0 von 5')).toBeVisible();
  await app.openSettings();
  for (const radioButton of radioButtons) await expect(radioButton).toBeChecked();
  await expect(app.getSwitch('Automatisch abspielen')).not.toBeChecked();
  await account.expectServerState({
    profile: { dailyGoal: 5, level: 'B1', audioSpeed: 'normal', autoplay: false },
  });
});

test('level B1 defaults to the slow playback rate', async ({ app, audioSpy, signInNewAccount }) => {
  await signInNewAccount({ preferences: { level: 'B1' } });
  await app.startConversation(freeModule, conversation);
  await audioSpy.expectPlayed(conversation.turns[0].audioKey, [0.85]);
});

test('"Über" shows the disclaimer, the data locations, the credits and the version', async ({
  app,
  signInNewAccount,
}) => {
  await signInNewAccount();
  await app.openTab('Profil');
  await app.tapRows('Über Stationsklar');
  const expectedTexts = [
    /ersetzt keinen Sprachkurs/,
    'Wo Ihre Daten liegen',
    /^Schrift: /,
    /^Version \d+\.\d+\.\d+$/,
  ];
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
});
