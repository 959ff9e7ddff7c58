import type { LineItem } from '../../contract/payments';
import { MINUTE_MS } from '../calendar';
import { addOrder, type Books, byId, closeOrder, orderIn, updateOrder } from './books';
import { refundOrderId } from './orderIds';
import { sumOf } from './price';
import type { OrderRecord, RefundOf } from './records';
import { isOpen } from './statuses';

/** The pause after each refusal. Gateways allow only so many tries at one charge's refunds. */
const PAUSE_MINUTES = [0, 10, 60, 6 * 60];

export type RefundOrder = OrderRecord & { refundOf: RefundOf };

export function isRefund(order: OrderRecord): order is RefundOrder {
  return order.refundOf !== null;
}

export function owedRefunds(books: Books, chargeId?: string): RefundOrder[] {
  return books.orders
    .filter(isRefund)
    .filter(
      (order) => isOpen(order) && order.refundOf.chargeId === (chargeId ?? order.refundOf.chargeId),
    );
}

export function refundableOf(books: Books, chargeId: string): number {
  const charge = orderIn(books, chargeId);
  return charge.amountKrw - charge.refundedKrw;
}

/** What the gateway should still hold of a charge. */
export function gatewayBalanceOf(books: Books, chargeId: string): number {
  const { refundedElsewhereKrw } = orderIn(books, chargeId);
  return refundableOf(books, chargeId) + sumOf(owedRefunds(books, chargeId)) + refundedElsewhereKrw;
}

export function alreadyRefunded(amountKrw: number): LineItem {
  return { kind: 'already_refunded', name: 'Already refunded', amountKrw: -amountKrw };
}

/** Adds a line if earlier refunds have left less of the charge than `items` come to. */
export function withinCharge(books: Books, chargeId: string, items: LineItem[]): LineItem[] {
  const excess = sumOf(items) - refundableOf(books, chargeId);
  return excess > 0 ? [...items, alreadyRefunded(excess)] : items;
}

/**
 * The amount counts against the charge from now on, whenever the gateway confirms it. `earlier` is
 * an order for the same refund that has been closed.
 */
export function oweRefund(
  books: Books,
  chargeId: string,
  lines: LineItem[],
  earlier?: RefundOrder,
): OrderRecord | null {
  const items = withinCharge(books, chargeId, lines);
  const amountKrw = sumOf(items);
  if (amountKrw === 0) return null;

  const { gatewayRef: chargeRef, refundedKrw, refundOrders, ...charge } = orderIn(books, chargeId);
  if (chargeRef === null) throw new Error('Only an approved charge can be refunded');
  updateOrder(books, chargeId, {
    refundedKrw: refundedKrw + amountKrw,
    refundOrders: refundOrders + 1,
  });
  const { now } = books;
  return addOrder(books, {
    id: refundOrderId(chargeId, refundOrders),
    purpose: 'refund',
    membershipId: byId(books.memberships, charge.membershipId)?.id ?? null,
    cardId: charge.cardId,
    amountKrw,
    items,
    agreement: charge.agreement,
    dueDate: books.today,
    delayed: earlier?.delayed ?? false,
    refundOf: earlier?.refundOf ?? {
      chargeId,
      chargeRef,
      owedSince: now,
      refusals: 0,
      sendFrom: now,
    },
  });
}

/** Closes a refund's order, so that its amount no longer counts against the charge. */
export function closeRefund(books: Books, refund: RefundOrder, state: 'declined' | 'lapsed'): void {
  const { id, refundedKrw } = orderIn(books, refund.refundOf.chargeId);
  updateOrder(books, id, { refundedKrw: refundedKrw - refund.amountKrw });
  closeOrder(books, refund.id, state);
}

/** A refund that the gateway refused stays owed, under a new order id. */
export function oweAgain(books: Books, refused: RefundOrder, forGood: boolean): OrderRecord | null {
  closeRefund(books, refused, 'declined');
  const { chargeId, refusals } = refused.refundOf;
  const pauseMs = (PAUSE_MINUTES[refusals] ?? 24 * 60) * MINUTE_MS;
  const sendFrom = forGood ? null : new Date(Date.parse(books.now) + pauseMs).toISOString();
  const refundOf = { ...refused.refundOf, refusals: refusals + 1, sendFrom };
  return oweRefund(books, chargeId, refused.items, { ...refused, refundOf });
}
