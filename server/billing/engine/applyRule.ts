import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Books, byId } from '@gym-finder/core/rules/billing/books';
import { isAskedFor, isOpen } from '@gym-finder/core/rules/billing/statuses';
import type { Services } from '../../services';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { withTimeout } from '../../utils/withTimeout';
import { AccountJob, type Step } from './accountJob';
import { refusePastDeclineLimit } from './declineLimit';
import type { AccountQuery } from './readBooks';
import { changed } from './saveBooks';

const ANSWER_WITHIN_MS = 10_000;
const POLL_MS = 100;
const BUSY_FOR_MS = 1_000;

const requestsOf = memoizeByOwner<Services, { inFlight: Set<Promise<unknown>>; lastAt: number }>(
  () => ({
    inFlight: new Set(),
    lastAt: -Infinity,
  }),
);

/** Whether members are buying or cancelling through this process just now. */
export function isServingMembers(services: Services): boolean {
  return performance.now() - requestsOf(services).lastAt < BUSY_FOR_MS;
}

/** A process that is stopping waits for `work`, which must not reject. */
export function trackInFlight<Result>(services: Services, work: Promise<Result>): Promise<Result> {
  const { inFlight } = requestsOf(services);
  inFlight.add(work);
  return work.finally(() => inFlight.delete(work));
}

/** Waits while another job holds the lease and has yet to deal with these orders. */
async function awaitTurn(job: AccountJob, orderIds: string[]): Promise<void> {
  const giveUpAt = performance.now() + ANSWER_WITHIN_MS;
  const isPending = (id: string): boolean => {
    const order = byId(job.books?.orders ?? [], id);
    return order !== undefined && isOpen(order);
  };
  while (job.waitsForLease && orderIds.some(isPending) && performance.now() < giveUpAt) {
    await sleep(POLL_MS);
    await job.step(() => undefined);
  }
}

/**
 * Applies a rule to a member's books and saves the result. Whatever it ordered then goes to the
 * gateway; the books come back when that is settled or after 10 s, while the work carries on.
 */
export async function applyRule<Result>(
  services: Services,
  query: AccountQuery,
  rule: (books: Books) => Result,
): Promise<Step<Result>> {
  requestsOf(services).lastAt = performance.now();
  const lease = { profileId: query.profileId, holder: randomUUID(), confirmedAt: 0 };
  const job = new AccountJob(services, query, lease);
  const { books, result: decided } = await job.step((open, { declinedAt }) => {
    const before = open.orders;
    const result = rule(open);
    const ordered = changed(before, open.orders).filter(isOpen);
    if (ordered.some((order) => isAskedFor(order) && !byId(before, order.id)))
      refusePastDeclineLimit(open, declinedAt);
    return { result, ordered };
  });

  if (job.hasCall || (job.waitsForLease && decided.ordered.length > 0)) {
    const work = job.holding(async () => {
      await awaitTurn(
        job,
        decided.ordered.map(({ id }) => id),
      );
      await job.finish();
    });
    await withTimeout(ANSWER_WITHIN_MS, trackInFlight(services, work));
  }
  return { result: decided.result, books: job.books ?? books };
}

/** Resolves once no request's gateway call is under way in this process. */
export async function finishPaymentsInFlight(services: Services): Promise<void> {
  const { inFlight } = requestsOf(services);
  while (inFlight.size > 0) await Promise.all(inFlight);
}
