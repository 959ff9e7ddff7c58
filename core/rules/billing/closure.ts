import type { PlanTerms } from '../../contract/catalog';
import type { Day } from '../../contract/common';
import type { Agreement, Membership } from '../../contract/memberships';
import { coverageGap } from '../coverage';
import { type Books, notify, updateMembership } from './books';
import type { MembershipRecord } from './records';
import { isLive, nextChargeDay } from './statuses';

/** The center was deactivated or deleted, or has another tier, region or accepted types. */
export function isHomeClosed({ catalog }: Books, { plan, homeCenterId }: Agreement): boolean {
  const center = catalog.centers.get(homeCenterId);
  return !center?.active || coverageGap(plan, center) !== null;
}

export function admitsNowhere({ catalog }: Books, plan: PlanTerms): boolean {
  return catalog.reachOf(plan).centerCount === 0;
}

export function admitsOf({ catalog }: Books, plan: PlanTerms): Membership['admits'] {
  const { centerCount, regionIds } = catalog.reachOf(plan);
  return { centerCount, regionIds };
}

/** The day on which a subscription ends because what it would renew as admits nowhere. */
export function closureEndsOn(books: Books, membership: MembershipRecord): Day | null {
  const due = nextChargeDay(membership);
  const { plan } = membership.pendingChange ?? membership.agreement;
  return due !== null && admitsNowhere(books, plan) ? due : null;
}

/** The agreement whose home center is closed: the present one, or else a pending change's. */
export function closedAgreement(books: Books, membership: MembershipRecord): Agreement | undefined {
  const { agreement, pendingChange } = membership;
  const held = isLive(membership) ? [agreement, pendingChange ?? agreement] : [];
  return held.find((each) => isHomeClosed(books, each));
}

/** The member has yet to be told of a closure, or was told of one that has since been undone. */
export function hasClosureNews(books: Books, membership: MembershipRecord): boolean {
  return (closedAgreement(books, membership) !== undefined) !== membership.closureTold;
}

/** Tells of each closed home center once, and again if it reopens and closes anew. */
export function tellOfClosures(books: Books): void {
  for (const membership of books.memberships.filter(isLive)) {
    if (!hasClosureNews(books, membership)) continue;
    const { id } = membership;
    const agreement = closedAgreement(books, membership);
    updateMembership(books, id, { closureTold: agreement !== undefined });
    if (!agreement) continue;
    notify(
      books,
      { id, agreement },
      {
        kind: 'home_center_closed',
        centerName: agreement.homeCenterName,
        centerCount: admitsOf(books, agreement.plan).centerCount,
        endsOn: closureEndsOn(books, membership),
        ofChange: agreement !== membership.agreement,
      },
    );
  }
}
