import { and, lte } from 'drizzle-orm';
import type { Books } from '@gym-finder/core/rules/books';
import { plusDays, seoulDay } from '@gym-finder/core/rules/calendar';
import { nextChargeDay, nextChargeOf } from '@gym-finder/core/rules/renewal';
import { isOpen } from '@gym-finder/core/rules/statuses';
import { gatewayOrderId } from '@gym-finder/core/rules/views';
import { billingAccounts } from '../db/schema/billing';
import type { Services } from '../services';
import { after, type Place } from './claimDue';
import { type Finding, finding } from './finding';
import { readBooks } from './store';

const PAGE = 500;

function* outstandingIn(books: Books): Generator<Finding> {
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

export async function* outstandingWork(services: Services): AsyncGenerator<Finding> {
  const { dueOn, profileId } = billingAccounts;
  // A refused refund waits until tomorrow at the latest.
  const tomorrow = plusDays(seoulDay(await services.clock.now()), 1);
  let place: Place | undefined;
  do {
    const page: Place[] = await services.db
      .select({ dueOn, profileId })
      .from(billingAccounts)
      .where(and(lte(dueOn, tomorrow), after(place)))
      .orderBy(dueOn, profileId)
      .limit(PAGE);
    const accounts = await Promise.all(page.map((each) => readBooks(services, each.profileId)));
    for (const books of accounts) yield* outstandingIn(books);
    place = page.at(-1);
  } while (place);
}
