import { setTimeout as sleep } from 'node:timers/promises';
import { and } from 'drizzle-orm';
import { MAX as LAST_ID } from 'uuid';
import type { Day } from '@gym-finder/core/contract/common';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { AT_ONCE } from '@gym-finder/core/rules/moneyPath';
import type { Database } from '../db/open';
import type { Services } from '../services';
import {
  after,
  among,
  dueAccounts,
  IS_LEASED,
  leasedUpTo,
  type Place,
  WAS_SKIPPED,
} from './claimDue';
import { type BillingCounts, type RunOptions, VisitPool } from './visitPool';

const POLL_MS = 200;
const LOOK_BACK_EVERY_MS = 5_000;

async function walkDueAccounts(pool: VisitPool): Promise<void> {
  let place: Place | undefined;
  let lookedBackAt = performance.now();
  do {
    // What a dead process left must not wait for the end of a long run.
    if (place && performance.now() - lookedBackAt > LOOK_BACK_EVERY_MS) {
      while ((await pool.take(leasedUpTo(place))).length > 0);
      lookedBackAt = performance.now();
    }
    // With the gateway down, reminders still go out; only accounts that wait for it are skipped.
    if (pool.counts.gatewayDown && place?.dueOn === AT_ONCE)
      place = { ...place, profileId: LAST_ID };
    place = (await pool.take(after(place))).at(-1);
  } while (place);
}

/** Comes back to accounts that were busy, and waits out their leases in case the holder is dead. */
async function visitSkipped(db: Database, today: Day, pool: VisitPool): Promise<void> {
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

/** Visits each due account once: renewals, retries, reminders, unknown outcomes and owed refunds. */
export async function billDueAccounts(
  services: Services,
  options: RunOptions,
): Promise<BillingCounts> {
  const today = seoulDay(await services.clock.now());
  const pool = new VisitPool(services, today, options);
  await walkDueAccounts(pool).finally(() => pool.drain());
  await visitSkipped(services.db, today, pool).finally(() => pool.drain());
  return pool.counts;
}
