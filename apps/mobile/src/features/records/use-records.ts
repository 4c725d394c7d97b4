import { useIsFocused } from '@react-navigation/native';
import { descending, grantsAccess, type Entitlement, type Preferences } from '@stationsklar/core';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { subscribeToClock } from '../../lib/use-today';
import { useLearner } from '../learner/learner-context';
import { preferencesEdited, preferencesOf } from './changes';
import type { Records, RecordsState } from './records-state';

const ignoreChanges = (): (() => void) => () => undefined;

/** Follows the records only while the screen is in front, so that an answer redraws no screen behind it. */
export function useRecords<T>(select: (state: RecordsState) => T): T {
  const { state } = useLearner().records;
  return useSyncExternalStore(useIsFocused() ? state.subscribe : ignoreChanges, () =>
    select(state.getState()),
  );
}

export function useAllRecords(): Records {
  return useRecords((state) => state);
}

export function usePreferences(): [Preferences, (edit: Partial<Preferences>) => void] {
  const { records } = useLearner();
  return [useRecords(preferencesOf), (edit) => records.commit([preferencesEdited(records, edit)])];
}

/** The entitlement that lasts longest. It also follows changes behind the paywall, and the moment of expiry. */
export function useActiveEntitlement(): Entitlement | undefined {
  const { state } = useLearner().records;
  const entitlements = useStore(state, (current) => current.entitlements);
  const longestFirst = [...entitlements].sort(
    descending(({ expiresAt }) => (expiresAt ? Date.parse(expiresAt) : Infinity)),
  );
  return useSyncExternalStore(subscribeToClock, () =>
    longestFirst.find((entitlement) =>
      grantsAccess(entitlement, new Date(Date.now() + state.getState().clockOffsetMs)),
    ),
  );
}
