import type { Center } from '../../contract/catalog';
import type { EntryRejection } from '../../contract/refusals';
import type { Books } from '../billing/books';
import { missingStep } from '../billing/cards';
import { type CenterFacts, coverageGap } from '../coverage';
import { isOpenAt } from './hours';
import type { MembershipRecord } from '../billing/records';
import { isUsable } from '../billing/statuses';

export type EntryCenter = CenterFacts & Pick<Center, 'hours'>;

export interface EntryDecision {
  /** Null admits, unless the two-hour limit, which the database keeps, then refuses. */
  rejection: EntryRejection | null;
  center?: EntryCenter;
  membership?: MembershipRecord;
}

function decideAt(books: Books, center: EntryCenter): EntryDecision {
  const gapOf = (held: MembershipRecord) => coverageGap(held.agreement.plan, center);
  const usable = books.memberships.filter(isUsable);
  const covering = usable.filter((held) => gapOf(held) === null);
  const membership =
    covering.find(({ agreement }) => agreement.homeCenterId === center.id) ?? covering[0];
  if (membership) {
    const rejection = isOpenAt(center.hours, books.now) ? null : 'center_closed';
    return { rejection, center, membership };
  }

  const [elsewhere] = usable;
  if (elsewhere) return { rejection: gapOf(elsewhere), center, membership: elsewhere };
  const unpaid = books.memberships.find(({ status }) => status === 'past_due');
  if (unpaid) return { rejection: 'past_due', center, membership: unpaid };
  const coming = books.memberships.find(({ status }) => status === 'scheduled');
  return { rejection: coming ? 'not_started' : 'no_membership', center, membership: coming };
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
