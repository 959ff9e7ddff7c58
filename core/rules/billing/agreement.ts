import type { PlanTerms } from '../../contract/catalog';
import type { Agreement } from '../../contract/memberships';
import type { QuoteRequest } from '../../contract/quotes';
import { ENTRY_REJECTIONS, Refusal } from '../../contract/refusals';
import { type CatalogFacts, type CenterFacts, coverageGap, isOfferedAt } from '../coverage';
import { byId } from './books';
import { TERMS_VERSION } from './consent';
import { type Priced, totalOf } from './price';

/** Premium admits everywhere, so it is one plan whichever region sells it. */
export function isSamePlan(one: PlanTerms, other: PlanTerms): boolean {
  if (one.tier !== 'premium' || other.tier !== 'premium') return one.id === other.id;
  return one.type === other.type && one.months === other.months;
}

/** A center that admits the plan, or the refusal that says why it does not. */
export function homeCenterFor(catalog: CatalogFacts, plan: PlanTerms, id: string): CenterFacts {
  const center = catalog.centers.get(id);
  if (!center?.active) throw new Refusal('plan_unavailable');
  const gap = coverageGap(plan, center);
  if (gap) throw new Refusal('plan_unavailable', { message: ENTRY_REJECTIONS[gap] });
  return center;
}

/** The plan among `held` that this id names, also if it has since been retired or deleted. */
export function heldPlan(
  catalog: CatalogFacts,
  planId: string,
  held: readonly Agreement[],
): PlanTerms | undefined {
  const named = catalog.plans.get(planId);
  return held.find(({ plan }) => plan.id === planId || (named && isSamePlan(plan, named)))?.plan;
}

function planOnSale(catalog: CatalogFacts, planId: string, centerId: string): PlanTerms {
  const offered = catalog.plans.get(planId);
  if (!offered?.active || offered.regionId !== catalog.centers.get(centerId)?.regionId) {
    throw new Refusal('plan_unavailable');
  }
  const { id, regionId, type, months, tier, priceKrw } = offered;
  return { id, regionId, type, months, tier, priceKrw };
}

/** Prices a choice, or refuses it. What it keeps of `held` stays at its agreed price. */
export function agreementFor(
  catalog: CatalogFacts,
  { planId, homeCenterId, addOnIds }: Pick<QuoteRequest, 'planId' | 'homeCenterId' | 'addOnIds'>,
  held: readonly Agreement[] = [],
): Agreement {
  const plan = heldPlan(catalog, planId, held) ?? planOnSale(catalog, planId, homeCenterId);
  const center = homeCenterFor(catalog, plan, homeCenterId);

  const chosen = [...new Set(addOnIds)];
  const lacking = chosen.filter((id) => !isOfferedAt(catalog.addOns.get(id), center));
  if (lacking.length > 0) throw new Refusal('add_on_unavailable', { addOnIds: lacking });

  const agreed = held.flatMap(({ addOns }) => addOns);
  return {
    plan,
    addOns: chosen
      .flatMap((id) => byId(agreed, id) ?? catalog.addOns.get(id) ?? [])
      .map(({ id, kind, name, monthlyPriceKrw }) => ({ id, kind, name, monthlyPriceKrw })),
    homeCenterId: center.id,
    homeCenterName: center.name,
    termsVersion: TERMS_VERSION,
  };
}

/** The same plan and add-ons, whatever they cost. */
export function isSameChoice(one: Priced, other: Priced): boolean {
  const ids = ({ addOns }: Priced): string =>
    addOns
      .map(({ id }) => id)
      .sort()
      .join();
  return isSamePlan(one.plan, other.plan) && ids(one) === ids(other);
}

export function isSameAgreement(one: Agreement, other: Agreement): boolean {
  return (
    isSameChoice(one, other) &&
    one.homeCenterId === other.homeCenterId &&
    totalOf(one) === totalOf(other)
  );
}
