import type { Day } from '../../contract/common';
import type {
  CancelQuote,
  CancelRequest,
  DeletionQuote,
  ResumeRequest,
} from '../../contract/memberships';
import type { LineItem } from '../../contract/payments';
import { Refusal } from '../../contract/refusals';
import type { CancelCause } from '../../contract/timeline';
import { confirmTotal } from './agreement';
import { type Books, chargeOf, membershipIn, note, notify, updateMembership } from './books';
import { cardIn, chargeableCard, moveToCard } from './cards';
import { refuseDuplicate } from './duplicates';
import { oweRefund, withinCharge } from './owedRefunds';
import { sumOf, totalOf } from './price';
import type { MembershipRecord } from './records';
import { fullRefundItems, passRefundItems } from './refund';
import { nextAgreement } from './renewal';
import { isLive } from './statuses';
import { periodOf } from './term';

function isAlreadyLeaving(membership: MembershipRecord): boolean {
  return !isLive(membership) || membership.status === 'cancel_pending';
}

/** The last day that counts as used, if the membership stops now. */
function lastDayUsed({ today }: Books, membership: MembershipRecord): Day | null {
  if (membership.status === 'scheduled') return null;
  return today < membership.periodEnd ? today : membership.periodEnd;
}

function refundItemsOf(books: Books, membership: MembershipRecord): LineItem[] {
  const { status, agreement, periodStart: start, periodEnd: end, chargeId } = membership;
  const paidKrw = chargeOf(books, membership).amountKrw;
  if (status === 'scheduled') return withinCharge(books, chargeId, fullRefundItems(paidKrw));
  if (status !== 'active' || agreement.plan.type === 'monthly') return [];
  const items = passRefundItems(paidKrw, { start, end }, books.today);
  return withinCharge(books, chargeId, items);
}

export function quoteCancel(books: Books, membershipId: string): CancelQuote {
  const membership = membershipIn(books, membershipId);
  const items = refundItemsOf(books, membership);
  const money = { items, refundKrw: sumOf(items), paidKrw: chargeOf(books, membership).amountKrw };
  if (isAlreadyLeaving(membership))
    return { ...money, lastDay: membership.endDate, endsNow: false };

  const runsOut =
    membership.status === 'active' &&
    membership.agreement.plan.type === 'monthly' &&
    books.today <= membership.periodEnd;
  const lastDay = runsOut ? membership.periodEnd : lastDayUsed(books, membership);
  return { ...money, lastDay, endsNow: !runsOut };
}

export function confirmRefund(refundKrw: number, expectedRefundKrw: number | undefined): void {
  if (expectedRefundKrw !== undefined && expectedRefundKrw !== refundKrw) {
    throw new Refusal('refund_changed', { refundKrw });
  }
}

export function endNow(
  books: Books,
  membership: MembershipRecord,
  cause: CancelCause,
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
    cancelRefundKrw: refundKrw,
  });
  const event = { kind: 'canceled', cause, endsNow: true, lastDay, refundKrw } as const;
  // The third decline's own e-mail tells of the ending.
  if (cause === 'declines') note(books, membership.id, event);
  else notify(books, membership, event);
}

/** Returns the refund. Repeating it changes nothing and returns the same. */
export function cancel(books: Books, membershipId: string, request: CancelRequest): number {
  const membership = membershipIn(books, membershipId);
  if (membership.cancelRefundKrw !== null) return membership.cancelRefundKrw;

  const { items, refundKrw, lastDay, endsNow } = quoteCancel(books, membershipId);
  confirmRefund(refundKrw, request.expectedRefundKrw);
  if (endsNow) {
    endNow(books, membership, 'member', items);
  } else if (isLive(membership)) {
    updateMembership(books, membershipId, {
      status: 'cancel_pending',
      endDate: lastDay,
      pendingChange: null,
      cancelRefundKrw: 0,
    });
    notify(books, membership, { kind: 'canceled', cause: 'member', endsNow, lastDay, refundKrw });
  }
  return refundKrw;
}

/** "Keep subscription". A plan change that resumes has set its `pendingChange` beforehand. */
export function resume(books: Books, membershipId: string, request: ResumeRequest): void {
  const membership = membershipIn(books, membershipId);
  if (!isLive(membership)) throw new Refusal('membership_ended');
  if (membership.status !== 'cancel_pending') return;

  const { agreement } = nextAgreement(books, membership);
  const date = periodOf(agreement.plan, membership).start;
  refuseDuplicate(books, agreement.plan, date, membershipId);
  confirmTotal(agreement, request.expectedTotalKrw);
  if (request.cardId !== undefined) {
    moveToCard(books, membershipId, chargeableCard(books, request.cardId).id);
  } else if (cardIn(books, membership.cardId).removed) {
    const message = "This subscription's card was removed. Choose another card";
    throw new Refusal('card_required', { message });
  }
  updateMembership(books, membershipId, { status: 'active', endDate: null, cancelRefundKrw: null });
  note(books, membershipId, { kind: 'resumed', totalKrw: totalOf(agreement), date });
}

export function quoteDeletion(books: Books): DeletionQuote {
  const memberships = books.memberships.filter(isLive).map((membership) => ({
    membershipId: membership.id,
    plan: membership.agreement.plan,
    homeCenterName: membership.agreement.homeCenterName,
    refundKrw: sumOf(refundItemsOf(books, membership)),
  }));
  return { memberships, refundKrw: memberships.reduce((sum, each) => sum + each.refundKrw, 0) };
}

/** Ends everything at once. The money path then sends the refunds and revokes the cards. */
export function closeAccount(books: Books): void {
  for (const membership of books.memberships.filter(isLive)) {
    endNow(books, membership, 'account_deleted', refundItemsOf(books, membership));
  }
  books.cards = books.cards.map((card) =>
    card.removed ? card : { ...card, removed: true, isDefault: false },
  );
  books.closed = true;
}
