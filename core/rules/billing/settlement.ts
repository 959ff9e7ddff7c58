import type { CardLabel } from '../../contract/cards';
import type { Day } from '../../contract/common';
import type { DeclineReason, Period } from '../../contract/payments';
import { laterOf, plusDays, seoulDay } from '../calendar';
import {
  type Books,
  byId,
  membershipIn,
  note,
  notify,
  updateMembership,
  updateOrder,
} from './books';
import { endNow } from './cancellation';
import { labelOf, moveToCard } from './cards';
import { purchaseKeyOf } from './duplicates';
import { oweRefund } from './owedRefunds';
import type { MembershipRecord, OrderRecord } from './records';
import { fullRefundItems } from './refund';
import { freshAnchor, RETRY_GAPS, retryDatesOf } from './renewal';
import { isRenewing } from './statuses';
import { periodOf, type Schedule } from './term';

interface Moved {
  paymentId: string;
  amountKrw: number;
  card: CardLabel;
}

function addPayment(books: Books, order: OrderRecord, period: Period | null = null): Moved {
  const { id, amountKrw, purpose, gatewayRef, items, declineReason, agreement } = order;
  const { type, tier, months } = agreement.plan;
  const card = labelOf(books, order.cardId);
  const succeeded = purpose === 'refund' ? 'refunded' : 'succeeded';
  books.payments = [
    ...books.payments,
    {
      id,
      membershipId: byId(books.memberships, order.membershipId)?.id ?? null,
      amountKrw,
      status: order.state === 'approved' ? succeeded : 'failed',
      purpose,
      gatewayRef,
      paidAt: books.now,
      items,
      plan: { type, tier, months },
      centerName: agreement.homeCenterName,
      card,
      period,
      refundOf: order.refundOf?.chargeId ?? null,
      declineReason,
    },
  ];
  return { paymentId: id, amountKrw, card };
}

/** The fields that say which days a charge has bought, and what is billed next. */
function paidThrough(
  order: OrderRecord,
  schedule: Schedule,
): Omit<MembershipRecord, 'id' | 'status' | 'cardId' | 'startDate' | 'purchaseKey' | 'createdAt'> {
  const { agreement } = order;
  const { start, end } = periodOf(agreement.plan, schedule);
  const renews = agreement.plan.type === 'monthly';
  return {
    agreement,
    anchor: schedule.anchor,
    cycle: schedule.cycle + 1,
    periodStart: start,
    periodEnd: end,
    endDate: renews ? null : end,
    nextBillingDate: renews ? plusDays(end, 1) : null,
    chargeId: order.id,
    pendingChange: null,
    dunning: null,
    reminder: null,
    cancelRefundKrw: null,
  };
}

function receiptOf(
  books: Books,
  order: OrderRecord,
  { periodStart, periodEnd, nextBillingDate }: MembershipRecord,
): Moved & Pick<OrderRecord, 'items'> & { period: Period; nextBillingDate: Day | null } {
  const period = { start: periodStart, end: periodEnd };
  return { ...addPayment(books, order, period), items: order.items, period, nextBillingDate };
}

/** False once a cancel or a deletion has overtaken the charge. */
export function hasSomethingToBuy(books: Books, order: OrderRecord): boolean {
  if (books.closed) return false;
  if (order.purpose !== 'purchase') return isRenewing(membershipIn(books, order.membershipId));
  return (
    !order.replaces || membershipIn(books, order.replaces.membershipId).cancelRefundKrw === null
  );
}

function startMembership(books: Books, order: OrderRecord): void {
  if (order.replaces) {
    const { membershipId, refundItems } = order.replaces;
    endNow(books, membershipIn(books, membershipId), 'replaced', refundItems);
  }
  const startDate = laterOf(order.dueDate, books.today);
  const membership: MembershipRecord = {
    ...paidThrough(order, { anchor: startDate, cycle: 0 }),
    id: order.membershipId ?? books.newId(),
    status: startDate > books.today ? 'scheduled' : 'active',
    cardId: order.cardId,
    startDate,
    purchaseKey: purchaseKeyOf(order.agreement.plan.id, order.dueDate),
    createdAt: books.now,
  };
  books.memberships = [...books.memberships, membership];
  const { termsVersion } = order.agreement;
  note(books, membership.id, { kind: 'terms_accepted', termsVersion, totalKrw: order.amountKrw });
  notify(books, membership, { kind: 'purchased', ...receiptOf(books, order, membership) });
}

