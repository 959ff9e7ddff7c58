import { randomUUID } from 'node:crypto';
import type { SQL } from 'drizzle-orm';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Day } from '@gym-finder/core/contract/common';
import type { Books } from '@gym-finder/core/rules/books';
import type { CallOutcome } from '@gym-finder/core/rules/moneyPath';
import type { Account } from '@gym-finder/core/rules/records';
import { isOpen } from '@gym-finder/core/rules/statuses';
import type { Services } from '../services';
import { AccountVisit, type RunHooks } from './accountVisit';
import { claimDue, type Place } from './claimDue';
import { isServingMembers } from './moneyPath';
import { changed } from './saveBooks';

export const DEFAULT_MAX_IN_FLIGHT = 200;

// `ahead` is how many accounts may be in hand beyond those at the gateway. Members' requests share
// statements with the run, so while there are any it keeps its batches small.
const FULL_PACE = { claim: 100, ahead: 300 };
const GIVING_WAY = { claim: 12, ahead: 6 };

/** This many "unavailable" answers in a row, and the gateway is left alone until the next run. */
const OUTAGE_STREAK = 10;

const COUNTED_AS = { succeeded: 'charged', failed: 'declined', refunded: 'refunded' } as const;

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

/** The visits of one billing run: how many go on at once, and what came of them. */
export class VisitPool implements RunHooks {
  readonly counts: BillingCounts = {
    accounts: 0,
    charged: 0,
    declined: 0,
    refunded: 0,
    reminded: 0,
    unsettled: 0,
    failed: 0,
    gatewayDown: false,
  };
  readonly failedAccounts = new Set<string>();
  private readonly holder = randomUUID();
  private readonly visits = new Set<Promise<void>>();
  private readonly calls: LimitFunction;
  private unavailableStreak = 0;
  private onRoomMade = (): void => undefined;

  constructor(
    private readonly services: Services,
    private readonly today: Day,
    private readonly options: RunOptions,
  ) {
    this.calls = pLimit(options.maxInFlight ?? DEFAULT_MAX_IN_FLIGHT);
  }

  /** Waits for room, claims a batch of due accounts and starts on them. Empty if none is free. */
  async take(where: SQL | undefined): Promise<Place[]> {
    const { services, today, holder, options } = this;
    const { claim: limit, ahead } = isServingMembers(services) ? GIVING_WAY : FULL_PACE;
    while (this.visits.size - this.calls.activeCount > ahead) {
      await new Promise<void>((resolve) => (this.onRoomMade = resolve));
    }
    if (options.signal?.aborted) return [];

    const claimedAt = performance.now();
    const places = await claimDue(services.db, { today, holder, limit, where });
    for (const { profileId } of places) {
      const running: Promise<void> = this.visit(profileId, claimedAt).then(() => {
        this.visits.delete(running);
        this.onRoomMade();
      });
      this.visits.add(running);
    }
    options.onProgress?.(this.counts);
    return places;
  }

  async drain(): Promise<void> {
    await Promise.all(this.visits);
  }

  mayCall(): boolean {
    return !this.counts.gatewayDown && !this.options.signal?.aborted;
  }

  queue(call: () => Promise<CallOutcome>): Promise<CallOutcome> {
    return this.calls(async () => {
      this.onRoomMade();
      if (!this.mayCall()) return { result: 'unavailable' };
      const outcome = await call();
      this.unavailableStreak = outcome.result === 'unavailable' ? this.unavailableStreak + 1 : 0;
      this.counts.gatewayDown ||= this.unavailableStreak >= OUTAGE_STREAK;
      return outcome;
    });
  }

  onSaved(before: Account, { payments, notices }: Books): void {
    for (const { status } of changed(before.payments, payments)) this.counts[COUNTED_AS[status]]++;
    for (const { happening } of notices) {
      if (happening.kind === 'renewal_reminder') this.counts.reminded++;
    }
  }

  private async visit(profileId: string, confirmedAt: number): Promise<void> {
    const { services, holder, counts } = this;
    const lease = { profileId, holder, confirmedAt };
    const account = new AccountVisit(services, { profileId }, lease, this);
    const finished = await account.holding(async () => {
      await account.step(() => undefined);
      await account.finish();
    });
    if (!finished) counts.failed = this.failedAccounts.add(profileId).size;
    counts.accounts++;
    counts.unsettled += account.books?.orders.filter(isOpen).length ?? 0;
  }
}
