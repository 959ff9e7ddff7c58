import type { AddOnTerms } from '../../contract/catalog';
import type { Day } from '../../contract/common';
import type { Agreement, Membership, PayRequest } from '../../contract/memberships';
import { Refusal } from '../../contract/refusals';
import { daysFrom, laterOf, plusDays, plusMonths } from '../calendar';
import { isOfferedAt } from '../coverage';
import { confirmTotal } from './agreement';
import {
  addOrder,
  type Books,
  membershipIn,
  notify,
  openChargeFor,
  updateMembership,
  updateOrder,
} from './books';
import { cardIn, chargeableCard, isExpired, labelOf } from './cards';
import { itemsOf, totalOf } from './price';
import type { MembershipRecord, OrderRecord } from './records';
import { isRenewing } from './statuses';
import { termOf } from './term';

export const REMINDER_DAYS_AHEAD = 3;

/** Days from the first decline to the first retry, and from that to the second. */
export const RETRY_GAPS: readonly number[] = [1, 2];

/** A renewal that an outage delays by more than this starts a fresh cycle. */
const LATE_DAYS_KEEPING_ANCHOR = 7;

/** What the next charge buys: the agreed plan, less add-ons that the home center no longer has. */
export function nextAgreement(
  { catalog }: Books,
  { agreement, pendingChange, reminder }: MembershipRecord,
): { agreement: Agreement; dropped: AddOnTerms[] } {
  const agreed = pendingChange ?? agreement;
  const center = catalog.centers.get(agreed.homeCenterId);
  const dropped = agreed.addOns.filter(
    ({ id }) =>
      reminder?.droppedAddOnIds.includes(id) || !isOfferedAt(catalog.addOns.get(id), center),
  );
  if (dropped.length === 0) return { agreement: agreed, dropped };
  const addOns = agreed.addOns.filter((addOn) => !dropped.includes(addOn));
  return { agreement: { ...agreed, addOns }, dropped };
}

/** The day of the next automatic charge, or null if there will be none. */
export function nextChargeDay(membership: MembershipRecord): Day | null {
  return isRenewing(membership)
    ? (membership.dunning?.retryOn ?? membership.nextBillingDate)
    : null;
}

export function nextChargeOf(books: Books, membership: MembershipRecord): Membership['nextCharge'] {
  const due = nextChargeDay(membership);
  if (due === null) return null;
  // A charge that an outage has delayed goes out as soon as it can.
  const date = laterOf(due, books.today);
  const { agreement, dropped } = nextAgreement(books, membership);
  return {
    date,
    amountKrw: totalOf(agreement),
    items: itemsOf(agreement),
    droppedAddOns: dropped.map(({ name }) => name),
    cardWillHaveExpired: isExpired(cardIn(books, membership.cardId), date),
  };
}

/** The next automatic charge and the renewals that follow it. */
export function billingDatesOf(books: Books, membership: MembershipRecord): Day[] {
  const due = nextChargeDay(membership);
  if (due === null) return [];
  const date = laterOf(due, books.today);
  const { anchor, cycle } = freshAnchor(membership, date) ? { anchor: date, cycle: 0 } : membership;
  const { plan } = membership.pendingChange ?? membership.agreement;
  return [date, ...termOf(plan, anchor, cycle).billingDates.slice(0, -1)];
}

/** Why paying on this day starts a fresh cycle: nobody pays for a lock-out or a long outage. */
export function freshAnchor(
  { dunning, anchor, cycle }: MembershipRecord,
  paidOn: Day,
): 'locked_out' | 'outage' | null {
  if (dunning && paidOn > dunning.since) return 'locked_out';
  return daysFrom(plusMonths(anchor, cycle), paidOn) > LATE_DAYS_KEEPING_ANCHOR ? 'outage' : null;
}

export function retryDatesOf({ declines, retryOn }: { declines: number; retryOn: Day }): Day[] {
  const gap = RETRY_GAPS[declines];
  if (gap === undefined) return [retryOn];
  return [retryOn, ...retryDatesOf({ declines: declines + 1, retryOn: plusDays(retryOn, gap) })];
}

/** The day on which a reminder is still to go out, if any. */
export function reminderDay(membership: MembershipRecord): Day | null {
  const { status, nextBillingDate, reminder } = membership;
  if (status !== 'active' || nextBillingDate === null || reminder) return null;
  return plusDays(nextBillingDate, -REMINDER_DAYS_AHEAD);
}

function remind(books: Books, membership: MembershipRecord): void {
  const charge = nextChargeOf(books, membership);
  if (!charge) return;
  const { agreement, dropped } = nextAgreement(books, membership);
  updateMembership(books, membership.id, {
    reminder: { droppedAddOnIds: dropped.map(({ id }) => id) },
  });
  const { items, ...facts } = charge;
  notify(
    books,
    { id: membership.id, agreement },
    { kind: 'renewal_reminder', ...facts, card: labelOf(books, membership.cardId) },
  );
}

function orderCycle(
  books: Books,
  membership: MembershipRecord,
  purpose: 'renewal' | 'pay_now',
  cardId: string,
): OrderRecord {
  const { agreement } = nextAgreement(books, membership);
  return addOrder(books, {
    purpose,
    membershipId: membership.id,
    cardId,
    amountKrw: totalOf(agreement),
    items: itemsOf(agreement),
    agreement,
    dueDate: plusMonths(membership.anchor, membership.cycle),
  });
}

/** Orders each renewal or retry that is due, and queues each reminder. */
export function startDueWork(books: Books): void {
  const hasCome = (day: Day | null): boolean => day !== null && day <= books.today;
  for (const membership of books.memberships) {
    if (!hasCome(nextChargeDay(membership))) {
      if (hasCome(reminderDay(membership))) remind(books, membership);
    } else if (!openChargeFor(books, membership.id)) {
      orderCycle(books, membership, 'renewal', membership.cardId);
    }
  }
}

/** Makes way for something that the member asks for, unless money may be moving already. */
export function clearWayFor(books: Books, membershipId: string): void {
  const open = openChargeFor(books, membershipId);
  if (!open) return;
  if (open.state !== 'waiting' || open.purpose !== 'renewal') {
    throw new Refusal('payment_in_progress');
  }
  updateOrder(books, open.id, { state: 'lapsed', settledAt: books.now });
}

export function payNow(books: Books, membershipId: string, request: PayRequest): OrderRecord {
  const membership = membershipIn(books, membershipId);
  if (membership.status !== 'past_due') throw new Refusal('nothing_due');
  const card = chargeableCard(books, request.cardId ?? membership.cardId);
  clearWayFor(books, membershipId);
  confirmTotal(nextAgreement(books, membership).agreement, request.expectedTotalKrw);
  return orderCycle(books, membership, 'pay_now', card.id);
}
