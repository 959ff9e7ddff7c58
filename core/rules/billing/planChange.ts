import type { PlanTerms } from '../../contract/catalog';
import type { Day } from '../../contract/common';
import type { Agreement } from '../../contract/memberships';
import type { LineItem } from '../../contract/payments';
import type {
  ChangeQuote,
  ChangeQuoteRequest,
  ChangeRequest,
  Confirmation,
  CycleQuote,
} from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import { laterOf } from '../calendar';
import { agreementFor, isSameAgreement, isSamePlan } from './agreement';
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
import { cancelFacts } from './cancellation';
import { cardIn, chargeableCard, moveToCard, passGate, savedCards } from './cards';
import { confirm, confirmTerms } from './consent';
import { refuseDuplicate } from './duplicates';
import { movedAlone, moveHome } from './moveHome';
import { itemsOf, sumOf, totalOf } from './price';
import { checkStart, offerOf, orderPurchase } from './purchase';
import type { MembershipRecord, OrderRecord } from './records';
import {
  clearWayFor,
  nextAgreement,
  quoteCycle,
  refuseIfClosed,
  remindedAsQuoted,
} from './renewal';
import { resume } from './resume';
import { nextChargeDay } from './statuses';
import { type Term, termOf } from './term';

export function changeApplies(
  status: MembershipRecord['status'],
  plan: Agreement['plan'],
): 'new_purchase' | 'next_cycle' {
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

function nextTerm(books: Books, membership: MembershipRecord, plan: PlanTerms, due: Day): Term {
  const { dunning, anchor, cycle } = membership;
  return dunning || due < books.today
    ? termOf(plan, laterOf(due, books.today))
    : termOf(plan, anchor, cycle);
}

function changedTerm(
  books: Books,
  membership: MembershipRecord,
  { plan }: Agreement,
  { startDate = membership.startDate }: ChangeQuoteRequest,
): Term {
  const { status, nextBillingDate } = membership;
  const due = nextChargeDay(membership) ?? nextBillingDate;
  const start = changeStart(status, due, books.today);
  if (start !== null && due !== null) return nextTerm(books, membership, plan, due);
  return termOf(plan, start ?? checkStart(books, startDate));
}

function compare(
  before: Agreement,
  after: Agreement,
): Pick<ChangeQuote, 'added' | 'dropped' | 'kept' | 'previousTotalKrw' | 'previousHomeCenterName'> {
  const isIn =
    (other: Agreement) =>
    (item: LineItem): boolean =>
      item.kind === 'add_on'
        ? byId(other.addOns, item.addOnId) !== undefined
        : isSamePlan(before.plan, after.plan);
  return {
    added: itemsOf(after).filter((item) => !isIn(before)(item)),
    dropped: itemsOf(before).filter((item) => !isIn(after)(item)),
    kept: itemsOf(after).filter(isIn(before)),
    previousTotalKrw: totalOf(before),
    previousHomeCenterName: before.homeCenterName,
  };
}

function quoteMove(
  books: Books,
  membership: MembershipRecord,
  moved: MembershipRecord,
): ChangeQuote {
  const due = nextChargeDay(moved);
  const { agreement } = due === null ? moved : nextAgreement(books, moved);
  const { startDate, periodEnd } = moved;
  const term =
    due === null
      ? { startDate, endDate: periodEnd, billingDates: [] }
      : nextTerm(books, moved, agreement.plan, due);
  const nothingCharged = due === null && { items: [], kept: [], totalKrw: 0, vatKrw: 0, netKrw: 0 };
  return offerOf(
    books,
    agreement,
    { term, exceptId: moved.id },
    {
      applies: 'move' as const,
      ...compare(membership.agreement, agreement),
      refundKrw: 0,
      refundItems: [],
      netKrw: totalOf(agreement),
      needsResume: false,
      // The member holds no more than before.
      overlaps: [],
      duplicate: false,
      ...nothingCharged,
    },
  );
}

function weighChange(
  books: Books,
  membership: MembershipRecord,
  request: ChangeQuoteRequest,
): { quote: ChangeQuote } & ({ moved: MembershipRecord } | { agreement: Agreement }) {
  const moved = movedAlone(books, membership, request);
  if (moved) return { moved, quote: quoteMove(books, membership, moved) };

  const { id, status, agreement: before, pendingChange } = membership;
  const { homeCenterId = before.homeCenterId } = request;
  const held = before.plan.type === 'monthly' ? [before, pendingChange ?? before] : [];
  const agreement = agreementFor(books.catalog, { ...request, homeCenterId }, held);
  const applies = changeApplies(status, before.plan);
  const refundItems = applies === 'new_purchase' ? cancelFacts(books, membership).items : [];
  const term = changedTerm(books, membership, agreement, request);
  const quote = offerOf(
    books,
    agreement,
    { term, exceptId: id },
    {
      applies,
      ...compare(before, agreement),
      refundKrw: sumOf(refundItems),
      refundItems,
      netKrw: totalOf(agreement) - sumOf(refundItems),
      needsResume: status === 'cancel_pending',
    },
  );
  return { agreement, quote };
}

export function quoteChange(
  books: Books,
  membershipId: string,
  request: ChangeQuoteRequest,
): ChangeQuote {
  return weighChange(books, liveMembership(books, membershipId), request).quote;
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
