import { count, sql } from 'drizzle-orm';
import { planType, tier } from '@gym-finder/core/contract/catalog';
import { type CenterFacts, coverageGap, type PlanScope } from '@gym-finder/core/rules/coverage';
import type { Database } from '../../db/open';
import { IS_LIVE, memberships } from '../../db/schema/billing';

const admits = (center: CenterFacts, plan: PlanScope): boolean =>
  center.active && coverageGap(plan, center) === null;

type Holders = Map<string, (PlanScope & { count: number })[]>;

async function readHolders(tx: Database): Promise<Holders> {
  const keys = {
    homeCenterId: sql<string>`agreement ->> 'homeCenterId'`,
    regionId: sql<string>`agreement #>> '{plan,regionId}'`,
    tier: sql<PlanScope['tier']>`agreement #>> '{plan,tier}'`,
    type: sql<PlanScope['type']>`agreement #>> '{plan,type}'`,
  };
  const groups = await tx
    .select({ ...keys, count: count() })
    .from(memberships)
    .where(IS_LIVE)
    .groupBy(...Object.values(keys));
  const holders: Holders = new Map();
  for (const { homeCenterId, ...group } of groups) {
    holders.set(homeCenterId, [...(holders.get(homeCenterId) ?? []), group]);
  }
  return holders;
}

/**
 * Says how many live memberships an edit shuts out of their home center, or null if the center
 * still admits every plan that it did.
 */
export function closureCounter(
  tx: Database,
): (before: CenterFacts, after: CenterFacts) => Promise<number | null> {
  let holders: Holders | undefined;
  return async (before, after) => {
    const isShutOut = (plan: PlanScope): boolean => admits(before, plan) && !admits(after, plan);
    const { regionId } = before;
    const closes = tier.options.some((level) =>
      planType.options.some((type) => isShutOut({ regionId, tier: level, type })),
    );
    if (!closes) return null;
    holders ??= await readHolders(tx);
    const shutOut = holders.get(before.id)?.filter(isShutOut) ?? [];
    return shutOut.reduce((sum, group) => sum + group.count, 0);
  };
}
