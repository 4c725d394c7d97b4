import { MAX_BODY_BYTES, unpackChanges } from '@stationsklar/core';
import { describe, expect, test } from 'vitest';
import { times } from '../../../../server/test/client';
import { oneOfEach, resultTurn, simulationResult } from '../../../../server/test/records';
import {
  answerItem,
  createCardIds,
  MINUTE_MS,
  rateCards,
  readAllRecords,
  saveResult,
} from '../../../test/learning';
import { createResponseGate, dropRequest, forwardRequest } from '../../../test/networks';
import { failDiskAccess } from '../../../test/phone';
import { startServer } from '../../../test/server';
import { preferencesEdited } from '../records/changes';
import { exchangeChanges } from './exchange';

const server = await startServer();
const OVERLONG_CHOICE = 'x'.repeat(601);

/** The record count of each `PUT /sync` that uploaded something. */
function getBatchSizes(phone) {
  const recordCounts = phone
    .getRequests('PUT /sync')
    .map(({ body }) => unpackChanges(JSON.parse(body)).length);
  return recordCounts.filter((count) => count > 0);
}

describe('batching', () => {
  test('uploads 1,201 records in batches of at most 500', async () => {
    const phone = await server.registerPhone();
    await rateCards(phone, createCardIds(1201));
    await phone.sync();
    expect(getBatchSizes(phone)).toEqual([500, 500, 201]);
  });

  test('keeps each request under 1 MB with results of the maximum size', async () => {
    const phone = await server.registerPhone();
    const text = '€'.repeat(600);
    const chosen = {
      text,
      tip: text,
      mark: text,
      quality: 'ok',
      criteria: { content: 1, register: 1, clarity: 1 },
    };
    for (const [index, turnCount] of [20, 60, 45, 60].entries()) {
      const turns = times(turnCount, () => ({ ...resultTurn(text), chosen }));
      await saveResult(phone, simulationResult(`result${index}`, { turns }));
    }
    expect(await phone.sync()).toBe(true);
    const bodySizes = phone.getRequests('PUT /sync').map(({ body }) => Buffer.byteLength(body));
    expect(bodySizes.reduce((sum, size) => sum + size)).toBeGreaterThan(MAX_BODY_BYTES);
    expect(Math.max(...bodySizes)).toBeLessThan(MAX_BODY_BYTES);
  });

  test('uploads only the changed record, in one request', async () => {
    const phone = await server.registerPhone();
    await rateCards(phone, createCardIds(100));
    await phone.sync();
    phone.requests = [];
    await rateCards(phone, ['card7']);
    await phone.sync();
    expect(phone.requests).toHaveLength(1);
    expect(getBatchSizes(phone)).toEqual([1]);
  });
});

describe('fetching', () => {
  test('restores every collection on a new phone, the open round included', async () => {
    const phone = await server.registerPhone();
    const { simulationResults, ...otherCollections } = oneOfEach();
    phone.learner.records.commit(unpackChanges({ ...otherCollections, simulationResults: [] }));
    await saveResult(phone, simulationResults[0]);
    const expected = await readAllRecords(phone);
    await phone.sync();
    expect(await server.fetchAllRecords(phone)).toEqual(expected);
  });

  test('restores a history of several pages', async () => {
    const phone = await server.registerPhone();
    await rateCards(phone, createCardIds(1201));
    await phone.sync();
    expect(Object.keys((await server.fetchAllRecords(phone)).cardStates)).toHaveLength(1201);
  });

  test('downloads only the records changed since the cursor', async () => {
    const phone = await server.registerPhone();
    await rateCards(phone, createCardIds(100));
    await phone.sync();
    const secondPhone = await server.signInSecondPhone(phone);
    await rateCards(phone, ['card7']);
    await phone.sync();

    const responseBodies = [];
    secondPhone.network = async (send) => {
      const response = await send();
      responseBodies.push(await response.clone().json());
      return response;
    };
    await secondPhone.sync();
    expect(responseBodies.flatMap(unpackChanges)).toMatchObject([{ record: { cardId: 'card7' } }]);
  });

  test('rejects when the server repeats a cursor with hasMore', async () => {
    const phone = await server.registerPhone();
    phone.network = async (send) => Response.json({ ...(await (await send()).json()), hasMore: true });
    await expect(exchangeChanges({ ...phone.learner, now: phone.now })).rejects.toThrow('repeated cursor 0');
  });

  test('keeps an entitlement that was granted while the request was in flight', async () => {
    const phone = await server.registerPhone();
    const gate = createResponseGate();
    phone.network = gate.network;
    const syncPromise = phone.sync();
    await gate.reached;
    const entitlements = [{ source: 'institution', active: true }];
    phone.learner.records.applyResponse({ entitlements });
    gate.open();
    await syncPromise;
    expect(phone.state.entitlements).toEqual(entitlements);
  });
});

