import type { Card } from '../../contract/cards';
import type { Membership } from '../../contract/memberships';
import type { Payment } from '../../contract/payments';
import type { TimelineEntry } from '../../contract/timeline';
import { type Books, membershipIn, openChargeFor } from './books';
import { cardIn, isExpired } from './cards';
import { sumOf, totalOf, vatIn } from './price';
import type { CardRecord, EventRecord, MembershipRecord, PaymentRecord } from './records';
import { billingDatesOf, nextAgreement, nextChargeOf, retryDatesOf } from './renewal';
import { isOpen } from './statuses';

/** The 32 hex characters by which the gateway knows an order. */
export function gatewayOrderId(id: string): string {
  return id.replaceAll('-', '');
}

export function cardView({ profileId, today }: Books, card: CardRecord): Card {
  const { id, brand, last4, expMonth, expYear, isDefault } = card;
  const expired = isExpired(card, today);
  return { id, profileId, brand, last4, expMonth, expYear, isDefault, expired };
}

export function paymentView(profileId: string, payment: PaymentRecord): Payment {
  const orderId = gatewayOrderId(payment.id);
  return { ...payment, profileId, orderId, vatKrw: vatIn(payment.amountKrw) };
}

export function timelineView({ id, at, emailed, event }: EventRecord): TimelineEntry {
  return { id, at, emailed, ...event };
}

function whatComesNext(
  books: Books,
  membership: MembershipRecord,
): Pick<Membership, 'nextCharge' | 'chargeIfKept' | 'pastDue' | 'pendingChange'> {
  const { status, dunning, pendingChange: pending } = membership;
  const nextCharge = nextChargeOf(books, membership);
  if (!nextCharge) {
    const kept = status === 'cancel_pending' ? nextAgreement(books, membership).agreement : null;
    return { nextCharge, chargeIfKept: kept && totalOf(kept), pastDue: null, pendingChange: null };
  }
  const { amountKrw, date } = nextCharge;
  const retryDates = dunning ? retryDatesOf({ ...dunning, retryOn: date }) : [];
  return {
    nextCharge,
    chargeIfKept: null,
    pastDue: dunning && { amountKrw, retryDates, cancelsOn: retryDates.at(-1) ?? date },
    pendingChange: pending && { ...pending, planId: pending.plan.id, totalKrw: amountKrw, date },
  };
}

export function membershipView(books: Books, id: string): Membership {
  const membership = membershipIn(books, id);
  const { agreement, status, startDate, endDate, nextBillingDate, cardId, createdAt } = membership;
  const { brand, last4, expMonth, expYear, removed } = cardIn(books, cardId);
  const owed = books.orders.filter(
    (order) => order.refundOf && isOpen(order) && order.membershipId === id,
  );
  const openCharge = openChargeFor(books, id);
  return {
    id,
    profileId: books.profileId,
    ...agreement,
    planId: agreement.plan.id,
    addOnIds: agreement.addOns.map((addOn) => addOn.id),
    status,
    startDate,
    endDate,
    nextBillingDate,
    cardId,
    createdAt,
    totalKrw: totalOf(agreement),
    period: { start: membership.periodStart, end: membership.periodEnd },
    card: { brand, last4, expMonth, expYear, removed },
    ...whatComesNext(books, membership),
    billingDates: billingDatesOf(books, membership),
    refundOwedKrw: sumOf(owed),
    paymentInProgress: openCharge?.state === 'unknown',
  };
}
