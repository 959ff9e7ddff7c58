import type { AddOn, Center, Plan, PlanTerms, Region } from '../contract/catalog';
import type { Day } from '../contract/common';

export type CenterFacts = Pick<
  Center,
  'id' | 'name' | 'regionId' | 'tier' | 'acceptedPlanTypes' | 'active'
>;
export type RegionFacts = Pick<Region, 'id' | 'name'>;
export type PlanFacts = Omit<Plan, 'admits'>;
export type AddOnFacts = Omit<AddOn, 'centerCount'>;
export type PlanScope = Pick<PlanTerms, 'tier' | 'type' | 'regionId'>;
export type CenterScope = Pick<Center, 'tier' | 'regionId' | 'acceptedPlanTypes'>;

/** The active centers that a plan admits to. */
export interface Reach {
  centerCount: number;
  regionIds: string[];
  /** With no center left, the day on which the last one went, if that is on record. */
  closedOn: Day | null;
}

/** What the rules need of the operator's catalogue, inactive records included. */
export interface CatalogFacts {
  regions: ReadonlyMap<string, RegionFacts>;
  centers: Pick<ReadonlyMap<string, CenterFacts>, 'get'>;
  plans: ReadonlyMap<string, PlanFacts>;
  addOns: ReadonlyMap<string, AddOnFacts>;
  reachOf(plan: PlanScope): Reach;
}

export type CoverageGap = 'premium_not_covered' | 'region_not_covered' | 'plan_type_not_accepted';

/** Why a plan would not admit its holder to a center, or null if it would. */
export function coverageGap(plan: PlanScope, center: CenterScope): CoverageGap | null {
  if (plan.tier === 'premium') return null;
  if (center.tier === 'premium') return 'premium_not_covered';
  if (center.regionId !== plan.regionId) return 'region_not_covered';
  return center.acceptedPlanTypes.includes(plan.type) ? null : 'plan_type_not_accepted';
}

export function isOfferedAt(
  addOn: AddOnFacts | undefined,
  center: CenterFacts | undefined,
): boolean {
  if (!addOn || !center?.active) return false;
  return addOn.centerIds?.includes(center.id) ?? true;
}

/** How many active centers offer an add-on. Null is everywhere. */
export function countOffering(
  { centerIds }: AddOnFacts,
  centers: CatalogFacts['centers'],
): number | null {
  return centerIds && [...new Set(centerIds)].filter((id) => centers.get(id)?.active).length;
}
