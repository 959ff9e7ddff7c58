import { and, desc, eq } from 'drizzle-orm';
import type { List, PageQuery } from '@gym-finder/core/contract/common';
import type { Payment } from '@gym-finder/core/contract/payments';
import { found } from '@gym-finder/core/rules/billing/books';
import { paymentView } from '@gym-finder/core/rules/billing/views';
import { beforeCursor, toPage } from '../db/page';
import { payments } from '../db/schema/billing';
import type { Services } from '../services';

function toPayment({ seq, profileId, ...payment }: typeof payments.$inferSelect): Payment {
  return paymentView(profileId, payment);
}

export async function listPayments(
  { db }: Services,
  profileId: string,
  query: PageQuery,
): Promise<List<Payment>> {
  const rows = await db
    .select()
    .from(payments)
    .where(and(eq(payments.profileId, profileId), beforeCursor(payments.seq, query)))
    .orderBy(desc(payments.seq))
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query);
  return { items: items.map(toPayment), nextCursor };
}

export async function getPayment(
  { db }: Services,
  profileId: string,
  id: string,
): Promise<Payment> {
  const [row] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.profileId, profileId), eq(payments.id, id)));
  return toPayment(found(row));
}
