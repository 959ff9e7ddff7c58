import { sql, type SQL } from 'drizzle-orm';
import type { CallOutcome } from '@gym-finder/core/rules/billing/gatewayCalls';
import { gatewayOrderId, idOfGatewayOrder } from '@gym-finder/core/rules/billing/orderIds';
import type { OrderRecord } from '@gym-finder/core/rules/billing/records';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import type { Database } from '../../db/open';
import { orders } from '../../db/schema/billing';
import { strayOrders } from '../../db/schema/safeguards';
import { isTrialOrderId } from '../../gateway/trialOrderIds';
import type { GatewayOrder } from '../../ports';
import type { Services } from '../../services';
import { withTimeout } from '../../utils/withTimeout';
import { answerOf, CALL_LIMIT_MS } from './callGateway';

/** An order at the gateway for which we have no payment, and our order of that id, if any. */
export interface Unrecorded {
  theirs: GatewayOrder;
  ours?: Pick<OrderRecord, 'id' | 'state'> & { profileId: string };
}

/** The gateway's list, with a limit on the wait for each page. */
export async function* gatewayPages(
  { gateway }: Services,
  from: Date,
  to: Date,
): AsyncGenerator<GatewayOrder[]> {
  const pages = gateway.listOrders(from, to)[Symbol.asyncIterator]();
  for (;;) {
    const next = await withTimeout(CALL_LIMIT_MS, pages.next());
    if (!next) throw new Error('The gateway did not answer when asked for its orders');
    if (next.done) return;
    yield next.value;
  }
}

export function anyIdOf(page: GatewayOrder[]): SQL {
  return sql`any(${sql.param(page.flatMap(({ orderId }) => idOfGatewayOrder(orderId) ?? []))}::uuid[])`;
}

/** Leaves out strays that are on record, declines of orders that we have closed, and `check-gateway`'s trials. */
export async function unrecordedIn(db: Database, page: GatewayOrder[]): Promise<Unrecorded[]> {
  if (page.length === 0) return [];
  const { id, profileId, state } = orders;
  const isPaid = sql<boolean>`exists (select from payments paid where paid.id = orders.id)`;
  const rows = await db
    .select({ id, profileId, state, isPaid })
    .from(orders)
    .where(sql`${id} = ${anyIdOf(page)}`);
  const known = new Map(rows.map((row) => [gatewayOrderId(row.id), row]));
  const unpaid = page
    .map((theirs) => ({ theirs, ours: known.get(theirs.orderId) }))
    .filter(({ theirs, ours }) => !ours?.isPaid && !isTrialOrderId(theirs.orderId))
    .filter(({ theirs, ours }) => !ours || isOpen(ours) || theirs.result === 'approved');
  if (unpaid.length === 0) return [];

  const orderIds = sql.param(unpaid.map(({ theirs }) => theirs.orderId));
  const strays = await db
    .select()
    .from(strayOrders)
    .where(sql`${strayOrders.orderId} = any(${orderIds}::text[])`);
  const onRecord = new Set(strays.map(({ orderId }) => orderId));
  return unpaid.filter(({ theirs }) => !onRecord.has(theirs.orderId));
}

/** The gateway's reference for an order that it lists as approved. */
export async function referenceOf(
  { gateway, log }: Services,
  send: (call: () => Promise<CallOutcome>) => Promise<CallOutcome>,
  { orderId, amountKrw }: GatewayOrder,
  chargeReference?: string,
): Promise<string> {
  const refund = chargeReference === undefined ? undefined : { chargeReference, amountKrw };
  const outcome = await send(() =>
    answerOf(log, () => gateway.lookUp(orderId, refund), { orderId }),
  );
  if (outcome.result === 'approved') return outcome.reference;
  throw new Error(
    `The gateway lists the order ${orderId} as approved, but its look-up gave: ${outcome.result}`,
  );
}
