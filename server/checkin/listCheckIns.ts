import { and, desc, eq } from 'drizzle-orm';
import type { CheckIn } from '@gym-finder/core/contract/checkins';
import type { List, PageQuery } from '@gym-finder/core/contract/common';
import { ENTRY_REJECTIONS, Refusal } from '@gym-finder/core/contract/refusals';
import { memberships } from '../db/schema/billing';
import { checkIns } from '../db/schema/checkins';
import { beforeCursor, toPage } from '../db/page';
import type { Services } from '../services';

export async function listCheckIns(
  { db }: Services,
  profileId: string,
  { membershipId, ...page }: PageQuery & { membershipId?: string },
): Promise<List<CheckIn>> {
  const rows = await db
    .select()
    .from(checkIns)
    .where(
      and(
        eq(checkIns.profileId, profileId),
        membershipId === undefined ? undefined : eq(checkIns.membershipId, membershipId),
        beforeCursor(checkIns.seq, page),
      ),
    )
    .orderBy(desc(checkIns.seq))
    .limit(page.limit + 1);
  if (rows.length === 0 && membershipId !== undefined) {
    const isOwn = and(eq(memberships.id, membershipId), eq(memberships.profileId, profileId));
    if ((await db.$count(memberships, isOwn)) === 0) throw new Refusal('not_found');
  }
  return toPage(
    rows.map((row) => ({
      ...row,
      result: row.reasonCode ? ('rejected' as const) : ('ok' as const),
      reason: row.reasonCode && ENTRY_REJECTIONS[row.reasonCode],
    })),
    page,
  );
}
