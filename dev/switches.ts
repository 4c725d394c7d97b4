/** The localStorage keys through which a person or a test steers and observes the browser's stand-ins. */
export const SWITCHES = {
  /** Set to `refuse`, `cancel` or `delay`. */
  store: 'dev.store',
  /** Set to `denied` to refuse the permission. */
  notifications: 'dev.notifications',
  /** Holds the scheduled reminder. */
  reminder: 'dev.reminder',
} as const;
