import { describe, expect, test } from 'vitest';
import { simulationResult } from '../../../../server/test/records';
import { SHARED_CLIP } from '../../../../server/test/small-course';
import { answerItem, createCardIds, rateCards, readAllRecords, saveResult } from '../../../test/learning';
import {
  createResponseGate,
  dropRequest,
  dropResponse,
  forwardRequest,
  interceptRoute,
  respondWith,
  returnPortalPage,
} from '../../../test/networks';
import { failDiskAccess } from '../../../test/phone';
import { startServer } from '../../../test/server';
import { COMPACTION_THRESHOLD } from '../records/journal';

const server = await startServer();

const deleteAccount = ({ auth, learner }) => auth.deleteAccount(learner);
const revokeAllSessions = () => server.query('delete from sign_ins');
const expectSignOut = (phone, reason) =>
  expect.poll(() => phone.authState).toEqual({ phase: 'signedOut', reason });

/** An account with a snapshot, a journal, a transcript and a clip. Its records are queued. */
async function createUnsyncedAccount() {
  const phone = await server.registerPhone();
  await saveResult(phone, simulationResult('result'));
  await rateCards(phone, createCardIds(COMPACTION_THRESHOLD));
  await phone.learner.library.clips.obtain(SHARED_CLIP);
  return { phone, email: phone.learner.email, expectedRecords: await readAllRecords(phone) };
}

async function restartAndSync(phone) {
  await phone.restart();
  await phone.sync();
}

async function expectUploadAtNextSignIn({ phone, email, expectedRecords }) {
  await phone.signIn(email);
  expect(await server.fetchAllRecords(phone)).toEqual(expectedRecords);
}

async function expectErasedPhone(phone) {
  await expectSignOut(phone, 'deleted');
  expect([phone.storage, phone.secrets, phone.files].flatMap(({ entries }) => [...entries.keys()])).toEqual(
    [],
  );
}

describe('a launch', () => {
  test('resumes the session without a request', async () => {
    const { phone, expectedRecords } = await createUnsyncedAccount();
    phone.requests = [];
    await phone.restart();
    expect(await readAllRecords(phone)).toEqual(expectedRecords);
    expect(phone.requests).toEqual([]);
  });

  test('after an offline sign-out stays signed out', async () => {
    const phone = await server.registerPhone();
    phone.network = dropRequest;
    await phone.signOut();
    await phone.restart();
    expect(phone.authState.phase).toBe('signedOut');
  });
});

describe('the queue survives', () => {
  test('a revoked session', async () => {
    const account = await createUnsyncedAccount();
    await revokeAllSessions();
    await account.phone.sync();
    await expectSignOut(account.phone, 'expired');
    await expectUploadAtNextSignIn(account);
  });

  test('unreadable credentials', async () => {
    const account = await createUnsyncedAccount();
    account.phone.diskHook = failDiskAccess('read', 'credentials');
    await account.phone.restart();
    await expectSignOut(account.phone, undefined);
    await expectUploadAtNextSignIn(account);
  });
});

describe('a second account on the same phone', () => {
  async function switchAccounts() {
    const firstAccount = await createUnsyncedAccount();
    const { phone } = firstAccount;
    phone.network = dropRequest;
    await phone.signOut();
    phone.network = forwardRequest;
    await phone.register();
    return { phone, firstAccount };
  }
  const readNewAccountRecords = async () => readAllRecords(await server.registerPhone());

  test('does not see the records of the first', async () => {
    const { phone } = await switchAccounts();
    expect(await readAllRecords(phone)).toEqual(await readNewAccountRecords());
  });

  test('does not see the cached clips of the first', async () => {
    const { phone } = await switchAccounts();
    phone.network = dropRequest;
    await expect(phone.learner.library.clips.obtain(SHARED_CLIP)).rejects.toMatchObject({ code: 'offline' });
  });

  test('does not upload the queue of the first', async () => {
    const { phone } = await switchAccounts();
    expect(await server.fetchAllRecords(phone)).toEqual(await readNewAccountRecords());
  });

  test.each([
    ['sign-out', (phone) => phone.signOut()],
    ['deletion', deleteAccount],
  ])('leaves the queue of the first unchanged by its answers and its %s', async (_name, endSession) => {
    const { phone, firstAccount } = await switchAccounts();
    await answerItem(phone, 'item', 'a');
    await endSession(phone);
    await expectUploadAtNextSignIn(firstAccount);
  });

  test.each(['PUT /sync', 'POST /auth/refresh'])(
    'is not affected by a late response to %s',
    async (route) => {
      const { phone } = await createUnsyncedAccount();
      server.expireAccessTokens();
      const gate = createResponseGate();
      phone.network = interceptRoute(route, gate.network);
      phone.sync();
      await gate.reached;
      phone.network = forwardRequest;
      await phone.signOut();
      const { email } = (await phone.register()).learner;
      gate.open();

      expect((await server.fetchAllRecords(phone)).cardStates).toEqual({});
      await phone.restart();
      expect(phone.learner.email).toBe(email);
    },
  );
});

describe('account deletion', () => {
  test('erases all local data', async () => {
    const { phone } = await createUnsyncedAccount();
    await deleteAccount(phone);
    await expectErasedPhone(phone);
  });

  test.each([
    ['a retry', deleteAccount],
    ['the next sync', (phone) => phone.sync()],
    ['the next launch', restartAndSync],
  ])('with a lost response is completed by %s', async (_name, sendNextRequest) => {
    const { phone } = await createUnsyncedAccount();
    phone.network = interceptRoute('DELETE', dropResponse);
    await expect(deleteAccount(phone)).rejects.toMatchObject({ code: 'offline' });
    await sendNextRequest(phone);
    await expectErasedPhone(phone);
  });

  test('with a failed local erase is completed by the next launch', async () => {
    const { phone } = await createUnsyncedAccount();
    phone.diskHook = failDiskAccess('write', 'cardStates');
    await deleteAccount(phone);
    phone.diskHook = null;
    await restartAndSync(phone);
    await expectErasedPhone(phone);
  });

  async function expectQueueToSurviveRevocation(account) {
    await revokeAllSessions();
    await restartAndSync(account.phone);
    await expectSignOut(account.phone, 'expired');
    await expectUploadAtNextSignIn(account);
  }

  test('while offline erases nothing when the session is later revoked', async () => {
    const account = await createUnsyncedAccount();
    account.phone.network = dropRequest;
    await expect(deleteAccount(account.phone)).rejects.toMatchObject({ code: 'offline' });
    account.phone.network = forwardRequest;
    await expectQueueToSurviveRevocation(account);
  });

  test.each(
    Object.entries({ dropRequest, returnPortalPage, returnPlainOk: respondWith('OK', 'text/plain') }),
  )('that fails with %s is cancelled by the next successful sync', async (_name, network) => {
    const account = await createUnsyncedAccount();
    account.phone.network = interceptRoute('DELETE', network);
    await expect(deleteAccount(account.phone)).rejects.toMatchObject({ code: 'offline' });
    await account.phone.sync();
    await expectQueueToSurviveRevocation(account);
  });

  test('with a revoked session erases nothing', async () => {
    const account = await createUnsyncedAccount();
    await revokeAllSessions();
    await deleteAccount(account.phone);
    await expectSignOut(account.phone, 'expired');
    await expectUploadAtNextSignIn(account);
  });
});
