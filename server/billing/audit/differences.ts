import { and, count, eq, gt, gte, lte, max, sql } from 'drizzle-orm';
import { NIL as FIRST_ID } from 'uuid';
import type { Day } from '@gym-finder/core/contract/common';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/orderIds';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import { DAY_MS, startOfSeoulDay } from '@gym-finder/core/rules/calendar';
import type { Database } from '../../db/open';
import { orders, payments } from '../../db/schema/billing';
import type { GatewayOrder } from '../../ports';
import type { Services } from '../../services';
import { anyIdOf, gatewayPages, lookUp, unrecordedIn } from '../engine/gatewayRecords';
import { findPayment } from '../findPayment';
import type { GatewayPace } from '../run/gatewayPace';
import { paceFor } from '../run/jobPool';
import { type Finding, finding } from './finding';

/** Payment records are kept for five years. */
const AUDITED_DAYS = 5 * 365;
const PAGE = 5_000;

export interface AuditOptions {
  /** The first day whose orders and payments are compared. */
  since?: Day;
  /** Told how many of the gateway's orders have been checked so far. */
  onProgress?: (checked: number) => void;
}

const { id, seq, profileId, amountKrw, status } = payments;
const PAYMENT = { id, seq, profileId, amountKrw, status };
type Ours = Pick<typeof payments.$inferSelect, keyof typeof PAYMENT>;

function byOrderId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [gatewayOrderId(row.id), row]));
}

function compare(theirs: GatewayOrder, ours: Ours): Finding | null {
  const about = { ...theirs, profileId: ours.profileId };
  const approvedAs = theirs.kind === 'charge' ? 'succeeded' : 'refunded';
  if (ours.status !== (theirs.result === 'approved' ? approvedAs : 'failed')) {
    return finding(
      'wrong_result',
      about,
      `${theirs.result} ${theirs.kind} there, ${ours.status} here`,
    );
  }
  if (ours.amountKrw === theirs.amountKrw) return null;
  return finding('wrong_amount', about, `${theirs.amountKrw} there, ${ours.amountKrw} here`);
}

/** An open order rightly has no payment yet, and an outside refund is under an id of the gateway's. */
async function* unrecorded(db: Database, unmatched: GatewayOrder[]): AsyncGenerator<Finding> {
  for (const { theirs, ours } of await unrecordedIn(db, unmatched)) {
    if (ours && isOpen(ours)) continue;
    const isRefund = theirs.kind === 'refund';
    if (isRefund && theirs.result === 'declined') continue;
    const [outside] = isRefund
      ? await db
          .select()
          .from(orders)
          .where(and(sql`purpose = 'refund'`, eq(orders.gatewayRef, theirs.orderId)))
      : [];
    const about = { ...theirs, profileId: (ours ?? outside)?.profileId ?? null };
    if (!outside) {
      const remedy = isRefund ? '; record it with "refund --outside --order"' : '';
      yield finding(
        'missing_payment',
        about,
        `${theirs.result} ${theirs.kind} with no payment here${remedy}`,
      );
    } else if (outside.amountKrw !== theirs.amountKrw) {
      yield finding('wrong_amount', about, `${theirs.amountKrw} there, ${outside.amountKrw} here`);
    }
  }
}

/** The list may lag, or end just short of an order. A gateway need keep no record of a decline. */
async function missingThere(
  services: Services,
  pace: GatewayPace,
  payment: Ours & { refundOf: string | null },
): Promise<Finding | null> {
  const { status, refundOf } = payment;
  const orderId = gatewayOrderId(payment.id);
  const charge = refundOf ? await findPayment(services.db, refundOf) : undefined;
  const { result } = await lookUp(services, pace, { ...payment, orderId }, charge?.gatewayRef);
  const agreeing = status === 'failed' ? ['declined', 'not_found'] : ['approved'];
  if (agreeing.includes(result)) return null;
  return finding('missing_at_gateway', { ...payment, orderId }, `${status} here, ${result} there`);
}

async function* chargedTwice(db: Database, from: Date): AsyncGenerator<Finding> {
  const start = sql<string>`${payments.period} ->> 'start'`;
  const cycles = await db
    .select({ profileId, membershipId: payments.membershipId, start, amountKrw: max(amountKrw) })
    .from(payments)
    .where(and(eq(status, 'succeeded'), sql`${start} is not null`))
    .groupBy(profileId, payments.membershipId, start)
    .having(and(gt(count(), 1), sql`max(${payments.paidAt}) >= ${from.toISOString()}`));
  for (const cycle of cycles) {
    const about = { ...cycle, orderId: null, amountKrw: cycle.amountKrw ?? 0 };
    const detail = `membership ${cycle.membershipId} has paid more than once from ${cycle.start}`;
    yield finding('doubled', about, detail);
  }
}

export async function* differences(
  services: Services,
  { since, onProgress }: AuditOptions,
): AsyncGenerator<Finding> {
  const { db, clock } = services;
  const now = (await clock.now()).getTime();
  const from = since ? startOfSeoulDay(since) : new Date(now - AUDITED_DAYS * DAY_MS);
  const [newest] = await db.select({ seq: max(seq) }).from(payments);
  const lastSeq = newest?.seq ?? 0;
  // A byte per payment is all that is kept, whatever the size of the books.
  const seen = new Uint8Array(lastSeq + 1);

  let checked = 0;
  for await (const page of gatewayPages(services, from, new Date(now + DAY_MS))) {
    const ours = byOrderId(
      await db
        .select(PAYMENT)
        .from(payments)
        .where(sql`${id} = ${anyIdOf(page)}`),
    );
    for (const theirs of page) {
      const payment = ours.get(theirs.orderId);
      if (!payment) continue;
      const difference = seen[payment.seq]
        ? finding(
            'doubled',
            { ...theirs, profileId: payment.profileId },
            'the gateway has it twice',
          )
        : compare(theirs, payment);
      if (difference) yield difference;
      seen[payment.seq] = 1;
    }
    yield* unrecorded(
      db,
      page.filter(({ orderId }) => !ours.has(orderId)),
    );
    onProgress?.((checked += page.length));
  }

  // An expired or unusable card is declined here, and an outside refund was never ours to send.
  const sent = and(
    lte(seq, lastSeq),
    gte(payments.paidAt, from.toISOString()),
    sql`coalesce(${payments.declineReason}, '') not in ('card_expired', 'card_unusable')`,
    sql`${payments.items} -> 0 ->> 'kind' is distinct from 'outside_refund'`,
  );
  const pace = paceFor(services, {});
  for (let lastId: string | undefined = FIRST_ID; lastId;) {
    const page: (Ours & { refundOf: string | null })[] = await db
      .select({ ...PAYMENT, refundOf: payments.refundOf })
      .from(payments)
      .where(and(sent, gt(id, lastId)))
      .orderBy(id)
      .limit(PAGE);
    for (const payment of page.filter((each) => !seen[each.seq])) {
      const missing = await missingThere(services, pace, payment);
      if (missing) yield missing;
    }
    lastId = page.at(-1)?.id;
  }
  yield* chargedTwice(db, from);
}
