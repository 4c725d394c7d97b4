import { createContext } from 'react';
import { useStore } from 'zustand';
import { useProvided } from '../../lib/use-provided';
import type { Auth } from './auth';
import type { SignOutReason } from './token-manager';

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  return useProvided(AuthContext, 'sign-in');
}

export function useSignOutReason(): SignOutReason | undefined {
  return useStore(useAuth().state, (state) => (state.phase === 'signedOut' ? state.reason : undefined));
}
