import type { PlanTerms } from '../../contract/catalog';
import type { Day } from '../../contract/common';
import type { Offer } from '../../contract/quotes';
import { Refusal } from '../../contract/refusals';
import { laterOf, plusDays } from '../calendar';
import { isSamePlan } from './agreement';
import type { Books } from './books';
import type { MembershipRecord } from './records';
import { isLive, isOpenCharge, nextChargeDay } from './statuses';
import { isValidStart, periodOf, type Term, termOf } from './term';

export function purchaseKeyOf(planId: string, startDate: Day): string {
  return `${planId}:${startDate}`;
}

/** A plan that the member holds, or is about to. `endDate` is null while it renews. */
type Holding = Omit<Offer['overlaps'][number], 'from' | 'to'> & { startDate: Day };

function othersThan(books: Books, exceptId: string | undefined): MembershipRecord[] {
  return books.memberships.filter((held) => isLive(held) && held.id !== exceptId);
}

/** Purchases that are still being confirmed. One confirmed late starts on that day. */
function unconfirmed(books: Books): Holding[] {
  return books.orders
    .filter((order) => order.purpose === 'purchase' && isOpenCharge(order))
    .map(({ id, membershipId, agreement: { plan, homeCenterName }, dueDate }) => {
      const { startDate, endDate } = termOf(plan, laterOf(dueDate, books.today));
      const status = 'confirming';
      return { membershipId: membershipId ?? id, plan, homeCenterName, status, startDate, endDate };
    });
}

/** A pass that a subscription turned into began later than its membership. */
function firstDayOfPlan({ agreement, periodStart, startDate }: MembershipRecord): Day {
  return agreement.plan.type === 'period' ? periodStart : startDate;
}

/** `exceptId` is the membership that is being replaced, changed or resumed. */
export function isDuplicate(books: Books, plan: PlanTerms, start: Day, exceptId?: string): boolean {
  // Two subscriptions to one plan clash whatever their dates; two passes only on the same day.
  const clashes = (other: PlanTerms, otherStart: Day): boolean =>
    isSamePlan(other, plan) && (plan.type === 'monthly' || otherStart === start);

  const held = othersThan(books, exceptId).some((other) => {
    const renewsOn = nextChargeDay(other);
    const renewsAs = (other.pendingChange ?? other.agreement).plan;
    return (
      other.purchaseKey === purchaseKeyOf(plan.id, start) ||
      (isSamePlan(other.agreement.plan, plan) && firstDayOfPlan(other) === start) ||
      (renewsOn !== null && clashes(renewsAs, laterOf(renewsOn, books.today)))
    );
  });
  return held || unconfirmed(books).some((other) => clashes(other.plan, other.startDate));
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
): Pick<Offer, 'overlaps' | 'startAfterOverlaps'> {
  const held = othersThan(books, exceptId).map((other): Holding => ({
    membershipId: other.id,
    plan: other.agreement.plan,
    homeCenterName: other.agreement.homeCenterName,
    status: other.status,
    startDate: other.startDate,
    endDate: finalDay(other),
  }));
  const overlaps = [...held, ...unconfirmed(books)]
    .filter(({ startDate }) => term.endDate === null || startDate <= term.endDate)
    .filter(({ endDate }) => endDate === null || endDate >= term.startDate)
    .map(({ startDate, ...overlap }) => ({
      ...overlap,
      from: laterOf(startDate, term.startDate),
      to: [overlap.endDate, term.endDate].filter((end) => end !== null).sort()[0] ?? null,
    }));

  const ends = overlaps.map(({ endDate }) => endDate);
  const lastEnd = ends.includes(null) ? null : ends.sort().at(-1);
  const after = lastEnd ? plusDays(lastEnd, 1) : null;
  return { overlaps, startAfterOverlaps: after && isValidStart(after, books.today) ? after : null };
}
