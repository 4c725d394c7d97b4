import { goodReplyOf } from '@stationsklar/core';
import { createUniformScore, expectEvaluation, readRemainingSeconds } from './support/assertions';
import { conversation, freeModule, shortCase } from './support/course';
import { expect, test } from './support/fixtures';
import { createReplyRecord, createSimulationResults } from './support/records';

const { turns } = conversation;
const modelReply = goodReplyOf(turns[0]);
const [simulation] = shortCase.parts;
const PLAY_RECORDING = 'Ihre Aufnahme anhören';

async function recordAnswer({ app, microphone }) {
  await app.tapButton('Jetzt sprechen');
  await microphone.waitForInput();
  await app.tapButton('Fertig gesprochen');
}

test.describe('Nachsprechen', () => {
  async function openFromFeedback({ app, signInNewAccount }) {
    await signInNewAccount({ preferences: { autoplay: false } });
    await app.startConversation(freeModule, conversation);
    await app.selectChoice(modelReply.text);
    await app.tapButton('Nachsprechen');
  }

  test('plays the model reply at normal and at slow speed', async ({ app, audioSpy, signInNewAccount }) => {
    await openFromFeedback({ app, signInNewAccount });
    await app.tapButton('Normal');
    await audioSpy.expectPlayed(modelReply.audioKey, [1]);
    await app.tapButton('Langsam');
    await audioSpy.expectPlayed(modelReply.audioKey, [1, 0.85]);
  });

  test('plays the model reply and then the recording', async ({
    app,
    audioSpy,
    microphone,
    signInNewAccount,
  }) => {
    await openFromFeedback({ app, signInNewAccount });
    await app.tapButton('Aufnehmen');
    await microphone.waitForInput();
    await app.tapButton('Aufnahme beenden');
    await app.tapButton('Beide nacheinander');

    await audioSpy.expectPlayed(modelReply.audioKey);
    await expect
      .poll(() => audioSpy.playbacks, { timeout: 60_000 })
      .toMatchObject([{ isRecording: false }, { isRecording: true }]);
  });

  test('opens from the transcript of an evaluation', async ({ app, signInNewAccount }) => {
    const { records, results } = createSimulationResults(1);
    const [result] = results;
    await signInNewAccount({ premium: true, records });
    await app.openTab('Fortschritt');
    await app.tapRows(result.title);
    await app.tapButton('Gespräch lesen');
    await app.getDialog('Das ganze Gespräch').getButton('Nachsprechen').first().click();

    const dialog = app.getDialog('Nachsprechen');
    await expect(dialog.getText(result.turns[0].best.text)).toBeVisible();
    await expect(dialog.getButton('Aufnehmen')).toBeEnabled();
  });

  test('runs the good replies of a finished conversation as one round', async ({
    app,
    audioSpy,
    signInNewAccount,
  }) => {
    await signInNewAccount({ records: turns.map((turn) => createReplyRecord(turn, goodReplyOf(turn))) });
    await app.openTab('Üben');
    await app.tapRows('Sprechen', conversation.title);
    for (const { text, audioKey } of turns.map(goodReplyOf)) {
      await expect(app.getText(text)).toBeVisible();
      await audioSpy.expectPlayed(audioKey);
      await app.tapButton('Weiter');
    }
    await expect(app.getText(new RegExp(`^Sie haben ${turns.length} Sätze`))).toBeVisible();
  });
});

test.describe('Erst sprechen in a conversation', () => {
  test('hides the choices until the user has spoken', async ({ app, microphone, signInNewAccount }) => {
    await signInNewAccount();
    await app.startConversation(freeModule, conversation, 'Erst sprechen');
    await expect(app.getText(/braucht die App das Mikrofon.* nicht bewertet/)).toBeVisible();
    await expect(app.getChoices()).toHaveCount(0);
    await recordAnswer({ app, microphone });
    await expect(app.getChoices()).toHaveCount(turns[0].options.length);
  });

  test('is preselected when started from the Sprechen screen', async ({ app, signInNewAccount }) => {
    await signInNewAccount();
    await app.openTab('Üben');
    await app.tapRows('Sprechen', 'Erst sprechen');
    await app.tapButton('Gespräch starten');
    await expect(app.getButton('Jetzt sprechen')).toBeVisible();
  });

  test('shows each recording beside its model reply in the summary', async ({
    app,
    microphone,
    server,
    signInNewAccount,
  }) => {
    const twoTurns = turns.slice(0, 2);
    await server.replaceDialogue({ ...conversation, revision: 'shortened', turns: twoTurns });
    await signInNewAccount();
    await app.startConversation(freeModule, conversation, 'Erst sprechen');
    for (const turn of twoTurns) {
      await recordAnswer({ app, microphone });
      await app.answerConversationTurns([turn]);
    }

    await expect(app.getHeading('Gespräch geschafft!')).toBeVisible();
    await expect(app.getButton(PLAY_RECORDING)).toHaveCount(2);
    await expect(app.getButton('Nachsprechen')).toHaveCount(2);
  });
});

