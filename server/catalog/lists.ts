import type { AddOn, Center, Plan, Region } from '@gym-finder/core/contract/catalog';
import { addOnKind } from '@gym-finder/core/contract/catalog';
import { boundsOf } from '@gym-finder/core/rules/bounds';
import { isOfferedAt } from '@gym-finder/core/rules/coverage';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import type { CatalogSnapshot } from './snapshot';

const collator = new Intl.Collator('ko');

export function byName(one: { name: string }, other: { name: string }): number {
  return collator.compare(one.name, other.name);
}

export function withoutSecret({ qrSecret, ...center }: Center & { qrSecret: string }): Center {
  return center;
}

const activeCenters = memoizeByOwner((catalog: CatalogSnapshot) =>
  [...catalog.activeByRegion.values()].flat(),
);

function inRegion<Row extends { regionId: string }>(rows: Row[], regionId?: string): Row[] {
  return rows.filter((row) => regionId === undefined || row.regionId === regionId);
}

export function listRegions(catalog: CatalogSnapshot): Region[] {
  return [...catalog.regions.values()].sort(byName).map((region) => {
    const centers = inRegion(activeCenters(catalog), region.id);
    return {
      ...region,
      centerCount: centers.length,
      bounds: centers.length === 0 ? null : boundsOf(centers),
    };
  });
}

export function listCenters(catalog: CatalogSnapshot, regionId?: string): Center[] {
  return inRegion(activeCenters(catalog), regionId).sort(byName).map(withoutSecret);
}

/** Standard before premium, the subscription before the passes, short before long. */
export function byPlanOrder(one: Omit<Plan, 'admits'>, other: Omit<Plan, 'admits'>): number {
  return (
    other.tier.localeCompare(one.tier) ||
    one.type.localeCompare(other.type) ||
    one.months - other.months
  );
}

export function listPlans(catalog: CatalogSnapshot, regionId?: string): Plan[] {
  return inRegion([...catalog.plans.values()], regionId)
    .filter((plan) => plan.active)
    .sort(byPlanOrder)
    .map((plan) => {
      const { centerCount, regionIds } = catalog.reachOf(plan);
      return { ...plan, admits: { centerCount, regionIds } };
    });
}

export function listAddOns(catalog: CatalogSnapshot, centerId?: string): AddOn[] {
  const rank = ({ kind }: AddOn): number => addOnKind.options.indexOf(kind);
  return [...catalog.addOns.values()]
    .filter((addOn) => centerId === undefined || isOfferedAt(addOn, catalog.centers.get(centerId)))
    .sort((one, other) => rank(one) - rank(other) || byName(one, other));
}
