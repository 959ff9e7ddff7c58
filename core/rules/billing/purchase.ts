import type { Day } from '../../contract/common';
import type { Agreement } from '../../contract/memberships';
import type { Period } from '../../contract/payments';
import type { Offer, PurchaseRequest, Quote, QuoteRequest } from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import { daysFrom, plusDays } from '../calendar';
import { agreementFor } from './agreement';
import { addOrder, type Books, liveMembership } from './books';
import { cancelFacts, leave } from './cancellation';
import { chargeableCard, passGate } from './cards';
import { admitsOf } from './closure';
import { confirm, confirmTerms, withFingerprint } from './consent';
import { isDuplicate, overlapsOf } from './duplicates';
import { itemsOf, sumOf, totalOf, vatIn } from './price';
import type { OrderRecord } from './records';
import { passRefundItems } from './refund';
import { clearWayFor } from './renewal';
import { isRenewing } from './statuses';
import { isValidStart, type Term, termOf } from './term';

export function checkStart({ today }: Books, startDate: Day): Day {
  if (!isValidStart(startDate, today)) throw new Refusal('start_date_out_of_range', { today });
  return startDate;
}

function refundsAlong(paidKrw: number, pass: Period): Offer['passRefunds'] {
  const halfway = plusDays(pass.start, Math.floor(daysFrom(pass.start, pass.end) / 2));
  const on = (day: Day): { day: Day; refundKrw: number } => ({
    day,
    refundKrw: sumOf(passRefundItems(paidKrw, pass, day)),
  });
  return [
    { when: 'first_day', ...on(pass.start) },
    { when: 'halfway', ...on(halfway) },
  ];
}

/** The quote for an agreement over a term, with `more` facts beside it. */
export function offerOf<More extends object>(
  books: Books,
  agreement: Agreement,
  { term, exceptId }: { term: Term; exceptId?: string },
  more: More,
): Offer & More {
  const { plan, homeCenterName, termsVersion } = agreement;
  const { overlaps, startAfterOverlaps } = overlapsOf(books, term, exceptId);
  const totalKrw = totalOf(agreement);
  const quote = withFingerprint(books, {
    plan,
    homeCenterName,
    items: itemsOf(agreement),
    totalKrw,
    vatKrw: vatIn(totalKrw),
    ...term,
    startsLater: term.startDate > books.today,
    overlaps,
    duplicate: isDuplicate(books, plan, term.startDate, exceptId),
    termsVersion,
    ...more,
  });
  const { startDate, endDate, billingDates } = term;
  return {
    ...quote,
    admits: admitsOf(books, plan),
    lastPaidDay: endDate ?? plusDays(billingDates[0] ?? startDate, -1),
    passRefunds: endDate ? refundsAlong(quote.totalKrw, { start: startDate, end: endDate }) : [],
    startAfterOverlaps,
    today: books.today,
  };
}

function weighPurchase(
  books: Books,
  request: QuoteRequest,
): { agreement: Agreement; quote: Quote } {
  const agreement = agreementFor(books.catalog, request);
  const term = termOf(agreement.plan, checkStart(books, request.startDate));
  const old = request.stopsRenewalOf && liveMembership(books, request.stopsRenewalOf);
  if (old && old.nextBillingDate === null) throw new Refusal('not_a_subscription');
  if (!old || !isRenewing(old))
    return { agreement, quote: offerOf(books, agreement, { term }, { stops: null }) };

  const stops = { ...cancelFacts(books, old), membershipId: old.id, plan: old.agreement.plan };
  // Rules replace records, so cancelling in a shallow copy leaves the books as they are.
  const stopped: Books = { ...books, events: [], notices: [] };
  leave(stopped, old, { cause: 'member' });
  return { agreement, quote: offerOf(stopped, agreement, { term }, { stops }) };
}

export function quotePurchase(books: Books, request: QuoteRequest): Quote {
  return weighPurchase(books, request).quote;
}

/** Records the attempt. The membership exists only once the gateway has approved it. */
export function orderPurchase(
  books: Books,
  agreement: Agreement,
  { startDate }: Offer,
  facts: Pick<OrderRecord, 'cardId'> & Partial<Pick<OrderRecord, 'replaces' | 'stopsRenewalOf'>>,
): OrderRecord {
  return addOrder(books, {
    id: books.newId(),
    purpose: 'purchase',
    membershipId: books.newId(),
    amountKrw: totalOf(agreement),
    items: itemsOf(agreement),
    agreement,
    dueDate: startDate,
    ...facts,
  });
}

export function purchase(books: Books, request: PurchaseRequest): OrderRecord {
  const { cardId, startDate } = request;
  passGate(books);
  confirmTerms(request.termsVersion);
  chargeableCard(books, cardId);
  checkStart(books, startDate);
  const { agreement, quote } = weighPurchase(books, request);
  confirm(quote, request);
  if (!quote.stops) return orderPurchase(books, agreement, quote, { cardId });

  const { membershipId, endsNow, items: refundItems } = quote.stops;
  clearWayFor(books, membershipId);
  // The refund that the member saw must hold, however late the payment is confirmed.
  const ending =
    endsNow && refundItems.length > 0
      ? { replaces: { membershipId, refundItems } }
      : { stopsRenewalOf: membershipId };
  return orderPurchase(books, agreement, quote, { cardId, ...ending });
}
