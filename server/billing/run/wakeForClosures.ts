import { and, inArray, not, sql } from 'drizzle-orm';
import { AT_ONCE } from '@gym-finder/core/rules/billing/dueWork';
import type { Database } from '../../db/open';
import { billingAccounts, IS_LIVE, memberships } from '../../db/schema/billing';
import { centerClosures } from '../../db/schema/catalog';
import { among } from './claimDue';

/** Makes the accounts due whose home center has changed since the last run, so that they are told. */
export async function wakeMembersOfClosedCenters(db: Database): Promise<void> {
  const { seq, centerId, announced } = centerClosures;
  const closures = await db.select({ seq, centerId }).from(centerClosures).where(not(announced));
  if (closures.length === 0) return;

  const centerIds = sql.param(closures.map((closure) => closure.centerId));
  const atHome = await db
    .selectDistinct({ id: memberships.profileId })
    .from(memberships)
    .where(
      and(
        IS_LIVE,
        sql`array[agreement ->> 'homeCenterId', pending_change ->> 'homeCenterId'] && ${centerIds}::text[]`,
      ),
    );
  const { profileId, version } = billingAccounts;
  const unlocked = db
    .select({ profileId })
    .from(billingAccounts)
    .where(among(atHome.map(({ id }) => id)))
    .for('update', { skipLocked: true });
  const woken = await db
    .update(billingAccounts)
    .set({ dueOn: AT_ONCE, version: sql`${version} + 1` })
    .where(inArray(profileId, unlocked))
    .returning({ profileId });
  // The next run comes back for any that was locked.
  if (woken.length < atHome.length) return;
  const seqs = sql.param(closures.map((closure) => closure.seq));
  await db
    .update(centerClosures)
    .set({ announced: true })
    .where(sql`${seq} = any(${seqs}::bigint[])`);
}
