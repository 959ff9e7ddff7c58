import { eq } from 'drizzle-orm';
import type { Day } from '@gym-finder/core/contract/common';
import { Refusal } from '@gym-finder/core/contract/refusals';
import {
  operatorRefundOf,
  type OperatorRefundRequest,
  refundByOperator as refundRule,
} from '@gym-finder/core/rules/billing/operatorRefunds';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/orderIds';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import { DAY_MS, plusDays, seoulDay, startOfSeoulDay } from '@gym-finder/core/rules/calendar';
import { WORDING } from '@gym-finder/core/wording/wording';
import { strayOrders } from '../db/schema/safeguards';
import type { Services } from '../services';
import { applyRule } from './engine/applyRule';
import { gatewayPages } from './engine/gatewayRecords';
import { findPayment, paymentIdOf } from './findPayment';

export interface OperatorRefund {
  /** Null for a stray charge, which is no member's. */
  profileId: string | null;
  orderId: string;
  amountKrw: number;
  /** `owed` is recorded, and billing runs keep trying until the gateway confirms it. */
  state: 'refunded' | 'owed';
}

/** Checks that the gateway has the refund that the operator names, and takes its amount from there. */
async function asAtGateway(
  services: Services,
  request: OperatorRefundRequest,
  chargedOn: Day,
): Promise<OperatorRefundRequest> {
  const orderId = request.outside?.orderId;
  if (orderId === undefined) return request;
  const refuse = (fault: string): Refusal =>
    new Refusal('invalid_request', { message: `The order ${orderId} ${fault}` });
  if (await findPayment(services.db, orderId)) throw refuse('is a payment of our own');

  const to = new Date((await services.clock.now()).getTime() + DAY_MS);
  for await (const page of gatewayPages(services, startOfSeoulDay(plusDays(chargedOn, -1)), to)) {
    const theirs = page.find((order) => order.orderId === orderId);
    if (!theirs) continue;
    const { kind, result, amountKrw } = theirs;
    if (kind !== 'refund' || result !== 'approved')
      throw refuse('is not a refund that went through');
    if ((request.amountKrw ?? amountKrw) !== amountKrw)
      throw refuse(`is for ${WORDING.en.won(amountKrw)}`);
    return { ...request, amountKrw };
  }
  throw refuse(
    'is not in the gateway\'s list. "gym-finder audit" shows the ids of refunds that we lack',
  );
}

/** A charge that `reconcile` could not rebuild is returned at the gateway, and only recorded here. */
async function recordStrayRefund(
  services: Services,
  typed: string,
  asked: OperatorRefundRequest,
): Promise<OperatorRefund> {
  const { db, clock } = services;
  const chargeId = paymentIdOf(typed) ?? '';
  const [charge] = await db
    .select()
    .from(strayOrders)
    .where(eq(strayOrders.orderId, gatewayOrderId(chargeId)));
  if (charge?.kind !== 'charge' || charge.result !== 'approved') {
    throw new Refusal('not_found', { message: `No payment has the id ${typed}` });
  }
  const { amountKrw, reason, outside } = await asAtGateway(services, asked, charge.day);
  if (outside?.orderId === undefined || amountKrw === undefined) {
    const message =
      "This charge is no member's. Refund it in the gateway's console, and record that with --outside --order";
    throw new Refusal('invalid_request', { message });
  }
  // The gateway has made this refund, so it is within the charge.
  const refund = { orderId: outside.orderId, amountKrw };
  const day = seoulDay(await clock.now());
  await db
    .insert(strayOrders)
    .values({
      ...refund,
      kind: 'refund',
      result: 'approved',
      day,
      refundOf: charge.orderId,
      reason,
    })
    .onConflictDoNothing();
  return { ...refund, profileId: null, state: 'refunded' };
}

/** The same request again reports the first one's refund instead of making another. */
export async function refundByOperator(
  services: Services,
  paymentId: string,
  asked: OperatorRefundRequest,
): Promise<OperatorRefund> {
  const charge = await findPayment(services.db, paymentId);
  if (!charge) return recordStrayRefund(services, paymentId, asked);

  const { id, profileId, paidAt } = charge;
  const request = await asAtGateway(services, asked, seoulDay(paidAt));
  const { books } = await applyRule(services, { profileId, orderId: id }, (open) =>
    refundRule(open, id, request),
  );
  const order = operatorRefundOf(books, id, request);
  const state = isOpen(order) ? 'owed' : 'refunded';
  return { profileId, orderId: gatewayOrderId(order.id), amountKrw: order.amountKrw, state };
}
