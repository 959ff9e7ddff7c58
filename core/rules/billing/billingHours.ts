import type { Day, Instant } from '../../contract/common';
import { seoulTime } from '../calendar';

/** When renewals, retries and reminders go out, as `HH:MM` in Seoul. `until` is outside them. */
export interface BillingHours {
  from: string;
  until: string;
}

/** Korean banks refuse debit cards during their nightly maintenance, some until 06:00. */
export const DEFAULT_BILLING_HOURS: BillingHours = { from: '10:00', until: '22:00' };

export function isBillingTime(now: Instant, { from, until }: BillingHours): boolean {
  const time = seoulTime(now);
  return from <= time && time < until;
}

/** When billing starts on this day. */
export function billingOpensAt(day: Day, { from }: BillingHours): Instant {
  return new Date(`${day}T${from}:00+09:00`).toISOString();
}
