/** Mounted once at the root, signed in or not, and again whenever the member changes. */
export function RenewalReminders(): null {
  return null;
}
