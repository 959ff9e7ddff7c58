import type { PlanTerms } from '../contract/catalog';
import type { Day } from '../contract/common';
import type { Quote } from '../contract/memberships';
import { Refusal } from '../contract/refusals';
import type { Books } from './books';
import { plusDays } from './calendar';
import type { MembershipRecord } from './records';
import { isLive, isOpenCharge, isRenewing } from './statuses';
import { isValidStart, periodOf, type Term } from './term';

export function purchaseKeyOf(planId: string, startDate: Day): string {
  return `${planId}:${startDate}`;
}

function othersThan(books: Books, exceptId: string | undefined): MembershipRecord[] {
  return books.memberships.filter((held) => isLive(held) && held.id !== exceptId);
}

/** `exceptId` is the membership that is being replaced, changed or resumed. */
export function isDuplicate(books: Books, plan: PlanTerms, start: Day, exceptId?: string): boolean {
  // Two subscriptions to one plan clash whatever their dates; two passes only on the same day.
  const clashes = (other: PlanTerms, otherStart: Day | null): boolean =>
    other.id === plan.id && (plan.type === 'monthly' || otherStart === start);

  const held = othersThan(books, exceptId).some(
    (other) =>
      other.purchaseKey === purchaseKeyOf(plan.id, start) ||
      (other.agreement.plan.id === plan.id && other.startDate === start) ||
      (isRenewing(other) &&
        clashes((other.pendingChange ?? other.agreement).plan, other.nextBillingDate)),
  );
  return (
    held ||
    books.orders.some(
      (order) =>
        order.purpose === 'purchase' &&
        isOpenCharge(order) &&
        clashes(order.agreement.plan, order.dueDate),
    )
  );
}

export function refuseDuplicate(
  books: Books,
  plan: PlanTerms,
  start: Day,
  exceptId?: string,
): void {
  if (isDuplicate(books, plan, start, exceptId)) throw new Refusal('duplicate_purchase');
}

/** Null while it renews; a subscription that is changing to a pass ends with that pass. */
function finalDay(membership: MembershipRecord): Day | null {
  const next = membership.pendingChange?.plan;
  return next?.type === 'period' ? periodOf(next, membership).end : membership.endDate;
}

export function overlapsOf(
  books: Books,
  term: Term,
  exceptId?: string,
): Pick<Quote, 'overlaps' | 'startAfterOverlaps'> {
  const overlaps = othersThan(books, exceptId)
    .filter((other) => term.endDate === null || other.startDate <= term.endDate)
    .map((other) => ({
      membershipId: other.id,
      plan: other.agreement.plan,
      homeCenterName: other.agreement.homeCenterName,
      endDate: finalDay(other),
    }))
    .filter(({ endDate }) => endDate === null || endDate >= term.startDate);

  const ends = overlaps.map(({ endDate }) => endDate);
  const lastEnd = ends.includes(null) ? null : ends.sort().at(-1);
  const after = lastEnd ? plusDays(lastEnd, 1) : null;
  return { overlaps, startAfterOverlaps: after && isValidStart(after, books.today) ? after : null };
}
