import { and, count, eq, gt, gte, lte, max, sql } from 'drizzle-orm';
import { NIL as FIRST_ID } from 'uuid';
import { DAY_MS } from '@gym-finder/core/rules/calendar';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/views';
import type { Database } from '../../db/open';
import { IS_OPEN, orders, payments } from '../../db/schema/billing';
import type { GatewayOrder } from '../../ports';
import type { Services } from '../../services';
import { type Finding, finding } from './finding';

/** Payment records are kept for five years. */
const AUDITED_DAYS = 5 * 365;
const PAGE = 5_000;

export interface AuditOptions {
  /** Told how many of the gateway's orders have been checked so far. */
  onProgress?: (checked: number) => void;
}

const { id, seq, profileId, amountKrw, status } = payments;
const PAYMENT = { id, seq, profileId, amountKrw, status };
type Ours = Pick<typeof payments.$inferSelect, keyof typeof PAYMENT>;

function byOrderId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [gatewayOrderId(row.id), row]));
}

function idList(theirs: GatewayOrder[]): ReturnType<typeof sql> {
  const ids = theirs.map(({ orderId }) => orderId).filter((text) => /^[\da-f]{32}$/.test(text));
  return sql`any(${sql.param(ids)}::uuid[])`;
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

/** An order may rightly have no payment yet, or, as a refused refund, never have one. */
async function* unrecorded(db: Database, unmatched: GatewayOrder[]): AsyncGenerator<Finding> {
  if (unmatched.length === 0) return;
  const known = byOrderId(
    await db
      .select({
        id: orders.id,
        profileId: orders.profileId,
        state: orders.state,
        inHand: sql<boolean>`${IS_OPEN} or exists (select from payments paid where paid.id = orders.id)`,
      })
      .from(orders)
      .where(sql`${orders.id} = ${idList(unmatched)}`),
  );
  for (const theirs of unmatched) {
    const order = known.get(theirs.orderId);
    const refused =
      theirs.kind === 'refund' && theirs.result === 'declined' && order?.state === 'declined';
    if (order?.inHand || refused) continue;
    const about = { ...theirs, profileId: order?.profileId ?? null };
    yield finding('missing_payment', about, `${theirs.result} ${theirs.kind} with no payment here`);
  }
}

async function* chargedTwice(db: Database): AsyncGenerator<Finding> {
  const start = sql<string>`${payments.period} ->> 'start'`;
  const cycles = await db
    .select({ profileId, membershipId: payments.membershipId, start, amountKrw: max(amountKrw) })
    .from(payments)
    .where(and(eq(status, 'succeeded'), sql`${start} is not null`))
    .groupBy(profileId, payments.membershipId, start)
    .having(gt(count(), 1));
  for (const cycle of cycles) {
    const about = { ...cycle, orderId: null, amountKrw: cycle.amountKrw ?? 0 };
    const detail = `membership ${cycle.membershipId} has paid more than once from ${cycle.start}`;
    yield finding('doubled', about, detail);
  }
}

export async function* differences(
  { db, clock, gateway }: Services,
  { onProgress }: AuditOptions,
): AsyncGenerator<Finding> {
  const now = (await clock.now()).getTime();
  const from = new Date(now - AUDITED_DAYS * DAY_MS);
  const [newest] = await db.select({ seq: max(seq) }).from(payments);
  const lastSeq = newest?.seq ?? 0;
  // A byte per payment is all that is kept, whatever the size of the books.
  const seen = new Uint8Array(lastSeq + 1);

  let checked = 0;
  for await (const page of gateway.listOrders(from, new Date(now + DAY_MS))) {
    const ours = byOrderId(
      await db
        .select(PAYMENT)
        .from(payments)
        .where(sql`${id} = ${idList(page)}`),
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

  // An expired card is declined here, without a call to the gateway.
  const sent = and(
    lte(seq, lastSeq),
    gte(payments.paidAt, from.toISOString()),
    sql`${payments.declineReason} is distinct from 'card_expired'`,
  );
  for (let lastId: string | undefined = FIRST_ID; lastId;) {
    const page: Ours[] = await db
      .select(PAYMENT)
      .from(payments)
      .where(and(sent, gt(id, lastId)))
      .orderBy(id)
      .limit(PAGE);
    for (const payment of page.filter((each) => !seen[each.seq])) {
      const orderId = gatewayOrderId(payment.id);
      // The list may lag, or end just short of this order.
      const { result } = await gateway.lookUp(orderId);
      if (result === (payment.status === 'failed' ? 'declined' : 'done')) continue;
      yield finding(
        'missing_at_gateway',
        { ...payment, orderId },
        `${payment.status} here, ${result} there`,
      );
    }
    lastId = page.at(-1)?.id;
  }
  yield* chargedTwice(db);
}
