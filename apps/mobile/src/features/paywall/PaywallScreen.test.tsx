import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { INSTITUTION_CODE } from '../../../test/memory-server';
import { fillField, launchSignedInApp, pressButton } from '../../../test/rendered-app';

async function redeemCode(code) {
  await fillField('Code Ihrer Einrichtung', code);
  await pressButton('Code einlösen');
}

beforeEach(async () => {
  await launchSignedInApp();
  await pressButton('Der Nachtdienst');
});

test('offers no purchase without a billing service', async () => {
  expect(await screen.findByText(/Käufe sind in dieser Version nicht verfügbar/)).toBeOnTheScreen();
  expect(screen.queryByText('Käufe wiederherstellen')).toBeNull();
});

test('rejects an unknown institution code', async () => {
  await redeemCode('FALSCH27');
  expect(await screen.findByText(/Diesen Code kennen wir nicht/)).toBeOnTheScreen();
});

test('unlocks the module with a valid institution code', async () => {
  await redeemCode(INSTITUTION_CODE);
  await pressButton('Weiter');
  await pressButton('Nomen und Verb');
  expect(await screen.findByText('Welches Verb passt?')).toBeOnTheScreen();
});
