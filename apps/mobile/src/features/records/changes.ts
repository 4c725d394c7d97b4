import {
  afterChoice,
  INITIAL_PREFERENCES,
  PROFILE_KEY,
  reschedule,
  type ActivityProgress,
  type Change,
  type Choice,
  type Day,
  type Preferences,
  type Rating,
} from '@stationsklar/core';
import type { RecordStore } from './record-store';
import type { Records } from './records-state';

// Each function gives the next version of one record. Callers commit several together.

export function itemAnswered(store: RecordStore, itemId: string, choice: Choice, today: Day): Change {
  const previous = store.state.getState().itemResults[itemId];
  const record = {
    itemId,
    ...afterChoice(previous, choice, today),
    updatedAt: store.getNextTimestamp(previous),
  };
  return { collection: 'itemResults', record };
}

export function cardRated(store: RecordStore, cardId: string, rating: Rating, today: Day): Change {
  const previous = store.state.getState().cardStates[cardId];
  const record = {
    cardId,
    ...reschedule(previous, rating, today),
    updatedAt: store.getNextTimestamp(previous),
  };
  return { collection: 'cardStates', record };
}

export function activityMoved(store: RecordStore, progress: Omit<ActivityProgress, 'updatedAt'>): Change {
  const previous = store.state.getState().activityProgress[progress.activityId];
  return {
    collection: 'activityProgress',
    record: { ...progress, updatedAt: store.getNextTimestamp(previous) },
  };
}

export function roundCounted(store: RecordStore, day: Day): Change {
  return {
    collection: 'streak',
    record: { day, rounds: (store.state.getState().streak[day]?.rounds ?? 0) + 1 },
  };
}

export function preferencesOf(records: Records): Preferences {
  return records.profile[PROFILE_KEY] ?? INITIAL_PREFERENCES;
}

/** Onboarding is the first edit, so every edit leaves the account onboarded. */
export function preferencesEdited(store: RecordStore, edit: Partial<Preferences>): Change {
  const previous = preferencesOf(store.state.getState());
  return {
    collection: 'profile',
    record: { ...previous, ...edit, onboarded: true, updatedAt: store.getNextTimestamp(previous) },
  };
}
