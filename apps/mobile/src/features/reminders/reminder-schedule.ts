import pLimit from 'p-limit';
import { onForeground } from '../../lib/foreground';
import type { Reminders } from '../../services/reminders';
import { preferencesOf } from '../records/changes';
import type { RecordStore } from '../records/record-store';

const MESSAGE = { title: 'Zeit für Ihr Deutsch', body: 'Ein kurzes Gespräch dauert nur fünf Minuten.' };

// In order, so that the last of several quick changes is the one that stays.
const inTurn = pLimit(1);

/** Keeps this device's reminder in step with the profile. The returned function stops that and removes the reminder. */
export function keepReminderScheduled({ state }: RecordStore, reminders: Reminders): () => void {
  const apply = (time: string | null): void =>
    void inTurn(async () =>
      time && (await reminders.isAllowed()) ? reminders.schedule({ time, ...MESSAGE }) : reminders.cancel(),
    );
  const follow = (): void => apply(preferencesOf(state.getState()).reminderTime);

  follow();
  const unsubscribe = state.subscribe((next, previous) => next.profile !== previous.profile && follow());
  // The permission may have changed in the system settings.
  const stopListening = onForeground(follow);
  return () => {
    unsubscribe();
    stopListening();
    apply(null);
  };
}
