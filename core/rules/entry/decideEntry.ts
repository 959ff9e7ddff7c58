import type { Center } from '../../contract/catalog';
import type { EntryRejection } from '../../contract/refusals';
import type { Books } from '../billing/books';
import { missingStep } from '../billing/cards';
import { type CenterFacts, type CoverageGap, coverageGap } from '../coverage';
import { isOpenAt } from './hours';
import type { MembershipRecord } from '../billing/records';
import { isLive, isUsable } from '../billing/statuses';

export type EntryCenter = CenterFacts & Pick<Center, 'hours'>;

export interface EntryDecision {
  /** Null admits, unless the two-hour limit, which the database keeps, then refuses. */
  rejection: EntryRejection | null;
  center?: EntryCenter;
  membership?: MembershipRecord;
}

interface Chance {
  membership: MembershipRecord;
  /** What keeps it from being used anywhere. */
  block: 'past_due' | 'not_started' | null;
  gap: CoverageGap | null;
}

/** Both run from the nearest miss to the farthest. */
const BLOCKS: Chance['block'][] = [null, 'past_due', 'not_started'];
const GAPS: Chance['gap'][] = [
  null,
  'plan_type_not_accepted',
  'region_not_covered',
  'premium_not_covered',
];

function chanceOf(membership: MembershipRecord, center: EntryCenter): Chance {
  const { status, agreement, pendingChange } = membership;
  if (status === 'past_due') {
    // Paying buys the plan that it is changing to.
    return {
      membership,
      block: 'past_due',
      gap: coverageGap((pendingChange ?? agreement).plan, center),
    };
  }
  const block = isUsable(membership) ? null : 'not_started';
  return { membership, block, gap: coverageGap(agreement.plan, center) };
}

function decideAt(books: Books, center: EntryCenter): EntryDecision {
  const isHome = ({ membership }: Chance): boolean =>
    membership.agreement.homeCenterId === center.id;
  const [closest] = books.memberships
    .filter(isLive)
    .map((membership) => chanceOf(membership, center))
    .sort(
      (one, other) =>
        Number(one.gap !== null) - Number(other.gap !== null) ||
        BLOCKS.indexOf(one.block) - BLOCKS.indexOf(other.block) ||
        GAPS.indexOf(one.gap) - GAPS.indexOf(other.gap) ||
        Number(isHome(other)) - Number(isHome(one)),
    );
  if (!closest) return { rejection: 'no_membership', center };
  const { membership, block, gap } = closest;
  const rejection = block ?? gap ?? (isOpenAt(center.hours, books.now) ? null : 'center_closed');
  return { rejection, center, membership };
}

/**
 * Checks the gate, the code, a usable membership, coverage and opening hours, in that order.
 * `matches` are the centers whose code was given. Two may share one by chance, and then the one
 * that would admit the member is meant.
 */
export function decideEntry(books: Books, matches: readonly EntryCenter[]): EntryDecision {
  const step = missingStep(books);
  if (step) return { rejection: step };
  const decisions = matches.map((center) => decideAt(books, center));
  return (
    decisions.find(({ rejection }) => rejection === null) ??
    decisions[0] ?? { rejection: 'invalid_code' }
  );
}
