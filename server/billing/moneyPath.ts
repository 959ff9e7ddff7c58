import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Books, byId } from '@gym-finder/core/rules/books';
import { isOpen } from '@gym-finder/core/rules/statuses';
import { oncePer } from '../db/batched';
import type { Services } from '../services';
import { AccountVisit, type Step } from './accountVisit';
import { changed } from './saveBooks';
import type { Focus } from './store';
import { within } from './within';

const ANSWER_WITHIN_MS = 10_000;
const POLL_MS = 100;
const BUSY_FOR_MS = 1_000;

const requestsOf = oncePer<Services, { inFlight: Set<Promise<unknown>>; lastAt: number }>(() => ({
  inFlight: new Set(),
  lastAt: -Infinity,
}));

/** Whether members are buying or cancelling through this process just now. */
export function isServingMembers(services: Services): boolean {
  return performance.now() - requestsOf(services).lastAt < BUSY_FOR_MS;
}

/** Waits while another visit holds the lease and has yet to deal with these orders. */
async function awaitTurn(visit: AccountVisit, orderIds: string[]): Promise<void> {
  const giveUpAt = performance.now() + ANSWER_WITHIN_MS;
  const isPending = (id: string): boolean => {
    const order = byId(visit.books?.orders ?? [], id);
    return order !== undefined && isOpen(order);
  };
  while (!visit.hasCall && orderIds.some(isPending) && performance.now() < giveUpAt) {
    await sleep(POLL_MS);
    await visit.step(() => undefined);
  }
}

/**
 * Applies a rule to a member's books and saves the result. Whatever it ordered then goes to the
 * gateway; the books come back when that is settled or after 10 s, while the work carries on.
 */
export async function applyRule<Result>(
  services: Services,
  focus: Focus,
  rule: (books: Books) => Result,
): Promise<Step<Result>> {
  const requests = requestsOf(services);
  requests.lastAt = performance.now();
  const lease = { profileId: focus.profileId, holder: randomUUID(), confirmedAt: 0 };
  const visit = new AccountVisit(services, focus, lease);
  const { books, result: decided } = await visit.step((open) => {
    const before = open.orders;
    return { result: rule(open), ordered: changed(before, open.orders).filter(isOpen) };
  });

  if (visit.hasCall || decided.ordered.length > 0) {
    const work = visit.holding(async () => {
      await awaitTurn(
        visit,
        decided.ordered.map(({ id }) => id),
      );
      await visit.finish();
    });
    requests.inFlight.add(work);
    await within(
      ANSWER_WITHIN_MS,
      work.finally(() => requests.inFlight.delete(work)),
    );
  }
  return { result: decided.result, books: visit.books ?? books };
}

/** Resolves once no request's gateway call is under way in this process. */
export async function finishPaymentsInFlight(services: Services): Promise<void> {
  await Promise.all(requestsOf(services).inFlight);
}
