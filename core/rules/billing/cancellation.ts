import type { Day } from '../../contract/common';
import type { LineItem } from '../../contract/payments';
import type {
  CancelQuote,
  CancelRequest,
  Confirmation,
  DeletionQuote,
} from '../../contract/quotes';
import type { CancelCause } from '../../contract/timeline';
import { type Books, chargeOf, membershipIn, note, notify, updateMembership } from './books';
import { admitsNowhere, isHomeClosed } from './closure';
import { confirm, withFingerprint } from './consent';
import { oweRefund, withinCharge } from './owedRefunds';
import { sumOf } from './price';
import type { MembershipRecord, OrderRecord } from './records';
import { fullRefundItems, passRefundItems, unusedDaysItem } from './refund';
import { isLive, isOpenCharge, isUsable } from './statuses';

export interface Leaving {
  cause: CancelCause;
  /** The operator's. */
  reason?: string;
  /** Ends it at once, and returns all unused days. */
  noFee?: boolean;
}

/** The last day on which the member could enter, if the membership stops now. */
function lastDayUsed(books: Books, membership: MembershipRecord): Day | null {
  const { status, dunning, agreement, startDate } = membership;
  if (status === 'scheduled') return null;
  const days = [books.today, dunning?.since, books.catalog.reachOf(agreement.plan).closedOn];
  const lastDay = days.filter((day) => typeof day === 'string').sort()[0] ?? books.today;
  return lastDay < startDate ? null : lastDay;
}

function refundItemsOf(books: Books, membership: MembershipRecord, noFee = false): LineItem[] {
  const { agreement, periodStart: start, periodEnd: end, chargeId } = membership;
  if (!isLive(membership)) return [];
  const paidKrw = chargeOf(books, membership).amountKrw;
  const lastDay = lastDayUsed(books, membership);
  if (lastDay === null) return withinCharge(books, chargeId, fullRefundItems(paidKrw));

  const isPass = agreement.plan.type === 'period';
  if (noFee || admitsNowhere(books, agreement.plan) || (isPass && isHomeClosed(books, agreement))) {
    const unused = unusedDaysItem(paidKrw, { start, end }, lastDay);
    return unused.amountKrw > 0 ? withinCharge(books, chargeId, [unused]) : [];
  }
  return isPass
    ? withinCharge(books, chargeId, passRefundItems(paidKrw, { start, end }, lastDay))
    : [];
}

/** A paid-up subscription stays usable to the end of its cycle. */
function runsOut(
  books: Books,
  { status, agreement: { plan }, periodEnd }: MembershipRecord,
): boolean {
  return (
    isUsable({ status }) &&
    plan.type === 'monthly' &&
    books.today <= periodEnd &&
    !admitsNowhere(books, plan)
  );
}

function chargesInProgress(books: Books): OrderRecord[] {
  return books.orders.filter((order) => isOpenCharge(order) && order.state === 'unknown');
}

/** What a cancel would do, for its own quote and for those of steps that include one. */
export function cancelFacts(
  books: Books,
  membership: MembershipRecord,
  noFee = false,
): Omit<CancelQuote, 'fingerprint'> {
  const { id, endDate, periodStart: start, periodEnd: end, pendingChange } = membership;
  const items = refundItemsOf(books, membership, noFee);
  const endsNow = isLive(membership) && (noFee || !runsOut(books, membership));
  const overtaken = chargesInProgress(books).filter(
    ({ membershipId, replaces }) => membershipId === id || replaces?.membershipId === id,
  );
  return {
    items,
    refundKrw: sumOf(items),
    paidKrw: chargeOf(books, membership).amountKrw,
    paidPeriod: { start, end },
    endsNow,
    lastDay: endsNow ? lastDayUsed(books, membership) : isLive(membership) ? end : endDate,
    chargeInProgressKrw: sumOf(overtaken),
    clearsChangeTo: pendingChange?.plan ?? null,
  };
}

export function quoteCancel(books: Books, membershipId: string): CancelQuote {
  return withFingerprint(books, cancelFacts(books, membershipIn(books, membershipId)));
}

export function endNow(
  books: Books,
  membership: MembershipRecord,
  { cause, reason }: Leaving,
  refundItems: LineItem[],
): void {
  const lastDay = lastDayUsed(books, membership);
  const refundKrw = oweRefund(books, membership.chargeId, refundItems)?.amountKrw ?? 0;
  if (!isLive(membership)) return;

  updateMembership(books, membership.id, {
    status: 'canceled',
    endDate: lastDay,
    nextBillingDate: null,
    pendingChange: null,
    dunning: null,
    endedBy: cause,
    cancelRefundKrw: refundKrw,
  });
  const event = { kind: 'canceled', cause, endsNow: true, lastDay, refundKrw, reason } as const;
  // The third decline's own e-mail tells of the ending.
  if (cause === 'declines') note(books, membership.id, event);
  else notify(books, membership, event);
}

/** Cancels as the quote says. Repeating it changes nothing. */
export function leave(books: Books, membership: MembershipRecord, leaving: Leaving): void {
  const { items, lastDay, endsNow } = cancelFacts(books, membership, leaving.noFee);
  if (endsNow) return endNow(books, membership, leaving, items);
  if (membership.status !== 'active') return;
  const { cause, reason } = leaving;
  updateMembership(books, membership.id, {
    status: 'cancel_pending',
    endDate: lastDay,
    pendingChange: null,
    endedBy: cause,
    cancelRefundKrw: 0,
  });
  notify(books, membership, { kind: 'canceled', cause, endsNow, lastDay, refundKrw: 0, reason });
}

/** The member's own cancel. Returns the refund, and the same again for a repeat. */
export function cancel(books: Books, membershipId: string, request: CancelRequest): number {
  const membership = membershipIn(books, membershipId);
  const quote = quoteCancel(books, membershipId);
  if (membership.cancelRefundKrw !== null && !quote.endsNow) return membership.cancelRefundKrw;
  confirm(quote, request);
  leave(books, membership, { cause: 'member' });
  return quote.refundKrw;
}

export function quoteDeletion(books: Books): DeletionQuote {
  const memberships = books.memberships.filter(isLive).map((membership) => {
    const { plan, homeCenterName } = membership.agreement;
    const { refundKrw, paidKrw, paidPeriod } = cancelFacts(books, membership);
    return { membershipId: membership.id, plan, homeCenterName, refundKrw, paidKrw, paidPeriod };
  });
  return withFingerprint(books, {
    memberships,
    refundKrw: memberships.reduce((sum, each) => sum + each.refundKrw, 0),
    chargeInProgressKrw: sumOf(chargesInProgress(books)),
  });
}

/** Ends everything at once. The money path then sends the refunds and revokes the cards. */
export function closeAccount(books: Books, request: Confirmation = {}): void {
  if (books.closed) return;
  confirm(quoteDeletion(books), request);
  for (const membership of books.memberships.filter(isLive)) {
    endNow(books, membership, { cause: 'account_deleted' }, refundItemsOf(books, membership));
  }
  books.cards = books.cards.map((card) =>
    card.removed ? card : { ...card, removed: true, isDefault: false },
  );
  books.closed = true;
}
