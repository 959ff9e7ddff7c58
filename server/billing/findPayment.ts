import { eq } from 'drizzle-orm';
import { idOfGatewayOrder } from '@gym-finder/core/rules/billing/orderIds';
import type { Database } from '../db/open';
import { payments } from '../db/schema/billing';

/** A payment's id, from that or from the order number on its receipt, however it was typed. */
export function paymentIdOf(typed: string): string | null {
  return idOfGatewayOrder(typed.replace(/[\s-]/g, '').toLowerCase());
}

export async function findPayment(
  db: Database,
  typed: string,
): Promise<typeof payments.$inferSelect | undefined> {
  const id = paymentIdOf(typed);
  return id ? (await db.select().from(payments).where(eq(payments.id, id)))[0] : undefined;
}
