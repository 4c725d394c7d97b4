import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchSignedInApp,
  openTab,
  pressButton,
  startSimulation,
} from '../../../test/rendered-app';
import { SCORE_DISCLAIMER } from '../../lib/disclaimer';

const TIME_LIMIT_MS = 300_000;

async function chooseGoodReplies(turnCount) {
  for (let turn = 1; turn <= turnCount; turn += 1) await pressButton(`Gute Antwort ${turn}`);
}

beforeEach(async () => {
  await launchSignedInApp({ hasPremium: true });
  await startSimulation();
});

describe('simulation', () => {
  test('advances to the next turn without a tip', async () => {
    await pressButton('Unklare Antwort 1');
    expect(await screen.findByText('Gute Antwort 2')).toBeOnTheScreen();
    expect(screen.queryByText(/^Tipp zu/)).toBeNull();
  });

  test('asks for confirmation before it is closed', async () => {
    await pressButton('Schließen');
    expect(await screen.findByText(/Die Zeit läuft weiter/)).toBeOnTheScreen();
  });

  test('scores 60 % on a timeout after 3 of 5 good replies', async () => {
    await chooseGoodReplies(3);
    jest.setSystemTime(Date.now() + TIME_LIMIT_MS);
    await advanceTime(1000);
    expect(await screen.findByLabelText('Gesamt: 60 %')).toBeOnTheScreen();
  });
});

describe('evaluation', () => {
  test('shows 100 % for each criterion after 5 good replies', async () => {
    await chooseGoodReplies(5);
    for (const name of ['Inhalt', 'Sprachebene', 'Klarheit']) {
      expect(await screen.findByRole('progressbar', { name })).toHaveAccessibilityValue({ now: 100 });
    }
  });

  test('shows the disclaimer', async () => {
    await chooseGoodReplies(5);
    expect(await screen.findByText(SCORE_DISCLAIMER)).toBeOnTheScreen();
  });

  test('shows the better reply for the weakest turn', async () => {
    await chooseGoodReplies(4);
    await pressButton('Unklare Antwort 5');
    await screen.findByText('Hier können Sie mehr erreichen');
    expect(screen.getByText('Gute Antwort 5')).toBeOnTheScreen();
  });

  test('reopens from the history after it is saved', async () => {
    await chooseGoodReplies(5);
    await pressButton('Im Verlauf speichern');
    await screen.findByText('Im Verlauf gespeichert.');
    await pressButton('Schließen');
    await openTab('Fortschritt');
    await pressButton('Nach dem Sturz');
    expect(await screen.findByLabelText('Gesamt: 100 %')).toBeOnTheScreen();
  });
});
