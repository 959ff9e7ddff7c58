import { setTimeout as sleep } from 'node:timers/promises';
import { and } from 'drizzle-orm';
import { MAX as LAST_ID } from 'uuid';
import type { Day } from '@gym-finder/core/contract/common';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { AT_ONCE } from '@gym-finder/core/rules/billing/gatewayCalls';
import type { Database } from '../../db/open';
import type { Services } from '../../services';
import {
  after,
  among,
  dueAccounts,
  IS_LEASED,
  leasedUpTo,
  type DueAccount,
  WAS_SKIPPED,
} from './claimDue';
import { type BillingCounts, type RunOptions, JobPool } from './jobPool';

const POLL_MS = 200;
const LOOK_BACK_EVERY_MS = 5_000;

async function walkDueAccounts(pool: JobPool): Promise<void> {
  let last: DueAccount | undefined;
  let lookedBackAt = performance.now();
  do {
    // What a dead process left must not wait for the end of a long run.
    if (last && performance.now() - lookedBackAt > LOOK_BACK_EVERY_MS) {
      while ((await pool.take(leasedUpTo(last))).length > 0);
      lookedBackAt = performance.now();
    }
    // With the gateway down, reminders still go out; only accounts that wait for it are skipped.
    if (pool.counts.gatewayDown && last?.dueOn === AT_ONCE) last = { ...last, profileId: LAST_ID };
    last = (await pool.take(after(last))).at(-1);
  } while (last);
}

/** Comes back to accounts that were busy, and waits out their leases in case the holder is dead. */
async function workOnSkipped(db: Database, today: Day, pool: JobPool): Promise<void> {
  if (!pool.mayCall()) return;
  const skipped = await dueAccounts(db, today, WAS_SKIPPED);
  let awaited = skipped.filter((profileId) => !pool.failedAccounts.has(profileId));
  while (awaited.length > 0 && pool.mayCall()) {
    const leased = await dueAccounts(db, today, and(among(awaited), IS_LEASED));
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
  const today = seoulDay(await services.clock.now());
  const pool = new JobPool(services, today, options);
  await walkDueAccounts(pool).finally(() => pool.drain());
  await workOnSkipped(services.db, today, pool).finally(() => pool.drain());
  return pool.counts;
}
