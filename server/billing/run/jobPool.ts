import { randomUUID } from 'node:crypto';
import type { SQL } from 'drizzle-orm';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Day } from '@gym-finder/core/contract/common';
import type { Books } from '@gym-finder/core/rules/billing/books';
import type { CallOutcome } from '@gym-finder/core/rules/billing/gatewayCalls';
import type { Account } from '@gym-finder/core/rules/billing/records';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import type { Services } from '../../services';
import { AccountJob, type RunHooks } from '../engine/accountJob';
import { claimDue, type DueAccount } from './claimDue';
import { isServingMembers } from '../engine/applyRule';
import { changed } from '../engine/saveBooks';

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

/** The jobs of one billing run: how many go on at once, and what came of them. */
export class JobPool implements RunHooks {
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
  private readonly jobs = new Set<Promise<void>>();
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
  async take(where: SQL | undefined): Promise<DueAccount[]> {
    const { services, today, holder, options } = this;
    const { claim: limit, ahead } = isServingMembers(services) ? GIVING_WAY : FULL_PACE;
    while (this.jobs.size - this.calls.activeCount > ahead) {
      await new Promise<void>((resolve) => (this.onRoomMade = resolve));
    }
    if (options.signal?.aborted) return [];

    const claimedAt = performance.now();
    const claimed = await claimDue(services.db, { today, holder, limit, where });
    for (const { profileId } of claimed) {
      const running: Promise<void> = this.runJob(profileId, claimedAt).then(() => {
        this.jobs.delete(running);
        this.onRoomMade();
      });
      this.jobs.add(running);
    }
    options.onProgress?.(this.counts);
    return claimed;
  }

  async drain(): Promise<void> {
    await Promise.all(this.jobs);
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

  onSaved(before: Account, { payments, events }: Books): void {
    for (const { status } of changed(before.payments, payments)) this.counts[COUNTED_AS[status]]++;
    this.counts.reminded += events.filter(({ event }) => event.kind === 'renewal_reminder').length;
  }

  private async runJob(profileId: string, confirmedAt: number): Promise<void> {
    const { services, holder, counts } = this;
    const lease = { profileId, holder, confirmedAt };
    const account = new AccountJob(services, { profileId }, lease, this);
    const finished = await account.holding(async () => {
      await account.step(() => undefined);
      await account.finish();
    });
    if (!finished) counts.failed = this.failedAccounts.add(profileId).size;
    counts.accounts++;
    counts.unsettled += account.books?.orders.filter(isOpen).length ?? 0;
  }
}
