/** A browser cannot schedule a notification. */
export function RenewalReminders(): null {
  return null;
}
