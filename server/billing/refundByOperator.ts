import { and, eq } from 'drizzle-orm';
import { Refusal } from '@gym-finder/core/contract/refusals';
import {
  operatorRefundOf,
  type OperatorRefundRequest,
  refundByOperator as refundRule,
} from '@gym-finder/core/rules/billing/operatorRefunds';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/orderIds';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { strayOrders } from '../db/schema/safeguards';
import type { Services } from '../services';
import { applyRule } from './engine/applyRule';
import { findPayment, paymentIdOf } from './findPayment';

export interface OperatorRefund {
  /** Null for a stray charge, which is no member's. */
  profileId: string | null;
  orderId: string;
  amountKrw: number;
  /** `owed` is recorded, and billing runs keep trying until the gateway confirms it. */
  state: 'refunded' | 'owed';
}

/** A charge that `reconcile` could not rebuild is returned at the gateway, and only recorded here. */
async function recordStrayRefund(
  { db, clock }: Services,
  typed: string,
  { amountKrw, reason, outside }: OperatorRefundRequest,
): Promise<OperatorRefund> {
  const day = seoulDay(await clock.now());
  return db.transaction(async (tx) => {
    const isCharge = and(
      eq(strayOrders.orderId, gatewayOrderId(paymentIdOf(typed) ?? '')),
      eq(strayOrders.kind, 'charge'),
      eq(strayOrders.result, 'approved'),
    );
    const [charge] = await tx.select().from(strayOrders).where(isCharge).for('update');
    if (!charge) throw new Refusal('not_found', { message: `No payment has the id ${typed}` });
    const orderId = outside?.orderId;
    if (orderId === undefined) {
      const message =
        "This charge is no member's. Refund it in the gateway's console, and record that with --outside --order";
      throw new Refusal('invalid_request', { message });
    }
    const made = await tx
      .select()
      .from(strayOrders)
      .where(eq(strayOrders.refundOf, charge.orderId));
    const refundKrw = charge.amountKrw - sumOf(made);
    const repeat = made.find((each) => each.orderId === orderId);
    const refund = { orderId, amountKrw: repeat?.amountKrw ?? amountKrw ?? refundKrw };
    if (!repeat) {
      if (refundKrw === 0 || refund.amountKrw > refundKrw)
        throw new Refusal('refund_too_large', { refundKrw });
      await tx.insert(strayOrders).values({
        ...refund,
        kind: 'refund',
        result: 'approved',
        day,
        refundOf: charge.orderId,
        reason,
      });
    }
    return { ...refund, profileId: null, state: 'refunded' };
  });
}

/** The same request again reports the first one's refund instead of making another. */
export async function refundByOperator(
  services: Services,
  paymentId: string,
  request: OperatorRefundRequest,
): Promise<OperatorRefund> {
  const charge = await findPayment(services.db, paymentId);
  if (!charge) return recordStrayRefund(services, paymentId, request);

  const { id, profileId } = charge;
  const { books } = await applyRule(services, { profileId, orderId: id }, (open) =>
    refundRule(open, id, request),
  );
  const order = operatorRefundOf(books, id, request);
  const state = isOpen(order) ? 'owed' : 'refunded';
  return { profileId, orderId: gatewayOrderId(order.id), amountKrw: order.amountKrw, state };
}
