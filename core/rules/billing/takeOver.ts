/** After a restore: what the gateway did for a member while our records were lost. */
import type { Day } from '../../contract/common';
import type { LineItem } from '../../contract/payments';
import { Refusal } from '../../contract/refusals';
import { billingOpensAt } from './billingHours';
import { type Books, byId, found, orderIn, updateMembership, updateOrder } from './books';
import { readCycleOrderId, refundNumberOf } from './orderIds';
import { alreadyRefunded, closeRefund, isRefund, owedRefunds, oweRefund } from './owedRefunds';
import { sumOf } from './price';
import type { MembershipRecord, OrderRecord } from './records';
import { clearWayFor, dueDateOf, orderCycle } from './renewal';
import { settleApproved, settleDeclinedCharge, settleLateCharge } from './settlement';
import { isOpen, nextChargeDay } from './statuses';

export interface LostOrder {
  id: string;
  amountKrw: number;
  /** The day on which the gateway had it. */
  day: Day;
  /** Null if it was declined. */
  reference: string | null;
}

/** `amount_differs`: the plan was probably changed. `refunded`: the charge had nothing left to buy. */
export type TakenOver = 'recorded' | 'amount_differs' | 'refunded';

const recovered = (amountKrw: number): LineItem[] => [
  { kind: 'recovered', name: "From the gateway's records", amountKrw },
];

/** The member had that day's e-mails on that day, so those are not queued again. */
function onTheDay<Result>(books: Books, day: Day, rule: () => Result): Result {
  const { now, today, notices } = books;
  const then = billingOpensAt(day, books.billingHours);
  Object.assign(books, { now: then < now ? then : now, today: day, notices: [] });
  try {
    return rule();
  } finally {
    Object.assign(books, { now, today, notices });
  }
}

function orderAgain(books: Books, membership: MembershipRecord, lost: LostOrder): OrderRecord {
  const { id, cardId, attempts, anchor, cycle } = membership;
  const { dueDate, attempt } = readCycleOrderId(lost.id);
  const isPaid = dueDate < dueDateOf(membership);
  if (!isPaid) clearWayFor(books, id);
  const isAutomatic = !isPaid && (nextChargeDay(membership) ?? lost.day) <= lost.day;
  const schedule =
    dueDate === dueDateOf(membership) ? { anchor, cycle } : { anchor: dueDate, cycle: 0 };
  const purpose = isAutomatic ? 'renewal' : 'pay_now';
  const order = orderCycle(
    books,
    { ...membership, ...schedule, attempts: attempt },
    purpose,
    cardId,
  );
  updateMembership(
    books,
    id,
    isPaid ? { attempts } : { ...schedule, attempts: Math.max(attempts, attempt + 1) },
  );
  return order;
}

export function takeOverCharge(
  books: Books,
  membershipId: string | null,
  lost: LostOrder,
): TakenOver {
  const { id, amountKrw, reference } = lost;
  return onTheDay(books, lost.day, () => {
    const membership = byId(books.memberships, membershipId);
    const order = byId(books.orders, id) ?? orderAgain(books, found(membership), lost);
    const differs = order.amountKrw !== amountKrw;
    updateOrder(books, id, {
      sentAt: books.now,
      ...(differs && { amountKrw, items: recovered(amountKrw) }),
    });

    const isPaid = order.purpose !== 'purchase' && order.dueDate < dueDateOf(found(membership));
    if (reference === null) settleDeclinedCharge(books, id, 'declined');
    else if (isPaid || !isOpen(order)) settleLateCharge(books, id, reference);
    else settleApproved(books, id, reference);
    if (orderIn(books, id).refundedKrw > 0) return 'refunded';
    return differs ? 'amount_differs' : 'recorded';
  });
}

/** It settles what is owed, such as the refund of a cancel that the operator has repeated. */
export function takeOverRefund(books: Books, chargeId: string, lost: LostOrder): TakenOver {
  const { id, amountKrw, reference } = lost;
  const number = found(refundNumberOf(id, chargeId) ?? undefined);
  const owed = owedRefunds(books, chargeId);
  const owedKrw = sumOf(owed);
  const owedItems = owed.flatMap(({ items }) => items);
  const nextNumber = Math.max(orderIn(books, chargeId).refundOrders, number + 1);
  for (const refund of owed) closeRefund(books, refund, 'lapsed');

  // An order that has since been made under the same id gives way to the gateway's.
  books.orders = books.orders.filter((order) => order.id !== id);
  updateOrder(books, chargeId, { refundOrders: number });
  onTheDay(books, lost.day, () => {
    const order = oweRefund(
      books,
      chargeId,
      owedKrw === amountKrw ? owedItems : recovered(amountKrw),
    );
    if (!order || !isRefund(order)) throw new Refusal('refund_too_large');
    if (reference === null) closeRefund(books, order, 'declined');
    else settleApproved(books, id, reference);
  });
  updateOrder(books, chargeId, { refundOrders: nextNumber });

  const paidKrw = reference === null ? 0 : amountKrw;
  if (owedKrw > paidKrw) {
    oweRefund(
      books,
      chargeId,
      paidKrw > 0 ? [...owedItems, alreadyRefunded(paidKrw)] : owedItems,
      owed[0],
    );
  }
  return 'recorded';
}
