import type { Day } from '../../contract/common';
import type {
  Agreement,
  ChangeQuote,
  ChangeQuoteRequest,
  ChangeRequest,
} from '../../contract/memberships';
import { Refusal } from '../../contract/refusals';
import { laterOf } from '../calendar';
import { agreementFor, confirmTotal, isSameAgreement } from './agreement';
import { type Books, byId, found, membershipIn, note, notify, updateMembership } from './books';
import { confirmRefund, quoteCancel, resume } from './cancellation';
import { chargeableCard, moveToCard, passGate, savedCards } from './cards';
import { refuseDuplicate } from './duplicates';
import { itemsOf, totalOf } from './price';
import { checkStart, orderPurchase, quoteOf } from './purchase';
import type { MembershipRecord, OrderRecord } from './records';
import { clearWayFor, nextAgreement, nextChargeDay } from './renewal';
import { isLive } from './statuses';
import { type Term, termOf } from './term';

export function changeApplies(
  status: MembershipRecord['status'],
  plan: Agreement['plan'],
): ChangeQuote['applies'] {
  return status === 'scheduled' || plan.type === 'period' ? 'new_purchase' : 'next_cycle';
}

/** The day on which a change takes effect, or null where the member picks it. */
export function changeStart(
  status: MembershipRecord['status'],
  nextCycle: Day | null,
  today: Day,
): Day | null {
  // A running pass has no next cycle: its replacement starts today, so that there is no gap.
  return status === 'scheduled' ? null : laterOf(nextCycle ?? today, today);
}

function changedTerm(
  books: Books,
  membership: MembershipRecord,
  { plan }: Agreement,
  { startDate = membership.startDate }: ChangeQuoteRequest,
): Term {
  const { status, nextBillingDate, dunning, anchor, cycle } = membership;
  const start = changeStart(status, nextChargeDay(membership) ?? nextBillingDate, books.today);
  if (start === null) return termOf(plan, checkStart(books, startDate));
  return !dunning && start === nextBillingDate ? termOf(plan, anchor, cycle) : termOf(plan, start);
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
  from: Day,
): void {
  refuseDuplicate(books, (next ?? membership.agreement).plan, from, membership.id);
  updateMembership(books, membership.id, {
    pendingChange: next,
    // The member has just seen the add-ons priced afresh.
    reminder: membership.reminder && { droppedAddOnIds: [] },
  });
}

function scheduleChange(
  books: Books,
  membership: MembershipRecord,
  agreement: Agreement,
  date: Day,
): void {
  const { id, status, nextBillingDate } = membership;
  setPendingChange(books, membership, agreement, date);
  // A renewal that an outage has delayed must not buy days that passed before the plan was chosen.
  if (status === 'active' && nextBillingDate !== null && nextBillingDate < date) {
    updateMembership(books, id, { anchor: date, cycle: 0, nextBillingDate: date });
    note(books, id, {
      kind: 'billing_day_moved',
      from: nextBillingDate,
      to: date,
      cause: 'outage',
    });
  }
  const { plan, termsVersion } = agreement;
  const totalKrw = totalOf(agreement);
  note(books, id, { kind: 'terms_accepted', termsVersion, totalKrw });
  notify(
    books,
    { id, agreement },
    { kind: 'change_scheduled', plan, items: itemsOf(agreement), totalKrw, date },
  );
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
  const { startDate } = quote;
  if ((request.expectedStartDate ?? startDate) !== startDate) {
    throw new Refusal('date_changed', { startDate });
  }

  if (quote.applies === 'new_purchase') {
    passGate(books);
    const saved = savedCards(books);
    const usual = byId(saved, membership.cardId) ?? saved.find(({ isDefault }) => isDefault);
    const cardId = chargeableCard(books, request.cardId ?? found(usual).id).id;
    const replaces = { membershipId, refundItems: quote.refundItems };
    return orderPurchase(books, agreement, { startDate, cardId }, replaces);
  }

  if (isSameAgreement(agreement, membership.agreement)) withdrawChange(books, membershipId);
  else scheduleChange(books, membership, agreement, startDate);
  if (request.cardId !== undefined) {
    moveToCard(books, membershipId, chargeableCard(books, request.cardId).id);
  }
  resume(books, membershipId, {});
  return null;
}

export function withdrawChange(books: Books, membershipId: string): void {
  const membership = membershipIn(books, membershipId);
  const due = nextChargeDay(membership);
  if (!membership.pendingChange || due === null) return;
  const date = laterOf(due, books.today);
  clearWayFor(books, membershipId);
  setPendingChange(books, membership, null, date);
  const totalKrw = totalOf(nextAgreement(books, membershipIn(books, membershipId)).agreement);
  notify(books, membership, { kind: 'change_withdrawn', totalKrw, date });
}
