import type { PlanTerms } from '../../contract/catalog';
import type { Day } from '../../contract/common';
import type { Agreement } from '../../contract/memberships';
import type { LineItem } from '../../contract/payments';
import type { ChangeQuote, ChangeQuoteRequest } from '../../contract/quotes';
import { laterOf } from '../calendar';
import { agreementFor, isSamePlan } from './agreement';
import { type Books, byId, liveMembership } from './books';
import { cancelFacts } from './cancellation';
import { movedAlone } from './moveHome';
import { itemsOf, sumOf, totalOf } from './price';
import { checkStart, offerOf } from './purchase';
import type { MembershipRecord } from './records';
import { nextAgreement } from './renewal';
import { nextChargeDay } from './statuses';
import { type Term, termOf } from './term';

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

export function weighChange(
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
  const applies: ChangeQuote['applies'] =
    status === 'scheduled' || before.plan.type === 'period' ? 'new_purchase' : 'next_cycle';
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
