import type { Day } from '../../contract/common';
import { isSameAgreement } from './agreement';
import { type Books, byId, membershipIn, note, replacing, updateOrder } from './books';
import { plusDays } from '../calendar';
import { cardIn, hasOpenCharge, isExpired } from './cards';
import { oweAgain } from './owedRefunds';
import type { CardRecord, MembershipRecord, OrderRecord } from './records';
import { nextAgreement, nextChargeDay, reminderDay, startDueWork } from './renewal';
import { hasSomethingToBuy, settleApproved, settleDeclinedCharge } from './settlement';
import { isLive, isOpen } from './statuses';
import { MEMBER_WAITS_MS } from './term';

/** The `dueOn` of work that the next billing run should take up, whatever the date. */
export const AT_ONCE: Day = '2000-01-01';

export type GatewayCall =
  | { kind: 'charge'; order: OrderRecord; token: string }
  | { kind: 'refund'; order: OrderRecord; chargeRef: string }
  | { kind: 'look_up'; order: OrderRecord }
  | { kind: 'remove_card'; card: CardRecord; token: string };

/** `unavailable`: the gateway did nothing with this call. `not_found` answers a look-up. */
export type CallOutcome =
  | { result: 'approved'; reference: string }
  | { result: 'removed' | 'declined' | 'unavailable' | 'unknown' | 'not_found' };

/** One piece of work on an account, by a request or by a billing run. */
export interface Job {
  /** Only a billing run starts and sends renewals. */
  bills: boolean;
  /** False while the gateway is down or the process is stopping: work is recorded, and waits. */
  calls: boolean;
  /** Orders and cards that have had their turn, and wait for the next job. */
  deferred: readonly string[];
}

function noteDelay(
  books: Books,
  order: OrderRecord,
  cause: 'gateway_unavailable' | 'no_reply',
): void {
  if (order.delayed) return;
  updateOrder(books, order.id, { delayed: true });
  const membership = byId(books.memberships, order.membershipId);
  if (!membership) return;
  const { amountKrw, purpose } = order;
  if (purpose === 'refund') note(books, membership.id, { kind: 'refund_delayed', amountKrw });
  else note(books, membership.id, { kind: 'charge_delayed', amountKrw, cause });
}

/** Records what a call brought. Returns the job with whatever must now wait for the next one. */
export function settle(books: Books, job: Job, call: GatewayCall, outcome: CallOutcome): Job {
  const defer = (id: string): Job => ({ ...job, deferred: [...job.deferred, id] });
  if (call.kind === 'remove_card') {
    if (outcome.result !== 'removed') return defer(call.card.id);
    books.cards = replacing(books.cards, { ...cardIn(books, call.card.id), gatewayToken: null });
    return job;
  }

  const { order } = call;
  switch (outcome.result) {
    case 'approved':
      settleApproved(books, order.id, outcome.reference);
      return job;
    case 'declined':
      if (order.purpose !== 'refund') {
        settleDeclinedCharge(books, order.id, 'declined');
        return job;
      }
      noteDelay(books, order, 'no_reply');
      return defer(
        oweAgain(books, updateOrder(books, order.id, { state: 'declined', settledAt: books.now }))
          .id,
      );
    case 'not_found':
      updateOrder(books, order.id, { state: 'waiting' });
      return job;
    default:
      if (outcome.result !== 'unavailable' || call.kind === 'look_up') {
        noteDelay(books, order, 'no_reply');
      } else if (order.purpose === 'purchase' || order.purpose === 'pay_now') {
        // The member is told that nothing was charged, so it must not go out later by itself.
        updateOrder(books, order.id, { state: 'not_attempted', settledAt: books.now });
      } else {
        updateOrder(books, order.id, { state: 'waiting' });
        noteDelay(books, order, 'gateway_unavailable');
      }
      return defer(order.id);
  }
}

/** Whether a charge that the gateway has not seen should still go out as it was ordered. */
function isWanted(books: Books, order: OrderRecord): boolean {
  if (!hasSomethingToBuy(books, order)) return false;
  const inTime = Date.parse(books.now) - Date.parse(order.createdAt) <= MEMBER_WAITS_MS;
  if (order.purpose !== 'renewal') return inTime;
  const membership = membershipIn(books, order.membershipId);
  return (
    order.cardId === membership.cardId &&
    isSameAgreement(order.agreement, nextAgreement(books, membership).agreement)
  );
}

function cardsToRevoke(books: Books): CardRecord[] {
  return books.cards.filter(
    (card) => card.removed && card.gatewayToken !== null && !hasOpenCharge(books, card.id),
  );
}

/** Null if the order was settled here, with no need of the gateway. */
function callFor(books: Books, order: OrderRecord): GatewayCall | null {
  if (order.state === 'unknown') return { kind: 'look_up', order };
  // From here until an answer is recorded, the gateway may have the order.
  const send = (): OrderRecord =>
    updateOrder(books, order.id, { state: 'unknown', sentAt: books.now });
  if (order.refundOf) return { kind: 'refund', order: send(), chargeRef: order.refundOf.chargeRef };

  const card = cardIn(books, order.cardId);
  if (card.gatewayToken === null) throw new Error('A card with an open charge was revoked');
  if (!isExpired(card, books.today))
    return { kind: 'charge', order: send(), token: card.gatewayToken };
  settleDeclinedCharge(books, send().id, 'card_expired');
  return null;
}

/** The next call to make for this account. The books must be saved before it is made. */
export function nextCall(books: Books, job: Job): GatewayCall | null {
  for (const order of books.orders) {
    if (order.state === 'waiting' && !order.refundOf && !isWanted(books, order)) {
      updateOrder(books, order.id, { state: 'lapsed', settledAt: books.now });
    }
  }
  if (job.bills) startDueWork(books);
  if (!job.calls) return null;

  const isReady = ({ state, purpose, dueDate }: OrderRecord): boolean =>
    state === 'unknown' ||
    (purpose === 'refund' ? dueDate <= books.today : purpose !== 'renewal' || job.bills);
  // Newest first, since that is the one that a member may be waiting for.
  const order = books.orders
    .filter((each) => isOpen(each) && isReady(each) && !job.deferred.includes(each.id))
    .at(-1);
  if (order) return callFor(books, order) ?? nextCall(books, job);

  const card = cardsToRevoke(books).find(({ id }) => !job.deferred.includes(id));
  return card?.gatewayToken ? { kind: 'remove_card', card, token: card.gatewayToken } : null;
}

function nextEventDay(membership: MembershipRecord): Day | null {
  if (membership.status === 'scheduled') return membership.startDate;
  if (membership.endDate !== null) return plusDays(membership.endDate, 1);
  return reminderDay(membership) ?? nextChargeDay(membership);
}

/** The first day on which a billing run has something to do for this account. */
export function dueOn(books: Books): Day | null {
  const days = [
    ...books.memberships.filter(isLive).map(nextEventDay),
    ...books.orders
      .filter(isOpen)
      .map(({ refundOf, dueDate }) => (refundOf && dueDate > books.today ? dueDate : AT_ONCE)),
    ...cardsToRevoke(books).map(() => AT_ONCE),
  ];
  return days.filter((day) => day !== null).sort()[0] ?? null;
}
