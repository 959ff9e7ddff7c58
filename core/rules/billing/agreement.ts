import type { Agreement, QuoteRequest } from '../../contract/memberships';
import { ENTRY_REJECTIONS, Refusal } from '../../contract/refusals';
import { type CatalogFacts, coverageGap, isOfferedAt } from '../coverage';
import { type Priced, totalOf } from './price';

/** Change this whenever the terms that Checkout shows change. */
export const TERMS_VERSION = '2027-01';

/** Prices a choice from today's catalogue, or refuses it. */
export function agreementFor(
  catalog: CatalogFacts,
  choice: Omit<QuoteRequest, 'startDate'>,
): Agreement {
  const center = catalog.centers.get(choice.homeCenterId);
  const offered = catalog.plans.get(choice.planId);
  if (!center?.active || !offered?.active || offered.regionId !== center.regionId) {
    throw new Refusal('plan_unavailable');
  }
  const gap = coverageGap(offered, center);
  if (gap) throw new Refusal('plan_unavailable', { message: ENTRY_REJECTIONS[gap] });

  const chosen = [...new Set(choice.addOnIds)];
  const addOnIds = chosen.filter((id) => !isOfferedAt(catalog.addOns.get(id), center));
  if (addOnIds.length > 0) throw new Refusal('add_on_unavailable', { addOnIds });

  const { id, regionId, type, months, tier, priceKrw } = offered;
  return {
    plan: { id, regionId, type, months, tier, priceKrw },
    addOns: chosen
      .flatMap((addOnId) => catalog.addOns.get(addOnId) ?? [])
      .map(({ centerIds, ...terms }) => terms),
    homeCenterId: center.id,
    homeCenterName: center.name,
    termsVersion: TERMS_VERSION,
  };
}

/** The same plan and add-ons, whatever they cost. */
export function isSameChoice(one: Priced, other: Priced): boolean {
  const ids = ({ plan, addOns }: Priced): string =>
    [plan.id, ...addOns.map(({ id }) => id).sort()].join();
  return ids(one) === ids(other);
}

export function isSameAgreement(one: Agreement, other: Agreement): boolean {
  return (
    isSameChoice(one, other) &&
    one.homeCenterId === other.homeCenterId &&
    totalOf(one) === totalOf(other)
  );
}

export function confirmTotal(agreement: Agreement, expectedTotalKrw: number | undefined): void {
  const totalKrw = totalOf(agreement);
  if (expectedTotalKrw !== undefined && expectedTotalKrw !== totalKrw) {
    throw new Refusal('price_changed', { totalKrw });
  }
}
