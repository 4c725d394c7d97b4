import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';
import {
  advanceTime,
  fillField,
  launchSignedInApp,
  openActivity,
  pressButton,
} from '../../../test/rendered-app';

async function completeRound() {
  await openActivity('Nomen und Verb');
  await pressButton('messen');
  await pressButton('Weiter');
  await pressButton('Fertig');
  await pressButton('Zurück');
}

async function advancePastMidnight() {
  jest.setSystemTime(endOfDay(new Date()));
  await advanceTime(15_000);
}

test('a new account has a streak of 0 and nothing to resume', async () => {
  await launchSignedInApp();
  expect(screen.getByLabelText('0 Tage in Folge')).toBeOnTheScreen();
  expect(screen.queryByText('Weiterlernen')).toBeNull();
});

describe('at midnight', () => {
  test('the daily goal resets', async () => {
    await launchSignedInApp();
    await completeRound();
    expect(screen.getByLabelText('Tagesziel: 1 von 3')).toBeOnTheScreen();
    await advancePastMidnight();
    expect(screen.getByLabelText('Tagesziel: 0 von 3')).toBeOnTheScreen();
  });

  test('the streak resets only after a day without activity', async () => {
    await launchSignedInApp();
    await completeRound();
    await advancePastMidnight();
    expect(screen.getByLabelText('1 Tag in Folge')).toBeOnTheScreen();
    await advancePastMidnight();
    expect(screen.getByLabelText('0 Tage in Folge')).toBeOnTheScreen();
  });

  test('the exam countdown advances', async () => {
    await launchSignedInApp();
    await pressButton('Wann ist Ihre Prüfung?');
    await fillField('Prüfungsdatum', '8.1.2027');
    await pressButton('Speichern');
    expect(await screen.findByText('1 Tag')).toBeOnTheScreen();
    await advancePastMidnight();
    expect(screen.getByText('Heute')).toBeOnTheScreen();
    await advancePastMidnight();
    expect(screen.getByText('Prüfung vorbei – neues Datum?')).toBeOnTheScreen();
  });
});
