import type { CycleQuote, ResumeRequest } from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import { type Books, byId, liveMembership, notify, updateMembership } from './books';
import { chargeableCard, moveToCard, savedCards } from './cards';
import { confirm } from './consent';
import { refuseDuplicate } from './duplicates';
import { quoteCycle, refuseIfClosed } from './renewal';

/** Without a card named, the subscription stays on its own, if that is still saved. */
export function quoteResume(books: Books, membershipId: string, cardId?: string): CycleQuote {
  const membership = liveMembership(books, membershipId);
  if (membership.nextBillingDate === null) throw new Refusal('not_a_subscription');
  refuseIfClosed(books, membership);
  const card =
    cardId === undefined
      ? byId(savedCards(books), membership.cardId)
      : chargeableCard(books, cardId);
  return quoteCycle(books, membership, membership.nextBillingDate, card);
}

/** "Keep subscription". A plan change that resumes has set its `pendingChange` beforehand. */
export function resume(books: Books, membershipId: string, request: ResumeRequest): void {
  const membership = liveMembership(books, membershipId);
  if (membership.status !== 'cancel_pending') return;

  const quote = quoteResume(books, membershipId, request.cardId);
  const { plan, date, totalKrw, card } = quote;
  refuseDuplicate(books, plan, date, membershipId);
  confirm(quote, request);
  if (!card) {
    const message = "This subscription's card was removed. Choose another card";
    throw new Refusal('card_required', { message });
  }
  moveToCard(books, membershipId, card.id);
  updateMembership(books, membershipId, {
    status: 'active',
    endDate: null,
    endedBy: null,
    cancelRefundKrw: null,
  });
  notify(books, membership, { kind: 'resumed', totalKrw, date });
}
