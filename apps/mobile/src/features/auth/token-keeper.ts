import type { SignIn } from '@stationsklar/core';
import { Failure, failureOf } from '../../lib/failure';
import type { Accounts } from '../../services/accounts';
import type { KeyValueStore } from '../../services/storage';
import { credentialsOf, writeCredentials, type Credentials } from './credentials';

/** Holds the tokens of one sign-in. Each has its own, so a late request can never travel under another account. */
export interface TokenKeeper {
  /** Runs the call with the access token, and once more after a refresh if the token was refused. */
  authorized<T>(call: (accessToken: string) => Promise<T>): Promise<T>;
  /** Runs a call that ends the present tokens and answers with new ones. */
  replace(call: (accessToken: string) => Promise<SignIn>): Promise<void>;
  /** Rejects the calls in flight and all later ones. Returns the last refresh token. */
  release(): string;
}

interface Parts {
  accounts: Pick<Accounts, 'refresh'>;
  secrets: KeyValueStore;
  /** The server has definitely ended this sign-in. */
  onRejected: () => void;
}

const isRefusal = (error: unknown): boolean => failureOf(error).code === 'unauthorized';

export function createTokenKeeper(
  initial: Credentials,
  { accounts, secrets, onRejected }: Parts,
): TokenKeeper {
  let credentials = initial;
  let renewal: Promise<void> | undefined;
  let isReleased = false;
  const inFlight = new Set<(reason: Failure) => void>();

  async function adopt(signIn: SignIn): Promise<void> {
    if (isReleased) return;
    credentials = credentialsOf(signIn);
    await writeCredentials(secrets, credentials);
  }

  async function refresh(): Promise<void> {
    const used = credentials;
    try {
      await adopt(await accounts.refresh(used.refreshToken));
    } catch (error) {
      if (credentials !== used) return;
      if (isRefusal(error) && !isReleased) onRejected();
      throw error;
    } finally {
      renewal = undefined;
    }
  }

  async function withRefresh<T>(call: (accessToken: string) => Promise<T>): Promise<T> {
    const used = credentials;
    try {
      return await call(used.accessToken);
    } catch (error) {
      if (!isRefusal(error) || isReleased) throw error;
      // Parallel refusals share one refresh, and a late one finds the tokens renewed already.
      if (credentials === used) await (renewal ??= refresh());
      return call(credentials.accessToken);
    }
  }

  const authorized: TokenKeeper['authorized'] = (call) =>
    new Promise((resolve, reject) => {
      if (isReleased) throw new Failure('unauthorized');
      inFlight.add(reject);
      void withRefresh(call)
        .then(resolve, reject)
        .finally(() => inFlight.delete(reject));
    });

  return {
    authorized,
    replace: async (call) => adopt(await authorized(call)),
    release() {
      isReleased = true;
      inFlight.forEach((reject) => reject(new Failure('unauthorized')));
      return credentials.refreshToken;
    },
  };
}
