export interface Reminder {
  /** `HH:mm` in the device's zone. */
  time: string;
  title: string;
  body: string;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if it still may be asked. */
  askPermission(): Promise<boolean>;
  /** Replaces the daily reminder, so that there is never more than one. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(): Promise<void>;
}
