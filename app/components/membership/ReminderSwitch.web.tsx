/** A browser cannot schedule a notification, so there is nothing to switch on. */
export function ReminderSwitch(): null {
  return null;
}
