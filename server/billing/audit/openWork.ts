import { and, lte } from 'drizzle-orm';
import type { Books } from '@gym-finder/core/rules/billing/books';
import { plusDays, seoulDay } from '@gym-finder/core/rules/calendar';
import { nextChargeDay, nextChargeOf } from '@gym-finder/core/rules/billing/renewal';
import { isOpen } from '@gym-finder/core/rules/billing/statuses';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/views';
import { billingAccounts } from '../../db/schema/billing';
import type { Services } from '../../services';
import { after, type DueAccount } from '../run/claimDue';
import { type Finding, finding } from './finding';
import { readBooks } from '../engine/readBooks';

const PAGE = 500;

function* openWorkIn(books: Books): Generator<Finding> {
  const { profileId, today } = books;
  for (const membership of books.memberships) {
    const charge = nextChargeOf(books, membership);
    if (!charge || charge.date > today) continue;
    const detail = `membership ${membership.id}, due on ${nextChargeDay(membership)}`;
    yield finding('overdue_renewal', { ...charge, orderId: null, profileId }, detail);
  }
  for (const { id, amountKrw, purpose, state, sentAt, refundOf } of books.orders.filter(isOpen)) {
    const order = { orderId: gatewayOrderId(id), profileId, amountKrw };
    if (state === 'unknown')
      yield finding('unknown_outcome', order, `${purpose} sent at ${sentAt}`);
    if (refundOf) {
      const detail = `of payment ${refundOf.chargeId}; refused ${refundOf.refusals} times`;
      yield finding('owed_refund', order, detail);
    }
  }
}

export async function* openWork(services: Services): AsyncGenerator<Finding> {
  const { dueOn, profileId } = billingAccounts;
  // A refused refund waits until tomorrow at the latest.
  const tomorrow = plusDays(seoulDay(await services.clock.now()), 1);
  let last: DueAccount | undefined;
  do {
    const page: DueAccount[] = await services.db
      .select({ dueOn, profileId })
      .from(billingAccounts)
      .where(and(lte(dueOn, tomorrow), after(last)))
      .orderBy(dueOn, profileId)
      .limit(PAGE);
    const accounts = await Promise.all(page.map((each) => readBooks(services, each.profileId)));
    for (const books of accounts) yield* openWorkIn(books);
    last = page.at(-1);
  } while (last);
}
