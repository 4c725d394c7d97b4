import { keyOf, packChanges, supersedes, unpackChanges } from '@stationsklar/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { minutesLater, NOW, startApi } from '../../../test/api';
import { refusal, times } from '../../../test/client';
import { card, itemResult, oneOfEach, simulationResult } from '../../../test/records';

const api = await startApi();

test('a new phone gets everything back, and its sign-in holds the synced profile', async () => {
  const phone = await api.register();
  const { cursor, ...answer } = await phone.sync(oneOfEach());
  expect(answer).toMatchObject({ ...oneOfEach(), rejected: [], hasMore: false, serverTime: NOW });

  const newPhone = await api.login(phone.email);
  expect(newPhone.profile).toMatchObject(oneOfEach().profile);
  expect(await newPhone.sync()).toEqual({ ...answer, cursor });
  expect(unpackChanges(await newPhone.sync({ cursor }))).toEqual([]);
});

test("an account can neither touch another's records nor grant itself access", async () => {
  const [anna, ben] = [await api.register(), await api.register()];
  const annas = await anna.sync(oneOfEach());
  const bens = await ben.sync({
    userId: anna.id,
    entitlements: [{ source: 'store', active: true, expiresAt: null }],
    cardStates: [card('frei.card', { userId: anna.id, lapses: 9, updatedAt: minutesLater(1) })],
    simulationResults: [simulationResult('result', { overallPct: 1 })],
  });
  expect(bens).toMatchObject({ entitlements: [], itemResults: [], simulationResults: [{ overallPct: 1 }] });
  expect(await anna.sync()).toEqual(annas);
  expect(await ben.call('GET /exams/fall.exam1')).toMatchObject(refusal('locked'));
});

describe('merging', () => {
  test('a record that loses comes back as it is stored, though the cursor is past it', async () => {
    const { sync } = await api.register();
    const stored = {
      cardStates: [card('a')],
      simulationResults: [simulationResult('r')],
      streak: { days: { '2027-01-07': 3 } },
    };
    const { cursor } = await sync(stored);
    const answer = await sync({
      cursor,
      cardStates: [card('a', { lapses: 4, updatedAt: minutesLater(-1) })],
      simulationResults: [simulationResult('r', { overallPct: 100 })],
      streak: { days: { '2027-01-07': 1 } },
    });
    expect(answer).toMatchObject(stored);
  });

  test('a stamp more than 5 minutes ahead is clamped', async () => {
    const { sync } = await api.register();
    const sent = [
      card('in-time', { updatedAt: minutesLater(5) }),
      card('ahead', { updatedAt: minutesLater(5.001) }),
    ];
    const expected = [sent[0], card('ahead', { updatedAt: NOW })];
    expect((await sync({ cardStates: sent })).cardStates).toEqual(expected);
    expect((await sync()).cardStates).toEqual(expected);
  });

  test('of a key sent twice the later copy stays, even if both are clamped', async () => {
    const { sync } = await api.register();
    const copies = [3, 9, 1, 5].map((lapses) => card('a', { lapses, updatedAt: minutesLater(60 + lapses) }));
    expect((await sync({ cardStates: copies })).cardStates).toEqual([card('a', { lapses: 9 })]);
  });

  test("batches sent at once end as core's merge does, ties included", async () => {
    const { sync, id } = await api.register();
    const cards = fc
      .tuple(fc.constantFrom('a', 'A', 'b'), fc.nat(30), fc.nat(1))
      .map(([key, lapses, minutes]) => ({
        collection: 'cardStates',
        record: card(key, { lapses, updatedAt: minutesLater(minutes) }),
      }));
    const byKey = (changes) =>
      changes.reduce(
        (held, change) =>
          supersedes(change, held[keyOf(change)]) ? { ...held, [keyOf(change)]: change } : held,
        {},
      );

    const agreesWithCore = fc.asyncProperty(fc.array(fc.array(cards), { maxLength: 4 }), async (batches) => {
      await api.query('delete from sync_heads where user_id = $1', [id]);
      await Promise.all(batches.map((batch) => sync(packChanges(batch))));
      expect(byKey(unpackChanges(await sync()))).toEqual(byKey(batches.flat()));
    });
    await fc.assert(agreesWithCore, { seed: 5, numRuns: 40 });
  });
});

describe('bad input', () => {
  test('a bad record is rejected alone, with its key and the cause', async () => {
    const { sync } = await api.register();
    const answer = await sync({
      cardStates: [card('good'), card('bad', { ease: 9 }), null, { cardId: 7 }],
      itemResults: [itemResult('nul', { choice: 'a\\\0' }), itemResult('half', { choice: '\ud83d' })],
      streak: { days: { '2027-02-30': 1, '2027-01-07': 1 } },
      profile: { level: 'C2' },
    });
    expect(unpackChanges(answer).map(keyOf)).toEqual(['good', '2027-01-07']);
    expect(answer.rejected.map(({ key }) => key)).toEqual([
      'profile',
      'bad',
      null,
      null,
      'nul',
      'half',
      '2027-02-30',
    ]);
    expect(answer.rejected[1].message).toContain('ease');
  });

  test('text stays text', async () => {
    const { sync } = await api.register();
    const texts = [
      '\\u0000',
      '\\\\ud83d',
      '"{a,b}" NULL',
      "'; drop table users; --",
      '🩺 Übergabe\r\n\u0001',
    ];
    const itemResults = texts.map((choice, index) => itemResult(`item${index}`, { choice }));
    await sync({ itemResults });
    expect((await sync()).itemResults).toEqual(itemResults);
  });

  test('500 records are taken; 501, or more than 1 MB, are refused whole', async () => {
    const { sync, call } = await api.register();
    const cardStates = times(500, (index) => card(`card${index}`));
    expect(await call('PUT /sync', { cardStates, streak: oneOfEach().streak })).toMatchObject(
      refusal('too_large'),
    );
    expect(await call('PUT /sync', { cardStates, padding: 'x'.repeat(2 ** 20) })).toMatchObject(
      refusal('too_large'),
    );
    expect((await sync()).cardStates).toEqual([]);
    expect((await sync({ cardStates })).cardStates).toHaveLength(500);
  });

  test('a record with a vast list of faulty entries is rejected alone', async () => {
    const { sync } = await api.register();
    const answer = await sync({
      cardStates: [card('a')],
      simulationResults: [simulationResult('vast', { turns: times(300_000, () => ({})) })],
    });
    expect(answer).toMatchObject({ cardStates: [card('a')], rejected: [{ key: 'vast' }] });
  });
});
