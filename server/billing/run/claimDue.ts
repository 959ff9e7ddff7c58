import { and, gt, isNotNull, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Day } from '@gym-finder/core/contract/common';
import { AT_ONCE } from '@gym-finder/core/rules/billing/gatewayCalls';
import type { Database } from '../../db/open';
import { billingAccounts } from '../../db/schema/billing';
import { LEASE_END } from '../engine/leases';

const { profileId, dueOn, leaseHolder, leaseUntil, version } = billingAccounts;

/** A run walks the due accounts in the order of these two fields. */
export interface DueAccount {
  dueOn: Day | null;
  profileId: string;
}

export function after(last: DueAccount | undefined): SQL | undefined {
  return last && sql`(${dueOn}, ${profileId}) > (${last.dueOn}::date, ${last.profileId}::uuid)`;
}

/** Accounts that a run has already passed, and that somebody has left leased. */
export function leasedUpTo(last: DueAccount): SQL {
  return sql`${IS_LEASED} and not ${after(last)}`;
}

export function among(ids: string[]): SQL {
  return sql`${profileId} = any(${sql.param(ids)}::uuid[])`;
}

/** Takes the lease on up to `limit` due accounts that nobody is working on, in walking order. */
export async function claimDue(
  db: Database,
  claim: { today: Day; holder: string; limit: number; where: SQL | undefined },
): Promise<DueAccount[]> {
  const free = db
    .select({ profileId })
    .from(billingAccounts)
    .where(and(lte(dueOn, claim.today), claim.where, sql`coalesce(${leaseUntil} <= now(), true)`))
    .orderBy(dueOn, profileId)
    .limit(claim.limit)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(billingAccounts)
    .set({ version: sql`${version} + 1`, leaseHolder: claim.holder, leaseUntil: LEASE_END })
    .where(sql`${profileId} = any(array${free})`)
    .returning({ dueOn, profileId });
  const rank = (last: DueAccount): string => `${last.dueOn}${last.profileId}`;
  return claimed.sort((one, other) => (rank(one) < rank(other) ? -1 : 1));
}

export const IS_LEASED = isNotNull(leaseHolder);

/** After a job an account is due later, or at once. Any other was busy when the run passed it. */
export const WAS_SKIPPED = or(IS_LEASED, gt(dueOn, AT_ONCE));

export async function dueAccounts(db: Database, today: Day, where?: SQL): Promise<string[]> {
  const rows = await db
    .select({ profileId })
    .from(billingAccounts)
    .where(and(lte(dueOn, today), where));
  return rows.map((row) => row.profileId);
}
