import * as Notifications from 'expo-notifications';
import type { Reminders } from '../reminders';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

/** Android 13 shows the permission question only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tägliche Erinnerung',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceReminders: Reminders = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async askPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async schedule({ time, title, body }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      // Without `sound`, iOS delivers the notification silently.
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
