import type {
  Agreement,
  ChangeQuote,
  ChangeQuoteRequest,
  ChangeRequest,
} from '../contract/memberships';
import { Refusal } from '../contract/refusals';
import { agreementFor, confirmTotal, isSameAgreement } from './agreement';
import { type Books, membershipIn, note, notify, updateMembership } from './books';
import { laterOf } from './calendar';
import { confirmRefund, quoteCancel, resume } from './cancellation';
import { chargeableCard, moveToCard, passGate, savedCards } from './cards';
import { refuseDuplicate } from './duplicates';
import { totalOf } from './price';
import { checkStart, orderPurchase, quoteOf } from './purchase';
import type { MembershipRecord, OrderRecord } from './records';
import { clearWayFor, nextAgreement, nextChargeDay } from './renewal';
import { isLive } from './statuses';
import { periodOf, type Term, termOf } from './term';

export function changeApplies(
  status: MembershipRecord['status'],
  plan: Agreement['plan'],
): ChangeQuote['applies'] {
  return status === 'scheduled' || plan.type === 'period' ? 'new_purchase' : 'next_cycle';
}

function changedTerm(
  books: Books,
  membership: MembershipRecord,
  { plan }: Agreement,
  { startDate = membership.startDate }: ChangeQuoteRequest,
): Term {
  if (membership.status === 'scheduled') return termOf(plan, checkStart(books, startDate));
  // A running pass's replacement starts today, so that there is no gap.
  if (membership.agreement.plan.type === 'period') return termOf(plan, books.today);
  if (membership.dunning) return termOf(plan, laterOf(membership.dunning.retryOn, books.today));
  return termOf(plan, membership.anchor, membership.cycle);
}

function weighChange(
  books: Books,
  membershipId: string,
  request: ChangeQuoteRequest,
): { membership: MembershipRecord; agreement: Agreement; quote: ChangeQuote } {
  const membership = membershipIn(books, membershipId);
  if (!isLive(membership)) throw new Refusal('membership_ended');
  const homeCenterId = request.homeCenterId ?? membership.agreement.homeCenterId;
  const agreement = agreementFor(books.catalog, { ...request, homeCenterId });
  const { refundKrw, items } = quoteCancel(books, membershipId);
  const term = changedTerm(books, membership, agreement, request);
  const quote: ChangeQuote = {
    ...quoteOf(books, agreement, term, membershipId),
    applies: changeApplies(membership.status, membership.agreement.plan),
    refundKrw,
    refundItems: items,
    needsResume: membership.status === 'cancel_pending',
  };
  return { membership, agreement, quote };
}

export function quoteChange(
  books: Books,
  membershipId: string,
  request: ChangeQuoteRequest,
): ChangeQuote {
  return weighChange(books, membershipId, request).quote;
}

function setPendingChange(
  books: Books,
  membership: MembershipRecord,
  next: Agreement | null,
): void {
  const { plan } = next ?? membership.agreement;
  refuseDuplicate(books, plan, periodOf(plan, membership).start, membership.id);
  updateMembership(books, membership.id, {
    pendingChange: next,
    // The member has just seen the add-ons priced afresh.
    reminder: membership.reminder && { droppedAddOnIds: [] },
  });
}

/** Returns the new purchase's order, or null where the change waits for the next cycle. */
export function changePlan(
  books: Books,
  membershipId: string,
  request: ChangeRequest,
): OrderRecord | null {
  const { membership, agreement, quote } = weighChange(books, membershipId, request);
  if (quote.needsResume && !request.resume) throw new Refusal('resume_required');
  clearWayFor(books, membershipId);
  confirmTotal(agreement, request.expectedTotalKrw);
  confirmRefund(quote.refundKrw, request.expectedRefundKrw);
  const { startDate, totalKrw } = quote;

  if (quote.applies === 'new_purchase') {
    passGate(books);
    const ownCard = savedCards(books).find(({ id }) => id === membership.cardId);
    const cardId = request.cardId ?? ownCard?.id;
    if (cardId === undefined) {
      const message = 'The card that paid for this was removed. Choose another card';
      throw new Refusal('card_required', { message });
    }
    chargeableCard(books, cardId);
    const replaces = { membershipId, refundItems: quote.refundItems };
    return orderPurchase(books, agreement, { startDate, cardId }, replaces);
  }

  const unchanged = isSameAgreement(agreement, membership.agreement);
  setPendingChange(books, membership, unchanged ? null : agreement);
  if (request.cardId !== undefined) {
    moveToCard(books, membershipId, chargeableCard(books, request.cardId).id);
  }
  resume(books, membershipId, {});
  note(books, membershipId, {
    kind: 'terms_accepted',
    termsVersion: agreement.termsVersion,
    totalKrw,
  });
  notify(books, membership, {
    kind: 'change_scheduled',
    plan: agreement.plan,
    totalKrw,
    date: startDate,
  });
  return null;
}

export function withdrawChange(books: Books, membershipId: string): void {
  const membership = membershipIn(books, membershipId);
  const date = nextChargeDay(membership);
  if (!membership.pendingChange || date === null) return;
  clearWayFor(books, membershipId);
  setPendingChange(books, membership, null);
  const totalKrw = totalOf(nextAgreement(books, membershipIn(books, membershipId)).agreement);
  notify(books, membership, { kind: 'change_withdrawn', totalKrw, date });
}
