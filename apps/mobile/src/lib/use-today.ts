import { dayOf, type Day } from '@stationsklar/core';
import { useSyncExternalStore } from 'react';
import { onForeground } from './foreground';

// Looking often, rather than sleeping until midnight, also notices a new time zone or a reset clock.
const LOOK_EVERY_MS = 10_000;

export function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  const stopListening = onForeground(onTick);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

export function useToday(): Day {
  return useSyncExternalStore(subscribeToClock, () => dayOf(new Date()));
}
