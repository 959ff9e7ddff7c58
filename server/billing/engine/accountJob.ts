import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { type Books, openBooks } from '@gym-finder/core/rules/billing/books';
import { cardsToRevoke } from '@gym-finder/core/rules/billing/cards';
import {
  type CallOutcome,
  type GatewayCall,
  type Job,
  newJob,
  nextCall,
  settle,
} from '@gym-finder/core/rules/billing/gatewayCalls';
import type { Account } from '@gym-finder/core/rules/billing/records';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import type { Services } from '../../services';
import { callGateway } from './callGateway';
import { holdReason } from './hold';
import { giveUp, isStillHeld, keepingAlive, type Lease } from './leases';
import { logChoices } from './logChoices';
import { type AccountQuery, readAccount, ruleContextOf, type StoredAccount } from './readBooks';
import { saveBooks } from './saveBooks';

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

/** A call that has waited its turn for longer is made only if the books still call for it. */
const DECISION_HOLDS_MS = 1_000;
/** A billing run may be using up the gateway's allowance just as a member pays. */
const PAUSES_AFTER_REFUSAL_MS = [250, 750];
const WAIT_FOR_LOCK_MS = 4_000;

interface Decision<Result> {
  result: Result;
  job: Job;
}

/**
 * The one money path: record the attempt, commit, call the gateway, settle. It is written for one
 * member; the reads and writes of simultaneous jobs are joined into batches underneath.
 */
export class AccountJob {
  /** The books as last saved. */
  books: Books | undefined;
  private stored: StoredAccount | undefined;
  private call: GatewayCall | null = null;
  private job: Job;

  constructor(
    private readonly services: Services,
    private readonly query: AccountQuery,
    private readonly lease: Lease,
    private readonly run?: RunHooks,
  ) {
    this.job = newJob({ bills: run !== undefined });
  }

  get hasCall(): boolean {
    return this.call !== null;
  }

  /** Another job held the lease when the books were last read. */
  get waitsForLease(): boolean {
    return !this.hasCall && this.stored?.leaseLive === true;
  }

  /** Applies `decide` to the latest books, and takes the lease if there is then a call to make. */
  step<Result>(decide: (books: Books, stored: StoredAccount) => Result): Promise<Step<Result>> {
    this.stored = undefined;
    return this.commit((books, job, stored) => ({ result: decide(books, stored), job }));
  }

  /** Makes and settles calls until none is left, which frees the lease. */
  async finish(): Promise<void> {
    while (this.call && this.stored) {
      const { call } = this;
      const outcome = await this.make(call, this.stored);
      const settleCall = (
        books: Books,
        job: Job,
        { leaseHolder }: StoredAccount,
      ): Decision<void> => {
        // Whoever took over will ask the gateway about this order.
        if (leaseHolder !== this.lease.holder) throw new Error('The lease was taken over');
        return { result: undefined, job: settle(books, job, call, outcome) };
      };
      await this.commit(settleCall, outcome.result !== 'not_made');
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

  private async make(call: GatewayCall, stored: StoredAccount): Promise<CallOutcome> {
    const { services, lease, run } = this;
    const decidedAt = performance.now();
    const send = async (): Promise<CallOutcome> => {
      if (run && performance.now() - decidedAt > DECISION_HOLDS_MS) {
        const { version } = await readAccount(services.db, this.query);
        if (version !== stored.version) return { result: 'not_made' };
      }
      if (!isStillHeld(lease)) throw new Error('The lease was not renewed in time');
      return callGateway(services, stored, call);
    };
    if (run) return run.queue(send);

    let outcome = await send();
    for (const pauseMs of services.sandbox ? [] : PAUSES_AFTER_REFUSAL_MS) {
      if (outcome.result === 'unavailable') outcome = await sleep(pauseMs).then(send);
    }
    return outcome;
  }

  /** A run has asked before it began, and a purchase goes ahead either way. */
  private async isHeld(books: Books): Promise<boolean> {
    if (this.run) return false;
    const hasWork = books.orders.some((order) => isOpen(order) && order.purpose !== 'purchase');
    return (
      (hasWork || cardsToRevoke(books).length > 0) && (await holdReason(this.services)) !== null
    );
  }

  private async commit<Result>(
    decide: (books: Books, job: Job, stored: StoredAccount) => Decision<Result>,
    tried = false,
  ): Promise<Step<Result>> {
    const { services, lease, run } = this;
    for (let lockedMs = 0; lockedMs < WAIT_FOR_LOCK_MS;) {
      const [stored, context] = await Promise.all([
        this.stored ?? readAccount(services.db, this.query),
        ruleContextOf(services),
      ]);
      this.stored = undefined;
      const books = openBooks(stored.account, context);
      const { result, job } = decide(books, this.job, stored);

      // Where another job holds the lease, it finds what was just ordered when it next saves.
      const taken = stored.leaseLive && stored.leaseHolder !== lease.holder;
      const limits = { calls: run?.mayCall() ?? true, held: await this.isHeld(books) };
      const call = taken ? null : nextCall(books, { ...job, ...limits });
      const leaseHolder = taken ? stored.leaseHolder : call && lease.holder;

      const sentAt = performance.now();
      const saved = await saveBooks(services.db, stored, books, {
        leaseHolder,
        holds: !!call,
        tried,
      });
      if (saved === 'locked') {
        const pauseMs = Math.min(2 + lockedMs, 500);
        lockedMs += await sleep(pauseMs, pauseMs);
      }
      if (typeof saved === 'string') continue;

      if (saved !== stored) lease.confirmedAt = sentAt;
      this.stored = saved;
      this.books = books;
      this.call = call;
      this.job = job;
      logChoices(services.log, stored.account, books);
      run?.onSaved(stored.account, books);
      return { result, books };
    }
    const message = 'Your account is busy just now. Try again in a moment';
    throw new Refusal('service_unavailable', { message });
  }
}
