import { preferencesSchema, type SignIn } from '@stationsklar/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccountData } from '../learner/account-data';
import { openLearner, type Learner, type LearnerServices } from '../learner/open-learner';
import { credentialsOf, readCredentials, writeCredentials, type Credentials } from './credentials';
import type { SignOutReason } from './token-manager';

export type AuthState =
  | { phase: 'starting' }
  | { phase: 'signedOut'; reason?: SignOutReason }
  | { phase: 'signedIn'; learner: Learner }
  /** The account's data on this device could not be read, and is left untouched. */
  | { phase: 'unreadable'; userId: string };

export interface Auth {
  state: StoreApi<AuthState>;
  /** Resumes the stored sign-in, without the network. */
  start(): Promise<void>;
  startSession(signIn: SignIn): Promise<void>;
  /** Keeps the account's data, its queue included, for the next sign-in on this device. */
  signOut(learner: Learner): Promise<void>;
  deleteAccount(learner: Learner): Promise<void>;
  /** Erases the unreadable local data of `userId`, so that the next sync fetches the server's copy. */
  resetLocalData(userId: string): Promise<void>;
}

export function createAuth(services: LearnerServices, now: () => Date = () => new Date()): Auth {
  const { accounts, secrets, files } = services;
  const state = createStore<AuthState>(() => ({ phase: 'starting' }));
  const replaceState = (next: AuthState): void => state.setState(next, true);
  let sessionTeardown: Promise<void> | undefined;

  async function openSession(credentials: Credentials, onOpened?: (learner: Learner) => void): Promise<void> {
    try {
      const learner: Learner = await openLearner(credentials, services, {
        now,
        onRejected: (reason) => void closeSessionOnce(learner, reason),
      });
      onOpened?.(learner);
      sessionTeardown = undefined;
      replaceState({ phase: 'signedIn', learner });
    } catch {
      replaceState({ phase: 'unreadable', userId: credentials.userId });
    }
  }

  async function closeSession(learner: Learner, reason?: SignOutReason): Promise<void> {
    // A server that rejects the session may have been restored from a backup and lack records too.
    if (reason === 'expired') learner.records.requeueAllRecords();
    try {
      await learner.close();
      if (reason === 'deleted') await learner.data.erase();
      await writeCredentials(secrets, null);
      files.removeAllRecordings();
    } catch {
      // Revoked tokens that remain stored get a 401 at the next launch, which repeats this cleanup.
    }
    replaceState({ phase: 'signedOut', reason });
  }

  /** A rejected refresh token can coincide with a sign-out or a deletion. The first `reason` applies. */
  function closeSessionOnce(learner: Learner, reason?: SignOutReason): Promise<void> {
    sessionTeardown ??= closeSession(learner, reason);
    return sessionTeardown;
  }

  async function resumeSession(): Promise<void> {
    const credentials = await readCredentials(secrets);
    if (credentials) await openSession(credentials);
    else replaceState({ phase: 'signedOut' });
    // A kill in the middle of a round leaves its recordings behind.
    files.removeAllRecordings();
  }

  return {
    state,
    start: resumeSession,
    async startSession(signIn) {
      const { entitlements, serverTime } = signIn;
      const profile = { collection: 'profile', record: preferencesSchema.parse(signIn.profile) } as const;
      const credentials = credentialsOf(signIn);
      await writeCredentials(secrets, credentials);
      await openSession(credentials, ({ records }) =>
        records.applyResponse({ received: [profile], entitlements, serverTime }),
      );
    },
    async signOut(learner) {
      // If the request fails, the token is deleted locally and expires on the server.
      accounts.logout(learner.tokens.releaseTokens()).catch(() => undefined);
      await closeSessionOnce(learner);
    },
    async deleteAccount(learner) {
      try {
        await learner.tokens.sendDeletion((token) => accounts.deleteAccount(token));
      } catch (error) {
        if (!sessionTeardown) throw error;
      }
      await closeSessionOnce(learner, 'deleted');
    },
    async resetLocalData(userId) {
      await createAccountData(userId, services).erase();
      await resumeSession();
    },
  };
}
