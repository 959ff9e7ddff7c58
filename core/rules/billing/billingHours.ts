/** When renewals, retries and reminders go out, as `HH:MM` in Seoul. `until` is outside them. */
export interface BillingHours {
  from: string;
  until: string;
}

/** Korean banks refuse debit cards during their nightly maintenance, some until 06:00. */
export const DEFAULT_BILLING_HOURS: BillingHours = { from: '10:00', until: '22:00' };
