import pLimit from 'p-limit';
import { onForeground } from '../../lib/foreground';
import type { Reminders } from '../../services/reminders';
import type { Auth } from '../auth/auth';
import { preferencesOf } from '../records/changes';

const MESSAGE = { title: 'Zeit für Ihr Deutsch', body: 'Ein kurzes Gespräch dauert nur fünf Minuten.' };

/**
 * Schedules the daily reminder at the signed-in profile's `reminderTime` and cancels it at sign-out.
 * It must not depend on a component: Android unmounts the React tree when the learner closes the app.
 */
export function startReminderScheduler(authState: Auth['state'], reminders: Reminders): void {
  // Updates run serially, so that the last of several rapid changes wins.
  const runSerially = pLimit(1);
  let unsubscribeFromProfile: (() => void) | undefined;

  async function updateSchedule(): Promise<void> {
    const auth = authState.getState();
    if (auth.phase === 'signedOut') return reminders.cancel();
    if (auth.phase !== 'signedIn') return;
    const time = preferencesOf(auth.learner.records.state.getState()).reminderTime;
    if (time && (await reminders.isAllowed())) await reminders.schedule({ time, ...MESSAGE });
    else await reminders.cancel();
  }

  function enqueueUpdate(): void {
    // A failed update is retried when the app next enters the foreground.
    runSerially(updateSchedule).catch(() => undefined);
  }

  authState.subscribe((auth) => {
    unsubscribeFromProfile?.();
    if (auth.phase === 'signedIn') {
      unsubscribeFromProfile = auth.learner.records.state.subscribe((next, previous) => {
        if (next.profile !== previous.profile) enqueueUpdate();
      });
    }
    enqueueUpdate();
  });
  // The notification permission may have changed in the system settings.
  onForeground(enqueueUpdate);
}
