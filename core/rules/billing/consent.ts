import type { Day } from '../../contract/common';
import type { Confirmation } from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import type { Books } from './books';

/** Change this whenever the terms that Checkout shows change. */
export const TERMS_VERSION = '2027-01';
/** The first app named no version, and showed this one. */
const UNNAMED_TERMS_VERSION = '2027-01';

/** jsonb stores keys in an order of its own, which must not count as a change. */
function withSortedKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)));
}

export function fingerprintOf({ digest }: Books, facts: unknown): string {
  return digest(JSON.stringify(facts, withSortedKeys));
}

/** Makes a quote of the facts that the member is shown. */
export function withFingerprint<Facts extends object>(
  books: Books,
  facts: Facts,
): Facts & { fingerprint: string } {
  return { ...facts, fingerprint: fingerprintOf(books, facts) };
}

interface Seen extends Confirmation {
  expectedTotalKrw?: number;
  expectedRefundKrw?: number;
  expectedStartDate?: Day;
}

/** Refuses a request that saw another quote than today's, with the most exact code that fits. */
export function confirm(
  quote: {
    fingerprint: string;
    totalKrw?: number;
    refundKrw?: number;
    startDate?: Day;
    duplicate?: boolean;
  },
  seen: Seen,
): void {
  const { fingerprint, totalKrw, refundKrw, startDate } = quote;
  const differs = (named: unknown, now: unknown): boolean => named !== undefined && named !== now;
  if (differs(seen.expectedTotalKrw, totalKrw)) throw new Refusal('price_changed', { totalKrw });
  if (differs(seen.expectedRefundKrw, refundKrw))
    throw new Refusal('refund_changed', { refundKrw });
  if (differs(seen.expectedStartDate, startDate)) throw new Refusal('date_changed', { startDate });
  if (quote.duplicate) throw new Refusal('duplicate_purchase');
  if (differs(seen.fingerprint, fingerprint)) throw new Refusal('quote_changed');
}

export function confirmTerms(shown = UNNAMED_TERMS_VERSION): void {
  if (shown !== TERMS_VERSION) throw new Refusal('update_required');
}
