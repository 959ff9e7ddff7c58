import type { Membership } from '../../contract/memberships';
import type { Payment } from '../../contract/payments';
import { Refusal } from '../../contract/refusals';
import { type Books, byId } from './books';
import { labelOf } from './cards';
import type { OrderRecord, RequestRecord } from './records';
import { isOpen } from './statuses';
import { membershipView, paymentView } from './views';

export interface RequestKey {
  key: string;
  /** Stands for the route and the body. */
  fingerprint: string;
  repeatOnly?: boolean;
}

/** What a request that may move money did: an order, or a change to a membership without one. */
export type Acted = OrderRecord | { membershipId: string; id?: undefined };

export type KeyedAnswer =
  { state: 'processing' } | { state: 'done'; membership: Membership; payment: Payment | null };

function requestIn(books: Books, key: string): RequestRecord | undefined {
  return books.requests.find((request) => request.key === key);
}

/** Runs `act` unless this key has been acted on. */
export function actOnce(
  books: Books,
  { key, fingerprint, repeatOnly }: RequestKey,
  act: () => Acted,
): void {
  const earlier = requestIn(books, key);
  if (earlier) {
    if (earlier.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
    if (!earlier.released) return;
  }
  if (repeatOnly) throw new Refusal('payment_lapsed');
  const { id = null, membershipId } = act();
  if (membershipId === null) throw new Error('A keyed request concerns a membership');
  books.requests = [
    ...books.requests.filter((request) => request !== earlier),
    { key, fingerprint, membershipId, orderId: id, released: false, createdAt: books.now },
  ];
}

function orderOf(books: Books, key: string): OrderRecord | undefined {
  return byId(books.orders, requestIn(books, key)?.orderId);
}

export function wasNotAttempted(books: Books, key: string): boolean {
  return orderOf(books, key)?.state === 'not_attempted';
}

/** Until the member is told of an outage, a repeat is them asking what happened, not a new try. */
export function releaseKey(books: Books, key: string): void {
  if (!wasNotAttempted(books, key)) return;
  books.requests = books.requests.map((request) =>
    request.key === key ? { ...request, released: true } : request,
  );
}

/** The outcome of a request that `actOnce` recorded; a bad one is thrown as its refusal. */
export function answerTo(books: Books, key: string): KeyedAnswer {
  const order = orderOf(books, key);
  if (order && isOpen(order)) return { state: 'processing' };
  if (order?.state === 'declined') {
    const reason = order.declineReason ?? 'declined';
    throw new Refusal('card_declined', { reason, card: labelOf(books, order.cardId) });
  }
  if (order?.state === 'not_attempted') throw new Refusal('gateway_unavailable');
  if (order?.state === 'lapsed') throw new Refusal('payment_lapsed');

  const membership = byId(books.memberships, requestIn(books, key)?.membershipId);
  const payment = byId(books.payments, order?.id);
  // A charge that paid for no days was overtaken by a cancel, or came after we had closed it.
  if (!membership || payment?.period === null) {
    const message = 'This charge came too late to buy anything, so it is refunded in full';
    throw new Refusal('membership_ended', { message, refundKrw: order?.amountKrw });
  }
  return {
    state: 'done',
    membership: membershipView(books, membership.id),
    payment: payment ? paymentView(books.profileId, payment) : null,
  };
}
