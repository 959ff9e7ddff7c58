import type { AddOnTerms } from '../../contract/catalog';
import type { Day } from '../../contract/common';
import type { Agreement, Membership } from '../../contract/memberships';
import type { CycleQuote } from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import { daysFrom, laterOf, plusDays, plusMonths } from '../calendar';
import { coverageGap, isOfferedAt } from '../coverage';
import { addOrder, type Books, closeOrder, openChargeFor, updateMembership } from './books';
import { cardIn, isExpired } from './cards';
import { admitsNowhere, closureEndsOn } from './closure';
import { withFingerprint } from './consent';
import { cycleOrderId } from './orderIds';
import { itemsOf, totalOf } from './price';
import type { CardRecord, MembershipRecord, OrderRecord } from './records';
import { nextChargeDay } from './statuses';
import { periodOf, type Schedule, termOf } from './term';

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
  const stillAdmits = center && coverageGap(agreed.plan, center) === null;
  const dropped = agreed.addOns.filter(
    ({ id }) =>
      !stillAdmits ||
      reminder?.droppedAddOnIds.includes(id) ||
      !isOfferedAt(catalog.addOns.get(id), center),
  );
  if (dropped.length === 0) return { agreement: agreed, dropped };
  const addOns = agreed.addOns.filter((addOn) => !dropped.includes(addOn));
  return { agreement: { ...agreed, addOns }, dropped };
}

/** A quote has just shown the next charge afresh, so it takes the place of a reminder that has gone. */
export function remindedAsQuoted(
  books: Books,
  membership: MembershipRecord,
): MembershipRecord['reminder'] {
  const { dropped } = nextAgreement(books, { ...membership, reminder: null });
  return membership.reminder && { droppedAddOnIds: dropped.map(({ id }) => id) };
}

export function dueDateOf({ anchor, cycle }: Schedule): Day {
  return plusMonths(anchor, cycle);
}

/** The schedule from a payment on this day. Nobody pays for a lock-out or for a long outage of ours. */
export function scheduleIfPaidOn(membership: MembershipRecord, paidOn: Day): Schedule {
  const { dunning, anchor, cycle } = membership;
  const wasLockedOut = dunning !== null && paidOn > dunning.since;
  const tooLate = daysFrom(dueDateOf(membership), paidOn) > LATE_DAYS_KEEPING_ANCHOR;
  return wasLockedOut || tooLate ? { anchor: paidOn, cycle: 0 } : { anchor, cycle };
}

export function nextChargeOf(books: Books, membership: MembershipRecord): Membership['nextCharge'] {
  const due = nextChargeDay(membership);
  if (due === null || closureEndsOn(books, membership)) return null;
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

/** A charge on this date, and the renewals that follow it. */
export function billingDatesFrom(membership: MembershipRecord, date: Day): Day[] {
  const { anchor, cycle } = scheduleIfPaidOn(membership, date);
  const { plan } = membership.pendingChange ?? membership.agreement;
  return [date, ...termOf(plan, anchor, cycle).billingDates.slice(0, -1)];
}

export function retryDatesOf({ declines, retryOn }: { declines: number; retryOn: Day }): Day[] {
  const gap = RETRY_GAPS[declines];
  if (gap === undefined) return [retryOn];
  return [retryOn, ...retryDatesOf({ declines: declines + 1, retryOn: plusDays(retryOn, gap) })];
}

/** Orders the next attempt at the coming cycle. */
export function orderCycle(
  books: Books,
  membership: MembershipRecord,
  purpose: 'renewal' | 'pay_now',
  cardId: string,
): OrderRecord {
  const { id, attempts } = membership;
  const { agreement } = nextAgreement(books, membership);
  const dueDate = dueDateOf(membership);
  updateMembership(books, id, { attempts: attempts + 1 });
  return addOrder(books, {
    id: cycleOrderId(id, dueDate, attempts),
    purpose,
    membershipId: id,
    cardId,
    amountKrw: totalOf(agreement),
    items: itemsOf(agreement),
    agreement,
    dueDate,
  });
}

/** Makes way for something that the member asks for, unless money may be moving already. */
export function clearWayFor(books: Books, membershipId: string): void {
  const open = openChargeFor(books, membershipId);
  if (!open) return;
  if (open.state !== 'waiting' || open.purpose !== 'renewal') {
    throw new Refusal('payment_in_progress');
  }
  closeOrder(books, open.id, 'lapsed');
}

/** What charging this subscription on `date` would take and buy. */
export function quoteCycle(
  books: Books,
  membership: MembershipRecord,
  date: Day,
  card: CardRecord | undefined,
): CycleQuote {
  const { agreement, dropped } = nextAgreement(books, membership);
  const { plan } = agreement;
  const period = periodOf(plan, scheduleIfPaidOn(membership, date));
  return withFingerprint(books, {
    plan,
    items: itemsOf(agreement),
    totalKrw: totalOf(agreement),
    droppedAddOns: dropped.map(({ name }) => name),
    date,
    period,
    nextBillingDate: plan.type === 'monthly' ? plusDays(period.end, 1) : null,
    card: card ? { id: card.id, brand: card.brand, last4: card.last4 } : null,
  });
}

/** A member may not ask to pay for a plan that admits nowhere. */
export function refuseIfClosed(books: Books, { agreement, pendingChange }: MembershipRecord): void {
  if (!admitsNowhere(books, (pendingChange ?? agreement).plan)) return;
  throw new Refusal('plan_unavailable', { message: 'This plan no longer admits to any center' });
}
