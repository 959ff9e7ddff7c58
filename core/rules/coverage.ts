import type { AddOn, Center, Plan, PlanTerms } from '../contract/catalog';

export type CenterFacts = Pick<
  Center,
  'id' | 'name' | 'regionId' | 'tier' | 'acceptedPlanTypes' | 'active'
>;

/** What the rules need of the operator's catalogue, inactive records included. */
export interface CatalogFacts {
  centers: ReadonlyMap<string, CenterFacts>;
  plans: ReadonlyMap<string, Omit<Plan, 'admits'>>;
  addOns: ReadonlyMap<string, AddOn>;
}

export type CoverageGap = 'premium_not_covered' | 'region_not_covered' | 'plan_type_not_accepted';

/** Why a plan would not admit its holder to a center, or null if it would. */
export function coverageGap(
  plan: Pick<PlanTerms, 'tier' | 'type' | 'regionId'>,
  center: Pick<Center, 'tier' | 'regionId' | 'acceptedPlanTypes'>,
): CoverageGap | null {
  if (plan.tier === 'premium') return null;
  if (center.tier === 'premium') return 'premium_not_covered';
  if (center.regionId !== plan.regionId) return 'region_not_covered';
  return center.acceptedPlanTypes.includes(plan.type) ? null : 'plan_type_not_accepted';
}

export function isOfferedAt(addOn: AddOn | undefined, center: CenterFacts | undefined): boolean {
  if (!addOn || !center?.active) return false;
  return !addOn.centerIds?.length || addOn.centerIds.includes(center.id);
}
