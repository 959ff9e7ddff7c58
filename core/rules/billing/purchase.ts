import type { Day } from '../../contract/common';
import type { Agreement, PurchaseRequest, Quote, QuoteRequest } from '../../contract/memberships';
import { Refusal } from '../../contract/refusals';
import { agreementFor, confirmTotal } from './agreement';
import { addOrder, type Books } from './books';
import { chargeableCard, passGate } from './cards';
import { isDuplicate, overlapsOf, refuseDuplicate } from './duplicates';
import { itemsOf, totalOf, vatIn } from './price';
import type { OrderRecord } from './records';
import { isValidStart, type Term, termOf } from './term';

export function checkStart({ today }: Books, startDate: Day): Day {
  if (!isValidStart(startDate, today)) throw new Refusal('start_date_out_of_range', { today });
  return startDate;
}

export function quoteOf(books: Books, agreement: Agreement, term: Term, exceptId?: string): Quote {
  const totalKrw = totalOf(agreement);
  return {
    items: itemsOf(agreement),
    totalKrw,
    vatKrw: vatIn(totalKrw),
    ...term,
    ...overlapsOf(books, term, exceptId),
    duplicate: isDuplicate(books, agreement.plan, term.startDate, exceptId),
    termsVersion: agreement.termsVersion,
    today: books.today,
  };
}

export function quotePurchase(books: Books, request: QuoteRequest): Quote {
  const agreement = agreementFor(books.catalog, request);
  return quoteOf(books, agreement, termOf(agreement.plan, checkStart(books, request.startDate)));
}

/** Records the attempt. The membership exists only once the gateway has approved it. */
export function orderPurchase(
  books: Books,
  agreement: Agreement,
  { startDate, cardId }: Pick<PurchaseRequest, 'startDate' | 'cardId'>,
  replaces: OrderRecord['replaces'] = null,
): OrderRecord {
  refuseDuplicate(books, agreement.plan, startDate, replaces?.membershipId);
  return addOrder(books, {
    purpose: 'purchase',
    membershipId: books.newId(),
    cardId,
    amountKrw: totalOf(agreement),
    items: itemsOf(agreement),
    agreement,
    dueDate: startDate,
    replaces,
  });
}

export function purchase(books: Books, request: PurchaseRequest): OrderRecord {
  passGate(books);
  chargeableCard(books, request.cardId);
  checkStart(books, request.startDate);
  const agreement = agreementFor(books.catalog, request);
  confirmTotal(agreement, request.expectedTotalKrw);
  return orderPurchase(books, agreement, request);
}
