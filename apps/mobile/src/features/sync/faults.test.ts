import { expect, test } from 'vitest';
import { times } from '../../../../server/test/client';
import { runFaultScenario } from '../../../test/faults/scenario';
import { readAllRecords } from '../../../test/learning';
import { startServer } from '../../../test/server';

const seeds = times(Number(process.env.SYNC_RUNS ?? 50), (index) => index + 1);
const server = await startServer();

test('the scenario injects every kind of fault', async () => {
  // A clock jump needs a recent sync. Seed 7 schedules one directly after the sign-in.
  const { injectedFaults } = await runFaultScenario(server, 7);
  expect([...injectedFaults].sort()).toEqual([
    'answerDuringSync',
    'delayRequest',
    'dropRequest',
    'dropResponse',
    'duplicateRequest',
    'expireAccessToken',
    'jumpClock',
    'killBetweenWrites',
    'returnPortalPage',
    'returnProxy401',
    'returnServerError',
    'runWithFullDisk',
    'syncConcurrently',
    'truncateResponse',
  ]);
});

test.each(seeds)('three phones converge without data loss (seed %i)', async (seed) => {
  const { phones, model } = await runFaultScenario(server, seed);
  // Each phone uploads its queue, then the first two fetch the later uploads.
  for (const phone of [...phones, phones[0], phones[1]]) expect(await phone.sync()).toBe(true);

  const serverRecords = await server.fetchAllRecords(phones[0]);
  model.verifyRecords(serverRecords);
  for (const phone of phones) {
    await phone.restart();
    expect(await readAllRecords(phone)).toEqual(serverRecords);
    expect(phone.state.queue).toEqual([]);
  }
});
