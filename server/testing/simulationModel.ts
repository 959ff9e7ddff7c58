import { expect } from 'vitest';
import type { Payment } from '@gym-finder/core/contract/payments';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import type { Entry } from './gateway/serviceBooks';

/** What one member agreed to, noted from their own requests and never from the server's records. */
export class Consent {
  /** Totals confirmed for purchases whose outcome is not yet known. */
  readonly confirming: number[] = [];
  private readonly prices = new Map<string, { current: number; pending?: number }>();
  private readonly canceled = new Set<string>();
  private readonly atSending = new Map<
    string,
    { purchases: number[]; renewals: Map<string, number> }
  >();
  private readonly seen = new Set<string>();
  private readonly mustRefund = new Set<string>();

  changed(id: string, pending: number | undefined) {
    this.prices.get(id)!.pending = pending;
  }

  /** A move may keep a pending change or withdraw it. */
  moved(id: string) {
    const { current, pending = 0 } = this.prices.get(id)!;
    this.changed(id, Math.max(current, pending));
  }

  cancel(id: string) {
    this.canceled.add(id);
    this.changed(id, undefined);
  }

  resume(id: string) {
    this.canceled.delete(id);
  }

  sending(orderId: string) {
    if (this.atSending.has(orderId)) return;
    const renewals = new Map(
      [...this.prices].map(([id, price]) => [id, price.pending ?? price.current]),
    );
    this.atSending.set(orderId, { purchases: [...this.confirming], renewals });
  }

  /** Takes in the payments, oldest first, that have appeared since the last look. */
  observe(payments: Payment[]) {
    for (const payment of payments) {
      const { id, orderId, membershipId, amountKrw, purpose, status, period } = payment;
      if (this.seen.has(id) || status !== 'succeeded') continue;
      this.seen.add(id);
      const agreed = this.atSending.get(orderId)!;
      const limit =
        purpose === 'purchase'
          ? Math.max(...agreed.purchases)
          : agreed.renewals.get(membershipId!)!;
      expect(amountKrw, 'no charge is more than the member agreed to').toBeLessThanOrEqual(limit);
      if (period === null || this.canceled.has(membershipId!)) this.mustRefund.add(id);
      if (period !== null) this.prices.set(membershipId!, { current: amountKrw });
    }
  }

  /** Only holds once the gateway has had time to pay what is owed. */
  checkRefundedAfterCancel(payments: Payment[]) {
    for (const charge of payments.filter(({ id }) => this.mustRefund.has(id))) {
      expect(refundedOf(charge, payments), 'a charge that came too late is refunded').toBe(
        charge.amountKrw,
      );
    }
    return this.mustRefund.size;
  }
}

function refundedOf(charge: Payment, payments: Payment[]) {
  return sumOf(payments.filter(({ refundOf }) => refundOf === charge.id));
}

export function checkCyclesAndRefunds(payments: Payment[]) {
  const paidThrough = new Map<string | null, string>();
  for (const charge of payments.filter(({ status }) => status === 'succeeded')) {
    expect(refundedOf(charge, payments), 'refunds never pass what was paid').toBeLessThanOrEqual(
      charge.amountKrw,
    );
    if (!charge.period) continue;
    const isNew = charge.period.start > (paidThrough.get(charge.membershipId) ?? '');
    expect(isNew, 'no cycle is charged twice').toBe(true);
    paidThrough.set(charge.membershipId, charge.period.end);
  }
}

const NEVER_LISTED = ['card_expired', 'card_unusable'];

/** `awaited` says which of the gateway's entries we may not have heard of yet. */
export function checkAgainstLedger(
  payments: Payment[],
  ledger: Entry[],
  awaited: (entry: Entry) => boolean,
) {
  const ours = new Set<string>();
  for (const { orderId, gatewayRef, status, amountKrw, declineReason, items } of payments) {
    const listedAs = items[0]?.kind === 'outside_refund' ? gatewayRef : orderId;
    if (listedAs === null || NEVER_LISTED.includes(declineReason!)) continue;
    ours.add(`${listedAs} ${status} ${amountKrw}`);
  }
  const theirs = ledger.flatMap((entry) => {
    const { orderId, kind, result, amountKrw } = entry;
    if (kind === 'refund' && result === 'declined') return [];
    const approved = kind === 'charge' ? 'succeeded' : 'refunded';
    const line = `${orderId} ${result === 'approved' ? approved : 'failed'} ${amountKrw}`;
    return ours.has(line) || !awaited(entry) ? [line] : [];
  });
  expect([...ours].sort(), "our payments equal the gateway's ledger").toEqual(theirs.sort());
}
