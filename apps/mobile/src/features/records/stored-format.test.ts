import { expect, onTestFinished, test, vi } from 'vitest';
import sample from '../../../test/stored-format-1.json';
import { readAllRecords } from '../../../test/learning';
import { memoryFiles, memoryStore } from '../../../test/memory-storage';
import { createAuth } from '../auth/auth';
import { readCredentials } from '../auth/credentials';

// The sample is frozen: it stands for data on installed devices. A new format gets a new sample.

const getEntry = (name) => sample.storage[`accounts/ana/${name}`].data;
const getFile = (name) => sample.files[`accounts/ana/${name}`].data;

async function launchWithSample() {
  const services = {
    storage: memoryStore(),
    secrets: memoryStore(),
    files: memoryFiles(),
    http: vi.fn(async () => ({ entitlements: [] })),
    billing: { getEntitlements: async () => [{ productId: 'premium-1', receipt: 'receipt-2' }] },
  };
  for (const [storeName, entries] of Object.entries(sample)) {
    for (const [key, value] of Object.entries(entries))
      services[storeName].entries.set(key, JSON.stringify(value));
  }
  const auth = createAuth(services);
  await auth.start();
  const { phase, learner } = auth.state.getState();
  expect(phase).toBe('signedIn');
  onTestFinished(learner.close);
  return { ...services, learner };
}

test('format 1: every record loads, with the journal applied over the snapshots', async () => {
  const [result] = getEntry('simulationResults.2');
  expect(await readAllRecords(await launchWithSample())).toEqual({
    cardStates: { puls: getEntry('journal').changes[0].record, sturz: getEntry('cardStates')[1] },
    itemResults: { turn: getEntry('itemResults')[0] },
    activityProgress: { 'sturz.1': getEntry('activityProgress')[0] },
    simulationResults: { r1: { ...result, turns: getFile('transcripts/r1.json') } },
    streak: { '2027-01-05': getEntry('streak')[0] },
    profile: { profile: getEntry('profile')[0] },
  });
});

test('format 1: the queue and the sync metadata load', async () => {
  const { learner } = await launchWithSample();
  expect(learner.records.state.getState()).toMatchObject({
    queue: ['cardStates/puls'],
    queueEmptyAtMs: 1799229600000,
    cursor: '1799229600000007',
    clockOffsetMs: -1200,
    entitlements: getEntry('journal').entitlements,
  });
});

test('format 1: the credentials load', async () => {
  const { secrets } = await launchWithSample();
  expect(await readCredentials(secrets)).toEqual(sample.secrets['credentials.1']);
});

test('format 1: pending purchases are uploaded', async () => {
  const { learner, http } = await launchWithSample();
  await learner.purchases.deliverPending();
  expect(http.mock.calls.map(([{ json }]) => json.receipt)).toEqual(['receipt-1', 'receipt-2']);
});

test('format 1: the download index loads', async () => {
  const { learner } = await launchWithSample();
  expect(learner.library.downloads.state.getState().packVersions).toEqual(getFile('downloads.json'));
});

test('format 1: the catalog loads', async () => {
  const { learner } = await launchWithSample();
  const packIds = learner.library.catalog.getState().packs.map(({ id }) => id);
  expect(packIds).toEqual(['frei', 'bezahlt', 'fall.exam1', 'fall.exam2']);
});

test('format 1: a downloaded text loads', async () => {
  const { learner } = await launchWithSample();
  expect(await learner.library.texts.stored('frei')).toEqual(getFile('course/frei.json').content);
});
