import { expect, test } from 'vitest';
import { minutesLater, startApi } from '../../../test/api';
import { times } from '../../../test/client';
import { card, resultTurn, simulationResult } from '../../../test/records';

const api = await startApi();

const cards = (count, prefix) => times(count, (index) => card(`${prefix}-${index}`));
const cardIds = (pages) => pages.flatMap((page) => page.cardStates).map(({ cardId }) => cardId);

async function readAll(sync, cursor = null) {
  const page = await sync({ cursor });
  return page.hasMore ? [page, ...(await readAll(sync, page.cursor))] : [page];
}

test('a long history comes in pages of 500 records', async () => {
  const { sync } = await api.register();
  for (const prefix of ['a', 'b']) await sync({ cardStates: cards(500, prefix) });
  expect(await readAll(sync)).toHaveLength(2);

  await sync({ cardStates: cards(1, 'c') });
  const pages = await readAll(sync);
  expect(pages.map((page) => page.cardStates.length)).toEqual([500, 500, 1]);
  expect(new Set(cardIds(pages)).size).toBe(1001);
});

test('large records come in pages of about half a megabyte', async () => {
  const { sync } = await api.register();
  const turns = times(50, () => resultTurn('x'.repeat(600)));
  for (const id of times(14, String)) await sync({ simulationResults: [simulationResult(id, { turns })] });
  expect((await readAll(sync)).map((page) => page.simulationResults.length)).toEqual([6, 6, 2]);
});

test('a clamped or beaten record is answered even when it lies beyond the page', async () => {
  const { sync } = await api.register();
  await sync({ cardStates: cards(500, 'a') });
  await sync({ cardStates: [card('beaten')] });
  const page = await sync({
    cardStates: [
      card('beaten', { updatedAt: minutesLater(-9) }),
      card('clamped', { updatedAt: minutesLater(9) }),
    ],
  });
  expect(page.hasMore).toBe(true);
  expect(page.cardStates.slice(500)).toEqual([card('beaten'), card('clamped')]);
});

test('a device that follows its cursor misses nothing while others write', async () => {
  const { sync } = await api.register();
  const writeAndFollow = async (device) => {
    const pages = [];
    for (const step of times(15, String)) {
      pages.push(await sync({ cursor: pages.at(-1)?.cursor, cardStates: cards(3, `${device}-${step}`) }));
    }
    return pages;
  };
  for (const pages of await Promise.all(times(6, writeAndFollow))) {
    const rest = await readAll(sync, pages.at(-1).cursor);
    expect(new Set(cardIds([...pages, ...rest])).size).toBe(6 * 15 * 3);
  }
});

/** Takes a backup, syncs once more, restores the backup, and answers with the cursor that is now ahead. */
async function loseLatestSync({ id, sync }) {
  const { cursor: backedUp } = await sync({ cardStates: [card('kept')] });
  const { cursor } = await sync({ cardStates: cards(5, 'lost') });
  await api.query('delete from sync_records where user_id = $1 and position > $2', [id, backedUp]);
  await api.query('update sync_heads set position = $2 where user_id = $1', [id, backedUp]);
  return cursor;
}

test("after a restored backup, a cursor ahead of the account's starts from the beginning", async () => {
  const phone = await api.register();
  const cursor = await loseLatestSync(phone);
  expect(cardIds([await phone.sync({ cursor })])).toEqual(['kept']);
  expect(cardIds([await phone.sync({ cursor: '9'.repeat(20) })])).toEqual(['kept']);
  expect(cardIds([await phone.sync({ cursor, cardStates: [card('new')] })])).toEqual(['kept', 'new']);
});

test('after a restored backup, an old cursor hides nothing that another device writes', async () => {
  const phone = await api.register();
  const cursor = await loseLatestSync(phone);
  await phone.sync({ cardStates: cards(20, 'tablet') });
  expect((await phone.sync({ cursor })).cardStates).toEqual(cards(20, 'tablet'));
});
