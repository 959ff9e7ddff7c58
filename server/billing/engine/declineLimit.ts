import { Refusal } from '@gym-finder/core/contract/refusals';
import type { Books } from '@gym-finder/core/rules/billing/books';
import type { OrderRecord } from '@gym-finder/core/rules/billing/records';
import { isAskedFor, isOpen } from '@gym-finder/core/rules/billing/statuses';
import { MINUTE_MS } from '@gym-finder/core/rules/calendar';

/** Stolen cards are tried by the hundred; a member tries each of theirs a few times. */
export const DECLINE_LIMIT = { max: 20, windowMs: 60 * MINUTE_MS };

function stillCounting(declinedAt: readonly number[]): number[] {
  return declinedAt.filter((at) => at > Date.now() - DECLINE_LIMIT.windowMs);
}

/** The declines that count once these changed orders are saved. */
export function declinesAfter(
  declinedAt: readonly number[],
  orders: readonly OrderRecord[],
): number[] {
  const declined = orders.filter((order) => isAskedFor(order) && order.state === 'declined');
  return [...stillCounting(declinedAt), ...declined.map(() => Date.now())];
}

/** For books with a new charge in them. Charges still open count too, or a burst would slip past. */
export function refusePastDeclineLimit(books: Books, declinedAt: readonly number[]): void {
  const counting = stillCounting(declinedAt);
  const open = books.orders.filter((order) => isAskedFor(order) && isOpen(order));
  if (counting.length + open.length <= DECLINE_LIMIT.max) return;
  const freeInMs = (counting[0] ?? 0) + DECLINE_LIMIT.windowMs - Date.now();
  throw new Refusal('too_many_attempts', {
    retryAfterSeconds: Math.max(1, Math.ceil(freeInMs / 1000)),
  });
}
