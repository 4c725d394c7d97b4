/** The localStorage keys that configure the dev app's fake services and expose their state. */
export const SWITCHES = {
  /** Set to `refuse`, `cancel` or `delay`. */
  store: 'dev.store',
  /** The fake store's purchases, as a JSON array of `StoreEntitlement`. */
  purchases: 'dev.store.purchases',
  /** Set to `denied` to refuse the permission. */
  notifications: 'dev.notifications',
  /** The scheduled reminder, as JSON. */
  reminder: 'dev.reminder',
} as const;
