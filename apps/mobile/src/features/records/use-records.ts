import { useNavigation } from '@react-navigation/native';
import { descending, grantsAccess, type Entitlement, type Preferences } from '@stationsklar/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { subscribeToClock } from '../../lib/use-today';
import { useLearner } from '../learner/learner-context';
import { preferencesEdited, preferencesOf } from './changes';
import type { Records, RecordsState } from './records-state';

/**
 * Re-renders on a change of the selected value, but only while the screen is focused or when it regains focus.
 * `useIsFocused` would also re-render every caller on each navigation.
 */
export function useRecords<T>(select: (state: RecordsState) => T): T {
  const { state } = useLearner().records;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = state.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState()));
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