describe('the queue', () => {
  test('is uploaded after an offline restart and a reconnect', async () => {
    const phone = await server.registerPhone();
    phone.network = dropRequest;
    await answerItem(phone, 'item', 'a');
    await phone.restart();
    expect(await phone.sync()).toBe(false);
    phone.network = forwardRequest;
    await phone.learner.catchUp();
    expect((await server.fetchAllRecords(phone)).itemResults.item.choice).toBe('a');
  });

  test('keeps a record that changed while its previous version was in flight', async () => {
    const phone = await server.registerPhone();
    await answerItem(phone, 'item', 'first');
    const gate = createResponseGate();
    phone.network = gate.network;
    const syncPromise = phone.sync();
    await gate.reached;
    await answerItem(phone, 'item', 'second');
    phone.network = dropRequest;
    gate.open();
    await syncPromise;
    expect(phone.state.queue).toEqual(['itemResults/item']);
    expect(phone.state.itemResults.item.choice).toBe('second');
  });

  test('is not blocked by a record that the server rejects', async () => {
    const phone = await server.registerPhone();
    await answerItem(phone, 'invalid', OVERLONG_CHOICE);
    await answerItem(phone, 'valid', 'a');
    expect(await phone.sync()).toBe(true);
    expect(Object.keys((await server.fetchAllRecords(phone)).itemResults)).toEqual(['valid']);
  });

  test('is not blocked by the address of a quarantined record', async () => {
    const phone = await server.registerPhone();
    await answerItem(phone, 'invalid', OVERLONG_CHOICE);
    await phone.restart();
    expect(phone.state.queue).toEqual(['itemResults/invalid']);
    expect(await phone.sync()).toBe(true);
  });

  test('is not blocked by a result whose transcript read fails', async () => {
    const phone = await server.registerPhone();
    await saveResult(phone, simulationResult('result'));
    await answerItem(phone, 'item', 'a');
    phone.diskHook = failDiskAccess('read', 'transcripts');
    await phone.sync();
    expect(phone.state.queue).toEqual(['simulationResults/result']);
  });
});

describe('a simulation result', () => {
  test('is uploaded with its transcript once the read succeeds', async () => {
    const phone = await server.registerPhone();
    await saveResult(phone, simulationResult('result'));
    phone.diskHook = failDiskAccess('read', 'transcripts');
    await phone.sync();
    phone.diskHook = null;
    await phone.sync();
    expect((await server.fetchAllRecords(phone)).simulationResults.result).toEqual(
      simulationResult('result'),
    );
  });

  test('is uploaded with its scores if the transcript is corrupt', async () => {
    const phone = await server.registerPhone();
    await saveResult(phone, simulationResult('result'));
    await phone.files.write(phone.learner.data.pathOf('transcripts/result.json'), '{"form');
    await phone.sync();
    expect((await server.fetchAllRecords(phone)).simulationResults.result).toEqual(
      simulationResult('result', { turns: [] }),
    );
  });
});

describe('a conflict between two phones', () => {
  async function registerTwoPhones() {
    const phone = await server.registerPhone();
    return [phone, await server.signInSecondPhone(phone)];
  }

  test('is won by the later updatedAt, even if the earlier one is uploaded last', async () => {
    const [first, second] = await registerTwoPhones();
    await answerItem(first, 'item', 'earlier');
    server.advanceClock(MINUTE_MS);
    await answerItem(second, 'item', 'later');
    for (const phone of [second, first, second]) await phone.sync();
    expect(first.state.itemResults.item.choice).toBe('later');
    expect(second.state.itemResults.item.choice).toBe('later');
  });

  test('with equal updatedAt has the same winner on both', async () => {
    const [first, second] = await registerTwoPhones();
    await answerItem(first, 'item', 'a');
    await answerItem(second, 'item', 'b');
    for (const phone of [first, second, first]) await phone.sync();
    expect(first.state.itemResults.item).toEqual(second.state.itemResults.item);
  });

  test('over one result id is won by the first upload', async () => {
    const [first, second] = await registerTwoPhones();
    await saveResult(first, simulationResult('attempt'));
    await saveResult(second, simulationResult('attempt', { overallPct: 20, turns: [] }));
    await first.sync();
    await second.sync();
    expect((await readAllRecords(second)).simulationResults).toEqual({
      attempt: simulationResult('attempt'),
    });
  });
});

describe('after the server is restored from a backup', () => {
  const TABLES = ['sign_ins', 'sync_heads', 'sync_records'];

  async function createBackup() {
    const phone = await server.registerPhone();
    const { records } = phone.learner;
    records.commit([preferencesEdited(records, { level: 'B2' })]);
    await rateCards(phone, ['unchanged', 'changed']);
    await phone.sync();
    for (const table of TABLES) await server.query(`create table backup_${table} as table ${table}`);
    return phone;
  }

  async function syncTwoChanges(phone) {
    await rateCards(phone, ['changed']);
    await saveResult(phone, simulationResult('result'));
    await phone.sync();
    phone.requests = [];
    return readAllRecords(phone);
  }

  async function restoreBackup() {
    for (const table of TABLES) {
      await server.query(
        `delete from ${table}; insert into ${table} table backup_${table}; drop table backup_${table}`,
      );
    }
  }

  test('a decreased cursor makes the phone upload exactly the missing records', async () => {
    const phone = await createBackup();
    const expected = await syncTwoChanges(phone);
    await restoreBackup();

    await phone.sync();
    expect(getBatchSizes(phone)).toEqual([2]);
    expect(await server.fetchAllRecords(phone)).toEqual(expected);
  });

  test('a rejected refresh token makes the next session upload exactly the missing records', async () => {
    const phone = await createBackup();
    const { email } = phone.learner;
    server.expireAccessTokens();
    const expected = await syncTwoChanges(phone);
    await restoreBackup();
    // The backup contains the session, so the access token stays valid. Only the rotated refresh token is unknown.
    server.expireAccessTokens();

    await phone.sync();
    await expect.poll(() => phone.authState.phase).toBe('signedOut');
    phone.requests = [];
    await phone.signIn(email);
    expect(getBatchSizes(phone)).toEqual([2]);
    expect(await server.fetchAllRecords(phone)).toEqual(expected);
  });
});
