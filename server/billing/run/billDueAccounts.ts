import { setTimeout as sleep } from 'node:timers/promises';
import { and } from 'drizzle-orm';
import { AT_ONCE } from '@gym-finder/core/rules/billing/dueWork';
import type { Database } from '../../db/open';
import type { Services } from '../../services';
import {
  after,
  among,
  type DueAccount,
  dueAccounts,
  IS_WORTH_WAITING_FOR,
  leasedUpTo,
  notTriedFromNowOn,
  WAS_SKIPPED,
} from './claimDue';
import { compareWithGateway } from './compareWithGateway';
import { type BillingCounts, JobPool, paceFor, type RunOptions } from './jobPool';
import { wakeMembersOfClosedCenters } from './wakeForClosures';

const POLL_MS = 200;
const LOOK_BACK_EVERY_MS = 5_000;

async function walkDueAccounts(db: Database, pool: JobPool): Promise<void> {
  const isUntried = await notTriedFromNowOn(db);
  let last: DueAccount | undefined;
  let lookedBackAt = performance.now();
  do {
    // What a dead process left must not wait for the end of a long run.
    if (last && performance.now() - lookedBackAt > LOOK_BACK_EVERY_MS) {
      while ((await pool.take(leasedUpTo(last))).length > 0);
      lookedBackAt = performance.now();
    }
    // With the gateway down, reminders still go out; only accounts that wait for it are skipped.
    if (!pool.mayCall() && last?.dueOn === AT_ONCE) last = { ...last, triedAt: 'infinity' };
    last = (await pool.take(and(isUntried, after(last)))).at(-1);
  } while (last);
}

/** Comes back to accounts that were busy, and waits out their leases in case the holder is dead. */
async function workOnSkipped(services: Services, pool: JobPool): Promise<void> {
  if (!pool.mayCall()) return;
  const skipped = await dueAccounts(services, WAS_SKIPPED);
  let awaited = skipped.filter((profileId) => !pool.failedAccounts.has(profileId));
  while (awaited.length > 0 && pool.mayCall()) {
    const leased = await dueAccounts(services, and(among(awaited), IS_WORTH_WAITING_FOR));
    const taken = new Set((await pool.take(among(awaited))).map(({ profileId }) => profileId));
    awaited = taken.size > 0 ? awaited.filter((profileId) => !taken.has(profileId)) : leased;
    if (taken.size === 0 && leased.length > 0) await sleep(POLL_MS);
  }
}

/** Works on each due account once: renewals, retries, reminders, unknown outcomes and owed refunds. */
export async function billDueAccounts(
  services: Services,
  options: RunOptions,
): Promise<BillingCounts> {
  const pace = paceFor(services, options);
  const pool = new JobPool(services, pace, options);
  await wakeMembersOfClosedCenters(services.db);
  const comparison = await compareWithGateway(services, pace);
  if (comparison === 'held' || comparison === 'nothing_due') return pool.counts;
  // Without the gateway's list this process may not charge, but it can still remind.
  pace.isDown ||= comparison === 'unanswered';
  await walkDueAccounts(services.db, pool).finally(() => pool.drain());
  await workOnSkipped(services, pool).finally(() => pool.drain());
  if (pace.isDown) services.log.error('nothing gets through to the gateway, so the rest stays due');
  return { ...pool.counts, gatewayDown: pace.isDown };
}
