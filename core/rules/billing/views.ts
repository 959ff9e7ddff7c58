import type { Card } from '../../contract/cards';
import type { Membership } from '../../contract/memberships';
import type { OwedRefund, Payment } from '../../contract/payments';
import type { TimelineEntry } from '../../contract/timeline';
import { laterOf } from '../calendar';
import { billingOpensAt } from './billingHours';
import { type Books, membershipIn, openChargeFor } from './books';
import { cardIn, isExpired, labelOf } from './cards';
import { admitsNowhere, admitsOf, closedAgreement, closureEndsOn } from './closure';
import { gatewayOrderId } from './orderIds';
import { owedRefunds, type RefundOrder } from './owedRefunds';
import { sumOf, totalOf, vatIn } from './price';
import type { CardRecord, EventRecord, MembershipRecord, PaymentRecord } from './records';
import { billingDatesFrom, nextAgreement, nextChargeOf, retryDatesOf } from './renewal';
import { nextChargeDay } from './statuses';

export function cardView({ profileId, today }: Books, card: CardRecord): Card {
  const { id, brand, last4, expMonth, expYear, isDefault, unusable } = card;
  const expired = isExpired(card, today);
  return { id, profileId, brand, last4, expMonth, expYear, isDefault, expired, unusable };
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
): Pick<Membership, 'nextCharge' | 'chargeIfKept' | 'billingDates' | 'pastDue' | 'pendingChange'> {
  const { status, dunning, pendingChange: pending } = membership;
  const nextCharge = nextChargeOf(books, membership);
  const due = nextChargeDay(membership);
  const amountKrw = totalOf(nextAgreement(books, membership).agreement);
  if (due === null) {
    const canKeep = status === 'cancel_pending' && !admitsNowhere(books, membership.agreement.plan);
    const chargeIfKept = canKeep ? amountKrw : null;
    return { nextCharge, chargeIfKept, billingDates: [], pastDue: null, pendingChange: null };
  }
  const date = laterOf(due, books.today);
  const retryDates = dunning ? retryDatesOf({ ...dunning, retryOn: date }) : [];
  const cancelsOn = retryDates.at(-1) ?? date;
  const payBy = billingOpensAt(cancelsOn, books.billingHours);
  return {
    nextCharge,
    chargeIfKept: null,
    billingDates: nextCharge ? billingDatesFrom(membership, date) : [],
    pastDue: nextCharge &&
      dunning && {
        amountKrw,
        card: dunning.card,
        reason: dunning.reason,
        retryDates,
        cancelsOn,
        payBy,
      },
    pendingChange: pending && { ...pending, planId: pending.plan.id, totalKrw: amountKrw, date },
  };
}

export function owedRefundView(books: Books, refund: RefundOrder): OwedRefund {
  const { id, membershipId, amountKrw, items, agreement, cardId, refundOf } = refund;
  const { type, tier, months } = agreement.plan;
  return {
    id,
    membershipId,
    amountKrw,
    items,
    plan: { type, tier, months },
    centerName: agreement.homeCenterName,
    card: labelOf(books, cardId),
    refundOf: refundOf.chargeId,
    owedSince: refundOf.owedSince,
  };
}

export function membershipView(books: Books, id: string): Membership {
  const membership = membershipIn(books, id);
  const { agreement, status, startDate, endDate, nextBillingDate, cardId, createdAt } = membership;
  const { brand, last4, expMonth, expYear, removed, unusable } = cardIn(books, cardId);
  const owed = owedRefunds(books).filter(({ membershipId }) => membershipId === id);
  const endsOn = closureEndsOn(books, membership);
  const closed = closedAgreement(books, membership);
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
    card: { brand, last4, expMonth, expYear, removed, unusable },
    ...whatComesNext(books, membership),
    admits: admitsOf(books, agreement.plan),
    closure: closed ? { endsOn, ofChange: closed !== agreement } : null,
    endedBy: membership.endedBy,
    refundOwedKrw: sumOf(owed),
    paymentInProgress: openCharge?.state === 'unknown',
  };
}
