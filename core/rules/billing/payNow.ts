import type { CycleQuote, PayRequest } from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import { type Books, byId, membershipIn } from './books';
import { chargeableCard, goodCards } from './cards';
import { confirm } from './consent';
import type { CardRecord, MembershipRecord, OrderRecord } from './records';
import { clearWayFor, orderCycle, quoteCycle, refuseIfClosed } from './renewal';

/** A card that was saved after the subscription's own is likely the one meant to replace it. */
function likeliestCard(
  books: Books,
  { cardId, dunning }: MembershipRecord,
): CardRecord | undefined {
  const good = goodCards(books);
  const own = byId(good, cardId);
  const isDeclined = own?.last4 === dunning?.card.last4 && own?.brand === dunning?.card.brand;
  return own && !isDeclined ? own : good.at(-1);
}

export function quotePayNow(books: Books, membershipId: string, cardId?: string): CycleQuote {
  const membership = membershipIn(books, membershipId);
  if (membership.status !== 'past_due') throw new Refusal('nothing_due');
  refuseIfClosed(books, membership);
  const card =
    cardId === undefined ? likeliestCard(books, membership) : chargeableCard(books, cardId);
  return quoteCycle(books, membership, books.today, card);
}

export function payNow(books: Books, membershipId: string, request: PayRequest): OrderRecord {
  const membership = membershipIn(books, membershipId);
  // A member who has seen no quote has not seen another card named.
  const unquoted = request.fingerprint === undefined ? membership.cardId : undefined;
  const quote = quotePayNow(books, membershipId, request.cardId ?? unquoted);
  clearWayFor(books, membershipId);
  confirm(quote, request);
  if (!quote.card) throw new Refusal('card_required');
  return orderCycle(books, membership, 'pay_now', quote.card.id);
}
