import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/open';
import { memberships } from '../db/schema/billing';

/** For a member with no live membership: whether declines ended the one that they held last. */
export async function endedByDeclines(db: Database, profileId: string): Promise<boolean> {
  const [last] = await db
    .select({ endedBy: memberships.endedBy })
    .from(memberships)
    .where(eq(memberships.profileId, profileId))
    .orderBy(sql`${memberships.endDate} desc nulls last`, desc(memberships.seq))
    .limit(1);
  return last?.endedBy === 'declines';
}
