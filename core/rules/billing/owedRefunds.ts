import type { LineItem } from '../../contract/payments';
import { Refusal } from '../../contract/refusals';
import { addOrder, type Books, byId, found, updateOrder } from './books';
import { plusDays } from '../calendar';
import { sumOf } from './price';
import type { OrderRecord } from './records';

/** A refused refund is tried on each run, but after this many refusals waits for the next day. */
const TRIES_IN_A_ROW = 10;

export function refundableOf(books: Books, chargeId: string): number {
  const charge = found(byId(books.orders, chargeId));
  return charge.amountKrw - charge.refundedKrw;
}

/** Adds a line if earlier refunds have left less of the charge than `items` come to. */
export function withinCharge(books: Books, chargeId: string, items: LineItem[]): LineItem[] {
  const excess = sumOf(items) - refundableOf(books, chargeId);
  if (excess <= 0) return items;
  return [...items, { kind: 'already_refunded', name: 'Already refunded', amountKrw: -excess }];
}

/** The amount counts against the charge from now on, whenever the gateway confirms it. */
export function oweRefund(books: Books, chargeId: string, lines: LineItem[]): OrderRecord | null {
  if (lines.length === 0) return null;
  const items = withinCharge(books, chargeId, lines);
  const amountKrw = sumOf(items);
  if (amountKrw === 0) return null;

  const charge = found(byId(books.orders, chargeId));
  if (charge.gatewayRef === null) throw new Error('Only an approved charge can be refunded');
  updateOrder(books, chargeId, { refundedKrw: charge.refundedKrw + amountKrw });
  return addOrder(books, {
    purpose: 'refund',
    membershipId: byId(books.memberships, charge.membershipId)?.id ?? null,
    cardId: charge.cardId,
    amountKrw,
    items,
    agreement: charge.agreement,
    dueDate: books.today,
    refundOf: { chargeId, chargeRef: charge.gatewayRef, refusals: 0 },
  });
}

/** A refund that the gateway refused stays owed, under a new order id. */
export function oweAgain(books: Books, refused: OrderRecord): OrderRecord {
  const refundOf = found(refused.refundOf ?? undefined);
  const refusals = refundOf.refusals + 1;
  return addOrder(books, {
    ...refused,
    refundOf: { ...refundOf, refusals },
    dueDate: plusDays(books.today, refusals % TRIES_IN_A_ROW === 0 ? 1 : 0),
  });
}

/** Without an amount, returns all that is left of the charge. The membership is not touched. */
export function refundByOperator(
  books: Books,
  paymentId: string,
  { amountKrw, reason }: { amountKrw?: number; reason: string },
): OrderRecord {
  const charge = found(byId(books.orders, paymentId));
  if (charge.purpose === 'refund' || charge.state !== 'approved') {
    throw new Refusal('invalid_request', { message: 'Only a succeeded charge can be refunded' });
  }
  const refundKrw = refundableOf(books, paymentId);
  const asked = amountKrw ?? refundKrw;
  const order =
    asked > 0 &&
    asked <= refundKrw &&
    oweRefund(books, paymentId, [{ kind: 'operator_refund', name: reason, amountKrw: asked }]);
  if (!order) throw new Refusal('refund_too_large', { refundKrw });
  return order;
}
