import { sql } from 'drizzle-orm';
import type { Day } from '@gym-finder/core/contract/common';
import { totalOf } from '@gym-finder/core/rules/billing/price';
import type { MembershipRecord } from '@gym-finder/core/rules/billing/records';
import { asOf, isRenewing } from '@gym-finder/core/rules/billing/statuses';
import { WORDING } from '@gym-finder/core/wording/wording';
import { withHyphens } from '../phoneNumber';
import { dateOf, type Export, overlaps, type RowOf, streamed } from './stream';

const COLUMNS = [
  'status',
  'legalName',
  'phone',
  'email',
  'plan',
  'addOns',
  'totalKrw',
  'homeCenterName',
  'startDate',
  'endDate',
  'nextBillingDate',
  'pastDueSince',
  'declineReason',
  'nextRetryDate',
  'endedBy',
  'id',
  'profileId',
  'homeCenterId',
] as const;

type Stored = Pick<
  MembershipRecord,
  | 'id'
  | 'status'
  | 'agreement'
  | 'startDate'
  | 'endDate'
  | 'nextBillingDate'
  | 'dunning'
  | 'endedBy'
> & { profileId: string } & Record<'legalName' | 'phone' | 'email', string | null>;

function toRow(stored: Stored, today: Day): RowOf<typeof COLUMNS> {
  const { agreement, dunning, ...held } = asOf(stored, today);
  return {
    ...held,
    phone: withHyphens(held.phone),
    plan: WORDING.en.plan(agreement.plan),
    addOns: agreement.addOns.map(({ name }) => name).join(' | '),
    totalKrw: totalOf(agreement),
    homeCenterName: agreement.homeCenterName,
    homeCenterId: agreement.homeCenterId,
    nextBillingDate: isRenewing(held) ? held.nextBillingDate : null,
    pastDueSince: dunning?.since ?? null,
    declineReason: dunning?.reason ?? null,
    nextRetryDate: dunning?.retryOn ?? null,
  };
}

/** The memberships whose days reach into the range, each as it stands today. */
export const membershipRows: Export = (tx, range, today) => {
  // One that was cancelled before its start has no last day, and counts on the day it would have started.
  const lastDay = sql`coalesce(end_date, case when status = 'canceled' then start_date else 'infinity' end)`;
  const query = sql`
    select status, legal_name as "legalName", phone, email, agreement, dunning,
      ${dateOf(sql`start_date`)} as "startDate", ${dateOf(sql`end_date`)} as "endDate",
      ${dateOf(sql`next_billing_date`)} as "nextBillingDate", ended_by as "endedBy",
      memberships.id, profile_id as "profileId"
    from memberships join profiles on profiles.id = profile_id
    where ${overlaps(range, sql`start_date`, lastDay)}
    order by start_date, seq`;
  return {
    columns: [...COLUMNS],
    batches: streamed(tx, query, (stored: Stored) => toRow(stored, today)),
  };
};
