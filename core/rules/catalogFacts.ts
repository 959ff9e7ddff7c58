import type { Instant } from '../contract/common';
import { laterOf, seoulDay } from './calendar';
import {
  type AddOnFacts,
  type CatalogFacts,
  type CenterFacts,
  type CenterScope,
  coverageGap,
  type PlanFacts,
  type PlanScope,
  type Reach,
  type RegionFacts,
} from './coverage';

/** What an active center was until the instant at which it closed or changed. */
export type Closure = CenterScope & { at: Instant };

export interface CatalogLists {
  regions: readonly RegionFacts[];
  centers: readonly CenterFacts[];
  plans: readonly PlanFacts[];
  addOns: readonly AddOnFacts[];
  closures?: readonly Closure[];
}

export function groupActiveByRegion<Center extends CenterFacts>(
  centers: Iterable<Center>,
): Map<string, Center[]> {
  const groups = new Map<string, Center[]>();
  for (const center of centers) {
    if (!center.active) continue;
    const group = groups.get(center.regionId);
    if (group) group.push(center);
    else groups.set(center.regionId, [center]);
  }
  return groups;
}

/** Works out each reach once. */
export function reachAmong(
  activeByRegion: ReadonlyMap<string, readonly CenterScope[]>,
  closures: readonly Closure[],
): CatalogFacts['reachOf'] {
  function measure(plan: PlanScope, candidateRegionIds: string[]): Reach {
    const admits = (center: CenterScope): boolean => coverageGap(plan, center) === null;
    const reach: Reach = { centerCount: 0, regionIds: [], closedOn: null };
    for (const regionId of candidateRegionIds.sort()) {
      const count = activeByRegion.get(regionId)?.filter(admits).length ?? 0;
      reach.centerCount += count;
      if (count > 0) reach.regionIds.push(regionId);
    }
    if (reach.centerCount > 0) return reach;
    const days = closures.filter(admits).map(({ at }) => seoulDay(at));
    return { ...reach, closedOn: days.length > 0 ? days.reduce(laterOf) : null };
  }

  const known = new Map<string, Reach>();
  return (plan) => {
    const everywhere = plan.tier === 'premium';
    const key = everywhere ? plan.tier : plan.type + plan.regionId;
    const reach =
      known.get(key) ?? measure(plan, everywhere ? [...activeByRegion.keys()] : [plan.regionId]);
    known.set(key, reach);
    return reach;
  };
}

const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

export function catalogFactsOf(lists: CatalogLists): CatalogFacts {
  return {
    regions: byId(lists.regions),
    centers: byId(lists.centers),
    plans: byId(lists.plans),
    addOns: byId(lists.addOns),
    reachOf: reachAmong(groupActiveByRegion(lists.centers), lists.closures ?? []),
  };
}
