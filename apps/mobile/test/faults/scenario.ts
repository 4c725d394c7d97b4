import { shuffled } from '@stationsklar/core';
import { expect } from 'vitest';
import { times } from '../../../server/test/client';
import { DAY_MS } from '../learning';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  forwardRequest,
  returnPortalPage,
  returnProxy401,
  returnServerError,
  truncateResponse,
} from '../networks';
import { createPhone, failDiskAccess } from '../phone';
import { performAction, triggerCompaction } from './actions';
import { createModel } from './model';
import { createRandom } from './random';

const STEP_DURATION_MS = 10_000;

/**
 * Runs one account on three phones, two of them with clocks a day off, through a fixed set of user actions and
 * faults. `seed` determines their order and parameters. `injectedFaults` names the faults that actually occurred.
 */
export async function runFaultScenario(server, seed) {
  const random = createRandom(seed);
  const model = createModel();
  const injectedFaults = new Set();
  const delayedRequests = [];
  const getServerTimeMs = () => server.context.clock().getTime();

  const phones = [0, DAY_MS, -DAY_MS].map((clockSkewMs) =>
    Object.assign(createPhone(server), {
      clockSkewMs,
      lastSyncAtMs: getServerTimeMs(),
      hasUnsyncedClockJump: false,
      clockRollback: null,
      // One generator per phone, so that the interleaving of concurrent syncs does not change the sequence.
      random: createRandom(`${seed}/${clockSkewMs}`),
    }),
  );
  const { email } = (await phones[0].register()).learner;
  await Promise.all(phones.slice(1).map((phone) => phone.signIn(email)));
  model.recordUpdate('profile', 'profile', { record: phones[0].state.profile.profile, isPersisted: true });

  function delayRequest(send) {
    delayedRequests.push(send);
    return dropRequest();
  }

  async function deliverDelayedRequests() {
    for (const send of delayedRequests.splice(0)) await (await send()).arrayBuffer();
  }

  const networkFaults = {
    dropRequest,
    dropResponse,
    duplicateRequest,
    delayRequest,
    truncateResponse,
    returnPortalPage,
    returnProxy401,
    returnServerError,
  };
  const networkFaultNames = Object.keys(networkFaults);

  const performRandomAction = (phone) => performAction(phone, random, model);

  /** Applies `forcedFault` to every request. Without it, one request in three gets a random fault. */
  async function syncPhone(phone, { forcedFault = null, hasConcurrentAction = false } = {}) {
    let isActionPending = hasConcurrentAction;
    phone.network = async (send, { route }) => {
      const randomFault = phone.random.nextInt(3) === 0 ? phone.random.pickItem(networkFaultNames) : null;
      const faultName = forcedFault ?? randomFault;
      if (faultName) injectedFaults.add(faultName);
      if (route === 'POST /auth/refresh') injectedFaults.add('expireAccessToken');
      try {
        return await (faultName ? networkFaults[faultName](send) : send());
      } finally {
        if (isActionPending && phone.learner) {
          isActionPending = false;
          injectedFaults.add('answerDuringSync');
          await performRandomAction(phone);
        }
      }
    };
    const { records, sync } = phone.learner;
    const isSynced = (await sync.flush()) && sync.isReachable.getState();
    if (!isSynced || !phone.learner || records.saveFailed.getState()) return;
    if (phone.clockRollback) phone.clockRollback.isUnsynced = false;
    Object.assign(phone, {
      lastSyncAtMs: getServerTimeMs(),
      hasUnsyncedClockJump: false,
      clockRollback: null,
    });
  }

  const answerDuringSync = (phone) => syncPhone(phone, { hasConcurrentAction: true });

  function syncConcurrently() {
    injectedFaults.add('syncConcurrently');
    return Promise.all(phones.map((phone) => syncPhone(phone)));
  }

  /** Kills the app after `writeCount` writes of `operation`, or at its end if it makes no more, then restarts. */
  async function killAfterWrites(phone, writeCount, operation) {
    let remainingCount = writeCount;
    phone.diskHook = (diskOperation) => {
      if (diskOperation !== 'write') return;
      if (remainingCount === 0) {
        if (writeCount > 0) injectedFaults.add('killBetweenWrites');
        phone.kill();
      }
      remainingCount -= 1;
    };
    await operation(phone);
    phone.diskHook = null;
    await phone.restart();
  }

  const killAtRandomWrite = (phone) =>
    killAfterWrites(
      phone,
      random.nextInt(4),
      random.pickItem([performRandomAction, syncPhone, answerDuringSync]),
    );

  const killDuringCompaction = (phone) =>
    killAfterWrites(phone, 1, () => performAction(phone, random, model, triggerCompaction));

  async function runWithFullDisk(phone) {
    injectedFaults.add('runWithFullDisk');
    phone.diskHook = failDiskAccess('write', 'accounts/');
    await random.pickItem([performRandomAction, syncPhone])(phone);
    phone.diskHook = null;
  }

  // The app can distinguish a clock jump from elapsed time only if the interval between two syncs is shorter
  // than the jump. `jumpClock` and `advanceOneDay` keep the scenario within that limit.
  function jumpClock(phone) {
    if (phone.hasUnsyncedClockJump || getServerTimeMs() - phone.lastSyncAtMs > DAY_MS / 4) return;
    const jumpMs = random.pickItem([DAY_MS, -DAY_MS]);
    phone.clockSkewMs += jumpMs;
    phone.hasUnsyncedClockJump = true;
    phone.clockRollback = jumpMs < 0 ? { isUnsynced: true } : null;
    injectedFaults.add('jumpClock');
  }

  function advanceOneDay() {
    if (!phones.some((phone) => phone.hasUnsyncedClockJump)) server.advanceClock(DAY_MS);
  }

  const steps = [
    ...times(28, () => performRandomAction),
    ...times(6, () => syncPhone),
    ...times(6, () => answerDuringSync),
    ...times(2, () => syncConcurrently),
    ...networkFaultNames.map((forcedFault) => (phone) => syncPhone(phone, { forcedFault })),
    ...times(6, () => killAtRandomWrite),
    killDuringCompaction,
    ...times(2, () => runWithFullDisk),
    ...times(2, () => deliverDelayedRequests),
    ...times(2, () => server.expireAccessTokens),
    ...times(2, () => jumpClock),
    ...times(2, () => advanceOneDay),
  ];

  for (const runStep of shuffled(steps, String(seed))) {
    server.advanceClock(STEP_DURATION_MS);
    await runStep(random.pickItem(phones));
    expect(phones.map(({ authState }) => authState.phase)).toEqual(['signedIn', 'signedIn', 'signedIn']);
  }
  server.advanceClock(STEP_DURATION_MS);
  await deliverDelayedRequests();
  for (const phone of phones) phone.network = forwardRequest;
  return { phones, model, injectedFaults };
}
