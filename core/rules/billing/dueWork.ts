import type { Day } from '../../contract/common';
import type { MailedEvent } from '../../contract/timeline';
import { laterOf, plusDays } from '../calendar';
import { isBillingTime } from './billingHours';
import { type Books, notify, openChargeFor, updateMembership } from './books';
import { endNow } from './cancellation';
import { cardsToRevoke, labelOf } from './cards';
import { closureEndsOn, hasClosureNews, tellOfClosures } from './closure';
import type { MembershipRecord, OrderRecord } from './records';
import { nextAgreement, nextChargeOf, orderCycle, REMINDER_DAYS_AHEAD } from './renewal';
import { isLive, isOpen, nextChargeDay } from './statuses';

/** The `dueOn` of work that the next billing run should take up, whatever the date and hour. */
export const AT_ONCE: Day = '2000-01-01';

/** The day on which a reminder of the next renewal, or of a pass's end, is still to go out. */
function reminderDay({ status, nextBillingDate, endDate, reminder }: MembershipRecord): Day | null {
  const date = nextBillingDate ?? endDate;
  if (status !== 'active' || date === null || reminder) return null;
  return plusDays(date, -REMINDER_DAYS_AHEAD);
}

export function reminderOf(
  books: Books,
  membership: MembershipRecord,
): Extract<MailedEvent, { kind: 'renewal_reminder' | 'pass_ending' }> | null {
  const { status, agreement, periodEnd, cardId } = membership;
  if (status !== 'active') return null;
  if (agreement.plan.type === 'period') return { kind: 'pass_ending', lastDay: periodEnd };
  const charge = nextChargeOf(books, membership);
  if (!charge) return null;
  const { items, ...facts } = charge;
  return { kind: 'renewal_reminder', ...facts, card: labelOf(books, cardId) };
}

function remind(books: Books, membership: MembershipRecord): void {
  const reminder = reminderOf(books, membership);
  if (!reminder) return;
  const { id } = membership;
  const { agreement, dropped } = nextAgreement(books, membership);
  updateMembership(books, id, { reminder: { droppedAddOnIds: dropped.map((addOn) => addOn.id) } });
  notify(books, { id, agreement }, reminder);
}

/** Tells of closures and, in billing hours, orders each renewal or retry that is due and reminds. */
export function startDueWork(books: Books): void {
  tellOfClosures(books);
  if (!isBillingTime(books.now, books.billingHours)) return;
  const hasCome = (day: Day | null): boolean => day !== null && day <= books.today;
  for (const membership of books.memberships) {
    if (!hasCome(nextChargeDay(membership))) {
      if (hasCome(reminderDay(membership))) remind(books, membership);
    } else if (!openChargeFor(books, membership.id)) {
      if (closureEndsOn(books, membership)) endNow(books, membership, { cause: 'closure' }, []);
      else orderCycle(books, membership, 'renewal', membership.cardId);
    }
  }
}

function membershipDueOn(books: Books, membership: MembershipRecord): Day | null {
  const { status, startDate, endDate } = membership;
  if (hasClosureNews(books, membership)) return AT_ONCE;
  if (status === 'scheduled') return startDate;
  const reminder = reminderDay(membership);
  // With no center left there is nothing to remind of, but one may reopen on any day.
  const endsOn = closureEndsOn(books, membership);
  if (reminder && endsOn && books.today < endsOn)
    return laterOf(reminder, plusDays(books.today, 1));
  return reminder ?? (endDate === null ? nextChargeDay(membership) : plusDays(endDate, 1));
}

function orderDueOn(books: Books, { purpose, state, refundOf }: OrderRecord): Day | null {
  if (refundOf?.sendFrom === null) return null;
  const { now, today, billingHours } = books;
  const waitsForHours =
    purpose === 'renewal' && state === 'waiting' && !isBillingTime(now, billingHours);
  return waitsForHours ? today : AT_ONCE;
}

/** The first day in whose billing hours a run has something to do for this account. */
export function dueOn(books: Books): Day | null {
  const days = [
    ...books.memberships.filter(isLive).map((membership) => membershipDueOn(books, membership)),
    ...books.orders.filter(isOpen).map((order) => orderDueOn(books, order)),
    ...cardsToRevoke(books).map(() => AT_ONCE),
  ];
  return days.filter((day) => day !== null).sort()[0] ?? null;
}
