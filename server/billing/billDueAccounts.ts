import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import { MAX as LAST_ID } from 'uuid';
import type { Day } from '@gym-finder/core/contract/common';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { AT_ONCE } from '@gym-finder/core/rules/moneyPath';
import { isOpen } from '@gym-finder/core/rules/statuses';
import type { Services } from '../services';
import { AccountVisit, type RunHooks } from './accountVisit';
import { after, among, claimDue, leasedDue, leasedUpTo, type Place } from './claimDue';
import { changed } from './saveBooks';

export const DEFAULT_MAX_IN_FLIGHT = 50;
const CLAIM_SIZE = 100;
/** This many "unavailable" answers in a row, and the gateway is left alone until the next run. */
const OUTAGE_STREAK = 10;
const POLL_MS = 200;
const LOOK_BACK_EVERY_MS = 5_000;

export interface BillingCounts {
  accounts: number;
  charged: number;
  declined: number;
  refunded: number;
  reminded: number;
  /** Orders left for the next run: unknown outcomes, unsent charges and owed refunds. */
  unsettled: number;
  /** Accounts on which the run failed. The log says why, and they stay due. */
  failed: number;
  gatewayDown: boolean;
}

export interface RunOptions {
  /** Stops claiming and calling; calls under way are still settled. */
  signal?: AbortSignal;
  maxInFlight?: number;
  onProgress?: (counts: BillingCounts) => void;
}

const COUNTED_AS = { succeeded: 'charged', failed: 'declined', refunded: 'refunded' } as const;

function hooksFor(counts: BillingCounts, maxInFlight: number, signal?: AbortSignal): RunHooks {
  const limit = pLimit(maxInFlight);
  const mayCall = (): boolean => !counts.gatewayDown && !signal?.aborted;
  let streak = 0;
  return {
    mayCall,
    queue: (call) =>
      limit(async () => {
        if (!mayCall()) return { result: 'unavailable' };
        const outcome = await call();
        streak = outcome.result === 'unavailable' ? streak + 1 : 0;
        counts.gatewayDown ||= streak >= OUTAGE_STREAK;
        return outcome;
      }),
    onSaved: (before, books) => {
      for (const { status } of changed(before.payments, books.payments))
        counts[COUNTED_AS[status]]++;
      counts.reminded += books.notices.filter(
        ({ happening }) => happening.kind === 'renewal_reminder',
      ).length;
    },
  };
}

/** Visits each due account once: renewals, retries, reminders, unknown outcomes and owed refunds. */
export async function billDueAccounts(
  services: Services,
  { signal, maxInFlight = DEFAULT_MAX_IN_FLIGHT, onProgress }: RunOptions,
): Promise<BillingCounts> {
  const counts: BillingCounts = {
    accounts: 0,
    charged: 0,
    declined: 0,
    refunded: 0,
    reminded: 0,
    unsettled: 0,
    failed: 0,
    gatewayDown: false,
  };
  const { db, clock } = services;
  const today: Day = seoulDay(await clock.now());
  const holder = randomUUID();
  const hooks = hooksFor(counts, maxInFlight, signal);
  const visits = new Set<Promise<void>>();
  let onVisitEnd = (): void => undefined;

  async function visit(profileId: string, confirmedAt: number): Promise<void> {
    const account = new AccountVisit(
      services,
      { profileId },
      { profileId, holder, confirmedAt },
      hooks,
    );
    const finished = await account.holding(async () => {
      await account.step(() => undefined);
      await account.finish();
    });
    counts.accounts++;
    counts.failed += finished ? 0 : 1;
    counts.unsettled += account.books?.orders.filter(isOpen).length ?? 0;
  }

  async function claimAndVisit(where: SQL | undefined): Promise<Place[]> {
    // Accounts beyond the calls in flight are being read or saved, which keeps the gateway busy.
    while (visits.size > maxInFlight + 2 * CLAIM_SIZE) {
      await new Promise<void>((resolve) => (onVisitEnd = resolve));
    }
    if (signal?.aborted) return [];
    const claimedAt = performance.now();
    const places = await claimDue(db, { today, holder, limit: CLAIM_SIZE, where });
    for (const { profileId } of places) {
      const running: Promise<void> = visit(profileId, claimedAt).then(() => {
        visits.delete(running);
        onVisitEnd();
      });
      visits.add(running);
    }
    onProgress?.(counts);
    return places;
  }

  async function walkDueAccounts(): Promise<void> {
    let place: Place | undefined;
    let lookedBackAt = performance.now();
    do {
      // What a dead process left must not wait for the end of a long run.
      if (place && performance.now() - lookedBackAt > LOOK_BACK_EVERY_MS) {
        const rescued = await claimAndVisit(leasedUpTo(place));
        if (rescued.length < CLAIM_SIZE) lookedBackAt = performance.now();
      }
      // With the gateway down, reminders still go out; only accounts that wait for it are skipped.
      if (counts.gatewayDown && place?.dueOn === AT_ONCE) place = { ...place, profileId: LAST_ID };
      place = (await claimAndVisit(after(place))).at(-1);
    } while (place);
  }

  /** Waits out other processes' leases, so that what a dead one left is taken up by this run. */
  async function takeOverLeased(): Promise<void> {
    let awaited = await leasedDue(db, today);
    while (awaited.length > 0 && hooks.mayCall()) {
      const stillLeased = await leasedDue(db, today, among(awaited));
      const taken = new Set(
        (await claimAndVisit(among(awaited))).map(({ profileId }) => profileId),
      );
      const left = taken.size < CLAIM_SIZE ? stillLeased : awaited;
      awaited = left.filter((profileId) => !taken.has(profileId));
      if (awaited.length > 0 && taken.size === 0) await sleep(POLL_MS);
    }
  }

  for (const phase of [walkDueAccounts, takeOverLeased]) {
    await phase().finally(() => Promise.all(visits));
  }
  onProgress?.(counts);
  return counts;
}
