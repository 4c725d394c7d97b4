import type { SignIn } from '@stationsklar/core';
import pLimit from 'p-limit';
import { Failure, failureOf } from '../../lib/failure';
import { sharedPerKey } from '../../lib/shared-per-key';
import type { Accounts } from '../../services/accounts';
import type { KeyValueStore } from '../../services/storage';
import { credentialsOf, writeCredentials, type Credentials } from './credentials';

type AuthorizedRequest<T> = (accessToken: string) => Promise<T>;

/** Owns the tokens of one session, so a late request can never be sent with another account's token. */
export interface TokenManager {
  /** Calls `request` with the access token. After a 401 it refreshes the tokens and retries once. */
  sendRequest<T>(request: AuthorizedRequest<T>): Promise<T>;
  /** Calls a `request` that revokes the current tokens, and stores the new ones from its response. */
  replaceTokens(request: AuthorizedRequest<SignIn>): Promise<void>;
  /** Calls the `request` that deletes the account. If its response is lost, the next request reveals the outcome. */
  sendDeletion(request: AuthorizedRequest<void>): Promise<void>;
  /** Rejects the requests in flight and all later ones. Returns the last refresh token. */
  releaseTokens(): string;
}

export type SignOutReason = 'expired' | 'deleted';

interface Dependencies {
  accounts: Pick<Accounts, 'refresh'>;
  secrets: KeyValueStore;
  /** Called when the server rejects the refresh token. */
  onRejected: (reason: SignOutReason) => void;
}

const isUnauthorized = (error: unknown): boolean => failureOf(error).code === 'unauthorized';

export function createTokenManager(
  initialCredentials: Credentials,
  { accounts, secrets, onRejected }: Dependencies,
): TokenManager {
  let credentials = initialCredentials;
  let isReleased = false;
  const rejectCallbacks = new Set<(reason: Failure) => void>();
  // A refresh that overlapped a password change would send a revoked token and end the session.
  const runExclusive = pLimit(1);

  async function storeCredentials(next: Credentials): Promise<void> {
    if (isReleased) throw new Failure('unauthorized');
    credentials = next;
    // After a failed write the tokens in memory still work. At worst the next launch requires a sign-in.
    await writeCredentials(secrets, next).catch(() => undefined);
  }

  async function refreshTokens(refreshToken: string): Promise<void> {
    const isAlreadyRotated = refreshToken !== credentials.refreshToken;
    if (isAlreadyRotated) return;
    try {
      await storeCredentials(credentialsOf(await accounts.refresh(refreshToken)));
    } catch (error) {
      if (isUnauthorized(error) && !isReleased) onRejected(credentials.isDeleting ? 'deleted' : 'expired');
      throw error;
    }
  }
  const refreshTokensOnce = sharedPerKey(String, (refreshToken: string) =>
    runExclusive(refreshTokens, refreshToken),
  );

  async function sendWithRefresh<T>(
    request: AuthorizedRequest<T>,
    refresh: typeof refreshTokens,
  ): Promise<T> {
    const sentCredentials = credentials;
    // Success after a finished deletion request proves that the account still exists.
    const isAfterDeletion = sentCredentials.isDeleting && runExclusive.activeCount === 0;
    try {
      const response = await request(sentCredentials.accessToken);
      if (isAfterDeletion && credentials === sentCredentials) {
        await storeCredentials({ ...credentials, isDeleting: false });
      }
      return response;
    } catch (error) {
      if (!isUnauthorized(error) || isReleased) throw error;
      await refresh(sentCredentials.refreshToken);
      return request(credentials.accessToken);
    }
  }

  async function replaceTokens(request: AuthorizedRequest<SignIn>): Promise<void> {
    // This runs inside `runExclusive`, where `refreshTokensOnce` would deadlock.
    await storeCredentials(credentialsOf(await sendWithRefresh(request, refreshTokens)));
  }

  async function sendDeletion(request: AuthorizedRequest<void>): Promise<void> {
    // Validates the session first, so that a later 401 can be attributed to the deletion.
    await refreshTokens(credentials.refreshToken);
    await storeCredentials({ ...credentials, isDeleting: true });
    await request(credentials.accessToken);
  }

  function runUntilReleased<T>(operation: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      if (isReleased) throw new Failure('unauthorized');
      rejectCallbacks.add(reject);
      void operation()
        .then(resolve, reject)
        .finally(() => rejectCallbacks.delete(reject));
    });
  }

  return {
    sendRequest: (request) => runUntilReleased(() => sendWithRefresh(request, refreshTokensOnce)),
    replaceTokens: (request) => runUntilReleased(() => runExclusive(replaceTokens, request)),
    sendDeletion: (request) => runUntilReleased(() => runExclusive(sendDeletion, request)),
    releaseTokens() {
      isReleased = true;
      rejectCallbacks.forEach((reject) => reject(new Failure('unauthorized')));
      return credentials.refreshToken;
    },
  };
}
