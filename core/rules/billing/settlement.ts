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
  replacing,
  updateMembership,
  updateOrder,
} from './books';
import { endNow, leave } from './cancellation';
import { cardIn, labelOf, moveToCard } from './cards';
import { admitsOf } from './closure';
import { purchaseKeyOf } from './duplicates';
import { oweRefund } from './owedRefunds';
import type { MembershipRecord, OrderRecord } from './records';
import { fullRefundItems } from './refund';
import { RETRY_GAPS, retryDatesOf, scheduleIfPaidOn } from './renewal';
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
      status: order.state === 'declined' ? 'failed' : succeeded,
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
): Omit<
  MembershipRecord,
  'id' | 'status' | 'cardId' | 'startDate' | 'purchaseKey' | 'closureTold' | 'createdAt'
> {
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
    attempts: 0,
    dunning: null,
    reminder: null,
    endedBy: null,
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
    endNow(books, membershipIn(books, membershipId), { cause: 'replaced' }, refundItems);
  }
  const stopped = byId(books.memberships, order.stopsRenewalOf);
  if (stopped && isRenewing(stopped)) leave(books, stopped, { cause: 'member' });
  const startDate = laterOf(order.dueDate, books.today);
  const membership: MembershipRecord = {
    ...paidThrough(order, { anchor: startDate, cycle: 0 }),
    id: order.membershipId ?? books.newId(),
    status: startDate > books.today ? 'scheduled' : 'active',
    cardId: order.cardId,
    startDate,
    purchaseKey: purchaseKeyOf(order.agreement.plan.id, order.dueDate),
    closureTold: false,
    createdAt: books.now,
  };
  books.memberships = [...books.memberships, membership];
  const { plan, termsVersion } = order.agreement;
  note(books, membership.id, { kind: 'terms_accepted', termsVersion, totalKrw: order.amountKrw });
  const { centerCount, regionIds } = admitsOf(books, plan);
  const regions = regionIds.flatMap((id) => books.catalog.regions.get(id)?.name ?? []).sort();
  const receipt = receiptOf(books, order, membership);
  notify(books, membership, { kind: 'purchased', ...receipt, admits: { centerCount, regions } });
}

function sentOn(books: Books, order: OrderRecord): Day {
  return seoulDay(order.sentAt ?? books.now);
}

/** Says which days before a fresh cycle went unpaid, and why. */
function noteFreeDays(books: Books, { id, dunning }: MembershipRecord, from: Day, to: Day): void {
  const lockedOut = dunning?.since ?? to;
  const kind = 'billing_day_moved';
  if (from < lockedOut) note(books, id, { kind, from, to: lockedOut, cause: 'outage' });
  if (lockedOut < to) note(books, id, { kind, from: lockedOut, to, cause: 'locked_out' });
}

function renewMembership(books: Books, order: OrderRecord): void {
  const before = membershipIn(books, order.membershipId);
  const { id, pendingChange } = before;
  const { plan, addOns, homeCenterId } = order.agreement;
  // A lock-out lasts until we learn of the payment, however long ago that was sent.
  const schedule = scheduleIfPaidOn(before, before.dunning ? books.today : sentOn(books, order));
  const after = updateMembership(books, id, {
    ...paidThrough(order, schedule),
    status: 'active',
    purchaseKey: plan.id === before.agreement.plan.id ? before.purchaseKey : null,
    closureTold: before.closureTold && homeCenterId === before.agreement.homeCenterId,
  });

  if (order.purpose === 'pay_now') moveToCard(books, id, order.cardId);
  if (after.periodStart > order.dueDate)
    noteFreeDays(books, before, order.dueDate, after.periodStart);
  if (pendingChange) note(books, id, { kind: 'change_applied', plan });
  const droppedAddOns = (pendingChange ?? before.agreement).addOns
    .filter((addOn) => !byId(addOns, addOn.id))
    .map(({ name }) => name);
  notify(books, after, { kind: 'renewed', ...receiptOf(books, order, after), droppedAddOns });
}

function refundInFull(books: Books, order: OrderRecord): void {
  const moved = addPayment(books, order);
  const membership = byId(books.memberships, order.membershipId);
  if (membership) note(books, membership.id, { kind: 'charged_after_cancel', ...moved });
  oweRefund(books, order.id, fullRefundItems(order.amountKrw));
}

/** The gateway has taken the money of an order that we had closed. */
export function settleLateCharge(books: Books, orderId: string, gatewayRef: string): void {
  refundInFull(
    books,
    updateOrder(books, orderId, { state: 'late', gatewayRef, settledAt: books.now }),
  );
}

/** Only money that went back past the gateway has no `gatewayRef`. */
export function settleApproved(books: Books, orderId: string, gatewayRef: string | null): void {
  const order = updateOrder(books, orderId, {
    state: 'approved',
    gatewayRef,
    settledAt: books.now,
  });
  if (order.purpose === 'refund') {
    const about = { id: order.membershipId, agreement: order.agreement };
    const byHand = order.items.find(
      ({ kind }) => kind === 'operator_refund' || kind === 'outside_refund',
    );
    const why = byHand && { reason: byHand.name, outside: byHand.kind === 'outside_refund' };
    notify(books, about, { kind: 'refunded', ...addPayment(books, order), ...why });
  } else if (!hasSomethingToBuy(books, order)) {
    refundInFull(books, order);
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
  const card = cardIn(books, order.cardId);
  // The card may have been given a new token since this charge was sent.
  if (
    reason === 'card_unusable' &&
    !card.unusable &&
    card.createdAt <= (order.sentAt ?? books.now)
  ) {
    books.cards = replacing(books.cards, { ...card, unusable: true });
  }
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
    return endNow(books, membership, { cause: 'declines' }, []);
  }
  // Counted from the attempt, so a decline that a look-up finds has the same retry dates. If those
  // have passed, the member still gets the full time to act.
  const onTime = plusDays(sentOn(books, order), gap);
  const dunning = {
    declines,
    since: membership.dunning?.since ?? books.today,
    card: declined.card,
    reason,
    retryOn: onTime >= books.today ? onTime : plusDays(books.today, gap),
  };
  updateMembership(books, membership.id, { status: 'past_due', dunning });
  const retries = { retryDates: retryDatesOf(dunning), retryTime: books.billingHours.from };
  notify(books, membership, { kind: 'declined', ...declined, ...retries });
}
