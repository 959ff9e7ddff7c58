import type { AddOn, Center, Plan, Region } from '@gym-finder/core/contract/catalog';
import { addOnKind } from '@gym-finder/core/contract/catalog';
import { boundsOf } from '@gym-finder/core/rules/bounds';
import {
  type AddOnFacts,
  countOffering,
  isOfferedAt,
  type PlanFacts,
} from '@gym-finder/core/rules/coverage';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import type { CatalogSnapshot, PublishedCenter } from './snapshot';

const MAX_CENTER_IDS = 100;
const collator = new Intl.Collator('ko');

export function byName(one: { name: string }, other: { name: string }): number {
  return collator.compare(one.name, other.name);
}

export function withoutSecret({ qrSecret, ...center }: PublishedCenter): Center {
  return center;
}

const allActive = memoizeByOwner((groups: CatalogSnapshot['activeByRegion']) =>
  [...groups.values()].flat(),
);

/** The same list until one of its centers is edited. Undefined for a region without any. */
export function activeCenters(
  { activeByRegion }: CatalogSnapshot,
  regionId?: string,
): readonly PublishedCenter[] | undefined {
  return regionId === undefined ? allActive(activeByRegion) : activeByRegion.get(regionId);
}

const keptBounds = memoizeByOwner(boundsOf);

export function listRegions(catalog: CatalogSnapshot): Region[] {
  const planCounts = new Map<string, number>();
  for (const { regionId, active } of catalog.plans.values()) {
    if (active) planCounts.set(regionId, (planCounts.get(regionId) ?? 0) + 1);
  }
  return [...catalog.regions.values()].sort(byName).map((region) => {
    const centers = activeCenters(catalog, region.id);
    return {
      ...region,
      centerCount: centers?.length ?? 0,
      planCount: planCounts.get(region.id) ?? 0,
      bounds: centers ? keptBounds(centers) : null,
    };
  });
}

/** Ids settle ties, so that every server gives the same order and so the same ETag. */
const byId = (one: { id: string }, other: { id: string }): number => (one.id < other.id ? -1 : 1);

export function listCenters(centers: readonly PublishedCenter[]): Center[] {
  return centers.map(withoutSecret).sort((one, other) => byName(one, other) || byId(one, other));
}

/** Standard before premium, the subscription before the passes, short before long. */
function byPlanOrder(one: PlanFacts, other: PlanFacts): number {
  return (
    other.tier.localeCompare(one.tier) ||
    one.type.localeCompare(other.type) ||
    one.months - other.months ||
    byId(one, other)
  );
}

export function listPlans(catalog: CatalogSnapshot, regionId?: string): Plan[] {
  return [...catalog.plans.values()]
    .filter((plan) => plan.active && (regionId ?? plan.regionId) === plan.regionId)
    .sort(byPlanOrder)
    .map((plan) => {
      const { centerCount, regionIds } = catalog.reachOf(plan);
      return { ...plan, admits: { centerCount, regionIds } };
    });
}

const countedAddOns = memoizeByOwner(({ addOns, centers }: CatalogSnapshot): AddOn[] => {
  const rank = ({ kind }: AddOnFacts): number => addOnKind.options.indexOf(kind);
  return [...addOns.values()]
    .sort((one, other) => rank(one) - rank(other) || byName(one, other))
    .map((addOn) => ({ ...addOn, centerCount: countOffering(addOn, centers) }))
    .filter(({ centerCount }) => centerCount !== 0);
});

export function listAddOns(catalog: CatalogSnapshot, centerId?: string): AddOn[] {
  const asked = centerId === undefined ? [] : [centerId];
  return countedAddOns(catalog)
    .filter((addOn) => asked.every((id) => isOfferedAt(addOn, catalog.centers.get(id))))
    .map((addOn) =>
      (addOn.centerIds?.length ?? 0) > MAX_CENTER_IDS ? { ...addOn, centerIds: asked } : addOn,
    );
}