function sentOn(books: Books, order: OrderRecord): Day {
  return seoulDay(order.sentAt ?? books.now);
}

function renewMembership(books: Books, order: OrderRecord): void {
  const before = membershipIn(books, order.membershipId);
  const { id, pendingChange } = before;
  const { plan, addOns } = order.agreement;
  // A lock-out lasts until we learn of the payment, however long ago that was sent.
  const paidOn = before.dunning ? books.today : sentOn(books, order);
  const cause = freshAnchor(before, paidOn);
  const paid = paidThrough(order, cause ? { anchor: paidOn, cycle: 0 } : before);
  const after = updateMembership(books, id, {
    ...paid,
    status: 'active',
    startDate: plan.type === 'period' ? paid.periodStart : before.startDate,
    purchaseKey: plan.id === before.agreement.plan.id ? before.purchaseKey : null,
  });

  if (order.purpose === 'pay_now') moveToCard(books, id, order.cardId);
  if (cause) note(books, id, { kind: 'billing_day_moved', from: order.dueDate, to: paidOn, cause });
  if (pendingChange) note(books, id, { kind: 'change_applied', plan });
  const droppedAddOns = (pendingChange ?? before.agreement).addOns
    .filter((addOn) => !byId(addOns, addOn.id))
    .map(({ name }) => name);
  notify(books, after, { kind: 'renewed', ...receiptOf(books, order, after), droppedAddOns });
}

export function settleApproved(books: Books, orderId: string, gatewayRef: string): void {
  const order = updateOrder(books, orderId, {
    state: 'approved',
    gatewayRef,
    settledAt: books.now,
  });
  if (order.purpose === 'refund') {
    const about = { id: order.membershipId, agreement: order.agreement };
    notify(books, about, { kind: 'refunded', ...addPayment(books, order) });
  } else if (!hasSomethingToBuy(books, order)) {
    const moved = addPayment(books, order);
    const membership = byId(books.memberships, order.membershipId);
    if (membership) note(books, membership.id, { kind: 'charged_after_cancel', ...moved });
    oweRefund(books, order.id, fullRefundItems(order.amountKrw));
  } else if (order.purpose === 'purchase') {
    startMembership(books, order);
  } else {
    renewMembership(books, order);
  }
}

export function settleDeclinedCharge(books: Books, orderId: string, reason: DeclineReason): void {
  const order = updateOrder(books, orderId, {
    state: 'declined',
    declineReason: reason,
    settledAt: books.now,
  });
  const declined = { ...addPayment(books, order), reason };
  const membership = byId(books.memberships, order.membershipId);
  if (!membership) return;
  if (order.purpose !== 'renewal' || !isRenewing(membership)) {
    return note(books, membership.id, { kind: 'attempt_declined', ...declined });
  }

  const declines = (membership.dunning?.declines ?? 0) + 1;
  const gap = RETRY_GAPS[declines - 1];
  if (gap === undefined) {
    notify(books, membership, { kind: 'declined', ...declined, retryDates: [] });
    return endNow(books, membership, 'declines', []);
  }
  // Counted from the attempt, so a decline that a look-up finds has the same retry dates. If those
  // have passed, the member still gets the full time to act.
  const attemptDay = sentOn(books, order);
  const onTime = plusDays(attemptDay, gap);
  const dunning = {
    declines,
    since: membership.dunning?.since ?? attemptDay,
    retryOn: onTime >= books.today ? onTime : plusDays(books.today, gap),
  };
  updateMembership(books, membership.id, { status: 'past_due', dunning });
  notify(books, membership, { kind: 'declined', ...declined, retryDates: retryDatesOf(dunning) });
}
