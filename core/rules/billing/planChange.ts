import type { Day } from '../../contract/common';
import type { Agreement } from '../../contract/memberships';
import type { ChangeRequest, Confirmation, CycleQuote } from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import { laterOf } from '../calendar';
import { isSameAgreement } from './agreement';
import {
  type Books,
  byId,
  found,
  liveMembership,
  membershipIn,
  note,
  notify,
  updateMembership,
} from './books';
import { cardIn, chargeableCard, moveToCard, passGate, savedCards } from './cards';
import { weighChange } from './changeQuote';
import { confirm, confirmTerms } from './consent';
import { refuseDuplicate } from './duplicates';
import { moveHome } from './moveHome';
import { itemsOf, totalOf } from './price';
import { orderPurchase } from './purchase';
import type { MembershipRecord, OrderRecord } from './records';
import { clearWayFor, quoteCycle, refuseIfClosed, remindedAsQuoted } from './renewal';
import { resume } from './resume';
import { nextChargeDay } from './statuses';

function setPendingChange(
  books: Books,
  membership: MembershipRecord,
  next: Agreement | null,
  from: Day,
): void {
  refuseDuplicate(books, (next ?? membership.agreement).plan, from, membership.id);
  updateMembership(books, membership.id, {
    pendingChange: next,
    reminder: remindedAsQuoted(books, { ...membership, pendingChange: next }),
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
  const membership = liveMembership(books, membershipId);
  const change = weighChange(books, membership, request);
  const { quote } = change;
  if (quote.needsResume && !request.resume) throw new Refusal('resume_required');
  clearWayFor(books, membershipId);
  confirm(quote, request);
  if ('moved' in change) {
    moveHome(books, {
      ...change.moved,
      pendingChange: change.moved.pendingChange ?? membership.pendingChange,
    });
    if (!change.moved.pendingChange) withdrawChange(books, membershipId);
    return null;
  }

  confirmTerms(request.termsVersion);
  const { agreement } = change;
  if (quote.applies === 'new_purchase') {
    passGate(books);
    const saved = savedCards(books);
    const usual = byId(saved, membership.cardId) ?? saved.find(({ isDefault }) => isDefault);
    const cardId = chargeableCard(books, request.cardId ?? found(usual).id).id;
    const replaces = { membershipId, refundItems: quote.refundItems };
    return orderPurchase(books, agreement, quote, { cardId, replaces });
  }

  if (isSameAgreement(agreement, membership.agreement)) withdrawChange(books, membershipId);
  else scheduleChange(books, membership, agreement, quote.startDate);
  if (request.cardId !== undefined) {
    moveToCard(books, membershipId, chargeableCard(books, request.cardId).id);
  }
  resume(books, membershipId, {});
  return null;
}

/** The next charge as it is without a pending change, or null if there is none. */
function unchangedCycle(books: Books, membership: MembershipRecord): CycleQuote | null {
  const due = nextChargeDay(membership);
  const unchanged = { ...membership, pendingChange: null, reminder: null };
  const card = cardIn(books, membership.cardId);
  return due === null ? null : quoteCycle(books, unchanged, laterOf(due, books.today), card);
}

export function quoteWithdrawal(books: Books, membershipId: string): CycleQuote {
  const membership = liveMembership(books, membershipId);
  const quote = membership.pendingChange && unchangedCycle(books, membership);
  if (!quote) throw new Refusal('no_pending_change');
  refuseIfClosed(books, { ...membership, pendingChange: null });
  return quote;
}

export function withdrawChange(
  books: Books,
  membershipId: string,
  request: Confirmation = {},
): void {
  const membership = membershipIn(books, membershipId);
  if (!membership.pendingChange) {
    // A repeat finds what its quote promised. One that a renewal or a cancel overtook does not.
    const promised = unchangedCycle(books, membership)?.fingerprint;
    if ((request.fingerprint ?? promised) === promised) return;
  }
  const quote = quoteWithdrawal(books, membershipId);
  const { totalKrw, date } = quote;
  clearWayFor(books, membershipId);
  confirm(quote, request);
  setPendingChange(books, membership, null, date);
  notify(books, membership, { kind: 'change_withdrawn', totalKrw, date });
}
