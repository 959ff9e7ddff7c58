import { orderIn, updateOrder } from '@gym-finder/core/rules/billing/books';
import { isOfOurMaking } from '@gym-finder/core/rules/billing/orderIds';
import { settleLateCharge } from '@gym-finder/core/rules/billing/settlement';
import { DAY_MS, MINUTE_MS } from '@gym-finder/core/rules/calendar';
import { gatewayCheck } from '../../db/schema/safeguards';
import type { Services } from '../../services';
import { applyRule } from '../engine/applyRule';
import { gatewayPages, referenceOf, type Unrecorded, unrecordedIn } from '../engine/gatewayRecords';
import { holdForMissingOrder } from '../engine/hold';
import { dueAccounts } from './claimDue';
import type { GatewayPace } from './gatewayPace';

const HOUR_MS = 60 * MINUTE_MS;
const LOOK_BACK_MS = 2 * DAY_MS;

export type Comparison = 'may_bill' | 'nothing_due' | 'unanswered' | 'held';

/** The processes that have seen for themselves that the gateway has nothing of ours that we lack. */
const vouchedFor = new WeakSet<Services>();

/** The last instant up to which our records are known to be whole, less a margin for late lists. */
export async function comparedUpTo(
  { db }: Services,
  now: Date,
): Promise<{ checkedAt: number; wholeUntil: Date }> {
  const [row] = await db.select().from(gatewayCheck);
  if (!row) throw new Error('The table gateway_check has lost its row');
  const checkedAt = Date.parse(row.checkedAt);
  return { checkedAt, wholeUntil: new Date(Math.min(checkedAt, now.getTime()) - LOOK_BACK_MS) };
}

async function listUnrecorded(services: Services, from: Date, to: Date): Promise<Unrecorded[]> {
  const unrecorded: Unrecorded[] = [];
  for await (const page of gatewayPages(services, from, to))
    unrecorded.push(...(await unrecordedIn(services.db, page)));
  return unrecorded;
}

/** The gateway has an order that we took for unsent, or have closed. */
async function takeIn(
  services: Services,
  pace: GatewayPace,
  { theirs, ours }: Unrecorded,
): Promise<void> {
  if (!ours || ours.state === 'unknown' || (ours.state !== 'waiting' && theirs.kind === 'refund'))
    return;
  const reference = ours.state === 'waiting' ? null : await referenceOf(services, pace, theirs);
  await applyRule(services, { profileId: ours.profileId, orderId: ours.id }, (books) => {
    const { id, state } = orderIn(books, ours.id);
    if (state === 'waiting') updateOrder(books, id, { state: 'unknown' });
    else if (reference !== null && (state === 'lapsed' || state === 'not_attempted'))
      settleLateCharge(books, id, reference);
  });
}

/**
 * Holds the gateway's recent orders against ours, every hour and before a process first charges
 * anyone. A charge that came late is recorded and refunded, and one that we lack holds billing.
 */
export async function compareWithGateway(
  services: Services,
  pace: GatewayPace,
): Promise<Comparison> {
  const { db, log, canBeHeld } = services;
  const now = await services.clock.now();
  const { checkedAt, wholeUntil } = await comparedUpTo(services, now);
  const isHourly = Math.abs(now.getTime() - checkedAt) >= HOUR_MS;
  const isVouched = !canBeHeld || vouchedFor.has(services);
  if (!isHourly && isVouched) return 'may_bill';
  if (!isHourly && (await dueAccounts(services, undefined, 1)).length === 0) return 'nothing_due';

  // What a database lacks happened after its last check, so a timer's `bill` need not list two days.
  const from = isHourly ? wholeUntil : new Date(checkedAt - HOUR_MS);
  const to = new Date(now.getTime() + HOUR_MS);
  const unrecorded = await listUnrecorded(services, from, to).catch((err: unknown) =>
    log.warn({ err }, "could not list the gateway's orders"),
  );
  if (!unrecorded) return isVouched ? 'may_bill' : 'unanswered';

  const missing =
    canBeHeld && unrecorded.find(({ theirs, ours }) => !ours && isOfOurMaking(theirs.orderId));
  if (missing) {
    await holdForMissingOrder(services, missing.theirs.orderId);
    return 'held';
  }
  const results = await Promise.allSettled(unrecorded.map((each) => takeIn(services, pace, each)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) log.error({ err: failure.reason }, 'could not record a late order');
  // What could not be recorded must stay within the next run's look back.
  else if (isHourly) await db.update(gatewayCheck).set({ checkedAt: now.toISOString() });
  vouchedFor.add(services);
  return 'may_bill';
}
