import { expect, test } from 'vitest';
import { minutesLater } from '../../../../server/test/api';
import { itemResult } from '../../../../server/test/records';
import { answerItem, DAY_MS, MINUTE_MS } from '../../../test/learning';
import { startServer } from '../../../test/server';

const server = await startServer();

test.each([
  { jumpDays: 1, skewedChoice: 'earlier' },
  { jumpDays: 1, skewedChoice: 'later' },
  { jumpDays: -1, skewedChoice: 'earlier' },
  { jumpDays: -1, skewedChoice: 'later' },
])(
  'the later answer wins if a clock jumps by $jumpDays days before the $skewedChoice one',
  async ({ jumpDays, skewedChoice }) => {
    const skewedPhone = await server.registerPhone();
    const otherPhone = await server.signInSecondPhone(skewedPhone);
    skewedPhone.clockSkewMs = jumpDays * DAY_MS;
    for (const choice of ['earlier', 'later']) {
      server.advanceClock(MINUTE_MS);
      await answerItem(choice === skewedChoice ? skewedPhone : otherPhone, 'item', choice);
    }
    server.advanceClock(MINUTE_MS);
    for (const phone of [otherPhone, skewedPhone, otherPhone]) await phone.sync();
    for (const { state } of [skewedPhone, otherPhone]) {
      expect(state.itemResults.item).toMatchObject({ choice: 'later', updatedAt: minutesLater(2) });
    }
  },
);

test('a future updatedAt becomes the sync time if the clock was reset before the sync', async () => {
  const phone = await server.registerPhone();
  phone.clockSkewMs = 400 * DAY_MS;
  await answerItem(phone, 'item', 'a');
  phone.clockSkewMs = 0;
  server.advanceClock(10 * MINUTE_MS);
  await phone.sync();
  expect(phone.state.itemResults.item.updatedAt).toBe(minutesLater(10));
});

test('an answer queued for 3 days keeps its updatedAt', async () => {
  const phone = await server.registerPhone();
  server.advanceClock(60 * MINUTE_MS);
  await answerItem(phone, 'item', 'a');
  server.advanceClock(3 * DAY_MS);
  await phone.sync();
  expect(phone.state.itemResults.item.updatedAt).toBe(minutesLater(60));
});

test.each([MINUTE_MS, DAY_MS])('updatedAt increases after a clock rollback of %i ms', async (rollbackMs) => {
  const phone = await server.registerPhone();
  await answerItem(phone, 'item', 'first');
  await phone.sync();
  phone.clockSkewMs = -rollbackMs;
  await answerItem(phone, 'item', 'second');
  await phone.sync();
  expect((await server.fetchAllRecords(phone)).itemResults.item).toMatchObject({
    choice: 'second',
    updatedAt: '2027-01-07T10:00:00.001Z',
  });
});

test('a response delayed by app suspension does not change the clock offset', async () => {
  const phone = await server.registerPhone();
  phone.network = (send) => send().finally(() => server.advanceClock(60 * MINUTE_MS));
  await phone.sync();
  expect(phone.state.clockOffsetMs).toBe(0);
});

test('an updatedAt that the server clamped replaces the local one', async () => {
  const phone = await server.registerPhone();
  const createChange = (minutes) => ({
    collection: 'itemResults',
    record: itemResult('item', { updatedAt: minutesLater(minutes) }),
  });
  const sent = [createChange(6)];
  phone.learner.records.commit(sent);
  phone.learner.records.applyResponse({ sent, received: [createChange(0)] });
  expect(phone.state.itemResults.item.updatedAt).toBe(minutesLater(0));
});
