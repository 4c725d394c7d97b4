import { expect, test } from 'vitest';
import { minutesLater, startApi } from '../../../test/api';
import { refusal, tally, times } from '../../../test/client';
import { card, itemResult } from '../../../test/records';
import { ACCOUNT_QUOTA_BYTES } from './write-changes';

const api = await startApi();

const CARD_BYTES = JSON.stringify(card('a')).length + 512;

/** The account holds the card `a` and the item result `a`. */
async function registerWithFreeBytes(freeBytes) {
  const account = await api.register();
  await account.sync({ cardStates: [card('a')], itemResults: [itemResult('a')] });
  await api.query('update sync_heads set used_bytes = $1 where user_id = $2', [
    ACCOUNT_QUOTA_BYTES - freeBytes,
    account.id,
  ]);
  return account;
}

test('a record that fills the quota exactly is stored', async () => {
  const { sync } = await registerWithFreeBytes(CARD_BYTES);
  expect((await sync({ cardStates: [card('b')] })).cardStates).toEqual([card('a'), card('b')]);
});

test('a record that exceeds the quota by one byte is refused', async () => {
  const { call } = await registerWithFreeBytes(CARD_BYTES - 1);
  expect(await call('PUT /sync', { cardStates: [card('b')] })).toMatchObject(refusal('too_large'));
});

test('a request that exceeds the quota changes nothing', async () => {
  const { call, sync } = await registerWithFreeBytes(CARD_BYTES);
  const expected = await sync();
  await call('PUT /sync', { cardStates: [card('b'), card('c')] });
  expect(await sync()).toEqual(expected);
});

test('a full account accepts an update of the same size', async () => {
  const { sync } = await registerWithFreeBytes(0);
  const cardStates = [card('a', { lapses: 1, updatedAt: minutesLater(1) })];
  expect(await sync({ cardStates })).toMatchObject({ cardStates });
});

test('a full account refuses an update that enlarges a record', async () => {
  const { call } = await registerWithFreeBytes(0);
  const itemResults = [itemResult('a', { choice: 'longer', updatedAt: minutesLater(1) })];
  expect(await call('PUT /sync', { itemResults })).toMatchObject(refusal('too_large'));
});

test('concurrent requests share the quota', async () => {
  const { call } = await registerWithFreeBytes(3 * CARD_BYTES);
  const responses = await Promise.all(
    times(8, (index) => call('PUT /sync', { cardStates: [card(`${index}`)] })),
  );
  expect(tally(responses)).toEqual({ ok: 3, too_large: 5 });
});
