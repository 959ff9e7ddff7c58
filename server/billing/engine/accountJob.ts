import { type Books, openBooks } from '@gym-finder/core/rules/billing/books';
import {
  type CallOutcome,
  type GatewayCall,
  nextCall,
  settle,
  type Job,
} from '@gym-finder/core/rules/billing/gatewayCalls';
import type { Account } from '@gym-finder/core/rules/billing/records';
import type { Services } from '../../services';
import { callGateway } from './callGateway';
import { giveUp, isStillHeld, keepingAlive, type Lease } from './leases';
import { saveBooks } from './saveBooks';
import { type AccountQuery, ruleContextOf, readAccount, type StoredAccount } from './readBooks';

/** What a billing run adds to a job. */
export interface RunHooks {
  mayCall(): boolean;
  /** Queues a call behind the run's limit. */
  queue(call: () => Promise<CallOutcome>): Promise<CallOutcome>;
  onSaved(before: Account, after: Books): void;
}

export interface Step<Result> {
  result: Result;
  books: Books;
}

/**
 * The one money path: record the attempt, commit, call the gateway, settle. It is written for one
 * member; the store joins the reads and writes of simultaneous jobs into batches.
 */
export class AccountJob {
  /** The books as last saved. */
  books: Books | undefined;
  private stored: StoredAccount | undefined;
  private call: GatewayCall | null = null;
  private deferred: Job['deferred'] = [];

  constructor(
    private readonly services: Services,
    private readonly query: AccountQuery,
    private readonly lease: Lease,
    private readonly run?: RunHooks,
  ) {}

  get hasCall(): boolean {
    return this.call !== null;
  }

  /** Applies `decide` to the latest books, and takes the lease if there is then a call to make. */
  step<Result>(decide: (books: Books) => Result): Promise<Step<Result>> {
    this.stored = undefined;
    return this.commit((books, job) => ({ result: decide(books), job }));
  }

  /** Makes and settles calls until none is left, which frees the lease. */
  async finish(): Promise<void> {
    while (this.call) {
      const call = this.call;
      const send = (): Promise<CallOutcome> => {
        if (!isStillHeld(this.lease)) throw new Error('The lease was not renewed in time');
        return callGateway(this.services, this.query.profileId, call);
      };
      const outcome = await (this.run ? this.run.queue(send) : send());
      await this.commit((books, job, { leaseHolder }) => {
        // Whoever took over will ask the gateway about this order.
        if (leaseHolder !== this.lease.holder) throw new Error('The lease was taken over');
        return { result: undefined, job: settle(books, job, call, outcome) };
      });
    }
  }

  /** Runs `work` under the lease. A failure is logged, and leaves the rest to a later job. */
  async holding(work: () => Promise<void>): Promise<boolean> {
    try {
      await keepingAlive(this.services, this.lease, work);
      return true;
    } catch (err) {
      this.services.log.error({ err, profileId: this.query.profileId }, 'a billing job failed');
      // If this fails too, the lease lapses by itself.
      await giveUp(this.services, this.lease).catch(() => undefined);
      return false;
    }
  }

  private async commit<Result>(
    decide: (books: Books, job: Job, stored: StoredAccount) => { result: Result; job: Job },
  ): Promise<Step<Result>> {
    const { services, lease, run } = this;
    for (;;) {
      const [stored, context] = await Promise.all([
        this.stored ?? readAccount(services.db, this.query),
        ruleContextOf(services),
      ]);
      const books = openBooks(stored.account, context);
      const opening = { bills: !!run, calls: run?.mayCall() ?? true, deferred: this.deferred };
      const { result, job } = decide(books, opening, stored);

      // Where another job holds the lease, it finds what was just ordered when it next saves.
      const taken = stored.leaseLive && stored.leaseHolder !== lease.holder;
      const call = taken ? null : nextCall(books, job);
      const leaseHolder = taken ? stored.leaseHolder : call && lease.holder;

      const sentAt = performance.now();
      const saved = await saveBooks(services.db, stored, books, { leaseHolder, holds: !!call });
      this.stored = saved ?? undefined;
      if (!saved) continue;

      if (saved !== stored) lease.confirmedAt = sentAt;
      this.books = books;
      this.call = call;
      this.deferred = job.deferred;
      run?.onSaved(stored.account, books);
      return { result, books };
    }
  }
}
