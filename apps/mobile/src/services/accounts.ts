import {
  signInSchema,
  type LoginRequest,
  type PasswordChangeRequest,
  type RegisterRequest,
  type ResetConfirmRequest,
  type SignIn,
} from '@stationsklar/core';
import { expectNoContent, jsonAs, type Http } from './http';

/** Every method rejects with a `Failure`. */
export interface Accounts {
  register(request: RegisterRequest): Promise<SignIn>;
  login(request: LoginRequest): Promise<SignIn>;
  refresh(refreshToken: string): Promise<SignIn>;
  logout(refreshToken: string): Promise<void>;
  requestReset(email: string): Promise<void>;
  confirmReset(request: ResetConfirmRequest): Promise<SignIn>;
  changePassword(accessToken: string, request: PasswordChangeRequest): Promise<SignIn>;
  deleteAccount(accessToken: string): Promise<void>;
}

// Someone is watching a spinner during these calls.
const post = { method: 'post', timeoutMs: 12_000 } as const;

export function createAccounts(http: Http): Accounts {
  const signIn = (path: string, json: unknown, token?: string): Promise<SignIn> =>
    http({ ...post, path, json, token, read: jsonAs(signInSchema) });
  return {
    register: (request) => signIn('auth/register', request),
    login: (request) => signIn('auth/login', request),
    refresh: (refreshToken) => signIn('auth/refresh', { refreshToken }),
    confirmReset: (request) => signIn('auth/reset/confirm', request),
    changePassword: (token, request) => signIn('account/password', request, token),
    logout: (refreshToken) =>
      http({ ...post, path: 'auth/logout', json: { refreshToken }, read: expectNoContent }),
    requestReset: (email) => http({ ...post, path: 'auth/reset', json: { email }, read: expectNoContent }),
    deleteAccount: (token) =>
      http({ ...post, method: 'delete', path: 'account', token, read: expectNoContent }),
  };
}
