import { preferencesSchema, type SignIn } from '@stationsklar/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { accountData } from '../learner/account-data';
import { openLearner, type Learner, type LearnerServices } from '../learner/open-learner';
import { credentialsOf, readCredentials, writeCredentials, type Credentials } from './credentials';

export type SignOutReason = 'expired' | 'deleted';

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
  enter(signIn: SignIn): Promise<void>;
  /** Keeps the account's data, its queue included, for the next sign-in on this device. */
  signOut(learner: Learner): Promise<void>;
  deleteAccount(learner: Learner): Promise<void>;
  /** Gives up unreadable data and fetches the server's copy. */
  startAfresh(userId: string): Promise<void>;
}

export function createAuth(services: LearnerServices, now: () => Date = () => new Date()): Auth {
  const { accounts, secrets, files } = services;
  const state = createStore<AuthState>(() => ({ phase: 'starting' }));
  const become = (next: AuthState): void => state.setState(next, true);

  async function open(credentials: Credentials, prepare?: (learner: Learner) => void): Promise<void> {
    try {
      const learner: Learner = await openLearner(credentials, services, {
        now,
        onRejected: () => void leave(learner, 'expired'),
      });
      prepare?.(learner);
      become({ phase: 'signedIn', learner });
    } catch {
      become({ phase: 'unreadable', userId: credentials.userId });
    }
  }

  async function leave(learner: Learner, reason?: SignOutReason): Promise<void> {
    await learner.close();
    if (reason === 'deleted') await learner.data.erase();
    await writeCredentials(secrets, null);
    become({ phase: 'signedOut', reason });
  }

  async function start(): Promise<void> {
    const credentials = await readCredentials(secrets);
    if (credentials) await open(credentials);
    else become({ phase: 'signedOut' });
    // A kill in the middle of a round leaves its recordings behind.
    files.removeAllRecordings();
  }

  return {
    state,
    start,
    async enter(signIn) {
      const clockOffsetMs = Date.parse(signIn.serverTime) - now().getTime();
      const profile = { collection: 'profile', record: preferencesSchema.parse(signIn.profile) } as const;
      const credentials = credentialsOf(signIn);
      await writeCredentials(secrets, credentials);
      await open(credentials, ({ records }) =>
        records.receive({ received: [profile], entitlements: signIn.entitlements, clockOffsetMs }),
      );
    },
    async signOut(learner) {
      // Offline the server cannot be told. The token is forgotten here and expires there.
      accounts.logout(learner.tokens.release()).catch(() => undefined);
      await leave(learner);
    },
    async deleteAccount(learner) {
      await learner.tokens.authorized((token) => accounts.deleteAccount(token));
      files.removeAllRecordings();
      await leave(learner, 'deleted');
    },
    async startAfresh(userId) {
      await accountData(userId, services).erase();
      await start();
    },
  };
}
