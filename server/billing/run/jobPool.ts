import { randomUUID } from 'node:crypto';
import { and, type SQL } from 'drizzle-orm';
import type { Books } from '@gym-finder/core/rules/billing/books';
import type { CallOutcome } from '@gym-finder/core/rules/billing/gatewayCalls';
import type { Account } from '@gym-finder/core/rules/billing/records';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import type { Services } from '../../services';
import { AccountJob, type RunHooks } from '../engine/accountJob';
import { isServingMembers } from '../engine/applyRule';
import { changed } from '../engine/saveBooks';
import { claimDue, type DueAccount, isDueNow } from './claimDue';
import { GatewayPace } from './gatewayPace';

export const DEFAULT_MAX_IN_FLIGHT = 200;
const PATIENCE_MS = 5_000;

// `ahead` is how many accounts may be in hand beyond those at the gateway. Members' requests share
// statements with the run, so while there are any it keeps its batches small.
const FULL_PACE = { claim: 100, ahead: 300 };
const GIVING_WAY = { claim: 12, ahead: 6 };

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
  /** How long the gateway may refuse every call. The sandbox's is either up or down. */
  patienceMs?: number;
  onProgress?: (counts: BillingCounts) => void;
}

export function noCounts(): BillingCounts {
  return {
    accounts: 0,
    charged: 0,
    declined: 0,
    refunded: 0,
    reminded: 0,
    unsettled: 0,
    failed: 0,
    gatewayDown: false,
  };
}

export function paceFor({ sandbox }: Services, options: RunOptions): GatewayPace {
  const {
    signal,
    maxInFlight = DEFAULT_MAX_IN_FLIGHT,
    patienceMs = sandbox ? 0 : PATIENCE_MS,
  } = options;
  return new GatewayPace({ signal, maxInFlight, patienceMs });
}

/** The jobs of one billing run: how many go on at once, and what came of them. */
export class JobPool implements RunHooks {
  readonly counts = noCounts();
  readonly failedAccounts = new Set<string>();
  private readonly holder = randomUUID();
  private readonly jobs = new Set<Promise<void>>();
  private onRoomMade = (): void => undefined;

  constructor(
    private readonly services: Services,
    private readonly pace: GatewayPace,
    private readonly options: RunOptions,
  ) {}

  /** Waits for room, claims a batch of due accounts and starts on them. Empty if none is free. */
  async take(where: SQL | undefined): Promise<DueAccount[]> {
    const { services, pace, holder, options } = this;
    const { claim, ahead } = isServingMembers(services) ? GIVING_WAY : FULL_PACE;
    // An account in hand is leased, so its member's own payments wait for its turn.
    const appetite = (): number => (pace.isOpen ? pace.appetite : Infinity);
    while (this.jobs.size - pace.inFlight > Math.min(ahead, appetite())) {
      await new Promise<void>((resolve) => (this.onRoomMade = resolve));
    }
    if (options.signal?.aborted) return [];

    const due = and(await isDueNow(services), where);
    const limit = Math.min(claim, appetite());
    const claimedAt = performance.now();
    const claimed = await claimDue(services.db, { holder, limit, where: due });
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
    return this.pace.isOpen;
  }

  queue(call: () => Promise<CallOutcome>): Promise<CallOutcome> {
    return this.pace.send(() => {
      this.onRoomMade();
      return call();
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
