import { INITIAL_PREFERENCES } from '@stationsklar/core';
import { randomUUID } from 'node:crypto';
import { Failure } from '../src/lib/failure';

/** In-memory `Accounts` with a user table and token issue. Deleting a user invalidates its tokens and login. */
export function createMemoryAccounts() {
  const usersByEmail = new Map();
  const usersByToken = new Map();

  function issueTokens(user) {
    const accessToken = randomUUID();
    const refreshToken = randomUUID();
    usersByToken.set(accessToken, user).set(refreshToken, user);
    const { profile, entitlements } = user;
    return { accessToken, refreshToken, profile, entitlements, serverTime: new Date().toISOString() };
  }

  function getUser(token) {
    const user = usersByToken.get(token);
    if (!user || usersByEmail.get(user.profile.email) !== user) throw new Failure('unauthorized');
    return user;
  }

  const accounts = {
    async register({ email, password, disclaimerAcceptedAt }) {
      if (usersByEmail.has(email)) throw new Failure('email_taken');
      const createdAt = new Date().toISOString();
      const profile = { ...INITIAL_PREFERENCES, id: randomUUID(), email, disclaimerAcceptedAt, createdAt };
      const user = { profile, password, entitlements: [] };
      usersByEmail.set(email, user);
      return issueTokens(user);
    },
    async login({ email, password }) {
      const user = usersByEmail.get(email);
      if (!user || user.password !== password) throw new Failure('invalid_credentials');
      return issueTokens(user);
    },
    async refresh(refreshToken) {
      return issueTokens(getUser(refreshToken));
    },
    async logout(refreshToken) {
      usersByToken.delete(refreshToken);
    },
    async deleteAccount(accessToken) {
      usersByEmail.delete(getUser(accessToken).profile.email);
    },
  };
  return { accounts, getUser };
}
