import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { id as idSchema } from '@gym-finder/core/contract/common';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { byId } from '@gym-finder/core/rules/billing/books';
import { actOnce } from '@gym-finder/core/rules/billing/keyedRequest';
import { refundByOperator as refundRule } from '@gym-finder/core/rules/billing/owedRefunds';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/views';
import { payments } from '../db/schema/billing';
import type { Services } from '../services';
import { applyRule } from './engine/applyRule';

export interface OperatorRefund {
  profileId: string;
  orderId: string;
  amountKrw: number;
  /** `owed` is recorded, and billing runs keep trying until the gateway confirms it. */
  state: 'refunded' | 'owed';
}

/** Repeating a call with the same `key` reports the first one's refund instead of making another. */
export async function refundByOperator(
  services: Services,
  paymentId: string,
  { key = randomUUID(), ...request }: { amountKrw?: number; reason: string; key?: string },
): Promise<OperatorRefund> {
  const orderId = idSchema.safeParse(paymentId).data;
  const [charge] = orderId
    ? await services.db.select().from(payments).where(eq(payments.id, orderId))
    : [];
  if (!charge) throw new Refusal('not_found', { message: `No payment has the id ${paymentId}` });

  const { profileId } = charge;
  // Members' keys are ASCII, so this prefix keeps the operator's apart.
  const requestKey = { key: `§${key}`, fingerprint: `${charge.id}:${request.amountKrw}` };
  const { books } = await applyRule(services, { profileId, orderId, key: requestKey.key }, (open) =>
    actOnce(open, requestKey, () => ({
      ...refundRule(open, charge.id, request),
      membershipId: charge.membershipId ?? charge.id,
    })),
  );

  const order = byId(
    books.orders,
    books.requests.find((each) => each.key === requestKey.key)?.orderId,
  );
  if (!order) throw new Error('The refund was not recorded');
  const state = order.state === 'approved' ? 'refunded' : 'owed';
  return { profileId, orderId: gatewayOrderId(order.id), amountKrw: order.amountKrw, state };
}