test.describe('Erst sprechen in a simulation', () => {
  test('extends the deadline by the speaking time', async ({ app, phone, microphone, signInNewAccount }) => {
    const account = await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase, 'Erst sprechen');
    await app.tapButton('Jetzt sprechen');
    await microphone.waitForInput();
    const secondsBeforeSpeaking = await readRemainingSeconds(app);
    await phone.advanceClock({ seconds: 40 });
    expect(await readRemainingSeconds(app)).toBe(secondsBeforeSpeaking);
    await app.tapButton('Fertig gesprochen');
    await app.answerSimulationTurns(simulation.turns.slice(0, 1));

    await account.expectServerState({ activityProgress: [{ position: 1 }] });
    const [{ round }] = (await account.sync()).activityProgress;
    const allowedSeconds = (Date.parse(round.deadline) - Date.parse(round.startedAt)) / 1000;
    expect(allowedSeconds).toBeGreaterThanOrEqual(simulation.timeLimitSec + 40);
  });

  test('ends in an evaluation that is marked as spoken and has the recordings', async ({
    app,
    microphone,
    signInNewAccount,
  }) => {
    const account = await signInNewAccount({ premium: true });
    await app.startSimulation(shortCase, 'Erst sprechen');
    for (const turn of simulation.turns) {
      await recordAnswer({ app, microphone });
      await app.answerSimulationTurns([turn]);
    }

    await expectEvaluation(app, createUniformScore(100));
    await expect(app.getText('Gesprochen')).toBeVisible();
    await app.tapButton('Im Verlauf speichern');
    await account.expectServerState({ simulationResults: [{ spoken: true }] });
    await app.tapButton('Gespräch lesen');
    await expect(app.getButton(PLAY_RECORDING)).toHaveCount(5);
    await expect(app.getButton('Nachsprechen')).toHaveCount(5);
  });
});

test.describe('a recording', () => {
  /** Answers the first turn aloud, plays the recording and returns that playback. */
  async function recordAndPlayAnswer({ app, audioSpy, microphone }) {
    await app.startConversation(freeModule, conversation, 'Erst sprechen');
    await recordAnswer({ app, microphone });
    await app.selectChoice(modelReply.text);
    await app.tapButton(PLAY_RECORDING);
    await expect.poll(audioSpy.getRecordingPlaybacks).toHaveLength(1);
    return audioSpy.getRecordingPlaybacks()[0];
  }

  test('is not sent in any request', async ({ app, page, audioSpy, microphone, signInNewAccount }) => {
    const account = await signInNewAccount();
    const requests = [];
    // Chromium exposes the body of these requests only when they are intercepted.
    await page.route('**', (route) => {
      requests.push(route.request());
      return route.continue();
    });
    await recordAndPlayAnswer({ app, audioSpy, microphone });
    await app.tapButton('Schließen');
    await account.expectServerState({ activityProgress: [{ position: 1, round: { speakFirst: true } }] });

    const uploads = requests.filter((request) => !['GET', 'HEAD'].includes(request.method()));
    expect(new Set(uploads.map((request) => new URL(request.url()).pathname))).toEqual(new Set(['/sync']));
    // No body contains a blob URI or a string long enough to encode audio.
    for (const request of uploads) expect(request.postData()).not.toMatch(/blob:|[^"]{200}/);
  });

  test('is deleted when the round is closed', async ({ app, audioSpy, microphone, signInNewAccount }) => {
    await signInNewAccount();
    const playback = await recordAndPlayAnswer({ app, audioSpy, microphone });
    expect(await audioSpy.isSourceStored(playback)).toBe(true);
    await app.tapButton('Schließen');
    await expect.poll(() => audioSpy.isSourceStored(playback)).toBe(false);
  });

  test('stops automatically after 60 seconds', async ({ app, page, microphone, signInNewAccount }) => {
    await signInNewAccount();
    await app.startConversation(freeModule, conversation, 'Erst sprechen');
    await app.tapButton('Jetzt sprechen');
    await microphone.waitForInput();
    await page.clock.fastForward(60_000);
    await expect.poll(microphone.isStreamActive).toBe(false);
    await app.selectChoice(modelReply.text);
    await expect(app.getButton(PLAY_RECORDING)).toBeVisible();
  });
});

test.describe('with the microphone permission denied', () => {
  test.beforeEach(async ({ app, microphone, signInNewAccount }) => {
    await microphone.denyPermission();
    await signInNewAccount();
    await app.startConversation(freeModule, conversation, 'Erst sprechen');
    await app.tapButton('Jetzt sprechen');
  });

  test('a hint links to the system settings', async ({ app, phone }) => {
    await expect(app.getAlert('Das Mikrofon ist nicht erlaubt')).toBeVisible();
    await app.tapButton('Systemeinstellungen öffnen');
    await phone.expectSystemSettingsOpened();
  });

  test('the conversation continues without a recording', async ({ app }) => {
    await app.tapButton('Fertig gesprochen');
    await app.selectChoice(modelReply.text);
    await expect(app.getHeading('Gut')).toBeVisible();
    await expect(app.getText('Ihre Aufnahme')).toBeHidden();
  });
});

test.describe('Nur hören', () => {
  test('plays the partner’s line and hides its text until requested', async ({
    app,
    audioSpy,
    signInNewAccount,
  }) => {
    await signInNewAccount({ preferences: { autoplay: false } });
    await app.startConversation(freeModule, conversation, 'Nur hören');
    await audioSpy.expectPlayed(turns[0].audioKey);
    await expect(app.getText(turns[0].partnerLine)).toBeHidden();
    await app.tapButton('Text anzeigen');
    await expect(app.getText(turns[0].partnerLine)).toBeVisible();
  });

  test('shows the text if the clip fails to load', async ({ app, phone, signInNewAccount }) => {
    await phone.failClipRequests(turns[0].audioKey);
    await signInNewAccount();
    await app.startConversation(freeModule, conversation, 'Nur hören');
    await expect(app.getText(turns[0].partnerLine)).toBeVisible();
  });
});
