import { describe, expect, test, vi } from 'vitest';
import { answerItem, createCardIds, rateCards } from '../../../test/learning';
import { failDiskAccess } from '../../../test/phone';
import { startServer } from '../../../test/server';

const server = await startServer();

async function registerWithSyncedCards(cardCount = 100) {
  const phone = await server.registerPhone();
  await rateCards(phone, createCardIds(cardCount));
  await phone.sync();
  return phone;
}

describe.each(['journal', 'cardStates'])('the %s entry', (entryName) => {
  test('a read error at launch causes no write', async () => {
    const phone = await registerWithSyncedCards();
    phone.diskHook = vi.fn(failDiskAccess('read', entryName));
    await phone.restart();
    expect(phone.authState.phase).toBe('unreadable');
    expect(phone.diskHook.mock.calls.filter(([operation]) => operation === 'write')).toEqual([]);
  });

  test('a retry after a read error loads the whole state', async () => {
    const phone = await registerWithSyncedCards();
    const expected = phone.state;
    phone.diskHook = failDiskAccess('read', entryName);
    await phone.restart();
    phone.diskHook = null;
    await phone.auth.start();
    expect(phone.state).toEqual(expected);
  });

  test.each(['', '{"format":1,"da', '{"format":2,"data":[]}', '{"format":1,"data":{}}'])(
    'the unparsable content %j is not overwritten',
    async (content) => {
      const phone = await server.registerPhone();
      const key = phone.learner.data.pathOf(entryName);
      phone.storage.entries.set(key, content);
      await phone.restart();
      expect(phone.authState.phase).toBe('unreadable');
      expect(phone.storage.entries.get(key)).toBe(content);
    },
  );

  test('a write error sets saveFailed until a save succeeds', async () => {
    const phone = await server.registerPhone();
    const { records } = phone.learner;
    phone.diskHook = failDiskAccess('write', entryName);
    await rateCards(phone, createCardIds(100));
    expect(records.saveFailed.getState()).toBe(true);
    phone.diskHook = null;
    await records.save();
    expect(records.saveFailed.getState()).toBe(false);
  });

  test('the save after a write error persists the earlier changes too', async () => {
    const phone = await server.registerPhone();
    phone.diskHook = failDiskAccess('write', entryName);
    await rateCards(phone, createCardIds(100));
    phone.diskHook = null;
    await answerItem(phone, 'item', 'a');
    const expected = phone.state;
    await phone.restart();
    expect(phone.state).toEqual(expected);
  });
});

test('resetLocalData replaces unreadable data with the copy on the server', async () => {
  const phone = await registerWithSyncedCards();
  const expected = phone.state.cardStates;
  phone.storage.entries.set(phone.learner.data.pathOf('cardStates'), '{"format":1,"da');
  await phone.restart();
  await phone.auth.resetLocalData(phone.authState.userId);
  await phone.sync();
  expect(phone.state.cardStates).toEqual(expected);
});

test('the next sync restores a quarantined record from the server', async () => {
  const phone = await registerWithSyncedCards();
  const expected = phone.state.cardStates;
  const key = phone.learner.data.pathOf('cardStates');
  phone.storage.entries.set(key, phone.storage.entries.get(key).replace('"ease":2.5', '"ease":null'));
  await phone.restart();
  expect(Object.keys(phone.state.cardStates)).toHaveLength(99);
  await phone.sync();
  expect(phone.state.cardStates).toEqual(expected);
});

test('an answer is one write of the same size after 100 and 1,000 synced cards', async () => {
  async function measureAnswerWrites(cardCount) {
    const phone = await registerWithSyncedCards(cardCount);
    phone.diskHook = vi.fn();
    await answerItem(phone, 'item', 'a');
    return phone.diskHook.mock.calls.map(([, , content]) => content.length);
  }
  const [expectedSize] = await measureAnswerWrites(100);
  expect(await measureAnswerWrites(1000)).toEqual([expectedSize]);
});
